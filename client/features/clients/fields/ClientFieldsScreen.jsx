import { useTranslation } from 'react-i18next';
import { CUSTOM_KEYS } from '#domain/customFields.js';
import { clientFieldSchema } from '#domain/schemas/clients.js';
import {
  Button,
  confirm,
  FormSheet,
  IconButton,
  ListRow,
  onlyFor,
  QueryScreen,
  Screen,
  SwitchField,
  Text,
  TextField,
  useSheet,
} from '@/components';
import { useClientFields, useDeleteClientField, useSaveClientField } from '../queries';

function FieldRow({ field: { key, label, isPrinted }, onPress }) {
  const { t } = useTranslation('clients');
  const remove = useDeleteClientField();
  const title = t('custom.delete', { name: label });
  const question = { title, message: t('custom.deleteHelp'), confirmLabel: t('delete'), danger: true };
  const askToDelete = () => confirm({ ...question, onConfirm: () => remove.run(key) });
  return (
    <ListRow
      writes
      icon="bookmark-outline"
      title={label}
      detail={t(isPrinted ? 'custom.printed' : 'custom.private')}
      onPress={onPress}
      trailing={<IconButton writes icon="trash-outline" tone="muted" label={title} onPress={askToDelete} />}
    />
  );
}

function ClientFields() {
  const { t } = useTranslation('clients');
  const [sheet, saveField] = [useSheet(), useSaveClientField()];
  return (
    <QueryScreen query={useClientFields()} title={t('custom.title')} back="/more">
      {({ fields }) => (
        <Screen title={t('custom.title')} back="/more">
          <Text>{t('custom.help', { most: CUSTOM_KEYS.length })}</Text>
          {fields.map((field) => (
            <FieldRow key={field.key} field={field} onPress={() => sheet.show(field)} />
          ))}
          {fields.length < CUSTOM_KEYS.length ? (
            <Button writes icon="add" title={t('custom.add')} onPress={() => sheet.show()} />
          ) : null}
          <FormSheet
            {...sheet.props}
            title={sheet.value?.label ?? t('custom.add')}
            schema={clientFieldSchema}
            initialValues={sheet.value ?? { label: '', isPrinted: false }}
            onSubmit={(value) => saveField.run({ ...value, id: sheet.value?.key })}
          >
            <TextField name="label" label={t('field.name')} />
            <SwitchField name="isPrinted" label={t('custom.printed')} help={t('custom.printedHelp')} />
          </FormSheet>
        </Screen>
      )}
    </QueryScreen>
  );
}

export const ClientFieldsScreen = onlyFor('settings', 'edit', ClientFields);
