import { useTranslation } from 'react-i18next';
import { workspaceSchema } from '#domain/schemas/workspace.js';
import { FormScreen, MenuRow, Notice, onlyFor, SwitchField, Text, TextField } from '@/components';
import { useSaveSettings } from '@/features/settings/useSaveSettings';
import { useMe } from '@/store';

const schema = workspaceSchema.pick(['eInvoicing', 'electronicAddress']);

function Settings() {
  const { t } = useTranslation('eInvoices');
  const [{ workspace }, submit] = [useMe(), useSaveSettings()];
  return (
    <FormScreen
      title={t('title')}
      schema={schema}
      initialValues={workspace}
      version={workspace.version}
      onSubmit={submit}
    >
      <SwitchField name="eInvoicing" label={t('issue')} help={t('issueHelp')} />
      <Text variant="detail">{t('otherFormats')}</Text>
      <TextField name="electronicAddress" kind="code" label={t('ownAddress')} help={t('ownAddressHelp')} />
      <MenuRow
        icon="business-outline"
        label={t('firmDetails')}
        detail={t('firmDetailsHelp')}
        href="/settings/workspace"
      />
      <Notice tone="info" message={t('noTransport')} />
    </FormScreen>
  );
}

export const EInvoiceSettingsScreen = onlyFor('settings', 'edit', Settings);
