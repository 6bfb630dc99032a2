import { colorScheme } from 'nativewind';
import { APP_NAME } from '#domain/brand.js';
import { loadRest } from './rest';

// index.html draws the splash.
export function holdSplash() {}

// Browsers allow this only over HTTPS and on localhost.
async function keepForOffline() {
  await navigator.serviceWorker.register('/sw.js');
  const { active } = await navigator.serviceWorker.ready;
  active.postMessage(performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname));
}

// The rest of the app comes now, so that every screen opens at once, and also offline.
export async function hideSplash() {
  document.getElementById('splash')?.remove();
  await loadRest();
  if (!__DEV__) keepForOffline().catch(() => {});
}

export function describePage({ scheme, language }) {
  colorScheme.set(scheme);
  document.documentElement.style.colorScheme = scheme;
  document.documentElement.lang = language;
}

export function namePage(title) {
  document.title = title ? `${title} · ${APP_NAME}` : APP_NAME;
}

// The browser's own tooltip, for what the mouse has just entered.
export function showHint({ target }, text) {
  target.title = text;
}

// Answers the function that stops asking.
export function askBeforeClosing() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

export const reloadPage = () => window.location.reload();

// A browser has no such setting: describePage gets the chosen scheme instead.
export function forceScheme() {}
