import { useTranslation } from 'react-i18next';
import { PickerField, useForm } from '@/components';
import { useWarehouseChoices } from '../queries';

function Choice() {
  const { t } = useTranslation('inventory');
  const warehouseId = useForm(({ values }) => values.warehouseId);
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
}

// There is something to choose only with several warehouses, and an item that may be a product.
export function WarehouseField() {
  return useForm(({ values }) => values.lines.some((line) => line.itemId)) ? <Choice /> : null;
}
