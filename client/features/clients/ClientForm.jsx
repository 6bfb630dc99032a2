import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { forEachCustomKey } from '#domain/customFields.js';
import { CLIENT_KINDS, clientSchema } from '#domain/schemas/clients.js';
import {
  ChoiceField,
  DecimalField,
  FormScreen,
  goBack,
  onlyFor,
  QueryScreen,
  Section,
  SelectField,
  TextField,
} from '@/components';
import { LANGUAGE_OPTIONS } from '@/config/options';
import { ClientBillingFields } from '@/features/parties/ClientBillingFields';
import { PartyCurrencyField } from '@/features/currencies/CurrencyFields';
import { useCan, useMe } from '@/store';
import { TaxIdsField } from '../documents/taxes/TaxPicker';
import { PortalClosingNotice } from './PortalClosing';
import { ClientTagsField } from './ClientTagsField';
import { ColleagueField } from './ColleagueField';
import { ContactFields } from './ContactFields';
import { CustomInputs } from './fields/CustomFields';
import { LookalikeNotice } from './LookalikeNotice';
import { useClient, useSaveClient } from './queries';

const TEXT_FIELDS = `name company email phone address postcode city vatId taxNumber registerNumber buyerReference
  electronicAddress notes`.split(/\s+/);
const TEXTS = Object.fromEntries(TEXT_FIELDS.map((name) => [name, '']));
const BLANK = {
  ...TEXTS,
  ...forEachCustomKey(''),
  region: null,
  country: null,
  kind: 'customer',
  language: null,
  currency: null,
  eInvoiceFormat: null,
  paymentTerms: null,
  ownerId: null,
  tags: [],
  contacts: [],
  taxIds: [],
};

const editablePartOf = (client) => Object.fromEntries(Object.keys(BLANK).map((name) => [name, client[name]]));

function ClientForm({ client, start }) {
  const { t } = useTranslation('clients');
  const [me, can] = [useMe(), useCan()];
  const saveClient = useSaveClient();

  async function submit(value) {
    const saved = await saveClient.run({ ...value, id: client?.id });
    if (client || !can('crm')) goBack(`/clients/${saved.id}`);
    else router.replace(`/clients/${saved.id}`);
  }

  return (
    <FormScreen
      title={t(client ? 'editClient' : 'new')}
      back="/clients"
      schema={clientSchema}
      initialValues={client ? editablePartOf(client) : { ...BLANK, ownerId: me.id, ...start }}
      version={client?.version}
      draftKey={`client:${client?.id ?? `new${start?.name ?? ''}`}`}
      onSubmit={submit}
    >
      <TextField name="name" icon="person-outline" label={t('field.name')} autoCapitalize="words" />
      <TextField name="company" icon="business-outline" label={t('field.company')} autoCapitalize="words" />
      <TextField name="email" kind="email" label={t('field.email')} autoComplete="off" />
      <TextField name="phone" kind="phone" label={t('field.phone')} autoComplete="off" />
      <LookalikeNotice id={client?.id} />
      <ChoiceField
        name="kind"
        label={t('field.kind')}
        options={CLIENT_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
      />
      {client ? <PortalClosingNotice client={client} /> : null}
      <ColleagueField name="ownerId" label={t('field.owner')} valueLabel={client?.ownerName} />
      <ClientTagsField />
      <CustomInputs />

      <Section title={t('billing')}>
        <ClientBillingFields />
        <TaxIdsField
          onlyIfChoice
          label={t('field.taxes')}
          help={t('field.taxesHelp')}
          noneLabel={t('field.usualTaxes')}
        />
        <DecimalField
          name="paymentTerms"
          emptyValue={null}
          label={t('field.paymentTerms')}
          help={t('field.paymentTermsHelp', { count: me.workspace.paymentTerms })}
        />
        <SelectField
          name="language"
          icon="language-outline"
          label={t('field.language')}
          options={[{ value: null, label: t('field.firmLanguage') }, ...LANGUAGE_OPTIONS]}
        />
        <PartyCurrencyField />
      </Section>
      <ContactFields />
      <TextField name="notes" multiline label={t('field.notes')} help={t('field.notesHelp')} />
    </FormScreen>
  );
}

// A link may give the `name` and `kind` to start from.
function NewClient() {
  const { name, kind } = useLocalSearchParams();
  return <ClientForm start={name ? { name, kind: kind === 'supplier' ? kind : BLANK.kind } : undefined} />;
}

function EditClient() {
  const { t } = useTranslation('clients');
  const query = useClient(useLocalSearchParams().id);
  return (
    <QueryScreen query={query} title={t('editClient')}>
      {(client) => <ClientForm client={client} />}
    </QueryScreen>
  );
}

export const NewClientScreen = onlyFor('crm', 'create', NewClient);
export const EditClientScreen = onlyFor('crm', 'edit', EditClient);
