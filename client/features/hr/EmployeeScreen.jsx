import { useTranslation } from 'react-i18next';
import {
  Fact,
  goBack,
  InlineList,
  MenuRow,
  ProfileCard,
  QueryScreen,
  RecordMenu,
  Screen,
  Section,
  useRecordId,
} from '@/components';
import { openLink } from '@/platform/links';
import { useCan, useFormat } from '@/store';
import { callLinkOf } from '../clients/useReachOut';
import { EmployeeRow } from './EmployeeRow';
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
  const [can, { date }, remove] = [useCan(), useFormat(), useDeleteEmployee()];
  const { id, name, phone } = employee;
  const deletion = {
    title: t('deleteEmployee', { name }),
    message: t('deleteEmployeeHelp'),
    onConfirm: () => remove.run(id),
  };
  const menu = (
    <RecordMenu
      title={name}
      edit={can('hr', 'edit') && { href: `/employees/${id}/edit` }}
      deletion={can('hr', 'delete') && deletion}
      onDeleted={() => goBack('/employees')}
    />
  );
  return (
    <Screen title={t('employee')} back="/employees" actions={menu}>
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
        <Fact icon="call-outline" label={t('phone')} value={phone} onPress={() => openLink(callLinkOf(employee))} />
      </ProfileCard>
      <MenuRow icon="calendar-outline" label={t('schedule')} href={`/schedule?employeeId=${id}`} />
      {employee.reportCount ? <Reports managerId={id} /> : null}
    </Screen>
  );
}

export function EmployeeScreen() {
  const { t } = useTranslation('hr');
  return (
    <QueryScreen query={useEmployee(useRecordId())} title={t('employee')}>
      {(employee) => <Employee employee={employee} />}
    </QueryScreen>
  );
}
