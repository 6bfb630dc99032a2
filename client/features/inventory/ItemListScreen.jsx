import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton, ListRow, ListScreen, useSearch, useSheet, useSorting } from '@/components';
import { useCan } from '@/store';
import { menuRows } from './entries';
import { useItems } from './queries';
import { StockBadge } from './rows';
import { useItemTable } from './useItemTable';

const VIEWS = {
  all: {},
  products: { kind: 'product' },
  services: { kind: 'service' },
  lowStock: { lowStock: true },
  archived: { archived: true },
};

export function ItemListScreen() {
  const { t } = useTranslation('inventory');
  const params = useLocalSearchParams();
  const [can, menu, { search, q }] = [useCan(), useSheet(), useSearch(params.q)];
  const [view, setView] = useState(params.lowStock === 'true' ? 'lowStock' : 'all');
  return (
    <ListScreen
      title={t('terms:module.inventory')}
      query={useItems({ q, ...VIEWS[view], ...useSorting() })}
      {...useItemTable()}
      search={search}
      pills={{
        options: Object.keys(VIEWS).map((value) => ({ value, label: t(value) })),
        value: view,
        onChange: setView,
      }}
      actions={<IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={menu.show} />}
      create={can('inventory', 'create') && { label: t('newItem'), href: '/items/new' }}
      filtered={Boolean(q) || !['all', 'lowStock'].includes(view)}
      empty={
        view === 'lowStock'
          ? { icon: 'checkmark-circle-outline', title: t('nothingLow'), message: t('reorderHelp'), action: null }
          : {
              icon: 'cube-outline',
              title: t('noItems'),
              alternative: { label: t('importing:offer'), href: '/imports/items' },
            }
      }
      renderItem={(item) => (
        <ListRow
          title={item.name}
          subtitle={item.sku}
          amount={item.price}
          badge={<StockBadge item={item} />}
          href={`/items/${item.id}`}
        />
      )}
    >
      <ActionSheet
        {...menu.props}
        title={t('terms:module.inventory')}
        actions={menuRows.slice(1).map(({ label, icon, href }) => ({ label: t(label), icon, href }))}
      />
    </ListScreen>
  );
}
