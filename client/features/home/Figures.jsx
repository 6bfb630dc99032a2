import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { periodOfMonth } from '#domain/periods.js';
import { Card, IconSquare, Notice, Text, useLargeText } from '@/components';
import { useCan, useFormat } from '@/store';
import { documentsHref } from '../reports/links';
import { useDashboard } from './queries';

// Each card opens exactly the records that it counts.
const FIGURES = [
  {
    name: 'revenueThisMonth',
    area: 'invoices',
    icon: 'trending-up-outline',
    format: 'money',
    hrefOf: (label, today) => documentsHref(label, { booked: 'sales', ...periodOfMonth(today.slice(0, 7)) }),
  },
  {
    name: 'unpaidTotal',
    area: 'invoices',
    icon: 'hourglass-outline',
    format: 'money',
    hrefOf: () => '/documents?type=salesInvoice&status=unpaid',
  },
  {
    name: 'lowStockCount',
    area: 'inventory',
    icon: 'cube-outline',
    format: 'decimal',
    hrefOf: () => '/items?lowStock=true',
  },
  {
    name: 'openTickets',
    area: 'helpdesk',
    icon: 'help-buoy-outline',
    format: 'decimal',
    hrefOf: () => '/tickets?open=true',
  },
];
// An amount is never cut short or wrapped: a longer one gets twice the room.
const FITS_HALF_A_ROW = 12;

function Figure({ label, text, icon, href }) {
  const isWide = useLargeText() || text?.length > FITS_HALF_A_ROW;
  return (
    <Card href={href} className={`grow py-3 ${isWide ? 'basis-full md:basis-[45%]' : 'basis-[45%] md:basis-[20%]'}`}>
      <View className="min-h-10 flex-row items-center gap-2">
        <IconSquare name={icon} tone="tint" size={28} />
        <Text variant="detail" tone="body" className="flex-1">
          {label}
        </Text>
      </View>
      <View className="min-h-8 grow justify-end">
        {text === undefined ? (
          <View className="mb-1 h-5 w-2/3 rounded-full bg-line" />
        ) : (
          <Text variant="stat" tabular numberOfLines={1} adjustsFontSizeToFit>
            {text}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function Figures() {
  const { t } = useTranslation('home');
  const [can, formats] = [useCan(), useFormat()];
  const { data, error, refetch } = useDashboard();
  const shown = FIGURES.filter(({ name, area }) => can(area) && data?.[name] !== null);
  if (!shown.length) return null;
  if (error && !data)
    return <Notice tone="bad" message={error.message} action={{ label: t('retry'), onPress: () => refetch() }} />;
  return (
    <View className="flex-row flex-wrap gap-3">
      {shown.map(({ name, format, icon, hrefOf }) => (
        <Figure
          key={name}
          label={t(`figures.${name}`)}
          text={data && formats[format](data[name])}
          icon={icon}
          href={hrefOf(t(`figures.${name}`), formats.today())}
        />
      ))}
    </View>
  );
}
