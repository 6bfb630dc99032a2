import * as SplashScreen from 'expo-splash-screen';

export function holdSplash() {
  SplashScreen.preventAutoHideAsync();
}

export const hideSplash = () => SplashScreen.hideAsync();

// A phone applies its own colour scheme, and its pages have no language or title.
export function describePage() {}
