import { useTranslation } from 'react-i18next';
import { ListRow, ListScreen, useSearch, useSorting } from '@/components';
import { useCan } from '@/store';
import { useRoles } from '../queries';
import { useRoleSummary } from './useRoleSummary';

const COLUMNS = [
  { key: 'name', kind: 'name' },
  { key: 'subtitle', kind: 'text', heading: 'access', flex: 6 },
];

export function RoleListScreen() {
  const { t } = useTranslation('settings');
  const [can, { search, q }] = [useCan(), useSearch()];
  const summaryOf = useRoleSummary();
  return (
    <ListScreen
      title={t('roles.title')}
      query={useRoles({ q, ...useSorting() })}
      search={search}
      create={can('settings', 'create') && { label: t('roles.new'), href: '/settings/roles/new' }}
      columns={COLUMNS}
      sortedBy="name"
      renderItem={(role) => (
        <ListRow
          icon="shield-checkmark-outline"
          title={role.name}
          subtitle={summaryOf(role)}
          href={`/settings/roles/${role.id}`}
        />
      )}
    />
  );
}
