import { useTranslation } from 'react-i18next';
import { archiveActions, ONE_OF_MANY } from '@/components';
import { useCan, useFormat } from '@/store';
import { ItemScreen } from './ItemScreen';
import { useSaveItem } from './queries';
import { StockBadge } from './rows';

// The props that make the list of products and services a table.
export function useItemTable() {
  const { t } = useTranslation('inventory');
  const [can, { money }, saveItem] = [useCan(), useFormat(), useSaveItem(ONE_OF_MANY)];
  const amount = (key) => ({ key, label: t(key), sorts: 'desc', align: 'right', cell: (it) => money(it[key]) });
  return {
    columns: [
      { key: 'name', label: t('name'), sorts: 'asc', flex: 2.5, strong: true, cell: (it) => it.name },
      { key: 'sku', label: t('sku'), sorts: 'asc', minor: true, cell: (it) => it.sku },
      {
        key: 'stock',
        kind: 'quantity',
        label: t('stock'),
        sums: true,
        flex: 1.5,
        cell: (it) => <StockBadge item={it} />,
      },
      { ...amount('cost'), minor: true },
      amount('price'),
    ],
    sortedBy: 'name',
    beside: ItemScreen,
    many: { nameOf: (it) => it.name, actions: can('inventory', 'edit') ? archiveActions(saveItem, t) : [] },
  };
}
