import { useTranslation } from 'react-i18next';
import { ADDRESS_PARTS } from '#domain/countries/address.js';
import { NUMBER_FIELDS } from '#domain/letterhead.js';
import { workspaceSchema } from '#domain/schemas/workspace.js';
import { FormSheet, Text, TextField } from '@/components';
import { AddressFields, NumberFields } from '@/features/parties/PartyFields';
import { useSaveWorkspace } from '@/features/settings/queries';
import { useMe } from '@/store';

const firmSchema = workspaceSchema.pick([...ADDRESS_PARTS, ...NUMBER_FIELDS, 'paymentInstructions']);

// Those that the firm's country has a name for.
function ownNumbersOf(workspace) {
  const named = NUMBER_FIELDS.filter((name) => workspace[`${name}Label`]);
  return named.length ? named : ['taxNumber'];
}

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
      <AddressFields ofFirm />
      <NumberFields fields={ownNumbersOf(workspace)} />
      <TextField {...field('paymentInstructions')} multiline help={t('firstSteps.firm.howToPay')} />
      <Text variant="detail">{t('firstSteps.firm.rest', { screen: t('settings:workspace.title') })}</Text>
    </FormSheet>
  );
}
