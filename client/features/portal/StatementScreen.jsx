import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths } from '#domain/dates.js';
import { Card, KeyValue, ListRow, ListScreen } from '@/components';
import { useFormat } from '@/store';
import { pathOf } from './MyDocumentRow';
import { useMyStatement } from './queries';

const MONTHS_BACK = { all: 0, year: 12, quarter: 3 };

export function StatementScreen() {
  const { t } = useTranslation('portal');
  const { today, date, money } = useFormat();
  const [period, setPeriod] = useState('all');
  const from = MONTHS_BACK[period] ? addMonths(today(), -MONTHS_BACK[period]) : '';
  const query = useMyStatement({ from });
  const sums = query.data?.pages[0];
  const options = Object.keys(MONTHS_BACK).map((value) => ({ value, label: t(`proposals:pipeline.period.${value}`) }));
  return (
    <ListScreen
      title={t('statement.title')}
      back="/my-account"
      query={query}
      pills={{ label: t('proposals:pipeline.period.label'), options, value: period, onChange: setPeriod }}
      header={
        sums ? (
          <Card outlined>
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
      renderItem={(row) => (
        <ListRow
          title={t([`terms:ledger.${row.kind}`, `terms:type.${row.kind}`])}
          subtitle={[date(row.date), row.number].filter(Boolean).join(' · ')}
          amount={row.amount}
          badge={t('statement.balance', { amount: money(row.balance) })}
          href={row.documentId ? pathOf({ id: row.documentId }) : undefined}
        />
      )}
    />
  );
}
