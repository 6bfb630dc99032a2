import { useTranslation } from 'react-i18next';
import { holdsAllOf } from '#domain/permissions.js';
import { LIMITS } from '#domain/limits.js';
import { PickerField, useForm } from '@/components';
import { useCan, useMe } from '@/store';
import { useRoles } from '../queries';
import { NewRoleSheet } from './RoleForm';
import { useRoleSummary } from './useRoleSummary';

export function useGrantableRoles(filters) {
  const [{ role }, query] = [useMe(), useRoles({ ...filters, limit: LIMITS.pageSize })];
  return { ...query, items: query.items?.filter((it) => holdsAllOf(role, it)) };
}

const addRole = (props) => <NewRoleSheet {...props} />;

export function RoleField({ valueLabel, ...props }) {
  const { t } = useTranslation('settings');
  const summaryOf = useRoleSummary();
  const [roles, roleId] = [useGrantableRoles().items, useForm(({ values }) => values[props.name])];
  const hasOnlyOwner = roles?.every(({ isOwner }) => isOwner);
  return (
    <PickerField
      icon="shield-checkmark-outline"
      label={t('roles.role')}
      useOptions={useGrantableRoles}
      valueLabel={roles?.find(({ id }) => id === roleId)?.name ?? valueLabel}
      describe={(role) => ({ label: role.name, detail: summaryOf(role) })}
      help={hasOnlyOwner ? t('roles.onlyOwner', { button: t('roles.new') }) : undefined}
      addLabel={t('roles.new')}
      renderAdd={useCan()('settings', 'create') ? addRole : undefined}
      {...props}
    />
  );
}
