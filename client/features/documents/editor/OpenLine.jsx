import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isHeading } from '#domain/pricing/index.js';
import { Amount, Card, IconButton, useForm, useLateValue } from '@/components';
import { GridFields } from './grid/GridFields';
import { HeadingFields, LineFields, LineOptions, useTaxChoice } from './LineFields';
import { priced } from './lineValues';

function LineAmount({ index, variant }) {
  const amount = useLateValue(({ lines }) => priced(lines[index]).lineTotal);
  return <Amount value={amount} variant={variant} tone="title" className="grow px-2 text-right" />;
}

function LineButtons({ index, isLast, onMove, onRemove }) {
  const { t } = useTranslation('documents');
  return (
    <>
      <IconButton icon="trash-outline" tone="bad" label={t('line.remove')} onPress={() => onRemove(index)} />
      <IconButton icon="arrow-up" label={t('line.moveUp')} disabled={index === 0} onPress={() => onMove(index, -1)} />
      <IconButton icon="arrow-down" label={t('line.moveDown')} disabled={isLast} onPress={() => onMove(index, 1)} />
    </>
  );
}

// A card, or with `onStep` a row of the grid.
export function OpenLine({ index, focusOn, mayBeOptional, onStep, onClose, ...buttons }) {
  const { t } = useTranslation('documents');
  const [isText, tax] = [useForm(({ values }) => isHeading(values.lines[index] ?? {})), useTaxChoice(index)];
  const group = { role: 'group', 'aria-label': t('line.numbered', { number: index + 1 }) };
  if (onStep) {
    const amount = <LineAmount index={index} variant="label" />;
    return (
      <View {...group} className="border-b border-line px-1 pt-1">
        <GridFields {...{ index, focusOn, isText, onStep, amount }} onTaxRate={tax.type} />
        <View className="flex-row items-start">
          <View className="line-options flex-1 flex-row flex-wrap items-center gap-x-3">
            {isText ? null : <LineOptions {...{ index, mayBeOptional }} />}
          </View>
          <LineButtons index={index} {...buttons} />
        </View>
      </View>
    );
  }
  const Fields = isText ? HeadingFields : LineFields;
  return (
    <Card outlined {...group} className="mb-2 gap-3 pb-2">
      <Fields {...{ index, focusOn, mayBeOptional }} />
      <View className="-mx-2 flex-row flex-wrap items-center">
        <LineButtons index={index} {...buttons} />
        {isText ? <View className="grow" /> : <LineAmount index={index} />}
        <IconButton icon="checkmark" variant="secondary" label={t('line.close')} onPress={onClose} />
      </View>
    </Card>
  );
}
