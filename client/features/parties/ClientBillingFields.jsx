import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField, useForm } from '@/components';
import { AddressFields, CountryField, NumberFields } from './PartyFields';

const RARE = ['registerNumber', 'buyerReference', 'electronicAddress'];

export function ClientBillingFields() {
  const { t } = useTranslation('country');
  const usesRare = useForm(({ values }) => RARE.some((name) => values[name]));
  const [isOpen, setOpen] = useState(usesRare);
  return (
    <>
      <AddressFields />
      <CountryField noneLabel={t('sameCountry')} />
      <NumberFields fields={['vatId', 'taxNumber']} />
      {isOpen || usesRare ? (
        <>
          <NumberFields fields={['registerNumber']} />
          <TextField
            name="buyerReference"
            kind="code"
            label={t('field.buyerReference')}
            help={t('buyerReferenceHelp')}
          />
          <TextField
            name="electronicAddress"
            kind="code"
            label={t('field.electronicAddress')}
            help={t('electronicAddressHelp')}
          />
        </>
      ) : (
        <Button small variant="link" title={t('moreNumbers')} onPress={() => setOpen(true)} />
      )}
    </>
  );
}
