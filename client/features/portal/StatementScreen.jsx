import { useTranslation } from 'react-i18next';
import { useState } from 'react';
import { Card, IconButton, KeyValue, ListRow, ListScreen } from '@/components';
import { usePeriod } from '@/features/proposals/usePeriod';
import { CurrencyTabs } from '@/features/currencies/CurrencyTabs';
import { useFormat } from '@/store';
import { pathOf } from './MyDocumentRow';
import { openMyStatement, useMyStatement } from './queries';

const COLUMNS = [
  { key: 'date', kind: 'date' },
  { key: 'title', kind: 'name', heading: 'description' },
  { key: 'number', kind: 'text', heading: 'document' },
  { key: 'figure', kind: 'money', heading: 'amount' },
];

export function StatementScreen() {
  const { t } = useTranslation('portal');
  const [{ from, pills }, [currency, setCurrency]] = [usePeriod(), useState()];
  const query = useMyStatement({ from, currency });
  const sums = query.data?.pages[0];
  const { date, money } = useFormat(sums?.currency);
  return (
    <ListScreen
      title={t('statement.title')}
      back="/my-account"
      query={query}
      pills={pills}
      exportable={false}
      actions={
        <IconButton
          writes
          icon="download-outline"
          label={t('pdf')}
          onPress={() => openMyStatement(`${t('statement.title')}.pdf`, from ? { from } : {})}
        />
      }
      header={
        sums ? (
          <Card outlined>
            <CurrencyTabs statement={sums} onChange={setCurrency} />
            <KeyValue
              label={t('statement.opening', { date: date(from || null) })}
              value={from ? money(sums.opening) : null}
            />
            <KeyValue
              strong
              label={t(sums.closing < 0 ? 'credit' : 'statement.closing')}
              value={money(Math.abs(sums.closing))}
            />
          </Card>
        ) : null
      }
      empty={{ icon: 'list-outline', title: t('nothingYet') }}
      columns={[...COLUMNS, { key: 'balance', kind: 'money', cell: (row) => money(row.balance) }]}
      renderItem={(row) => (
        <ListRow
          title={t([`terms:ledger.${row.kind}`, `terms:type.${row.kind}`])}
          subtitle={[date(row.date), row.number].filter(Boolean).join(' · ')}
          amount={row.amount}
          currency={sums.currency}
          badge={t('statement.balance', { amount: money(row.balance) })}
          href={row.documentId ? pathOf({ id: row.documentId }) : undefined}
        />
      )}
    />
  );
}
