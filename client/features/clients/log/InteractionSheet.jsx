import { useTranslation } from 'react-i18next';
import { addDays } from '#domain/dates.js';
import { INTERACTION_TYPES, interactionSchema } from '#domain/schemas/interactions.js';
import {
  Button,
  ChoiceField,
  confirm,
  DateField,
  DateTimeField,
  FormSheet,
  MoneyField,
  SwitchInput,
  TextField,
  useForm,
} from '@/components';
import { useCan, useFormat, useMe } from '@/store';
import { ColleagueField } from '../ColleagueField';
import { useDeleteInteraction, useSaveInteraction } from '../queries';

const FIELDS = Object.keys(interactionSchema.fields);

// A switch that reveals a date, a week from now, and whatever goes with it.
function DatedPart({ name, label, help, dateLabel, children }) {
  const { values, setValue } = useForm();
  const { today } = useFormat();
  const isOn = values[name] !== null && values[name] !== undefined;
  return (
    <>
      <SwitchInput
        {...{ label, help }}
        value={isOn}
        onChange={(on) => setValue(name, on ? addDays(today(), 7) : null)}
      />
      {isOn ? <DateField name={name} label={dateLabel} /> : null}
      {isOn ? children : null}
    </>
  );
}

const withoutLeftovers = (values) => (values.promisedDate ? values : { ...values, promisedAmount: undefined });

function OpenSheet({ client, entry = {}, onSaved, onClose }) {
  const { t } = useTranslation('clients');
  const [me, can, saveEntry, remove] = [useMe(), useCan(), useSaveInteraction(), useDeleteInteraction()];
  const fresh = { type: 'call', note: '', at: new Date().toISOString(), followUpAssigneeId: me.id };
  const initialValues = Object.fromEntries(FIELDS.map((name) => [name, entry[name] ?? fresh[name]]));

  async function submit(value) {
    await saveEntry.run(client.id, { ...value, id: entry.id });
    onSaved();
  }

  async function askToDelete() {
    const question = { title: t('log.deleteIt'), confirmLabel: t('delete'), danger: true };
    if (await confirm({ ...question, onConfirm: () => remove.run(entry.id) })) onClose();
  }

  return (
    <FormSheet
      title={t(entry.id ? 'log.edit' : 'log.add')}
      schema={interactionSchema}
      prepare={withoutLeftovers}
      version={entry.version}
      draftKey={entry.id ? undefined : `interaction:${client.id}`}
      clockFields={['at']}
      {...{ initialValues, onClose }}
      onSubmit={submit}
    >
      <ChoiceField
        name="type"
        hideLabel
        label={t('log.type')}
        options={INTERACTION_TYPES.map((value) => ({ value, label: t(`log.types.${value}`) }))}
      />
      <TextField name="note" multiline rows={3} label={t('log.note')} />
      <DateTimeField name="at" label={t('log.at')} />
      <DatedPart name="followUpDate" label={t('log.followUp')} dateLabel={t('log.followUpDate')}>
        <ColleagueField
          name="followUpAssigneeId"
          label={t('log.assignee')}
          noneLabel={null}
          valueLabel={entry.followUpAssigneeName}
        />
      </DatedPart>
      {client.balance > 0 || entry.promisedDate ? (
        <DatedPart
          name="promisedDate"
          label={t('log.promise')}
          help={t('log.promiseHelp')}
          dateLabel={t('log.promisedDate')}
        >
          <MoneyField
            name="promisedAmount"
            emptyValue={null}
            label={t('log.promisedAmount')}
            help={t('log.promisedAmountHelp')}
          />
        </DatedPart>
      ) : null}
      {entry.id && can('crm', 'delete') ? (
        <Button small writes variant="outline" icon="trash-outline" title={t('delete')} onPress={askToDelete} />
      ) : null}
    </FormSheet>
  );
}

// `entry` is a log entry to edit, or the start of a new one.
export const InteractionSheet = ({ open, ...props }) => (open ? <OpenSheet {...props} /> : null);
