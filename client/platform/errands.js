import { Platform } from 'react-native';

const OPENS_WITHIN = 3000;
let startedAt = 0;

// On Android a picker, a viewer or the share sheet is another app, which sends this one to the background.
export function errand(opening) {
  if (Platform.OS === 'android') startedAt = Date.now();
  return opening;
}

// Whether going to the background now is the app's own doing. One errand excuses it once.
export function takeErrand() {
  const isErrand = Date.now() - startedAt < OPENS_WITHIN;
  startedAt = 0;
  return isErrand;
}
