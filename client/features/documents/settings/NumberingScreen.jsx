import { useTranslation } from 'react-i18next';
import { formatNumber } from '#domain/documents.js';
import { numberingSchema } from '#domain/schemas/invoicingSettings.js';
import { DecimalField, FormSheet, KeyValue, ListRow, ListScreen, Text, TextField, useSheet } from '@/components';
import { useCan } from '@/store';
import { useNumbering, useSaveNumbering } from '../queries';

function NumberingSheet({ counter, onClose }) {
  const { t } = useTranslation('documents');
  const saveNumbering = useSaveNumbering();
  // An untouched counter is left out, as a colleague may have used a number since it was read.
  const submit = ({ prefix, nextSerial }) =>
    saveNumbering.run(counter.type, { prefix, ...(nextSerial !== counter.nextSerial && { nextSerial }) });
  return (
    <FormSheet
      title={t(`terms:types.${counter.type}`)}
      schema={numberingSchema}
      initialValues={counter}
      onSubmit={submit}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <TextField name="prefix" label={t('numbering.prefix')} kind="code" />
          <DecimalField name="nextSerial" label={t('numbering.counter')} help={t('numbering.counterHelp')} />
          <KeyValue
            strong
            label={t('numbering.next')}
            value={formatNumber(values.prefix.trim(), values.nextSerial ?? counter.nextSerial)}
          />
        </>
      )}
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
