import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { depositAskedFor } from '#domain/pricing/index.js';
import { chosenLineIds, packagesOf, withChoice } from '#domain/proposals.js';
import { declineSchema, recordedAcceptanceSchema } from '#domain/schemas/proposals.js';
import { Amount, Card, Checkbox, CheckboxField, FormSheet, KeyValue, Text, TextField, useForm } from '@/components';
import { useFormat } from '@/store';
import { PackageChoice } from './Packages';
import { SignatureField } from './Signature';

function Choice({ proposal }) {
  const { t } = useTranslation('proposals');
  const [{ values, setValue }, { money }] = [useForm(), useFormat()];
  const chosen = withChoice(proposal, values.lineIds);
  const options = chosen.lines.filter((line) => line.optional && !line.packageName);
  const deposit = depositAskedFor(chosen);
  // A signature is for what was on screen, so it goes when the choice changes.
  function choose(lineIds) {
    setValue('lineIds', lineIds);
    setValue('signature', []);
  }
  const tick = (id) => (isOn) => choose(isOn ? [...values.lineIds, id] : values.lineIds.filter((it) => it !== id));
  const pick = ({ lineId }) => choose([...chosenLineIds({ lines: options }), lineId]);
  return (
    <>
      <PackageChoice packages={packagesOf(chosen)} onPick={pick} />
      {options.length ? <Text variant="label">{t('answer.options')}</Text> : null}
      {options.map((line) => (
        <View key={line.id} className="flex-row items-center gap-3">
          <Checkbox className="flex-1" label={line.description} value={line.selected} onChange={tick(line.id)} />
          <Amount variant="body" value={line.lineTotal} />
        </View>
      ))}
      <Card>
        <KeyValue
          strong
          label={t(chosen.taxTotal ? 'answer.totalWithTax' : 'documents:total')}
          value={money(chosen.total)}
        />
        <KeyValue label={t('answer.deposit')} value={deposit ? money(deposit) : null} />
      </Card>
    </>
  );
}

// Staff record an answer in these sheets, and portal users give theirs. `name` is whose answer it is, to begin with.
export function AcceptSheet({ proposal, name, nameLabel, asksToEmail, ...sheet }) {
  const { t } = useTranslation('proposals');
  return (
    <FormSheet
      title={t('answer.acceptTitle', proposal)}
      submitLabel={t('answer.confirmAccept')}
      schema={recordedAcceptanceSchema}
      initialValues={{ name, lineIds: chosenLineIds(proposal), signature: [], emailClient: true }}
      {...sheet}
    >
      <Choice proposal={proposal} />
      <TextField name="name" label={nameLabel} icon="person-outline" />
      <SignatureField proposal={proposal} />
      {asksToEmail ? <CheckboxField name="emailClient" label={t('answer.emailClient')} /> : null}
    </FormSheet>
  );
}

export function DeclineSheet({ proposal, name, nameLabel, ...sheet }) {
  const { t } = useTranslation('proposals');
  return (
    <FormSheet
      danger
      title={t('answer.declineTitle', proposal)}
      submitLabel={t('answer.confirmDecline')}
      schema={declineSchema}
      initialValues={{ name, reason: '' }}
      {...sheet}
    >
      <TextField name="name" label={nameLabel} icon="person-outline" />
      <TextField name="reason" label={t('answer.reason')} multiline rows={3} />
    </FormSheet>
  );
}
