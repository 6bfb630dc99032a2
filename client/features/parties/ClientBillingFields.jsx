import { useTranslation } from 'react-i18next';
import { E_INVOICE_FORMATS, FORMAT_NAMES } from '#domain/eInvoices.js';
import { MoreOptions, SelectField, TextField, useForm } from '@/components';
import { useMe } from '@/store';
import { AddressFields, CountryField, NumberFields } from './PartyFields';

const RARE = ['registerNumber', 'buyerReference', 'electronicAddress'];

// A client with no format of its own gets the first.
const FORMATS = E_INVOICE_FORMATS.map((format, at) => ({ value: at ? format : null, label: FORMAT_NAMES[format] }));

function FormatField() {
  const [{ t }, { workspace }] = [useTranslation('eInvoices'), useMe()];
  if (!workspace.eInvoicing) return null;
  return (
    <SelectField
      name="eInvoiceFormat"
      icon="code-slash-outline"
      label={t('format')}
      help={t('formatHelp')}
      options={FORMATS}
    />
  );
}

export function ClientBillingFields() {
  const { t } = useTranslation('country');
  const usesRare = useForm(({ values }) => RARE.some((name) => values[name]));
  return (
    <>
      <AddressFields />
      <CountryField noneLabel={t('sameCountry')} />
      <NumberFields fields={['vatId', 'taxNumber']} />
      <FormatField />
      <MoreOptions isUsed={usesRare} title={t('moreNumbers')}>
        <NumberFields fields={['registerNumber']} />
        <TextField name="buyerReference" kind="code" label={t('field.buyerReference')} help={t('buyerReferenceHelp')} />
        <TextField
          name="electronicAddress"
          kind="code"
          label={t('field.electronicAddress')}
          help={t('electronicAddressHelp')}
        />
      </MoreOptions>
    </>
  );
}
