import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  IconButton,
  ListRow,
  ListScreen,
  QueryScreen,
  useSearch,
  useSheet,
  useSorting,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { AdjustmentSheet } from './AdjustmentSheet';
import { useDeleteWarehouse, useSaveWarehouse, useStockLevels, useWarehouse } from './queries';
import { levelKeyOf } from './rows';
import { useArchiveActions } from './useArchiveActions';
import { WarehouseSheet } from './WarehouseListScreen';

const COLUMNS = [
  { key: 'itemName', kind: 'name', heading: 'item' },
  { key: 'sku', kind: 'text' },
  { key: 'quantity', kind: 'quantity', part: 'figure', sums: true },
];

function Warehouse({ warehouse }) {
  const { t } = useTranslation('inventory');
  const [can, { decimal }, { search, q }] = [useCan(), useFormat(), useSearch()];
  const [menu, editing, adjusting] = [useSheet(), useSheet(), useSheet()];
  const { id, name, location, archived } = warehouse;
  const mayMove = can('inventory', 'edit') && !archived;
  const actions = [
    mayMove && {
      icon: 'swap-horizontal-outline',
      label: t('transfer'),
      writes: true,
      href: `/stock-transfers/new?fromId=${id}`,
    },
    { icon: 'time-outline', label: t('movements'), href: `/stock-movements?warehouseId=${id}` },
    can('inventory', 'edit') && { icon: 'create-outline', label: t('edit'), writes: true, onPress: editing.show },
    ...useArchiveActions(warehouse, {
      save: useSaveWarehouse(),
      remove: useDeleteWarehouse(),
      listPath: '/warehouses',
    }),
  ];
  return (
    <ListScreen
      title={name}
      subtitle={archived ? t('archived') : location}
      back="/warehouses"
      query={useStockLevels({ warehouseId: id, q, ...useSorting() })}
      search={search}
      keyExtractor={levelKeyOf}
      actions={<IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={menu.show} />}
      create={mayMove && { label: t('adjust'), onPress: adjusting.show }}
      empty={{ icon: 'cube-outline', title: t('noStock') }}
      columns={COLUMNS}
      sortedBy="itemName"
      renderItem={(level) => (
        <ListRow
          title={level.itemName}
          subtitle={level.sku}
          value={`${decimal(level.quantity)} ${level.unit}`.trim()}
          href={`/items/${level.itemId}`}
        />
      )}
    >
      <ActionSheet {...menu.props} title={name} actions={actions} />
      <WarehouseSheet {...editing.props} warehouse={warehouse} />
      {adjusting.props.open ? <AdjustmentSheet warehouse={warehouse} onClose={adjusting.hide} /> : null}
    </ListScreen>
  );
}

export function WarehouseScreen() {
  const { t } = useTranslation('inventory');
  return (
    <QueryScreen query={useWarehouse(useLocalSearchParams().id)} title={t('warehouse')} back="/warehouses">
      {(warehouse) => <Warehouse warehouse={warehouse} />}
    </QueryScreen>
  );
}
