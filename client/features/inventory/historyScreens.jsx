import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MOVEMENT_CAUSES } from '#domain/schemas/inventory.js';
import { ListRow, ListScreen, useSearch, useSorting } from '@/components';
import { useCan, useFormat } from '@/store';
import { useMovements, useTransfers, useWarehouse } from './queries';
import { MovementRow } from './rows';

const MOVEMENT_COLUMNS = [
  { key: 'createdAt', kind: 'time', heading: 'when' },
  { key: 'itemName', kind: 'name', heading: 'item' },
  { key: 'subtitle', kind: 'text', heading: 'reason', flex: 2.6 },
  { key: 'warehouseName', kind: 'text', heading: 'warehouse' },
  { key: 'qty', kind: 'quantity', heading: 'quantity', part: 'figure', sums: true },
];

export function MovementListScreen() {
  const { t } = useTranslation('inventory');
  const { warehouseId } = useLocalSearchParams();
  const { search, q } = useSearch();
  const [cause, setCause] = useState('');
  const options = [
    { value: '', label: t('all') },
    ...MOVEMENT_CAUSES.map((value) => ({ value, label: t(`causes.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('movements')}
      subtitle={useWarehouse(warehouseId).data?.name}
      query={useMovements({ q, cause, warehouseId, ...useSorting() })}
      search={search}
      pills={{ options, value: cause, onChange: setCause }}
      empty={{ icon: 'time-outline', title: t('noMovements'), message: t('movementsHelp') }}
      columns={MOVEMENT_COLUMNS}
      sortedBy="createdAt"
      renderItem={(movement) => <MovementRow movement={movement} />}
    />
  );
}

const TRANSFER_COLUMNS = [
  { key: 'at', kind: 'time', heading: 'when' },
  { key: 'itemName', kind: 'name', heading: 'item' },
  { key: 'fromName', kind: 'text', heading: 'from' },
  { key: 'toName', kind: 'text', heading: 'to' },
  { key: 'qty', kind: 'quantity', heading: 'quantity', sums: true },
];

export function TransferListScreen() {
  const { t } = useTranslation('inventory');
  const [can, { decimal, instant }, { search, q }] = [useCan(), useFormat(), useSearch()];
  return (
    <ListScreen
      title={t('transfers')}
      query={useTransfers({ q, ...useSorting() })}
      search={search}
      create={
        (can('inventory', 'create') || can('inventory', 'edit')) && {
          label: t('newTransfer'),
          href: '/stock-transfers/new',
        }
      }
      empty={{ icon: 'swap-horizontal-outline', title: t('noTransfers') }}
      columns={TRANSFER_COLUMNS}
      sortedBy="at"
      renderItem={({ itemId, itemName, fromName, toName, qty, at }) => (
        <ListRow
          title={itemName}
          subtitle={`${fromName} → ${toName}`}
          detail={instant(at)}
          value={decimal(qty)}
          href={`/items/${itemId}`}
        />
      )}
    />
  );
}
