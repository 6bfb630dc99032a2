import { onPath } from './postgres.js';

export const chromiumPath = process.env.CHROMIUM_PATH || onPath('chromium', 'chromium-browser', 'google-chrome');

// The same engine without the browser around it, which opens a page in half the time.
export const chromiumForTests = (!process.env.CHROMIUM_PATH && onPath('chromium-headless-shell')) || chromiumPath;
