import { useTranslation } from 'react-i18next';
import { Amount, Card, KeyValue, Text } from '@/components';
import { useFormat } from '@/store';
import { useMyAccount } from './queries';

export function BalanceCard() {
  const { t } = useTranslation('portal');
  const [{ money }, account] = [useFormat(), useMyAccount(true).data];
  if (!account?.balance && !account?.credit) return null;
  return (
    <Card outlined>
      <Text variant="detail">{t('totalDue')}</Text>
      <Amount variant="figure" value={account.balance} />
      <KeyValue label={t('credit')} value={account.credit ? money(account.credit) : null} />
    </Card>
  );
}
