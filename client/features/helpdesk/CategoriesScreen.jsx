import { useTranslation } from 'react-i18next';
import { categorySchema } from '#domain/schemas/helpdesk.js';
import {
  confirm,
  FormSheet,
  IconButton,
  ListRow,
  ListScreen,
  TextField,
  useSearch,
  useSheet,
  useSorting,
} from '@/components';
import { useCan } from '@/store';
import { useCategories, useDeleteCategory, useSaveCategory } from './queries';

const COLUMNS = [{ key: 'name', kind: 'name' }];

export function CategorySheet({ category = { name: '' }, onSaved, ...sheet }) {
  const { t } = useTranslation('helpdesk');
  const saveCategory = useSaveCategory();
  async function submit(value) {
    const saved = await saveCategory.run({ ...value, id: category.id });
    onSaved?.(saved);
  }
  return (
    <FormSheet
      {...sheet}
      title={t(category.id ? 'category' : 'newCategory')}
      schema={categorySchema}
      initialValues={category}
      version={category.version}
      onSubmit={submit}
    >
      <TextField autoFocus name="name" label={t('name')} />
    </FormSheet>
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation('helpdesk');
  const [can, sheet, remove] = [useCan(), useSheet(), useDeleteCategory()];
  const { search, q } = useSearch();
  const query = useCategories({ q, ...useSorting() });
  const askToDelete = ({ id, name }) =>
    confirm({
      title: t('deleteNamed', { name }),
      message: t('deleteCategoryHelp'),
      confirmLabel: t('delete'),
      danger: true,
      onConfirm: () => remove.run(id),
    });
  return (
    <ListScreen
      {...{ query, search }}
      title={t('categories')}
      create={can('helpdesk', 'create') && { label: t('newCategory'), onPress: sheet.show }}
      empty={{ icon: 'pricetags-outline', title: t('noCategories') }}
      columns={COLUMNS}
      sortedBy="name"
      rowButtons={1}
      renderItem={(category) => (
        <ListRow
          icon="pricetag-outline"
          title={category.name}
          onPress={can('helpdesk', 'edit') ? () => sheet.show(category) : undefined}
          trailing={
            can('helpdesk', 'delete') ? (
              <IconButton
                writes
                icon="trash-outline"
                tone="muted"
                label={t('deleteNamed', { name: category.name })}
                onPress={() => askToDelete(category)}
              />
            ) : null
          }
        />
      )}
    >
      <CategorySheet {...sheet.props} category={query.items?.find(({ id }) => id === sheet.value?.id) ?? sheet.value} />
    </ListScreen>
  );
}
