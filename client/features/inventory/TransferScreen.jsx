import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { transferSchema } from '#domain/schemas/inventory.js';
import { confirm, DecimalField, FormScreen, goBack, NamedPickerField, useForm } from '@/components';
import { toast, useCan, useFormat } from '@/store';
import { useItem, useProducts, useStockLevels, useTransferStock, useWarehouse, useWarehouses } from './queries';
import { useStockAt } from './useStockAt';

// The choices say where the product is, so that nobody has to try them in turn.
function WarehouseField({ name, valueLabel }) {
  const { t } = useTranslation('inventory');
  const [{ values }, { decimal }] = [useForm(), useFormat()];
  const levels = useStockLevels({ itemId: values.itemId }, { enabled: Boolean(values.itemId) }).items;
  const inStock = (quantity) => (quantity === undefined ? undefined : t('inStock', { quantity: decimal(quantity) }));
  const describe = (warehouse) => ({
    label: warehouse.name,
    detail: inStock(levels?.find(({ warehouseId }) => warehouseId === warehouse.id)?.quantity),
  });
  return (
    <NamedPickerField
      {...{ name, valueLabel, describe }}
      label={t(name)}
      icon="business-outline"
      useOptions={useWarehouses}
      help={inStock(useStockAt(values.itemId, values[name]))}
    />
  );
}

// May start from an `itemId` and a `fromId`.
export function TransferScreen() {
  const { t } = useTranslation('inventory');
  const { itemId, fromId } = useLocalSearchParams();
  const [can, transfer, { decimal }] = [useCan(), useTransferStock(), useFormat()];
  const given = { itemName: useItem(itemId).data?.name, fromName: useWarehouse(fromId).data?.name };

  async function submit(value, { values, reset }) {
    const { itemName: item, fromName: from, toName: to } = { ...given, ...values };
    const message = t('confirmTransfer', { quantity: decimal(value.qty), item, from, to });
    if (!(await confirm({ title: t('confirmTransferTitle'), message, confirmLabel: t('transfer') }))) return;
    await transfer.run(value);
    reset();
    toast(t('transferred'));
    goBack('/stock-transfers');
  }
  if (!can('inventory', 'create') && !can('inventory', 'edit')) return <Redirect href="/stock-transfers" />;
  return (
    <FormScreen
      title={t('newTransfer')}
      back="/stock-transfers"
      submitLabel={t('review')}
      schema={transferSchema}
      initialValues={{ itemId, fromId }}
      onSubmit={submit}
    >
      <NamedPickerField
        name="itemId"
        label={t('kinds.product')}
        icon="cube-outline"
        useOptions={useProducts}
        valueLabel={given.itemName}
      />
      <WarehouseField name="fromId" valueLabel={given.fromName} />
      <WarehouseField name="toId" />
      <DecimalField name="qty" label={t('quantity')} />
    </FormScreen>
  );
}
