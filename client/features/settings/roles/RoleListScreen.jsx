import { useTranslation } from 'react-i18next';
import { AREAS, roleAllows } from '#domain/permissions.js';
import { ListRow, ListScreen, useSearch } from '@/components';
import { useCan } from '@/store';
import { useRoles } from '../queries';

export function RoleListScreen() {
  const { t } = useTranslation('settings');
  const [can, { search, q }] = [useCan(), useSearch()];
  const areasOf = (role) =>
    AREAS.filter((area) => roleAllows(role, area, 'view')).map((area) => t(`terms:module.${area}`));
  return (
    <ListScreen
      title={t('roles.title')}
      query={useRoles({ q })}
      search={search}
      create={can('settings', 'create') && { label: t('roles.new'), href: '/settings/roles/new' }}
      renderItem={(role) => (
        <ListRow
          icon="shield-checkmark-outline"
          title={role.name}
          subtitle={role.isOwner ? t('roles.everything') : areasOf(role).join(', ')}
          href={`/settings/roles/${role.id}`}
        />
      )}
    />
  );
}
