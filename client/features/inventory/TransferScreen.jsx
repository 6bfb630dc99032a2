import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { transferSchema } from '#domain/schemas/inventory.js';
import { confirm, DecimalField, FormScreen, goBack, PickerField, useForm } from '@/components';
import { toast, useFormat } from '@/store';
import { useItem, useProducts, useTransferStock, useWarehouse, useWarehouses } from './queries';
import { useStockAt } from './useStockAt';

function WarehouseField({ name }) {
  const { t } = useTranslation('inventory');
  const [{ values, setValue }, { decimal }] = [useForm(), useFormat()];
  const quantity = useStockAt(values.itemId, values[name]);
  return (
    <PickerField
      name={name}
      label={t(name)}
      icon="business-outline"
      useOptions={useWarehouses}
      valueLabel={useWarehouse(values[name]).data?.name}
      onPick={(warehouse) => setValue(`names.${name}`, warehouse.name)}
      help={quantity === undefined ? undefined : t('inStock', { quantity: decimal(quantity) })}
    />
  );
}

// May start from an `itemId` and a `fromId`.
export function TransferScreen() {
  const { t } = useTranslation('inventory');
  const { itemId, fromId } = useLocalSearchParams();
  const [transfer, { decimal }] = [useTransferStock(), useFormat()];
  const given = { itemId: useItem(itemId).data?.name, fromId: useWarehouse(fromId).data?.name };

  async function submit(value, { values, reset }) {
    const names = { ...given, ...values.names };
    const message = t('confirmTransfer', {
      quantity: decimal(value.qty),
      item: names.itemId,
      from: names.fromId,
      to: names.toId,
    });
    if (!(await confirm({ title: t('confirmTransferTitle'), message, confirmLabel: t('transfer') }))) return;
    await transfer.run(value);
    reset();
    toast(t('transferred'));
    goBack('/stock-transfers');
  }
  return (
    <FormScreen
      title={t('newTransfer')}
      back="/stock-transfers"
      submitLabel={t('review')}
      schema={transferSchema}
      initialValues={{ itemId, fromId }}
      onSubmit={submit}
    >
      {({ setValue }) => (
        <>
          <PickerField
            name="itemId"
            label={t('kinds.product')}
            icon="cube-outline"
            useOptions={useProducts}
            valueLabel={given.itemId}
            onPick={(item) => setValue('names.itemId', item.name)}
          />
          <WarehouseField name="fromId" />
          <WarehouseField name="toId" />
          <DecimalField name="qty" label={t('quantity')} />
        </>
      )}
    </FormScreen>
  );
}
