import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, QueryState, Sheet, Text } from '@/components';
import { useDueText } from '@/features/documents/useDueText';
import { toast, useFormat } from '@/store';
import { useCredit, useInvoiceAction, useUnpaidInvoices } from './queries';
import { useOnItsWay } from './rows';

export function ApplyCreditSheet({ partyId, side = 'sales', onClose }) {
  const { t } = useTranslation('payments');
  const [{ money, currency }, act, invoices] = [useFormat(), useInvoiceAction(), useUnpaidInvoices(partyId, side)];
  const [credit, onItsWay] = [useCredit(partyId, side).data?.credit, useOnItsWay()];
  const dueText = useDueText();
  const items = invoices.data?.items.filter((it) => it.currency === currency);

  async function applyTo({ id, number, payable }) {
    // With nothing to apply, the server says why.
    const amount = Math.min(credit, payable) || undefined;
    await act.run(id, 'apply-credit', { amount });
    toast(t('credit.applied', { amount: money(amount), number }));
    onClose();
  }
  const rowOf = (invoice) => (
    <ListRow
      key={invoice.id}
      writes
      title={invoice.number}
      subtitle={dueText(invoice)}
      detail={onItsWay(invoice)}
      amount={invoice.balance}
      disabled={act.busy || credit === undefined}
      onPress={() => applyTo(invoice)}
    />
  );
  return (
    <Sheet title={t('credit.apply')} onClose={onClose}>
      {credit && items?.length ? <Text>{t('credit.chooseInvoice', { amount: money(credit) })}</Text> : null}
      <QueryState query={invoices}>
        {() =>
          items.length ? (
            items.map(rowOf)
          ) : (
            <EmptyState icon="wallet-outline" title={t('nothingUnpaid')} message={t('credit.waits')} />
          )
        }
      </QueryState>
    </Sheet>
  );
}
