import { useTranslation } from 'react-i18next';
import { daysBetween, formatMonth } from '#domain/dates.js';
import { changesEarlierMonth } from '#domain/sending.js';
import { confirm, OTHER_ANSWER } from '@/components';
import { useWayOn } from '@/features/periods/useWayOn';
import { useFormat } from '@/store';

// A client may well pay a few weeks before the invoice is written.
const USUAL_DAYS_AHEAD = 31;

// What the app asks before it books on a date that is allowed, but is likely to be a slip.
// Each question answers with the date to use, or with null if the user backs out.
export function useDateQuestions() {
  const { t } = useTranslation('dates');
  const format = useFormat();
  const { isClosedOn, offer } = useWayOn();
  const monthOf = (date) => formatMonth(date.slice(0, 7), format.locale);

  async function choose(date, question, mayRedate = true) {
    const keep = t('keep', { date: format.date(date) });
    const labels = mayRedate ? { confirmLabel: t('useToday'), otherLabel: keep } : { confirmLabel: keep };
    const answer = await confirm({ ...question, ...labels });
    if (!answer) return null;
    return mayRedate && answer !== OTHER_ANSWER ? format.today() : date;
  }

  function earlierMonthNotice(document) {
    if (!changesEarlierMonth(document, format.today())) return null;
    return t('earlierMonth.message', { month: monthOf(document.issueDate) });
  }

  const redateClosed = async () => ((await offer('redate')) ? format.today() : null);

  // A supplier's bill bears the supplier's date, so today is offered for it only when that day is closed.
  function askIssueDate(document) {
    const [{ type, issueDate }, message] = [document, earlierMonthNotice(document)];
    if (type !== 'proposal' && isClosedOn(issueDate)) return redateClosed();
    if (!message) return issueDate;
    const title = t('earlierMonth.title', { month: monthOf(issueDate) });
    return choose(issueDate, { title, message }, type !== 'purchaseInvoice');
  }

  function askPaymentDate(date, invoices) {
    if (date && isClosedOn(date)) return redateClosed();
    const later = invoices.find(({ issueDate }) => daysBetween(date, issueDate) > USUAL_DAYS_AHEAD);
    if (!later || date >= format.today()) return date;
    const values = { number: later.number, issued: format.date(later.issueDate), month: monthOf(date) };
    return choose(date, { title: t('earlyPayment.title'), message: t('earlyPayment.message', values) });
  }

  return { earlierMonthNotice, askIssueDate, askPaymentDate };
}
