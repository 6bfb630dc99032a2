export { NewRoleScreen as default } from '@/features/settings/roles/RoleForm';
