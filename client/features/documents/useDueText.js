import { useTranslation } from 'react-i18next';
import { useFormat } from '@/store';

// When a listed invoice is due. Of a split one only a part is, and that is named.
export function useDueText() {
  const [{ t }, { date, money }] = [useTranslation('documents'), useFormat()];
  return ({ dueDate, duePart, currency }) =>
    duePart
      ? t('partDue', { amount: money(duePart.amount, currency), date: date(duePart.dueDate) })
      : t('payments:dueOn', { date: date(dueDate) });
}
