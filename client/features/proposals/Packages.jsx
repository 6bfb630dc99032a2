import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { packageNamesOf } from '#domain/pricing/index.js';
import { packagesOf } from '#domain/proposals.js';
import { Amount, Card, Icon, KeyValue, Text, Touchable, useLateValue } from '@/components';
import { pricedValues } from '@/features/documents/editor/lineValues';
import { useFormat } from '@/store';

export function PackageTotals({ packages }) {
  const { t } = useTranslation('proposals');
  const { money } = useFormat();
  if (packages.length === 0) return null;
  return (
    <Card className="gap-1">
      <Text variant="label">{t('packages.totals')}</Text>
      {packages.map(({ name, total }) => (
        <KeyValue key={name} label={name} value={money(total)} />
      ))}
      <Text variant="detail">{t('packages.counted', { name: packages.find((it) => it.isCounted).name })}</Text>
    </Card>
  );
}

const packagesTyped = (values) =>
  packageNamesOf(values.lines).length ? packagesOf({ ...values, lines: pricedValues(values).lines }) : [];

export const LivePackageTotals = () => <PackageTotals packages={useLateValue(packagesTyped)} />;

export function PackageChoice({ packages, onPick }) {
  const { t } = useTranslation('proposals');
  if (packages.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={t('packages.pick')} className="gap-2">
      <Text variant="label">{t('packages.pick')}</Text>
      {packages.map((it) => (
        <Touchable
          wide
          key={it.name}
          role="radio"
          aria-checked={it.isCounted}
          onPress={() => onPick(it)}
          className={`min-h-12 flex-row items-center gap-3 rounded-lg border px-3 py-2 ${it.isCounted ? 'border-accent-icon bg-tint' : 'border-line'}`}
        >
          <Icon
            name={it.isCounted ? 'radio-button-on' : 'radio-button-off'}
            size={24}
            tone={it.isCounted ? 'accent-icon' : 'muted'}
          />
          <Text tone="title" className="flex-1">
            {it.name}
          </Text>
          <Amount value={it.total} />
        </Touchable>
      ))}
    </View>
  );
}
