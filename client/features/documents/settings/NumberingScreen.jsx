import { useTranslation } from 'react-i18next';
import { formatNumber } from '#domain/documents.js';
import { isYearly, nextSerialUnder, prefixOn } from '#domain/numbering.js';
import { numberingSchema } from '#domain/schemas/invoicingSettings.js';
import {
  DecimalField,
  FormSheet,
  KeyValue,
  ListRow,
  ListScreen,
  SwitchField,
  Text,
  TextField,
  useSheet,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { useNumbering, useSaveNumbering } from '../queries';

// An untouched counter is left out, as a colleague may have used a number since it was read.
// So is one that the new prefix does not count on.
const keepsCounter = (counter, prefix) => isYearly(prefix) === isYearly(counter.prefix);
const raisedSerial = (counter, { prefix, nextSerial }) =>
  keepsCounter(counter, prefix) && nextSerial !== counter.nextSerial ? nextSerial : undefined;

const COLUMNS = [
  { key: 'title', kind: 'name', heading: 'document' },
  { key: 'figure', kind: 'text', heading: 'nextNumber' },
];

function NumberingFields({ counter, values }) {
  const { t } = useTranslation('documents');
  const [today, prefix] = [useFormat().today(), values.prefix.trim()];
  const serial = raisedSerial(counter, values) ?? nextSerialUnder(prefix, counter, today);
  return (
    <>
      <TextField name="prefix" label={t('numbering.prefix')} help={t('numbering.prefixHelp')} kind="code" />
      {keepsCounter(counter, prefix) ? (
        <DecimalField
          name="nextSerial"
          label={t(isYearly(prefix) ? 'numbering.yearCounter' : 'numbering.counter')}
          help={t('numbering.counterHelp')}
        />
      ) : null}
      {isYearly(prefix) ? (
        <Text variant="detail">{t('numbering.atIssueYearly')}</Text>
      ) : (
        <SwitchField name="numberAtIssue" label={t('numbering.atIssue')} help={t('numbering.atIssueHelp')} />
      )}
      <KeyValue strong label={t('numbering.next')} value={formatNumber(prefixOn(prefix, today), serial)} />
    </>
  );
}

function NumberingSheet({ counter, onClose }) {
  const { t } = useTranslation('documents');
  const saveNumbering = useSaveNumbering();
  const submit = (values) =>
    saveNumbering.run(counter.type, {
      prefix: values.prefix,
      numberAtIssue: values.numberAtIssue,
      nextSerial: raisedSerial(counter, values),
    });
  return (
    <FormSheet
      title={t(`terms:types.${counter.type}`)}
      schema={numberingSchema}
      initialValues={counter}
      onSubmit={submit}
      onClose={onClose}
    >
      {({ values }) => <NumberingFields counter={counter} values={values} />}
    </FormSheet>
  );
}

export function NumberingScreen() {
  const { t } = useTranslation('documents');
  const [can, sheet] = [useCan(), useSheet()];
  return (
    <ListScreen
      title={t('numbering.title')}
      query={useNumbering()}
      exportable={false}
      header={<Text variant="detail">{t('numbering.help')}</Text>}
      columns={COLUMNS}
      renderItem={(counter) => (
        <ListRow
          title={t(`terms:types.${counter.type}`)}
          value={counter.nextNumber}
          onPress={can('settings', 'edit') ? () => sheet.show(counter) : undefined}
        />
      )}
    >
      {sheet.props.open ? <NumberingSheet counter={sheet.value} onClose={sheet.hide} /> : null}
    </ListScreen>
  );
}
