import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MOVEMENT_CAUSES } from '#domain/schemas/inventory.js';
import { ListRow, ListScreen, useSearch } from '@/components';
import { useCan, useFormat } from '@/store';
import { useMovements, useTransfers, useWarehouse } from './queries';
import { MovementRow } from './rows';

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
      query={useMovements({ q, cause, warehouseId })}
      search={search}
      pills={{ options, value: cause, onChange: setCause }}
      empty={{ icon: 'time-outline', title: t('noMovements'), message: t('movementsHelp') }}
      renderItem={(movement) => <MovementRow movement={movement} />}
    />
  );
}

export function TransferListScreen() {
  const { t } = useTranslation('inventory');
  const [can, { decimal, instant }, { search, q }] = [useCan(), useFormat(), useSearch()];
  return (
    <ListScreen
      title={t('transfers')}
      query={useTransfers({ q })}
      search={search}
      create={
        (can('inventory', 'create') || can('inventory', 'edit')) && {
          label: t('newTransfer'),
          href: '/stock-transfers/new',
        }
      }
      empty={{ icon: 'swap-horizontal-outline', title: t('noTransfers') }}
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
