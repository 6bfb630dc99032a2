import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sideOf } from '#domain/documents.js';
import { itemSchema } from '#domain/schemas/inventory.js';
import { Button, FormSheet, PickerSheet, useSheet } from '@/components';
import { InCurrency, useFormat } from '@/store';
import { useAddLineItem, useLineItems } from '../queries';
import { ItemFields } from './ItemFields';
import { Recent } from './Recent';
import { useNewLines } from './useNewLines';

// `onAdd` gets the new line's details, and the field to start typing in.
export function AddLineButtons({ type, withItems, onAdd }) {
  const { t } = useTranslation('documents');
  const { baseMoney } = useFormat();
  const [picker, newItem, addItem] = [useSheet(), useSheet(), useAddLineItem()];
  const isPurchase = sideOf({ type }) === 'purchases';
  const priceOf = (item) => (isPurchase ? item.cost : item.price);

  const { freeLine, itemLine } = useNewLines({ isPurchase });
  const addItemLine = (item) => onAdd(itemLine(item));
  const addFreeLine = () => onAdd(freeLine(), 'description');

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {withItems ? (
          <Button
            small
            variant="secondary"
            icon="cube-outline"
            title={t('line.addItem')}
            onPress={picker.show}
            className="grow"
          />
        ) : null}
        <Button small variant="secondary" icon="add" title={t('line.addFree')} onPress={addFreeLine} className="grow" />
      </View>
      {withItems ? <Recent type={type} kind="items" onPick={addItemLine} /> : null}
      <PickerSheet
        {...picker.props}
        title={t('line.addItem')}
        useOptions={useLineItems}
        describe={(item) => ({ label: item.name, detail: item.sku, value: baseMoney(priceOf(item)) })}
        onPick={addItemLine}
        addLabel={t('inventory:newItem')}
        onAdd={newItem.show}
      />
      <FormSheet
        {...newItem.props}
        title={t('inventory:newItem')}
        schema={itemSchema}
        initialValues={{
          name: newItem.value,
          unit: '',
          ...(isPurchase ? { kind: 'product', price: 0 } : { kind: 'service' }),
        }}
        onSubmit={async (item) => addItemLine(await addItem.run(item))}
      >
        <InCurrency>
          <ItemFields autoFocus withCost={isPurchase} />
        </InCurrency>
      </FormSheet>
    </>
  );
}
