import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { sideOf } from '#domain/documents.js';
import { clientSchema } from '#domain/schemas/clients.js';
import { FormSheet, PickerField, TextField, useForm } from '@/components';
import { useTerms } from '@/features/currencies/useTerms';
import { useAddParty, useParties } from '../queries';
import { Recent } from './Recent';
import { useTakePartyTaxes } from './useLineTaxes';

// A search looks at everyone, so that a customer can also be billed as a supplier.
const useCustomers = ({ q }) => useParties({ q, kind: q ? '' : 'customer' });
const useSuppliers = ({ q }) => useParties({ q, kind: q ? '' : 'supplier' });
const describe = ({ name, company, email }) => ({ label: name, detail: company || email });

function NewPartySheet({ side, text, onClose, onCreated }) {
  const { t } = useTranslation('documents');
  const addParty = useAddParty();
  return (
    <FormSheet
      title={t(`party.new.${side}`)}
      schema={clientSchema}
      initialValues={{ name: text, email: '', address: '', kind: side === 'sales' ? 'customer' : 'supplier' }}
      onSubmit={async (party) => onCreated(await addParty.run(party))}
      onClose={onClose}
    >
      <TextField name="name" label={t('name')} icon="person-outline" autoFocus />
      <TextField name="email" label={t('party.email')} kind="email" />
      <TextField name="address" label={t('party.address')} multiline rows={2} />
    </FormSheet>
  );
}

export function PartyField({ type, onPick, disabled }) {
  const side = sideOf({ type });
  const { t } = useTranslation('documents');
  const [partyId, partyName, setValue] = useForm(({ values, setValue }) => [
    values.partyId,
    values.partyName,
    setValue,
  ]);
  const startsOpen = useLocalSearchParams().pick === 'party' && !partyId;
  const [takeTaxes, { setCurrency }] = [useTakePartyTaxes(), useTerms()];
  function pick(party) {
    setValue('partyId', party.id);
    setValue('partyName', party.name);
    takeTaxes(party);
    setCurrency(party.currency);
    onPick?.(party);
  }
  return (
    <>
      <PickerField
        name="partyId"
        label={t(`party.${side}`)}
        icon="person-outline"
        valueLabel={partyName}
        useOptions={side === 'sales' ? useCustomers : useSuppliers}
        describe={describe}
        disabled={disabled}
        startsOpen={startsOpen}
        onPick={pick}
        addLabel={t(`party.new.${side}`)}
        renderAdd={(sheet) => <NewPartySheet side={side} {...sheet} />}
      />
      {partyId ? null : <Recent type={type} kind="parties" onPick={pick} />}
    </>
  );
}
