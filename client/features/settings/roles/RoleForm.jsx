import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { holdsAllOf } from '#domain/permissions.js';
import { PRESET_NAMES, presetGrid } from '#domain/rolePresets.js';
import { roleSchema } from '#domain/schemas/workspace.js';
import {
  ChoiceInput,
  confirm,
  FormScreen,
  FormSheet,
  goBack,
  IconButton,
  Notice,
  onlyFor,
  QueryScreen,
  Screen,
  Text,
  TextField,
  useForm,
} from '@/components';
import { useCan, useMe } from '@/store';
import { useDeleteRole, useRole, useSaveRole } from '../queries';
import { PermissionGrid } from './PermissionGrid';

const LIST = '/settings/roles';

function Presets() {
  const { t } = useTranslation('settings');
  const [me, { values, setValue }] = [useMe(), useForm()];
  const options = PRESET_NAMES.map((value) => ({ value, label: t(`roles.preset.${value}`) }));
  function apply(preset) {
    const isOwnName = values.name && !options.some(({ label }) => label === values.name);
    if (!isOwnName) setValue('name', t(`roles.preset.${preset}`));
    setValue('permissions', presetGrid(preset, me.role));
    setValue('preset', preset);
  }
  return <ChoiceInput label={t('roles.startFrom')} options={options} value={values.preset} onChange={apply} />;
}

function RoleForm({ Frame = FormScreen, role, onSaved = () => goBack(LIST), ...props }) {
  const { t } = useTranslation('settings');
  const saveRole = useSaveRole();
  const { id, version, name = '', permissions = {} } = role ?? {};
  return (
    <Frame
      {...props}
      title={t(id ? 'roles.role' : 'roles.new')}
      back={LIST}
      schema={roleSchema}
      initialValues={{ name, permissions }}
      version={version}
      onSubmit={async (value) => onSaved(await saveRole.run({ ...value, id }))}
    >
      {({ values, setValue }) => (
        <>
          {id ? null : <Presets />}
          <TextField name="name" label={t('name')} />
          <PermissionGrid value={values.permissions} onChange={(grid) => setValue('permissions', grid)} />
          <Text variant="detail">{t('roles.help')}</Text>
        </>
      )}
    </Frame>
  );
}

export const NewRoleScreen = onlyFor('settings', 'create', RoleForm);

export const NewRoleSheet = ({ text, onClose, onCreated }) => (
  <RoleForm Frame={FormSheet} role={{ name: text }} onClose={onClose} onSaved={onCreated} />
);

function Role({ role }) {
  const { t } = useTranslation('settings');
  const [can, me, remove] = [useCan(), useMe(), useDeleteRole()];
  const may = (action) => can('settings', action) && !role.isOwner && holdsAllOf(me.role, role);
  async function askToDelete() {
    const message = role.inviteCount ? t('roles.cancelsInvites', { count: role.inviteCount }) : undefined;
    const question = {
      title: t('roles.delete', { name: role.name }),
      message,
      confirmLabel: t('delete'),
      danger: true,
    };
    if (await confirm({ ...question, onConfirm: () => remove.run(role.id) })) goBack(LIST);
  }
  const actions = may('delete') ? (
    <IconButton writes icon="trash-outline" label={t('delete')} onPress={askToDelete} />
  ) : null;
  if (may('edit')) return <RoleForm role={role} actions={actions} />;
  return (
    <Screen title={role.name} back={LIST} actions={actions}>
      {role.isOwner ? <Notice message={t('roles.ownerFixed')} /> : null}
      <PermissionGrid value={role.permissions} />
    </Screen>
  );
}

export function RoleScreen() {
  const { t } = useTranslation('settings');
  return (
    <QueryScreen query={useRole(useLocalSearchParams().id)} title={t('roles.role')}>
      {(role) => <Role role={role} />}
    </QueryScreen>
  );
}
