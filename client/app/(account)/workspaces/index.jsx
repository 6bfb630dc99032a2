export { WorkspacesScreen as default } from '@/features/auth/WorkspacesScreen';
