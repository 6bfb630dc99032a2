import '../global.css';
// The web build runs a module when it is first used, which for these two would be too late.
import '@/config/i18n';
import '@/platform/links';

export { CrashScreen as ErrorBoundary } from '@/features/startup/CrashScreen';
export { Root as default } from '@/features/startup/Root';
