import { useTranslation } from 'react-i18next';
import { adjustmentSchema } from '#domain/schemas/inventory.js';
import { ChoiceField, DecimalField, FormSheet, PickerField, TextField, useForm } from '@/components';
import { useFormat } from '@/store';
import { useAdjustStock, useProducts, useWarehouses } from './queries';
import { useStockAt } from './useStockAt';

const changeOf = ({ qty, sign }) => qty && qty * sign;

function Quantity() {
  const { t } = useTranslation('inventory');
  const [{ values }, { decimal }] = [useForm(), useFormat()];
  const now = useStockAt(values.itemId, values.warehouseId);
  const help =
    now === undefined
      ? undefined
      : t('nowAndAfter', { now: decimal(now), after: decimal(now + (changeOf(values) ?? 0)) });
  return <DecimalField name="qty" label={t('quantity')} help={help} />;
}

// Starts from an `item`, a `warehouse` or both.
export function AdjustmentSheet({ item, warehouse, onClose }) {
  const { t } = useTranslation('inventory');
  const adjust = useAdjustStock();
  const directions = [
    { value: 1, label: t('addStock') },
    { value: -1, label: t('removeStock') },
  ];
  return (
    <FormSheet
      title={t('adjust')}
      schema={adjustmentSchema}
      initialValues={{ itemId: item?.id, warehouseId: warehouse?.id, sign: 1, reason: '' }}
      validate={({ qty }) => ({ qty: qty < 0 && t('validation:positive') })}
      prepare={(values) => ({ ...values, qty: changeOf(values) })}
      onSubmit={(adjustment) => adjust.run(adjustment)}
      onClose={onClose}
    >
      <PickerField name="itemId" label={t('kinds.product')} useOptions={useProducts} valueLabel={item?.name} />
      <PickerField name="warehouseId" label={t('warehouse')} useOptions={useWarehouses} valueLabel={warehouse?.name} />
      <ChoiceField hideLabel name="sign" label={t('adjust')} options={directions} />
      <Quantity />
      <TextField name="reason" label={t('reason')} placeholder={t('reasonHint')} />
    </FormSheet>
  );
}
