import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { priceText } from '#domain/lineTexts.js';
import { hasQuantity, isCounted, isHeading, summaryOf } from '#domain/pricing/index.js';
import { Amount, Card, Divider, KeyValue, Text, useLargeText } from '@/components';
import { useFormat } from '@/store';

// What a line says and costs, as the detail, the preview and the editor's closed lines show it.
export function LineSummary({ line, numberOfLines }) {
  const { t } = useTranslation('documents');
  const { decimal, money } = useFormat();
  const isLarge = useLargeText();
  if (isHeading(line)) return <Text variant="heading">{line.description}</Text>;
  const facts = [
    hasQuantity(line) &&
      `${[decimal(line.qty) || '?', line.unit].filter(Boolean).join(' ')} × ${priceText(line, { money, decimal }) || '?'}`,
    line.discount && t('line.discountOf', { percent: decimal(line.discount) }),
    line.taxRate && t('line.taxOf', { percent: decimal(line.taxRate) }),
    line.optional && t(line.selected ? 'line.optionalChosen' : 'line.optional'),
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

const Sum = memo(function Sum({ label, amount, ...look }) {
  return <KeyValue label={label} value={useFormat().money(amount)} {...look} />;
});

// Takes the summary of priced lines.
export function Totals({ discountTotal, subtotal, taxes, total }) {
  const { t } = useTranslation('documents');
  const { decimal } = useFormat();
  return (
    <View>
      {discountTotal ? <Sum label={t('wholeDiscount')} amount={-discountTotal} /> : null}
      <Sum label={t('subtotal')} amount={subtotal} />
      {taxes
        .filter(({ rate, name }) => rate > 0 || name)
        .map(({ key, name, rate, amount }) => (
          <Sum
            key={key}
            label={t(name ? 'taxRates.option' : 'taxAt', { name, percent: decimal(rate) })}
            amount={amount}
          />
        ))}
      <Sum strong testID="total" label={t('total')} amount={total} />
    </View>
  );
}

// `lines` are priced. Children follow the total.
export function LinesCard({ lines, children }) {
  return (
    <Card outlined className="gap-3">
      {lines.map((line, index) => (
        <LineSummary key={index} line={line} />
      ))}
      <Divider />
      <View>
        <Totals {...summaryOf(lines)} />
        {children}
      </View>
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
