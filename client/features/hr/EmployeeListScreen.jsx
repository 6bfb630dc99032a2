import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListScreen, Pill, useSearch, useSorting } from '@/components';
import { useCan } from '@/store';
import { useEmployees } from './queries';
import { EmployeeRow } from './EmployeeRow';
import { EmployeeScreen } from './EmployeeScreen';

const COLUMNS = [
  { key: 'name', kind: 'name' },
  { key: 'jobTitle', kind: 'text', heading: 'job' },
  { key: 'managerName', kind: 'text', heading: 'manager', minor: true },
  { key: 'roleName', kind: 'text', heading: 'role', minor: true },
];

// The props that make a list of employees offer the first one.
export function useAddEmployee() {
  const { t } = useTranslation('hr');
  return {
    create: useCan()('hr', 'create') && { label: t('newEmployee'), href: '/employees/new' },
    empty: { icon: 'id-card-outline', title: t('noEmployees') },
  };
}

export function EmployeeListScreen() {
  const { t } = useTranslation('hr');
  const { search, q } = useSearch();
  return (
    <ListScreen
      {...useAddEmployee()}
      title={t('employees')}
      query={useEmployees({ q, ...useSorting() })}
      search={search}
      filters={
        <View className="flex-row flex-wrap gap-x-2">
          <Pill icon="calendar-outline" label={t('schedule')} href="/schedule" />
          <Pill icon="git-network-outline" label={t('hierarchy')} href="/hierarchy" />
        </View>
      }
      beside={EmployeeScreen}
      columns={COLUMNS}
      sortedBy="name"
      renderItem={(employee) => <EmployeeRow employee={employee} />}
    />
  );
}
