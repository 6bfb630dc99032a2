import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, useForm } from '@/components';
import { useWarehouseChoices } from '../queries';

const Choice = memo(function Choice({ warehouseId }) {
  const { t } = useTranslation('inventory');
  const warehouses = useWarehouseChoices({ limit: 200 }).items ?? [];
  if (warehouses.length < 2) return null;
  const chosen = warehouses.find(({ id }) => id === warehouseId);
  return (
    <PickerField
      name="warehouseId"
      label={t('warehouse')}
      icon="business-outline"
      useOptions={useWarehouseChoices}
      valueLabel={chosen?.name ?? t('archived')}
    />
  );
});

// There is something to choose only with several warehouses, and an item that may be a product.
export function WarehouseField() {
  const { lines, warehouseId } = useForm().values;
  return lines.some((line) => line.itemId) ? <Choice warehouseId={warehouseId} /> : null;
}
