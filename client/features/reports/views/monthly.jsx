import { useTranslation } from 'react-i18next';
import { formatMonth } from '#domain/dates.js';
import { everyMonth } from '#domain/periods.js';
import { Card, ListRow } from '@/components';
import { useFormat } from '@/store';
import { documentsHref, hrefWith, partOfMonth } from '../links';
import { MonthChart } from '../MonthChart';
import { Headline } from './Headline';

const MOST_COLUMNS = 12;

const hrefOf = (name, title, period) =>
  name === 'collected'
    ? hrefWith('/reports/collections', period)
    : documentsHref(title, { booked: name === 'revenue' ? 'sales' : 'purchases', ...period });

function Summary({ name, report, period }) {
  const { t } = useTranslation('reports');
  const { money, today } = useFormat();
  const title = t(`${name}.title`);
  const lastMonth = [today(), ...report.rows.map(({ month }) => month)].sort().at(-1);
  const months = everyMonth(report.rows, period).filter(({ month }) => month <= lastMonth);
  return (
    <>
      <Headline
        label={t('column.total')}
        amount={report.total}
        about={t(`${name}.about`)}
        href={hrefOf(name, title, period)}
      />
      {report.rows.length > 1 ? (
        <Card>
          <MonthChart months={months.slice(-MOST_COLUMNS)} format={money} label={title} />
        </Card>
      ) : null}
    </>
  );
}

function Row({ name, row, period }) {
  const { t } = useTranslation('reports');
  const href = hrefOf(name, t(`${name}.title`), partOfMonth(row.month, period));
  return <ListRow title={formatMonth(row.month, useFormat().locale)} amount={row.amount} href={href} />;
}

export const monthly = { Summary, Row };
