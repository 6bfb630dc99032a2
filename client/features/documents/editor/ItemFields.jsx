import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ITEM_KINDS } from '#domain/schemas/inventory.js';
import { ChoiceField, MoneyField, TextField } from '@/components';
import { ItemTaxFields } from './ItemTaxFields';

// What a document needs to know of an item. Inventory's own form adds to it.
export function ItemFields({ withCost, autoFocus }) {
  const { t } = useTranslation('inventory');
  return (
    <>
      <TextField name="name" label={t('name')} autoFocus={autoFocus} />
      <ChoiceField
        name="kind"
        label={t('kind')}
        options={ITEM_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <View className="flex-row gap-3">
        <MoneyField name="price" label={t('price')} className="flex-1" />
        {withCost ? <MoneyField name="cost" label={t('cost')} emptyValue={0} className="flex-1" /> : null}
      </View>
      <ItemTaxFields>
        <TextField
          name="unit"
          label={t('documents:line.unit')}
          placeholder={t('documents:line.unitHint')}
          autoCapitalize="none"
          className="flex-1"
        />
      </ItemTaxFields>
    </>
  );
}
