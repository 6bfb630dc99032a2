import { useTranslation } from 'react-i18next';
import { changesTo } from '#domain/schemas/fields.js';
import { memberSchema } from '#domain/schemas/workspace.js';
import { ChoiceField, FormSheet } from '@/components';
import { useCan } from '@/store';
import { useSavePerson } from '../queries';
import { RoleField, useGrantableRoles } from '../roles/RoleField';

const schema = changesTo(memberSchema);

export function useMayManage() {
  const [can, { items: roles }] = [useCan(), useGrantableRoles()];
  return ({ roleId }) => can('settings', 'edit') && (!roleId || roles?.some(({ id }) => id === roleId));
}

export function PersonSheet({ person, ...sheet }) {
  const { t } = useTranslation('settings');
  const savePerson = useSavePerson();
  if (!person) return null;
  const { id, roleId, status, version } = person;
  return (
    <FormSheet
      {...sheet}
      {...{ schema, version }}
      title={person.displayName}
      initialValues={{ id, status, roleId: roleId ?? undefined }}
      onSubmit={(value) => savePerson.run(value)}
    >
      {roleId ? <RoleField name="roleId" valueLabel={person.roleName} /> : null}
      <ChoiceField
        name="status"
        label={t('people.access')}
        help={t('people.accessHelp')}
        options={['active', 'disabled'].map((value) => ({ value, label: t(`people.${value}`) }))}
      />
    </FormSheet>
  );
}
