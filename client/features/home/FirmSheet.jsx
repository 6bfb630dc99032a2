import { useTranslation } from 'react-i18next';
import { workspaceSchema } from '#domain/schemas/workspace.js';
import { FormSheet, Text, TextField } from '@/components';
import { useSaveWorkspace } from '@/features/settings/queries';
import { useMe } from '@/store';

const firmSchema = workspaceSchema.pick(['address', 'taxNumber', 'paymentInstructions']);

// The part of the workspace's profile that a first invoice needs.
export function FirmSheet(sheet) {
  const { t } = useTranslation('home');
  const [{ workspace }, saveWorkspace] = [useMe(), useSaveWorkspace()];
  const field = (name) => ({ name, label: t(`settings:workspace.${name}`) });
  return (
    <FormSheet
      {...sheet}
      title={t('firstSteps.firm.title')}
      schema={firmSchema}
      validate={({ address }) => ({ address: !address?.trim() && t('validation:required') })}
      initialValues={workspace}
      version={workspace.version}
      onSubmit={(value) => saveWorkspace.run(value)}
    >
      <TextField {...field('address')} multiline />
      <TextField {...field('taxNumber')} kind="code" />
      <TextField {...field('paymentInstructions')} multiline help={t('firstSteps.firm.howToPay')} />
      <Text variant="detail">{t('firstSteps.firm.rest', { screen: t('settings:workspace.title') })}</Text>
    </FormSheet>
  );
}
