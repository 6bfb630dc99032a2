import { useTranslation } from 'react-i18next';
import { formatPercent } from '#domain/money.js';
import { Card, Divider, KeyValue, Text } from '@/components';
import { useFormat } from '@/store';
import { documentsHref } from '../links';
import { Headline } from './Headline';

const SIDE_OF = { sales: 'sales', salesTax: 'sales', purchases: 'purchases', purchasesTax: 'purchases' };

const taxLabel = ({ name, taxRate }, locale) => `${name} ${formatPercent(taxRate, locale)}`.trim();

function Figures({ keys, figures, period }) {
  const { t } = useTranslation('reports');
  const [{ money, locale }, { taxKey }] = [useFormat(), figures];
  return keys.map((key) => {
    const label = t(`column.${key}`);
    const title = taxKey ? `${label} ${taxLabel(figures, locale)}` : label;
    const href = documentsHref(title, { booked: SIDE_OF[key], taxKey, ofTax: key.endsWith('Tax') || null, ...period });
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
      <Text variant="heading">{taxLabel(row, format.locale)}</Text>
      <Figures keys={keys} figures={row} period={period} />
      <Divider />
      <KeyValue strong label={t('column.due')} value={format.money(row.due)} />
    </Card>
  );
}

export const tax = { Summary, Row };
