import { useTranslation } from 'react-i18next';
import { holdsAllOf } from '#domain/permissions.js';
import { LIMITS } from '#domain/limits.js';
import { PickerField } from '@/components';
import { useCan, useMe } from '@/store';
import { useRoles } from '../queries';
import { NewRoleSheet } from './RoleForm';

export function useGrantableRoles(filters) {
  const [{ role }, query] = [useMe(), useRoles({ ...filters, limit: LIMITS.pageSize })];
  return { ...query, items: query.items?.filter((it) => holdsAllOf(role, it)) };
}

const addRole = (props) => <NewRoleSheet {...props} />;

export function RoleField(props) {
  const { t } = useTranslation('settings');
  return (
    <PickerField
      icon="shield-checkmark-outline"
      label={t('roles.role')}
      useOptions={useGrantableRoles}
      addLabel={t('roles.new')}
      renderAdd={useCan()('settings', 'create') ? addRole : undefined}
      {...props}
    />
  );
}
