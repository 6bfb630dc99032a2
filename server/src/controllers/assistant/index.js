export { askAssistant, suggestQuestions } from './ask.js';
export { clearMessages, listMessages } from './history.js';
export { refuseMcpStream, serveMcp } from './mcp.js';
