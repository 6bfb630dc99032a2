import { useTranslation } from 'react-i18next';
import { isLowStock } from '#domain/figures.js';
import { Badge, ListRow } from '@/components';
import { useFormat } from '@/store';

export function StockBadge({ item }) {
  const { t } = useTranslation('inventory');
  const { decimal } = useFormat();
  if (item.archived) return <Badge label={t('archived')} />;
  if (item.kind === 'service') return <Badge label={t('kinds.service')} />;
  if (item.counted === false) return <Badge label={t('notCounted')} />;
  const isLow = isLowStock(item);
  return (
    <Badge
      tone={isLow || item.stock < 0 ? 'bad' : 'neutral'}
      label={t(isLow ? 'lowCount' : 'inStock', { quantity: decimal(item.stock) })}
    />
  );
}

export const levelKeyOf = ({ itemId, warehouseId }) => `${itemId}:${warehouseId}`;

export function MovementRow({ movement, hideItem }) {
  const { t } = useTranslation('inventory');
  const { decimal, instant } = useFormat();
  const { cause, causeId, documentNumber, qty, itemId, itemName, warehouseName, reason, createdAt } = movement;
  const why = [cause === 'document' && documentNumber ? null : t(`causes.${cause}`), documentNumber, reason]
    .filter(Boolean)
    .join(' · ');
  const itemPath = hideItem ? undefined : `/items/${itemId}`;
  return (
    <ListRow
      title={hideItem ? why : itemName}
      subtitle={hideItem ? null : why}
      detail={`${warehouseName} · ${instant(createdAt)}`}
      value={`${qty > 0 ? '+' : '−'}${decimal(Math.abs(qty))}`}
      href={documentNumber ? `/documents/${causeId}` : itemPath}
    />
  );
}
