import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { priceText } from '#domain/lineTexts.js';
import { sumOf } from '#domain/money.js';
import { hasQuantity, isCounted, isHeading, summaryOf, taxReasonsOf } from '#domain/pricing/index.js';
import { Amount, Card, Divider, isSame, KeyValue, Text, useLargeText } from '@/components';
import { useFormat } from '@/store';
import { useTaxNames } from './useTaxNames';

// What a line says and costs, as the detail, the preview and the editor's closed lines show it.
export function LineSummary({ line, numberOfLines, includesTax }) {
  const { t } = useTranslation('documents');
  const { decimal, money } = useFormat();
  const [isLarge, namesOf] = [useLargeText(), useTaxNames()];
  if (isHeading(line)) return <Text variant="strong">{line.description || t('line.heading')}</Text>;
  const tax = line.taxes?.some(({ name }) => name)
    ? namesOf(line.taxes)
    : line.taxRate && t('line.taxOf', { percent: decimal(line.taxRate) });
  const facts = [
    hasQuantity(line) &&
      `${[decimal(line.qty) || '?', line.unit].filter(Boolean).join(' ')} × ${priceText(line, { money, decimal }) || '?'}`,
    line.discount && t('line.discountOf', { percent: decimal(line.discount) }),
    includesTax && line.taxRate ? t('line.including', { tax }) : tax,
    line.packageName
      ? t(line.selected ? 'line.inPackageChosen' : 'line.inPackage', { name: line.packageName })
      : line.optional && t(line.selected ? 'line.optionalChosen' : 'line.optional'),
  ];
  return (
    <View className="gap-0.5">
      <View className={isLarge ? '' : 'flex-row gap-3'}>
        <Text tone="title" numberOfLines={numberOfLines} className={isLarge ? '' : 'flex-1'}>
          {line.description || t('line.untitled')}
        </Text>
        <Amount value={line.lineTotal} tone={isCounted(line) ? 'title' : 'muted'} />
      </View>
      <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

// The props of Totals, for priced lines and their document.
export const totalsOf = (lines, { pricesIncludeTax, discountPercent }) => ({
  ...summaryOf(lines),
  beforeDiscount: sumOf(lines.filter(isCounted), 'lineTotal'),
  pricesIncludeTax,
  discountPercent,
});

const Sum = memo(function Sum({ label, amount, ...look }) {
  return <KeyValue label={label} value={useFormat().money(amount)} {...look} />;
});

export function Totals({ subtotal, taxes, total, pricesIncludeTax, ...discounted }) {
  const { beforeDiscount, discountPercent, discountTotal } = discounted;
  const { t } = useTranslation('documents');
  const [{ decimal }, namesOf] = [useFormat(), useTaxNames()];
  const discount = discountPercent
    ? t('pricing.discountOf', { percent: decimal(discountPercent) })
    : t('wholeDiscount');
  return (
    <View>
      {discountTotal && beforeDiscount ? <Sum label={t('pricing.beforeDiscount')} amount={beforeDiscount} /> : null}
      {discountTotal ? <Sum label={discount} amount={-discountTotal} /> : null}
      {discountTotal && pricesIncludeTax ? (
        <View className="gap-1 pb-1">
          <Sum label={t('pricing.afterDiscount')} amount={total} />
          <Divider />
        </View>
      ) : null}
      <Sum label={t(pricesIncludeTax ? 'pricing.beforeTax' : 'subtotal')} amount={subtotal} />
      {taxes
        .filter(({ rate, name }) => rate > 0 || name)
        .map((tax) => (
          <Sum key={tax.key} label={namesOf([tax])} amount={tax.amount} />
        ))}
      <Sum strong testID="total" label={t('total')} amount={total} />
    </View>
  );
}

// The live preview prices every line anew at each pause in typing, and only one of them has changed.
const CardLine = memo(LineSummary, isSame);

// The document's lines are priced. Children follow the total.
export function LinesCard({ document, children }) {
  return (
    <Card outlined className="gap-3">
      {document.lines.map((line, index) => (
        <CardLine key={index} line={line} includesTax={document.pricesIncludeTax} />
      ))}
      {document.lines.length ? <Divider /> : null}
      <View>
        <Totals {...totalsOf(document.lines, document)} />
        {children}
      </View>
      {taxReasonsOf(document.lines).map((reason) => (
        <Text key={reason} variant="detail">
          {reason}
        </Text>
      ))}
    </Card>
  );
}

export function Note({ label, text }) {
  if (!text) return null;
  return (
    <Card className="gap-1">
      <Text variant="label">{label}</Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
