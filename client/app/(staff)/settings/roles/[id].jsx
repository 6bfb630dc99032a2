export { RoleScreen as default } from '@/features/settings/roles/RoleForm';
