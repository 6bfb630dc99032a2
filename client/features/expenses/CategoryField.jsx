import { useTranslation } from 'react-i18next';
import { expenseCategorySchema } from '#domain/schemas/expenses.js';
import { FormSheet, PickerField, TextField, useForm } from '@/components';
import { useCan } from '@/store';
import { useCategories, useSaveCategory } from './queries';

export function CategorySheet({ category, name = '', onSaved, ...sheet }) {
  const { t } = useTranslation('expenses');
  const save = useSaveCategory();
  async function submit(value) {
    const saved = await save.run({ ...value, id: category?.id });
    onSaved?.(saved);
  }
  return (
    <FormSheet
      {...sheet}
      title={t(category ? 'categories.rename' : 'categories.new')}
      schema={expenseCategorySchema}
      initialValues={{ name: category?.name ?? name }}
      version={category?.version}
      onSubmit={submit}
    >
      <TextField name="name" label={t('categories.name')} autoFocus />
    </FormSheet>
  );
}

const renderAdd = ({ text, onClose, onCreated }) => <CategorySheet name={text} onClose={onClose} onSaved={onCreated} />;

const useCategoryName = (id) => useCategories().items?.find((it) => it.id === id)?.name;

export function CategoryField({ name = 'categoryId', valueLabel, ...props }) {
  const { t } = useTranslation('expenses');
  const chosenId = useForm(({ values }) => values[name]);
  const [can, chosenName] = [useCan(), useCategoryName(chosenId)];
  return (
    <PickerField
      name={name}
      label={t('category')}
      icon="pricetag-outline"
      useOptions={useCategories}
      valueLabel={chosenName ?? valueLabel}
      help={chosenId === 'wages' ? t('wagesAreSeen') : undefined}
      noneLabel={t('terms:expenseCategory.none')}
      {...(can('purchases', 'create') && { addLabel: t('categories.new'), renderAdd })}
      {...props}
    />
  );
}
