import { useTranslation } from 'react-i18next';
import { PickerField, useForm } from '@/components';
import { useWarehouseChoices } from '../queries';

// There is something to choose only with several warehouses, and an item that may be a product.
export function WarehouseField() {
  const { t } = useTranslation('inventory');
  const { values } = useForm();
  const warehouses = useWarehouseChoices({ limit: 200 }).items ?? [];
  if (warehouses.length < 2 || !values.lines.some((line) => line.itemId)) return null;
  const chosen = warehouses.find(({ id }) => id === values.warehouseId);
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
