import { useTranslation } from 'react-i18next';
import { Card, KeyValue, Text } from '@/components';
import { useFormat } from '@/store';

// The bank's closing balance beside ours of the same day.
export function Closing({ closing }) {
  const { t } = useTranslation('statements');
  const { money, date } = useFormat();
  if (!closing) return null;
  const { bank, ours, waiting, setAside = 0, bookedLater = 0 } = closing;
  const difference = closing.difference - setAside - bookedLater;
  const agreement = closing.difference ? 'agreesOtherwise' : 'agrees';
  const isAccountedFor = difference === waiting;
  const verdict = waiting ? (isAccountedFor ? 'agreesSoon' : 'explainFirst') : isAccountedFor ? agreement : 'differs';
  return (
    <Card outlined className="gap-1">
      <KeyValue label={t('closing.bank', { date: date(closing.date) })} value={money(bank)} />
      <KeyValue label={t('closing.ours')} value={money(ours)} />
      {setAside ? <KeyValue label={t('is.setAside')} value={money(setAside)} /> : null}
      {bookedLater ? <KeyValue label={t('closing.bookedLater')} value={money(bookedLater)} /> : null}
      <Text variant="detail" tone={isAccountedFor ? 'good' : waiting ? 'body' : 'waiting'}>
        {t(`closing.${verdict}`, { amount: money(Math.abs(difference)) })}
      </Text>
    </Card>
  );
}
