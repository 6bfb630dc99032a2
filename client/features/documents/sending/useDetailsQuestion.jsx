import get from 'lodash/get';
import { useTranslation } from 'react-i18next';
import { NUMBER_FIELDS, numberLabelOf } from '#domain/letterhead.js';
import { missingDetailsSchema } from '#domain/schemas/sending.js';
import { DateField, FormSheet, Notice, Section, Text, TextField, useSheet } from '@/components';
import { CountryField } from '@/features/parties/PartyFields';
import { useCan, useMe } from '@/store';
import { useDocumentAction, useParty } from '../queries';

const INPUTS = { country: CountryField, serviceFrom: DateField };
const CODE = { kind: 'code' };
const LINES = { multiline: true, rows: 2 };
const LOOKS = {
  ...{ address: LINES, deliveryAddress: LINES, invoiceWording: LINES },
  ...{ city: {}, region: {}, country: {}, serviceFrom: {}, email: { kind: 'email' }, phone: { kind: 'phone' } },
};

const nameIn = (path) => path.split('.')[1];

// `needs` are lists of paths, of which one is enough.
function Side({ title, needs, record, mayEdit = true }) {
  const [{ t }, { workspace }] = [useTranslation('country'), useMe()];
  if (needs.length === 0) return null;
  const labelOf = (name) =>
    NUMBER_FIELDS.includes(name) ? numberLabelOf(name, record, workspace, t) : t(`field.${name}`);
  function input(path, at, paths) {
    const name = nameIn(path);
    const Input = INPUTS[name] ?? TextField;
    const help = paths.length > 1 && at === 0 ? t('missing.orNext') : undefined;
    return <Input key={path} name={path} label={labelOf(name)} help={help} {...(LOOKS[name] ?? CODE)} />;
  }
  const named = needs.map((paths) => paths.map(nameIn).map(labelOf).join(' / ')).join(', ');
  return (
    <Section title={title}>
      {mayEdit ? (
        needs.flatMap((paths) => paths.map(input))
      ) : (
        <Notice tone="waiting" message={t('missing.askOwner', { named })} />
      )}
    </Section>
  );
}

function DetailsSheet({ draft, onAnswer }) {
  const { t } = useTranslation('country');
  const [{ workspace }, can, action] = [useMe(), useCan(), useDocumentAction({ warn: false })];
  const party = useParty(draft.partyId).data ?? {};
  const needsOf = (side) => draft.missing.filter(([path]) => path.startsWith(`${side}.`));
  const unmetIn = (values) => draft.missing.filter((paths) => !paths.some((path) => get(values, path)?.trim()));
  const isProposal = draft.type === 'proposal';
  // An e-invoice cannot be sent anyway.
  const isRequired = workspace.eInvoicing && !isProposal;
  const errorsIn = (values) =>
    Object.fromEntries(isRequired ? unmetIn(values).map(([path]) => [path, t('validation:required')]) : []);
  // A VAT ID is checked for its holder's country.
  const withCountries = (values) => ({
    ...values,
    firm: { country: workspace.country, ...values.firm },
    party: { country: party.country, ...values.party },
  });
  return (
    <FormSheet
      title={t('missing.title')}
      schema={missingDetailsSchema}
      initialValues={{ documentId: draft.id }}
      prepare={withCountries}
      validate={errorsIn}
      submitLabel={({ values }) => t(isRequired || !unmetIn(values).length ? 'missing.send' : 'missing.anyway')}
      onSubmit={async (value) => onAnswer(await action.run(draft.id, 'details', { ...value, version: draft.version }))}
      onClose={() => onAnswer(null)}
    >
      <Text>{t(isRequired ? 'eInvoices:needed' : isProposal ? 'missing.forDeposit' : 'missing.message')}</Text>
      <Side title={workspace.name} needs={needsOf('firm')} record={workspace} mayEdit={can('settings', 'edit')} />
      <Side title={draft.partyName} needs={needsOf('party')} record={party} />
      <Side title={t('documents:details')} needs={needsOf('document')} />
    </FormSheet>
  );
}

// `askDetails(draft)` answers the draft once what it lacks is saved or waived, or null. Draw `sheet` for it.
export function useDetailsQuestion() {
  const { show, hide, value, props } = useSheet();
  function answer(draft) {
    hide();
    value.resolve(draft);
  }
  const sheet = props.open ? <DetailsSheet draft={value.draft} onAnswer={answer} /> : null;
  return { askDetails: (draft) => new Promise((resolve) => show({ draft, resolve })), sheet };
}
