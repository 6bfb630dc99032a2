import { useTranslation } from 'react-i18next';
import { MoreOptions, TextField, useForm } from '@/components';
import { AddressFields, CountryField, NumberFields } from './PartyFields';

const RARE = ['registerNumber', 'buyerReference', 'electronicAddress'];

export function ClientBillingFields() {
  const { t } = useTranslation('country');
  const usesRare = useForm(({ values }) => RARE.some((name) => values[name]));
  return (
    <>
      <AddressFields />
      <CountryField noneLabel={t('sameCountry')} />
      <NumberFields fields={['vatId', 'taxNumber']} />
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
