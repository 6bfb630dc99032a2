import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { priceText } from '#domain/lineTexts.js';
import { formatPercent } from '#domain/money.js';
import { hasQuantity, isCounted, isHeading } from '#domain/pricing/index.js';
import { Text, Touchable } from '@/components';
import { useFormat } from '@/store';
import { priced } from '../lineValues';
import { COLUMNS, labelKeyOf } from './columns';

function Cell({ column: { flex, isFigure }, ...text }) {
  return <Text tabular={isFigure} className={`px-2 ${isFigure ? 'text-right' : ''}`} style={{ flex }} {...text} />;
}

export function GridHead({ includesTax }) {
  const { t } = useTranslation('documents');
  return (
    <View aria-hidden className="min-h-9 flex-row items-center gap-1 rounded-t-lg border-b border-line bg-card px-1">
      {COLUMNS.map((column) => (
        <Cell key={column.name} column={column} variant="caption" weight="semibold" tone="body">
          {t(labelKeyOf(column, includesTax))}
        </Cell>
      ))}
    </View>
  );
}

// Only the line that is being typed in has fields, so that a long document stays quick. The others are text, and open
// at the cell that was clicked.
export const ClosedGridLine = memo(function ClosedGridLine({ line, error, onOpen }) {
  const { t } = useTranslation('documents');
  const formats = useFormat();
  const clicked = useRef(null);
  const percent = (rate) => (rate ? formatPercent(rate, formats.locale) : '');
  const texts = {
    description: [
      line.description || t('line.untitled'),
      (line.packageName || line.optional) && `(${line.packageName || t('line.optional')})`,
    ]
      .filter(Boolean)
      .join(' '),
    qty: hasQuantity(line) && (formats.decimal(line.qty) || '?'),
    unit: line.unit,
    unitPrice: hasQuantity(line) && (priceText(line, formats) || '?'),
    discount: percent(line.discount),
    taxRate: percent(line.taxRate),
    lineTotal: formats.money(priced(line).lineTotal),
  };
  function open() {
    onOpen({ key: line.key, focusOn: clicked.current ?? 'description' });
    clicked.current = null;
  }
  return (
    <Touchable
      wide
      disabled={!onOpen}
      dims={false}
      onPress={open}
      className="table-link w-full rounded-none border-b border-line"
    >
      <View className="min-h-10 flex-row items-center gap-1 px-1 py-1">
        {COLUMNS.slice(0, isHeading(line) ? 1 : undefined).map((column) => (
          <Cell
            key={column.name}
            column={column}
            variant={isHeading(line) ? 'label' : 'detail'}
            tone={isHeading(line) || isCounted(line) ? 'title' : 'muted'}
            numberOfLines={2}
            onPointerDown={() => (clicked.current = column.name === 'lineTotal' ? 'unitPrice' : column.name)}
          >
            {texts[column.name] || ' '}
          </Cell>
        ))}
      </View>
      {error ? (
        <Text variant="detail" tone="bad" className="px-3 pb-2">
          {error}
        </Text>
      ) : null}
    </Touchable>
  );
});
