import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, Card, KeyValue, Text } from '@/components';
import { useFormat } from '@/store';
import { useMyAccount } from './queries';

export function BalanceCard() {
  const { t } = useTranslation('portal');
  const [{ money }, account] = [useFormat(), useMyAccount(true).data];
  const open = account?.balances?.filter(({ balance, credit }) => balance || credit) ?? [];
  if (open.length === 0) return null;
  return (
    <Card outlined>
      <Text variant="detail">{t('totalDue')}</Text>
      {open.map(({ currency, balance, credit }) => (
        <View key={currency}>
          <Amount variant="figure" value={balance} currency={currency} />
          <KeyValue label={t('credit')} value={credit ? money(credit, currency) : null} />
        </View>
      ))}
    </Card>
  );
}
