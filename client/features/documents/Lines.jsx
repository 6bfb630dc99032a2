import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCounted, sumLines, taxByRate } from '#domain/totals.js';
import { Amount, Card, Divider, KeyValue, Text, useLargeText } from '@/components';
import { useFormat } from '@/store';

// What a line says and costs, as the detail, the preview and the editor's closed lines show it.
export function LineSummary({ line, numberOfLines }) {
  const { t } = useTranslation('documents');
  const { decimal, money } = useFormat();
  const isLarge = useLargeText();
  const facts = [
    `${[decimal(line.qty) || '?', line.unit].filter(Boolean).join(' ')} × ${money(line.unitPrice) || '?'}`,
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
        <Amount value={line.amount} tone={isCounted(line) ? 'title' : 'muted'} />
      </View>
      <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

const Sum = memo(function Sum({ label, amount, ...look }) {
  return <KeyValue label={label} value={useFormat().money(amount)} {...look} />;
});

export function Totals({ lines }) {
  const { t } = useTranslation('documents');
  const { decimal } = useFormat();
  const { subtotal, total } = sumLines(lines);
  return (
    <View>
      <Sum label={t('subtotal')} amount={subtotal} />
      {taxByRate(lines)
        .filter(({ taxRate }) => taxRate > 0)
        .map(({ taxRate, tax }) => (
          <Sum key={taxRate} label={t('taxAt', { percent: decimal(taxRate) })} amount={tax} />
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
        <Totals lines={lines} />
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
