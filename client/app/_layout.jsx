import '../global.css';

export { CrashScreen as ErrorBoundary } from '@/features/startup/CrashScreen';
export { Root as default } from '@/features/startup/Root';
