import { useTranslation } from 'react-i18next';
import { InlineList, MenuRow, Sheet, useSheet } from '@/components';
import { useWarehouseChoices } from '../queries';

function Warehouses({ onPick }) {
  return (
    <InlineList
      query={useWarehouseChoices()}
      renderItem={({ id, name }) => <MenuRow writes icon="business-outline" label={name} onPress={() => onPick(id)} />}
    />
  );
}

// `askWarehouse()` answers the chosen id, or null. Draw `sheet` for it.
export function useWarehouseQuestion() {
  const { t } = useTranslation('documents');
  const { show, hide, value: resolve, props } = useSheet();
  function answer(warehouseId) {
    hide();
    resolve(warehouseId);
  }
  const sheet = (
    <Sheet open={props.open} onClose={() => answer(null)} title={t('sending.whichWarehouse')}>
      <Warehouses onPick={answer} />
    </Sheet>
  );
  return { askWarehouse: () => new Promise(show), sheet };
}
