export const routes = {
  'POST /assistant': ['assistant:view', () => ({ question: 'what does Harbour owe', chosenIds: ['none'] })],
  'POST /mcp': ['assistant:view'],
  'GET /mcp': ['assistant:view'],
  'GET /assistant/messages': ['assistant:view inPerson', () => ({ limit: 5 })],
  'DELETE /assistant/messages': ['assistant:view inPerson'],
  'GET /assistant/suggestions': ['assistant:view'],
};
