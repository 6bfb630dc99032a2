import { useTranslation } from 'react-i18next';
import { sumOf } from '#domain/money.js';
import { useIsWide } from '@/components';
import { useFormat } from '@/store';
import { PaymentScreen } from './PaymentScreen';
import { usePaymentTotals } from './queries';
import { PaymentBadge, useMethodName } from './rows';

const signedBy = ({ side }, amount) => (side === 'purchases' ? -amount : amount);

// The props that make the list of payments a table. Its total is what came in less what went out.
export function usePaymentTable(filters) {
  const { t } = useTranslation('payments');
  const [{ money, date, decimal }, methodName] = [useFormat(), useMethodName()];
  const sides = usePaymentTotals(filters, { enabled: useIsWide() }).data?.sides;
  const count = sides && sumOf(sides, 'count');
  const column = (key, cell, more) => ({ key, label: t(`table.${key}`), cell, ...more });
  return {
    columns: [
      column('date', (it) => date(it.date), {
        sorts: 'desc',
        total: sides && t('common:table.rows', { count, formatted: decimal(count) }),
      }),
      column('partyName', (it) => it.partyName, { sorts: 'asc', flex: 1.8, strong: true }),
      column('number', (it) => it.number ?? t('rest.name'), { sorts: 'desc', minor: true }),
      column('reference', (it) => it.reference, { sorts: 'asc', flex: 1.3, minor: true }),
      column('method', (it) => methodName(it), { flex: 1.2, minor: true }),
      column('status', (it) => <PaymentBadge payment={it} />, { flex: 1.3 }),
      column('amount', (it) => money(signedBy(it, it.amount), it.currency), {
        sorts: 'desc',
        align: 'right',
        flex: 1.1,
        total: sides && money(sides.reduce((sum, it) => sum + signedBy(it, it.amount), 0)),
      }),
    ],
    sortedBy: 'date',
    beside: PaymentScreen,
    many: { nameOf: (it) => `${it.partyName}, ${date(it.date)}` },
  };
}
