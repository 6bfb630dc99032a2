import { useTranslation } from 'react-i18next';
import { apiKeySchema } from '#domain/schemas/integrations.js';
import { confirm, FormSheet, IconButton, ListRow, ListScreen, TextField, useSheet, useSorting } from '@/components';
import { RoleField } from '@/features/settings/roles/RoleField';
import { useCan, useFormat } from '@/store';
import { useApiKeys, useCreateApiKey, useRevokeApiKey } from './queries';
import { SecretSheet } from './SecretSheet';

const COLUMNS = [
  { key: 'name', kind: 'name' },
  { key: 'roleName', kind: 'text', heading: 'role' },
  { key: 'makerName', kind: 'text', heading: 'madeBy' },
  { key: 'createdAt', kind: 'time', heading: 'created' },
  { key: 'lastUsedAt', kind: 'time', heading: 'lastUsed' },
];

function KeyRow({ apiKey: { id, name, roleName, makerName, lastUsedAt } }) {
  const { t } = useTranslation('integrations');
  const [can, { instant }, revoke] = [useCan(), useFormat(), useRevokeApiKey()];
  const label = t('keys.revokeNamed', { name });
  const ask = () =>
    confirm({
      title: label,
      message: t('keys.revokeHelp'),
      confirmLabel: t('keys.revoke'),
      danger: true,
      onConfirm: () => revoke.run(id),
    });
  return (
    <ListRow
      icon="key-outline"
      title={name}
      subtitle={`${roleName} · ${makerName}`}
      detail={lastUsedAt ? t('keys.lastUsed', { time: instant(lastUsedAt) }) : t('keys.neverUsed')}
      trailing={
        can('settings', 'delete') ? <IconButton writes icon="trash-outline" label={label} onPress={ask} /> : null
      }
    />
  );
}

export function ApiKeysScreen() {
  const { t } = useTranslation('integrations');
  const [can, create, making, made] = [useCan(), useCreateApiKey(), useSheet(), useSheet()];
  return (
    <ListScreen
      title={t('keys.title')}
      query={useApiKeys(useSorting())}
      exportable={false}
      create={can('settings', 'create') && { label: t('keys.new'), onPress: making.show }}
      empty={{ icon: 'key-outline', title: t('keys.empty'), message: t('keys.emptyHelp') }}
      columns={COLUMNS}
      sortedBy="createdAt"
      rowButtons={1}
      renderItem={(apiKey) => <KeyRow apiKey={apiKey} />}
    >
      <FormSheet
        {...making.props}
        title={t('keys.new')}
        submitLabel={t('keys.make')}
        schema={apiKeySchema}
        initialValues={{ name: '' }}
        onSubmit={async (value) => made.show(await create.run(value))}
      >
        <TextField name="name" label={t('keys.name')} help={t('keys.nameHelp')} />
        <RoleField name="roleId" help={t('keys.roleHelp')} />
      </FormSheet>
      <SecretSheet {...made.props} title={made.value?.name} secret={made.value?.key} help={t('keys.shownOnce')} />
    </ListScreen>
  );
}
