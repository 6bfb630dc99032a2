import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  confirm,
  Fact,
  goBack,
  IconButton,
  InlineList,
  MenuRow,
  ProfileCard,
  QueryScreen,
  Screen,
  Section,
  useSheet,
} from '@/components';
import { openLink } from '@/platform/links';
import { useCan, useFormat } from '@/store';
import { EmployeeRow } from './EmployeeListScreen';
import { useDeleteEmployee, useEmployee, useEmployees } from './queries';

function Reports({ managerId }) {
  const { t } = useTranslation('hr');
  return (
    <Section title={t('reports')}>
      <InlineList query={useEmployees({ managerId })} renderItem={(report) => <EmployeeRow employee={report} />} />
    </Section>
  );
}

function Employee({ employee }) {
  const { t } = useTranslation('hr');
  const [can, { date }, menu, remove] = [useCan(), useFormat(), useSheet(), useDeleteEmployee()];
  const { id, name, phone } = employee;
  async function askToDelete() {
    const question = {
      title: t('deleteEmployee', { name }),
      message: t('deleteEmployeeHelp'),
      confirmLabel: t('delete'),
    };
    if (await confirm({ ...question, danger: true, onConfirm: () => remove.run(id) })) goBack('/employees');
  }
  const actions = [
    can('hr', 'edit') && { icon: 'create-outline', label: t('edit'), writes: true, href: `/employees/${id}/edit` },
    can('hr', 'delete') && {
      icon: 'trash-outline',
      label: t('delete'),
      danger: true,
      writes: true,
      onPress: askToDelete,
    },
  ].filter(Boolean);
  const more = <IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={menu.show} />;
  return (
    <Screen title={t('employee')} back="/employees" actions={actions.length ? more : null}>
      <ProfileCard name={name} subtitle={employee.jobTitle}>
        <Fact
          icon="git-network-outline"
          label={t('manager')}
          value={employee.managerName}
          href={`/employees/${employee.managerId}`}
        />
        <Fact icon="key-outline" label={t('account')} value={employee.userName} />
        <Fact icon="shield-checkmark-outline" label={t('role')} value={employee.roleName} />
        <Fact icon="flag-outline" label={t('hireDate')} value={date(employee.hireDate)} />
        <Fact
          icon="call-outline"
          label={t('phone')}
          value={phone}
          onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      </ProfileCard>
      <MenuRow icon="calendar-outline" label={t('schedule')} href={`/schedule?employeeId=${id}`} />
      {employee.reportCount ? <Reports managerId={id} /> : null}
      <ActionSheet {...menu.props} title={name} actions={actions} />
    </Screen>
  );
}

export function EmployeeScreen() {
  const { t } = useTranslation('hr');
  return (
    <QueryScreen query={useEmployee(useLocalSearchParams().id)} title={t('employee')}>
      {(employee) => <Employee employee={employee} />}
    </QueryScreen>
  );
}
