import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { i18n, loadLanguage } from '@/config/i18n';
import { loadFonts } from '@/platform/fonts';
import { routes } from './routes';

const App = () => <ExpoRoot context={routes} />;

// They arrive while the app starts, which waits for them later.
loadFonts().catch(() => {});
loadLanguage(i18n.language).then(() => registerRootComponent(App));
