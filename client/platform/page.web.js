import { colorScheme } from 'nativewind';

// index.html draws the splash.
export function holdSplash() {}

export function hideSplash() {
  document.getElementById('splash')?.remove();
}

export function describePage({ scheme, language }) {
  colorScheme.set(scheme);
  document.documentElement.lang = language;
}
