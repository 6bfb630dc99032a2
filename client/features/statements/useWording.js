import { useTranslation } from 'react-i18next';
import { useFormat } from '@/store';

const PROVIDER_NAMES = { stripe: 'Stripe', paypal: 'PayPal' };

const joined = (...parts) => parts.filter(Boolean).join(' · ');

function numbersOf({ documents = [], documentIds = documents }) {
  const more = documentIds.length > documents.length ? ['…'] : [];
  return [...documents.map(({ number }) => number), ...more].join(', ');
}

// Words for a suggestion or an explanation: what it is, what follows from it, and why it is suggested.
export function useWording() {
  const { t } = useTranslation('statements');
  const { money, date } = useFormat();

  function titleOf(plan) {
    const { kind, partyName, accountName, categoryName, otherKind, provider, recordedAs } = plan;
    const titles = {
      invoices: () => joined(numbersOf(plan), partyName),
      recorded: () =>
        joined(numbersOf(plan), partyName ?? accountName) || (recordedAs && t(`terms:ledger.${recordedAs}`)),
      payout: () =>
        provider &&
        (provider === 'card' ? t('is.cardPayout') : t('is.payoutOf', { provider: PROVIDER_NAMES[provider] })),
      returned: () => joined(t('is.returned'), numbersOf(plan), partyName),
      transfer: () => joined(t('is.transfer'), accountName),
      expense: () => joined(t('is.expense'), categoryName, partyName),
      other: () => otherKind && t(`terms:ledger.${otherKind}`),
    };
    return titles[kind]?.() || t(`is.${kind}`);
  }

  const effectOf = (plan) =>
    joined(
      plan.kind === 'payout' && numbersOf(plan),
      plan.kind === 'returned' && t('effect.reopens'),
      plan.kind === 'setAside' && t('effect.nothing'),
      plan.recordedOn && t('effect.recorded', { date: date(plan.recordedOn) }),
      plan.fee > 0 && t('effect.fee', { amount: money(plan.fee) }),
      plan.rest < 0 && t('effect.staysDue', { amount: money(-plan.rest) }),
      plan.rest > 0 && t('effect.credit', { amount: money(plan.rest) }),
    );

  const reasonsOf = ({ reasons }) => reasons.map((reason) => t(`reason.${reason}`)).join(' ');
  const nameOf = (line) => line.counterparty || line.text || t(line.amount > 0 ? 'moneyIn' : 'moneyOut');
  return { titleOf, effectOf, reasonsOf, nameOf };
}
