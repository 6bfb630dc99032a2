import { useTranslation } from 'react-i18next';
import { savedFilterSchema } from '#domain/schemas/clients.js';
import { Button, FormSheet, IconButton, ListRow, Section, TextField, useSheet } from '@/components';
import { useDeleteFilter, useSaveFilter } from './queries';

// `filters` is what the list shows now, as the API takes it.
export function SavedFilters({ saved, filters, onSaved }) {
  const { t } = useTranslation('clients');
  const [naming, save, remove] = [useSheet(), useSaveFilter(), useDeleteFilter()];
  const isNarrowed = Object.values(filters).some(Boolean);
  if (!isNarrowed && saved.length === 0) return null;
  return (
    <Section title={t('saved.title')}>
      {saved.map(({ id, name }) => (
        <ListRow
          key={id}
          title={name}
          trailing={
            <IconButton
              writes
              icon="trash-outline"
              tone="muted"
              label={t('custom.delete', { name })}
              onPress={() => remove.run(id)}
            />
          }
        />
      ))}
      {isNarrowed ? (
        <Button writes variant="secondary" icon="bookmark-outline" title={t('saved.save')} onPress={naming.show} />
      ) : null}
      <FormSheet
        {...naming.props}
        title={t('saved.save')}
        schema={savedFilterSchema}
        initialValues={{ name: '', filters }}
        onSubmit={async (value) => onSaved(await save.run(value))}
      >
        <TextField name="name" label={t('field.name')} help={t('saved.help')} />
      </FormSheet>
    </Section>
  );
}
