import { useTranslation } from 'react-i18next';
import { isReturn, isUnpaid, titleKeyOf } from '#domain/documents.js';
import { nameOf } from '#domain/numbering.js';
import { useSlotActions } from '@/features/registry/Slot';
import { useFormat } from '@/store';
import { DocumentScreen } from '../detail/DocumentScreen';
import { StatusBadge } from '../StatusBadge';
import { useManyActions } from './useManyActions';

// The props that make a ListScreen of documents a table. `sums` are the server's, one for each type that is listed.
// With `isSummed`, the list has totals of its own. With `isOwed`, short room goes to the balance and not the total.
export function useDocumentTable({ type, sums = [], isSummed, isOwed }) {
  const { t } = useTranslation('documents');
  const { money, date, decimal } = useFormat();
  const [own, added] = [useManyActions(), useSlotActions('manyDocumentsActions')];
  const signed = (it, amount) => (isReturn(it) ? -amount : amount);
  const dueOf = (it) =>
    it.duePart ? t('table.partDue', { date: date(it.dueDate) }) : isReturn(it) ? null : date(it.dueDate);
  const sum = sums.length === 1 ? sums[0] : null;
  const count = sums.reduce((all, it) => all + it.count, 0);
  const hasDueDate = !type || !isReturn({ type });
  const isOwable = !type || type.endsWith('Invoice');

  const columns = [
    {
      key: 'number',
      sorts: 'desc',
      flex: 1.1,
      strong: true,
      cell: (it) => it.number || t('terms:status.draft'),
      total: count ? t('common:table.rows', { count, formatted: decimal(count) }) : null,
    },
    !type && { key: 'type', minor: true, flex: 1.7, cell: (it) => t(titleKeyOf(it)) },
    { key: 'partyName', sorts: 'asc', flex: 2.1, lines: 2, cell: (it) => it.partyName },
    { key: 'issueDate', sorts: 'desc', minor: true, minWidth: 112, cell: (it) => date(it.issueDate) },
    hasDueDate && {
      key: 'dueDate',
      sorts: 'asc',
      minor: true,
      flex: 1.3,
      minWidth: 112,
      lines: 2,
      cell: dueOf,
    },
    { key: 'status', flex: 1.6, cell: (it) => <StatusBadge overdueFirst document={it} /> },
    {
      key: 'total',
      kind: 'money',
      sums: isSummed,
      minor: isOwed && isOwable,
      cell: (it) => money(signed(it, it.total), it.currency),
      total: sum && money(signed(sum, sum.total)),
    },
    isOwable && {
      key: 'balance',
      sorts: 'desc',
      align: 'right',
      flex: 1.25,
      minWidth: 116,
      minor: !isOwed,
      cell: (it) => (isUnpaid(it) ? money(it.balance, it.currency) : '–'),
      total: sum && money(sum.balance),
    },
  ];
  const labelOf = (key) => t(key === 'dueDate' && type === 'proposal' ? 'table.validUntil' : `table.${key}`);
  return {
    columns: columns.filter(Boolean).map((it) => ({ ...it, label: labelOf(it.key) })),
    beside: DocumentScreen,
    many: { nameOf: (it) => `${nameOf(it, t)}, ${it.partyName}`, actions: [own.send, ...added.flat(), own.pdfs] },
  };
}
