import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isHeading } from '#domain/pricing/index.js';
import { Amount, Card, IconButton, useForm, useLateValue } from '@/components';
import { HeadingFields, LineFields } from './LineFields';
import { priced } from './lineValues';

function LineAmount({ index }) {
  const amount = useLateValue(({ lines }) => priced(lines[index]).lineTotal);
  return <Amount value={amount} className="grow px-2 text-right" />;
}

export function OpenLine({ index, isLast, onMove, onRemove, onClose, ...fields }) {
  const { t } = useTranslation('documents');
  const isText = useForm(({ values }) => isHeading(values.lines[index] ?? {}));
  const Fields = isText ? HeadingFields : LineFields;
  return (
    <Card outlined role="group" aria-label={t('line.numbered', { number: index + 1 })} className="mb-2 gap-3 pb-2">
      <Fields index={index} {...fields} />
      <View className="-mx-2 flex-row flex-wrap items-center">
        <IconButton icon="trash-outline" tone="bad" label={t('line.remove')} onPress={() => onRemove(index)} />
        <IconButton icon="arrow-up" label={t('line.moveUp')} disabled={index === 0} onPress={() => onMove(index, -1)} />
        <IconButton icon="arrow-down" label={t('line.moveDown')} disabled={isLast} onPress={() => onMove(index, 1)} />
        {isText ? <View className="grow" /> : <LineAmount index={index} />}
        <IconButton icon="checkmark" variant="secondary" label={t('line.close')} onPress={onClose} />
      </View>
    </Card>
  );
}
