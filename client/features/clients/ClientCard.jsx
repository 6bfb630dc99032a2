import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysBetween } from '#domain/dates.js';
import { formatSums } from '#domain/money.js';
import { Badge, Button, Divider, Notice, ProfileCard, Text } from '@/components';
import { useFormat } from '@/store';

const RECENT_DAYS = 60;

function Figure({ label, value, tone, large }) {
  return (
    <View accessible className={`max-w-full grow gap-0.5 ${large ? 'min-w-[45%]' : 'min-w-[25%]'}`}>
      <Text variant="caption">{label}</Text>
      <Text variant={large ? 'stat' : 'label'} tone={tone ?? 'title'} tabular>
        {value}
      </Text>
    </View>
  );
}

function useLastContact({ lastContactAt }) {
  const { t } = useTranslation('clients');
  const { date, dayOf, today } = useFormat();
  if (!lastContactAt) return t('card.never');
  const count = daysBetween(dayOf(lastContactAt), today());
  if (count > RECENT_DAYS) return date(dayOf(lastContactAt));
  return count > 0 ? t('card.daysAgo', { count }) : t('card.today');
}

// The server leaves out the amounts that this role may not see, and so they are not drawn.
function Figures({ client }) {
  const { t } = useTranslation('clients');
  const { money, base, locale } = useFormat();
  const { kind, balance, overdue, revenue, credit, payable, supplierCredit, usualDaysToPay: days } = client;
  const showsSales = balance !== undefined && (kind !== 'supplier' || balance > 0 || revenue !== 0);
  const showsPurchases = payable !== undefined && (kind !== 'customer' || payable > 0);
  const owed = (client.balances ?? []).filter((it) => it.balance).map((it) => ({ ...it, amount: it.balance }));
  const large = [
    showsSales && { label: t('card.balance'), value: money(balance) },
    showsSales && { label: t('card.overdue'), value: money(overdue), tone: overdue > 0 ? 'bad' : 'title' },
    credit > 0 && { label: t('card.credit'), value: money(credit), tone: 'good' },
    showsPurchases && { label: t('card.payable'), value: money(payable) },
    supplierCredit > 0 && { label: t('card.supplierCredit'), value: money(supplierCredit), tone: 'good' },
  ];
  const small = [
    owed.some((it) => it.currency !== base) && { label: t('currencies:asBilled'), value: formatSums(owed, locale) },
    showsSales && { label: t('card.revenue'), value: money(revenue) },
    showsSales && { label: t('card.paysIn'), value: days === null ? '–' : t('days', { count: days }) },
    { label: t('card.lastContact'), value: useLastContact(client) },
  ];
  return (
    <View className="flex-row flex-wrap gap-3">
      {large.filter(Boolean).map((figure) => (
        <Figure key={figure.label} large {...figure} />
      ))}
      <View className="w-full flex-row flex-wrap gap-3">
        {small.filter(Boolean).map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </View>
    </View>
  );
}

function Badges({ client }) {
  const { t } = useTranslation('clients');
  if (!client.archived && client.tags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1 pt-1">
      {client.archived ? <Badge tone="waiting" label={t('list.archived')} /> : null}
      {client.tags.map((tag) => (
        <Badge key={tag} label={tag} />
      ))}
    </View>
  );
}

export function ClientCard({ client, reachOut }) {
  const { t } = useTranslation('clients');
  const { money, date } = useFormat();
  const people = [client, ...client.contacts];
  const ways = [
    ['call', 'call-outline', people.find(({ phone }) => phone)],
    ['email', 'mail-outline', people.find(({ email }) => email)],
  ].filter(([, , person]) => person);
  const { promise } = client;
  return (
    <ProfileCard name={client.name} subtitle={client.company} badge={<Badges client={client} />}>
      <Divider />
      <Figures client={client} />
      {promise ? (
        <Notice
          tone="waiting"
          icon="hourglass-outline"
          message={t('card.promise', { amount: money(promise.promisedAmount), date: date(promise.promisedDate) })}
        />
      ) : null}
      {ways.length > 0 ? (
        <View className="flex-row gap-2">
          {ways.map(([type, icon, person]) => (
            <Button
              key={type}
              small
              variant="secondary"
              className="flex-1"
              icon={icon}
              title={t(`card.${type}`)}
              onPress={() => reachOut(type, person)}
            />
          ))}
        </View>
      ) : null}
    </ProfileCard>
  );
}
