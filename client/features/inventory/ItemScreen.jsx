import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keepsStock } from '#domain/stock.js';
import {
  ActionSheet,
  Amount,
  Button,
  Card,
  IconButton,
  InlineList,
  KeyValue,
  ListRow,
  QueryScreen,
  Screen,
  Section,
  useSheet,
  useRecordId,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { AdjustmentSheet } from './AdjustmentSheet';
import { ItemTax } from './ItemTax';
import { useDeleteItem, useItem, useMovements, useSaveItem, useStockLevels, useWarehouses } from './queries';
import { levelKeyOf, MovementRow, StockBadge } from './rows';
import { useArchiveActions } from './useArchiveActions';
import { WarehouseSheet } from './WarehouseListScreen';

function Stock({ item }) {
  const { t } = useTranslation('inventory');
  const [can, { decimal }, adjusting, adding] = [useCan(), useFormat(), useSheet(), useSheet()];
  const [levels, movements] = [useStockLevels({ itemId: item.id }), useMovements({ itemId: item.id, limit: 20 })];
  const warehouses = useWarehouses().items;
  const mayMove = can('inventory', 'edit') && !item.archived && warehouses?.length > 0;
  const firstWarehouse = can('inventory', 'create') && { label: t('newWarehouse'), onPress: adding.show };
  return (
    <>
      <Section title={t('stockByWarehouse')}>
        <InlineList
          query={levels}
          keyExtractor={levelKeyOf}
          empty={
            warehouses?.length === 0
              ? { icon: 'business-outline', title: t('needsWarehouse'), action: firstWarehouse }
              : { icon: 'cube-outline', title: t('noStock') }
          }
          renderItem={(level) => (
            <ListRow
              icon="business-outline"
              title={level.warehouseName}
              value={decimal(level.quantity)}
              href={`/warehouses/${level.warehouseId}`}
            />
          )}
        />
        {mayMove ? (
          <View className="flex-row flex-wrap gap-2">
            <Button
              small
              writes
              variant="secondary"
              icon="create-outline"
              title={t('adjust')}
              onPress={adjusting.show}
              className="grow"
            />
            {warehouses.length > 1 ? (
              <Button
                small
                writes
                variant="secondary"
                icon="swap-horizontal-outline"
                title={t('transfer')}
                href={`/stock-transfers/new?itemId=${item.id}`}
                className="grow"
              />
            ) : null}
          </View>
        ) : null}
      </Section>
      {movements.items?.length ? (
        <Section title={t('movements')}>
          <InlineList query={movements} renderItem={(movement) => <MovementRow hideItem movement={movement} />} />
        </Section>
      ) : null}
      <WarehouseSheet {...adding.props} />
      {adjusting.props.open ? (
        <AdjustmentSheet
          item={item}
          warehouse={warehouses.length === 1 ? warehouses[0] : null}
          onClose={adjusting.hide}
        />
      ) : null}
    </>
  );
}

function Item({ item }) {
  const { t } = useTranslation('inventory');
  const [can, { money, decimal }, menu] = [useCan(), useFormat(), useSheet()];
  const actions = [
    can('inventory', 'edit') && {
      icon: 'create-outline',
      label: t('edit'),
      writes: true,
      href: `/items/${item.id}/edit`,
    },
    ...useArchiveActions(item, { save: useSaveItem(), remove: useDeleteItem(), listPath: '/items' }),
  ].filter(Boolean);
  return (
    <Screen
      title={item.name}
      back="/items"
      actions={
        actions.length ? <IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={menu.show} /> : null
      }
    >
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-2">
          <Amount variant="figure" value={item.price} />
          <StockBadge item={item} />
        </View>
        <KeyValue label={t('sku')} value={item.sku} />
        <KeyValue label={t('cost')} value={money(item.cost)} />
        <KeyValue label={t('documents:line.unit')} value={item.unit} />
        <ItemTax item={item} />
        <KeyValue
          label={t('reorderLevel')}
          value={keepsStock(item) && item.reorderLevel ? decimal(item.reorderLevel) : null}
        />
      </Card>
      {keepsStock(item) ? <Stock item={item} /> : null}
      <ActionSheet {...menu.props} title={item.name} actions={actions} />
    </Screen>
  );
}

export function ItemScreen() {
  const { t } = useTranslation('inventory');
  return (
    <QueryScreen query={useItem(useRecordId())} title={t('item')} back="/items">
      {(item) => <Item item={item} />}
    </QueryScreen>
  );
}
