export { WorkspaceScreen as default } from '@/features/settings/WorkspaceScreen';
