import { colorScheme } from 'nativewind';

// index.html draws the splash.
export function holdSplash() {}

// Browsers allow this only over HTTPS and on localhost.
async function keepForOffline() {
  await navigator.serviceWorker.register('/sw.js');
  const { active } = await navigator.serviceWorker.ready;
  active.postMessage(performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname));
}

export function hideSplash() {
  document.getElementById('splash')?.remove();
  if (!__DEV__) keepForOffline().catch(() => {});
}

export function describePage({ scheme, language }) {
  colorScheme.set(scheme);
  document.documentElement.style.colorScheme = scheme;
  document.documentElement.lang = language;
}

// A browser has no such setting: describePage gets the chosen scheme instead.
export function forceScheme() {}
