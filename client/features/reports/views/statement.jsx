import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { entryName } from '#domain/reportTable.js';
import { KeyValue, ListRow } from '@/components';
import { EmailStatement } from '@/features/delivery/EmailStatement';
import { useFormat } from '@/store';
import { Headline } from './Headline';

function Summary({ report: { party, side, opening, closing }, period }) {
  const { t } = useTranslation('reports');
  const { money } = useFormat();
  const standing = closing === 0 ? 'settled' : `${side}.${closing > 0 ? 'owing' : 'inCredit'}`;
  return (
    <>
      <Headline label={t('closing')} amount={closing} about={t(`reporting:standing.${standing}`)} />
      {period.from ? (
        <View className="px-4">
          <KeyValue label={t('opening')} value={money(opening)} />
        </View>
      ) : null}
      {side === 'sales' ? <EmailStatement party={party} period={{ from: period.from, to: period.to }} /> : null}
    </>
  );
}

function Row({ row, report }) {
  const { t } = useTranslation('reports');
  const { date, money } = useFormat();
  return (
    <ListRow
      title={entryName(row, report.side, t)}
      subtitle={[date(row.date), row.number].filter(Boolean).join(' · ')}
      amount={row.amount}
      badge={`${t('column.balance')} ${money(row.balance)}`}
      href={row.documentId && `/documents/${row.documentId}`}
    />
  );
}

export const statement = { Summary, Row };
