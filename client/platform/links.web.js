import { APP_SCHEME } from '#domain/brand.js';

// Read before the router can redirect.
const firstPath = window.location.pathname.replace(/^\/+/, '/') + window.location.search;

export async function openLink(url) {
  if (['mailto', 'tel', APP_SCHEME].includes(url.split(':')[0])) return window.location.assign(url);
  const tab = window.open(url, '_blank');
  // A browser may block a tab that opens after the wait for the server.
  if (tab) tab.opener = null;
  else window.location.assign(url);
}

export async function shareLink(url) {
  if (!navigator.share) return false;
  return navigator.share({ url }).then(
    () => true,
    (error) => error.name === 'AbortError',
  );
}

export function watchIncomingLinks(onPath) {
  onPath(firstPath);
  return () => {};
}
