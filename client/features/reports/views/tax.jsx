import { useTranslation } from 'react-i18next';
import { cellText } from '#domain/reportTable.js';
import { Card, Divider, KeyValue, Text } from '@/components';
import { useFormat } from '@/store';
import { documentsHref } from '../links';
import { Headline } from './Headline';

const SIDE_OF = { sales: 'sales', salesTax: 'sales', purchases: 'purchases', purchasesTax: 'purchases' };

function Figures({ keys, figures, period }) {
  const { t } = useTranslation('reports');
  const { money } = useFormat();
  return keys.map((key) => {
    const label = t(`column.${key}`);
    const href = documentsHref(label, { booked: SIDE_OF[key], taxRate: figures.taxRate, ...period });
    return <KeyValue key={key} label={label} value={money(figures[key])} href={href} />;
  });
}

function Summary({ report, period }) {
  const { t } = useTranslation('reports');
  const about = t(report.due < 0 ? 'reporting:taxRefundable' : 'tax.about');
  return (
    <>
      <Headline label={t('column.due')} amount={report.due} about={about} />
      {report.rows.length > 1 ? (
        <Card outlined className="py-1">
          <Figures keys={['salesTax', 'purchasesTax']} figures={report} period={period} />
        </Card>
      ) : null}
    </>
  );
}

function Row({ row, period }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const keys = Object.keys(SIDE_OF).filter((key) => row[key] !== 0 || row[SIDE_OF[key]] !== 0);
  return (
    <Card className="pb-3">
      <Text variant="heading">{cellText(row, { key: 'taxRate', kind: 'percent' }, 0, format)}</Text>
      <Figures keys={keys} figures={row} period={period} />
      <Divider />
      <KeyValue strong label={t('column.due')} value={format.money(row.due)} />
    </Card>
  );
}

export const tax = { Summary, Row };
