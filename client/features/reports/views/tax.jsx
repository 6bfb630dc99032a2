import { useTranslation } from 'react-i18next';
import { EU_CATEGORIES, listsEuSales } from '#domain/euSales.js';
import { taxCategoryName, taxLabel } from '#domain/reportTable.js';
import { Card, Divider, KeyValue, ListRow, MenuRow, Text, Touchable, useIsTableRow } from '@/components';
import { useFormat, useMe } from '@/store';
import { documentsHref, hrefWith } from '../links';
import { Headline } from './Headline';

// The filters that list the documents behind each figure.
const BEHIND = {
  sales: { booked: 'sales' },
  salesTax: { booked: 'sales', ofTax: true },
  purchases: { booked: 'purchases' },
  purchasesTax: { booked: 'purchases', ofTax: true },
  expensedTax: { booked: 'purchases', ofExpensedTax: true },
};

function hrefBehind({ key, label, row, basis, period, locale }) {
  const { taxKey } = row;
  return documentsHref(taxKey ? `${label} ${taxLabel(row, locale)}` : label, {
    ...BEHIND[key],
    taxKey,
    basis,
    ...period,
  });
}

const linkedCell = ({ text, report, ...cell }) =>
  BEHIND[cell.key] && cell.row[cell.key] ? (
    <Touchable
      link
      href={hrefBehind({ ...cell, basis: report.basis })}
      aria-label={`${cell.label}: ${text}`}
      className="min-h-8 justify-center"
    >
      <Text variant="detail" tone="accent" tabular>
        {text}
      </Text>
    </Touchable>
  ) : null;

function Figures({ keys, figures, period, basis }) {
  const { t } = useTranslation('reports');
  const { money, locale } = useFormat();
  return keys
    .filter((key) => figures[key] !== 0 || !(key === 'expensedTax' || (BEHIND[key].ofTax && figures.taxRate === 0)))
    .map((key) => {
      const label = t(`column.${key}`);
      const href = hrefBehind({ key, label, row: figures, basis, period, locale });
      return <KeyValue key={key} label={label} value={money(figures[key])} href={href} />;
    });
}

// The supplier charged nothing, and the rate that the buyer owes instead is not known here.
function OwedByBuyer({ rows }) {
  const [{ t }, { money }] = [useTranslation('reporting'), useFormat()];
  const bought = rows.filter((row) => row.purchases && EU_CATEGORIES.includes(row.category));
  if (bought.length === 0) return null;
  const amount = money(bought.reduce((sum, row) => sum + row.purchases, 0));
  return <Text variant="detail">{t('taxOwedByBuyer', { amount })}</Text>;
}

function Summary({ report, period }) {
  const { t } = useTranslation('reports');
  const { workspace } = useMe();
  const about = t(report.due < 0 ? 'reporting:taxRefundable' : 'tax.about');
  const hasEuSales =
    listsEuSales(workspace) && report.rows.some((row) => row.sales && EU_CATEGORIES.includes(row.category));
  return (
    <>
      <Headline label={t('column.due')} amount={report.due} about={about} />
      {report.rows.length > 1 ? (
        <Card outlined className="py-1">
          <Figures
            keys={['salesTax', 'purchasesTax', 'expensedTax']}
            figures={report}
            period={period}
            basis={report.basis}
          />
        </Card>
      ) : null}
      <OwedByBuyer rows={report.rows} />
      {hasEuSales ? (
        <MenuRow
          icon="globe-outline"
          label={t('euSales.title')}
          detail={t('euSales.about')}
          href={hrefWith('/reports/euSales', period)}
        />
      ) : null}
    </>
  );
}

function Row({ row, report, period }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  if (useIsTableRow()) return <ListRow />;
  const keys = Object.keys(BEHIND).filter((key) => row[key] !== 0 || row[BEHIND[key].booked] !== 0);
  return (
    <Card className="pb-1">
      <Text variant="heading">{taxLabel(row, format.locale)}</Text>
      {row.category === 'standard' ? null : <Text variant="detail">{taxCategoryName(row.category, t)}</Text>}
      <Figures keys={keys} figures={row} period={period} basis={report.basis} />
      <Divider />
      <KeyValue strong tall label={t('column.due')} value={format.money(row.due)} />
    </Card>
  );
}

export const tax = { Summary, Row, linkedCell };
