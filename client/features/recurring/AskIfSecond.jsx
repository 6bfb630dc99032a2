import { useTranslation } from 'react-i18next';
import { confirm, useAskFirst, useForm } from '@/components';
import { useFormat } from '@/store';
import { useSchedules } from './queries';

// Inside a new schedule's form: a client is billed by a second schedule only after a question.
export function AskIfSecond() {
  const { t } = useTranslation('recurring');
  const [partyId, { money }] = [useForm(({ values }) => values.partyId), useFormat()];
  const { items } = useSchedules({ partyId, status: 'active' }, { enabled: Boolean(partyId) });
  useAskFirst(() => {
    if (!items?.length) return true;
    const others = items.map(
      ({ total, currency, frequency }) => `${money(total, currency)} · ${t(`frequency.${frequency}`)}`,
    );
    return confirm({
      title: t('second.title', { name: items[0].partyName }),
      message: [t('second.message'), ...others].join('\n'),
      confirmLabel: t('second.add'),
    });
  });
  return null;
}
