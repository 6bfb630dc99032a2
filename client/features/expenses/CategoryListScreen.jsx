import { useTranslation } from 'react-i18next';
import { confirm, IconButton, ListRow, ListScreen, useSheet } from '@/components';
import { useCan } from '@/store';
import { CategorySheet } from './CategoryField';
import { useCategories, useDeleteCategory } from './queries';

const COLUMNS = [
  { key: 'name', kind: 'name' },
  { key: 'badge', kind: 'badge', heading: null },
];

function CategoryRow({ category, onRename }) {
  const { t } = useTranslation('expenses');
  const [can, remove] = [useCan(), useDeleteCategory()];
  const { id, name, isBuiltIn } = category;
  const may = (action) => !isBuiltIn && can('purchases', action);
  const askToDelete = () =>
    confirm({
      title: t('categories.delete', { name }),
      message: t('categories.deleteHelp'),
      confirmLabel: t('delete'),
      danger: true,
      onConfirm: () => remove.run(id),
    });
  return (
    <ListRow
      title={name}
      badge={isBuiltIn ? t('categories.builtIn') : null}
      onPress={may('edit') ? () => onRename(category) : undefined}
      trailing={
        may('delete') ? (
          <IconButton writes icon="trash-outline" tone="muted" label={t('delete')} onPress={askToDelete} />
        ) : null
      }
    />
  );
}

export function CategoryListScreen() {
  const { t } = useTranslation('expenses');
  const [can, sheet] = [useCan(), useSheet()];
  return (
    <ListScreen
      title={t('categories.title')}
      back="/expenses"
      query={useCategories()}
      exportable={false}
      create={can('purchases', 'create') && { label: t('categories.new'), onPress: sheet.show }}
      columns={COLUMNS}
      rowButtons={1}
      renderItem={(category) => <CategoryRow category={category} onRename={sheet.show} />}
    >
      <CategorySheet {...sheet.props} category={sheet.value} />
    </ListScreen>
  );
}
