import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { employeeSchema } from '#domain/schemas/hr.js';
import {
  DateField,
  FormScreen,
  goBack,
  NamedPickerField,
  onlyFor,
  QueryScreen,
  TextField,
  useForm,
} from '@/components';
import { useCan } from '@/store';
import { ColleagueField } from '../clients/ColleagueField';
import { AskBeforeGivingUp } from '../settings/people/AskBeforeGivingUp';
import { usePerson } from '../settings/queries';
import { RoleField } from '../settings/roles/RoleField';
import { useEmployee, useEmployees, useSaveEmployee } from './queries';

const describe = ({ name, jobTitle }) => ({ label: name, detail: jobTitle });

export const EmployeeField = (props) => (
  <NamedPickerField icon="person-outline" useOptions={useEmployees} describe={describe} {...props} />
);

// The role belongs to the account. `newRoleId` is set only once someone picks another.
function AccountFields({ employee }) {
  const { t } = useTranslation('hr');
  const [can, { values, setValue }] = [useCan(), useForm()];
  const account = usePerson(can('settings') && can('settings', 'edit') ? values.userId : null).data;
  function link(colleague) {
    setValue('newRoleId', null);
    if (colleague && !values.name) setValue('name', colleague.name);
  }
  return (
    <>
      <ColleagueField
        name="userId"
        area={null}
        icon="key-outline"
        label={t('account')}
        help={t('accountHelp')}
        noneLabel={t('noAccount')}
        valueLabel={employee?.userName}
        onPick={link}
      />
      {account || values.newRoleId ? (
        <RoleField name="newRoleId" placeholder={account?.roleName} help={t('roleHelp')} />
      ) : null}
      <AskBeforeGivingUp changeOf={({ userId, newRoleId }) => ({ id: userId, roleId: newRoleId })} />
    </>
  );
}

function EmployeeForm({ employee }) {
  const { t } = useTranslation('hr');
  const saveEmployee = useSaveEmployee();
  function useOthers(filters) {
    const query = useEmployees(filters);
    return { ...query, items: query.items?.filter(({ id }) => id !== employee?.id) };
  }
  async function submit(value) {
    await saveEmployee.run({ ...value, id: employee?.id });
    goBack('/employees');
  }
  return (
    <FormScreen
      title={t(employee ? 'editEmployee' : 'newEmployee')}
      back="/employees"
      schema={employeeSchema}
      initialValues={employee ?? { name: '' }}
      version={employee?.version}
      draftKey={`employee:${employee?.id ?? 'new'}`}
      onSubmit={submit}
    >
      <TextField name="name" icon="person-outline" label={t('name')} />
      <TextField name="jobTitle" icon="briefcase-outline" label={t('jobTitle')} />
      <EmployeeField
        name="managerId"
        icon="git-network-outline"
        label={t('manager')}
        noneLabel={t('noManager')}
        useOptions={useOthers}
      />
      <AccountFields employee={employee} />
      <DateField clearable name="hireDate" label={t('hireDate')} />
      <TextField name="phone" kind="phone" label={t('phone')} />
    </FormScreen>
  );
}

export const NewEmployeeScreen = onlyFor('hr', 'create', EmployeeForm);

function EditEmployee() {
  const { t } = useTranslation('hr');
  return (
    <QueryScreen query={useEmployee(useLocalSearchParams().id)} title={t('editEmployee')}>
      {(employee) => <EmployeeForm employee={employee} />}
    </QueryScreen>
  );
}

export const EditEmployeeScreen = onlyFor('hr', 'edit', EditEmployee);
