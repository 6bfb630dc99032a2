import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { depositAskedFor } from '#domain/pricing/index.js';
import { chosenLineIds, withChoice } from '#domain/proposals.js';
import { acceptanceSchema, declineSchema } from '#domain/schemas/proposals.js';
import { Amount, Card, Checkbox, FormSheet, KeyValue, Text, TextField, useForm } from '@/components';
import { useFormat } from '@/store';

function Choice({ proposal }) {
  const { t } = useTranslation('proposals');
  const [{ values, setValue }, { money }] = [useForm(), useFormat()];
  const chosen = withChoice(proposal, values.lineIds);
  const options = chosen.lines.filter((line) => line.optional);
  const deposit = depositAskedFor(chosen);
  const tick = (id) => (isOn) =>
    setValue('lineIds', isOn ? [...values.lineIds, id] : values.lineIds.filter((it) => it !== id));
  return (
    <>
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
export function AcceptSheet({ proposal, name, nameLabel, ...sheet }) {
  const { t } = useTranslation('proposals');
  return (
    <FormSheet
      title={t('answer.acceptTitle', proposal)}
      submitLabel={t('answer.confirmAccept')}
      schema={acceptanceSchema}
      initialValues={{ name, lineIds: chosenLineIds(proposal) }}
      {...sheet}
    >
      <Choice proposal={proposal} />
      <TextField name="name" label={nameLabel} icon="person-outline" />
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
