export { AddWorkspaceScreen as default } from '@/features/auth/AddWorkspaceScreen';
