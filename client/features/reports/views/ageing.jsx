import { useTranslation } from 'react-i18next';
import { INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { AGEING_BANDS, dueDatesOf } from '#domain/figures.js';
import { REPORTS } from '#domain/reports.js';
import { BarChart, Card, KeyValue, ListRow, Text } from '@/components';
import { useFormat } from '@/store';
import { documentsHref, statementHref } from '../links';
import { Headline } from './Headline';

const unpaidHref = (name, to, title, filters) =>
  documentsHref(title, { type: INVOICE_TYPE_OF_SIDE[REPORTS[name].side], unpaid: true, to, ...filters });

// The list of unpaid invoices is today's, so on another day (`asOf`) only a party's statement explains a figure.
function Summary({ name, report, asOf }) {
  const { t } = useTranslation('reports');
  const { money } = useFormat();
  const title = t(`${name}.title`);
  const hrefOf = (label, filters) => (asOf ? undefined : unpaidHref(name, report.date, label, filters));
  const bars = AGEING_BANDS.map((band) => {
    const label = t(`column.${band.name}`);
    return { label, value: report[band.name], href: hrefOf(label, dueDatesOf(band, report.date)) };
  });
  return (
    <>
      <Headline label={t('column.total')} amount={report.total} about={t(`${name}.about`)} href={hrefOf(title)} />
      {report.credit ? (
        <Card>
          <KeyValue label={t('column.credit')} value={money(report.credit)} />
          <KeyValue strong label={t('column.net')} value={money(report.net)} />
        </Card>
      ) : null}
      {report.total ? (
        <Card>
          <BarChart bars={bars} format={money} label={title} />
        </Card>
      ) : null}
    </>
  );
}

function Row({ name, row, asOf }) {
  const { t } = useTranslation('reports');
  const { money, today } = useFormat();
  const bands = [...AGEING_BANDS, { name: 'credit' }]
    .filter((band) => row[band.name])
    .map((band) => (
      <Text key={band.name} variant="detail" tabular tone={band.from > 60 ? 'bad' : 'muted'}>
        {`${t(`column.${band.name}`)} · ${money(row[band.name])}`}
      </Text>
    ));
  const href =
    asOf || !row.total
      ? statementHref(row.partyId, REPORTS[name].side, asOf)
      : unpaidHref(name, today(), row.name, { partyId: row.partyId });
  return <ListRow title={row.name} subtitle={bands} amount={row.total} href={href} />;
}

export const ageing = { Summary, Row };
