import { useTranslation } from 'react-i18next';
import { changesTo } from '#domain/schemas/fields.js';
import { memberSchema } from '#domain/schemas/workspace.js';
import { Button, ChoiceField, confirm, FormSheet } from '@/components';
import { useCan } from '@/store';
import { useRemovePerson, useSavePerson } from '../queries';
import { RoleField, useGrantableRoles } from '../roles/RoleField';
import { AskBeforeGivingUp } from './AskBeforeGivingUp';

const schema = changesTo(memberSchema);

export function useMayManage() {
  const [can, { items: roles }] = [useCan(), useGrantableRoles()];
  return ({ roleId }) => can('settings', 'edit') && (!roleId || roles?.some(({ id }) => id === roleId));
}

function RemoveButton({ person: { id, displayName: name, status }, onRemoved }) {
  const { t } = useTranslation('settings');
  const [can, remove] = [useCan(), useRemovePerson()];
  if (status !== 'disabled' || !can('settings', 'delete')) return null;
  async function ask() {
    const question = { title: t('people.removeTitle', { name }), message: t('people.removeHelp'), danger: true };
    if (await confirm({ ...question, confirmLabel: t('people.remove'), onConfirm: () => remove.run(id) })) onRemoved();
  }
  return <Button writes variant="link" title={t('people.remove')} onPress={ask} />;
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
      <AskBeforeGivingUp changeOf={(values) => values} />
      {roleId ? <RoleField name="roleId" valueLabel={person.roleName} /> : null}
      <ChoiceField
        name="status"
        label={t('people.access')}
        help={t('people.accessHelp')}
        options={['active', 'disabled'].map((value) => ({ value, label: t(`people.${value}`) }))}
      />
      <RemoveButton person={person} onRemoved={sheet.onClose} />
    </FormSheet>
  );
}
