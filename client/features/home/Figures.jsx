import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REPORTS } from '#domain/reports.js';
import { Card, Icon, Notice, Text } from '@/components';
import { useCan, useFormat } from '@/store';
import { CashAhead, Owed, Revenue } from './money/cards';
import { useDashboard } from './queries';

const COUNTS = [
  { name: 'lowStockCount', area: 'inventory', icon: 'cube-outline', href: '/items?lowStock=true' },
  { name: 'openTickets', area: 'helpdesk', icon: 'help-buoy-outline', href: '/tickets?open=true' },
];

export function MoneyFigures() {
  const { t } = useTranslation('home');
  const [can, { data, error, refetch }] = [useCan(), useDashboard()];
  if (error && !data)
    return <Notice tone="bad" message={error.message} action={{ label: t('retry'), onPress: () => refetch() }} />;
  if (!can('invoices') || data?.unpaidTotal === null) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      <Owed unpaid={data?.unpaidTotal} />
      <Revenue revenue={data?.revenueThisMonth} />
      {REPORTS.cashAhead.areas.every((area) => can(area)) ? <CashAhead /> : null}
    </View>
  );
}

// A card with nothing to say keeps its place, and loses its ground and its colour.
export function Counts() {
  const { t } = useTranslation('home');
  const [can, { decimal }, { data }] = [useCan(), useFormat(), useDashboard()];
  const shown = COUNTS.filter(({ name, area }) => can(area) && typeof data?.[name] === 'number');
  if (!shown.length) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      {shown.map(({ name, icon, href }) => (
        <Card key={name} href={href} outlined={!data[name]} className="grow basis-36 flex-row items-center gap-2 py-3">
          <Icon name={icon} tone={data[name] ? 'accent-icon' : 'muted'} />
          <Text variant="detail" tone={data[name] ? 'title' : 'muted'} className="grow">
            {t(`figures.${name}`)}
          </Text>
          <Text variant={data[name] ? 'strong' : 'body'} tone={data[name] ? 'title' : 'muted'} tabular>
            {decimal(data[name])}
          </Text>
        </Card>
      ))}
    </View>
  );
}
