import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { itemSchema } from '#domain/schemas/inventory.js';
import { keepsStock } from '#domain/stock.js';
import { DecimalField, FormScreen, goBack, onlyFor, QueryScreen, SwitchField, TextField } from '@/components';
import { ItemFields } from '../documents/editor/ItemFields';
import { useItem, useSaveItem } from './queries';

const BLANK = { name: '', sku: '', kind: 'product', counted: true, unit: '' };

function ItemForm({ item }) {
  const { t } = useTranslation('inventory');
  const saveItem = useSaveItem();
  async function submit(value) {
    const { id } = await saveItem.run({ ...value, id: item?.id });
    if (item) goBack(`/items/${id}`);
    else router.replace(`/items/${id}`);
  }
  return (
    <FormScreen
      title={item?.name ?? t('newItem')}
      back="/items"
      schema={itemSchema}
      initialValues={item ?? BLANK}
      version={item?.version}
      draftKey={`item:${item?.id ?? 'new'}`}
      onSubmit={submit}
    >
      {({ values }) => (
        <>
          <ItemFields withCost />
          <TextField name="sku" label={t('sku')} kind="code" help={item ? undefined : t('skuHelp')} />
          {values.kind === 'product' ? (
            <SwitchField name="counted" label={t('counted')} help={t('countedHelp')} />
          ) : null}
          {keepsStock(values) ? (
            <DecimalField name="reorderLevel" label={t('reorderLevel')} help={t('reorderHelp')} emptyValue={0} />
          ) : null}
        </>
      )}
    </FormScreen>
  );
}

function EditItem() {
  const { t } = useTranslation('inventory');
  return (
    <QueryScreen query={useItem(useLocalSearchParams().id)} title={t('item')}>
      {(item) => <ItemForm item={item} />}
    </QueryScreen>
  );
}

export const NewItemScreen = onlyFor('inventory', 'create', ItemForm);
export const EditItemScreen = onlyFor('inventory', 'edit', EditItem);
