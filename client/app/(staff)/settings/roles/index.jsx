export { RoleListScreen as default } from '@/features/settings/roles/RoleListScreen';
