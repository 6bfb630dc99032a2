import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

export function holdSplash() {
  SplashScreen.preventAutoHideAsync();
}

export const hideSplash = () => SplashScreen.hideAsync();

// A phone applies its own colour scheme, and its pages have no language or title.
export function describePage() {}
export function namePage() {}

// Nothing hovers over a phone.
export function showHint() {}

// A phone gives an app no say in being closed.
export const askBeforeClosing = () => () => {};

// Only a browser gets a newer version by reloading.
export const reloadPage = null;

// Null follows the system again. Native controls, such as the date picker, change too.
export const forceScheme = (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified');
