import { useTranslation } from 'react-i18next';
import { taxCategoryName } from '#domain/reportTable.js';
import { ListRow } from '@/components';
import { useFormat } from '@/store';
import { documentsHref } from '../links';
import { Headline } from './Headline';

function Summary({ name, report, period }) {
  const { t } = useTranslation('reports');
  const revenue = documentsHref(t('revenue.title'), { booked: 'sales', ...period });
  const href = { salesByClient: revenue, salesByItem: revenue, stockValue: '/items' }[name];
  return <Headline label={t('column.total')} amount={report.total} about={t(`${name}.about`)} href={href} />;
}

function ClientRow({ row: { partyId, name, invoices, amount }, period }) {
  const { t } = useTranslation('reporting');
  const href = documentsHref(name, { booked: 'sales', partyId, ...period });
  return <ListRow title={name} subtitle={t('invoiceCount', { count: invoices })} amount={amount} href={href} />;
}

function ItemRow({ row: { itemId, name, sku, qty, amount }, period }) {
  const { t } = useTranslation('reporting');
  const { decimal } = useFormat();
  const href = documentsHref(name, { booked: 'sales', ...(itemId ? { itemId } : { withoutItem: true }), ...period });
  const subtitle = itemId ? `${t('sold', { qty: decimal(qty) })} · ${sku}` : t('noItemAbout');
  return <ListRow title={name} {...{ subtitle, amount, href }} />;
}

function EuRow({ row: { partyId, name, vatId, category, amount }, period }) {
  const { t } = useTranslation('reporting');
  const href = documentsHref(name, { booked: 'sales', partyId, vatId, euCategory: category, ...period });
  return (
    <ListRow
      title={vatId || t('noVatId')}
      subtitle={name}
      detail={taxCategoryName(category, t)}
      {...{ amount, href }}
    />
  );
}

function StockRow({ row: { itemId, name, qty, cost, amount } }) {
  const { decimal, money } = useFormat();
  return (
    <ListRow title={name} subtitle={`${decimal(qty)} × ${money(cost)}`} amount={amount} href={`/items/${itemId}`} />
  );
}

export const salesByClient = { Summary, Row: ClientRow };
export const salesByItem = { Summary, Row: ItemRow };
export const euSales = { Summary, Row: EuRow };
export const stockValue = { Summary, Row: StockRow };
