import { chromium } from '@playwright/test';
import { chromiumPath } from '../../scripts/chromium.js';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
  reducedMotion: 'reduce',
  // A service worker would hide requests from page.route().
  serviceWorkers: 'block',
};

export const launchBrowser = () => chromium.launch({ executablePath: chromiumPath });

// Gives the browser an account's tokens once, so that a later sign-out or refresh stands.
export function signIn(context, { accessToken, refreshToken }) {
  return context.addInitScript((tokens) => {
    if (location.protocol !== 'http:' || localStorage.getItem('test.signedIn')) return;
    localStorage.setItem('test.signedIn', 'yes');
    localStorage.setItem('session.tokens', tokens);
  }, JSON.stringify({ accessToken, refreshToken }));
}

// Chromium logs every refused or failed request, and tests cause those on purpose.
const EXPECTED =
  /Failed to load resource: (net::|the server responded with a status of (4|503))|WebSocket connection to/;

export function watchErrors(context, report) {
  context.on('weberror', (failure) => report(failure.error().stack));
  context.on(
    'console',
    (message) => message.type() === 'error' && !EXPECTED.test(message.text()) && report(message.text()),
  );
}

export const splashGone = (page) => page.locator('#splash').waitFor({ state: 'detached' });
