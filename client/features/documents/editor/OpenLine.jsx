import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Card,
  CheckboxField,
  DecimalField,
  FieldError,
  IconButton,
  MoneyField,
  TextField,
  useLargeText,
  useLateValue,
} from '@/components';
import { priced } from './lineValues';
import { TaxRatePills } from './TaxRatePills';

// The keypad's Enter finishes the field. It must not save the document.
const stay = () => {};

function LineAmount({ index }) {
  const amount = useLateValue(({ lines }) => priced(lines[index]).lineTotal);
  return <Amount value={amount} className="grow px-2 text-right" />;
}

export function OpenLine({ index, isLast, mayBeOptional, focusOn, onMove, onRemove, onClose }) {
  const { t } = useTranslation('documents');
  const isStacked = useLargeText();
  const beside = (classes) => (isStacked ? '' : classes);
  const pathOf = (name) => `lines[${index}].${name}`;
  const field = (name, label) => ({
    name: pathOf(name),
    label: t(`line.${label}`),
    autoFocus: focusOn === name,
    onSubmitEditing: stay,
  });
  return (
    <Card outlined role="group" aria-label={t('line.numbered', { number: index + 1 })} className="mb-2 gap-3 pb-2">
      <TextField {...field('description', 'description')} multiline rows={1} />
      <FieldError name={pathOf('itemId')} />
      <View className={`gap-2 ${beside('flex-row')}`}>
        <DecimalField {...field('qty', 'qty')} className={beside('flex-[2]')} />
        <MoneyField {...field('unitPrice', 'price')} signed className={beside('flex-[3]')} />
      </View>
      <View className={`gap-2 ${beside('flex-row')}`}>
        <TextField {...field('unit', 'unit')} autoCapitalize="none" className={beside('flex-1')} />
        <DecimalField {...field('discount', 'discount')} suffix="%" emptyValue={0} className={beside('flex-1')} />
        <DecimalField {...field('taxRate', 'tax')} suffix="%" emptyValue={0} className={beside('flex-1')} />
      </View>
      <TaxRatePills name={pathOf('taxRate')} />
      {mayBeOptional ? <CheckboxField name={pathOf('optional')} label={t('line.makeOptional')} /> : null}
      <View className="-mx-2 flex-row flex-wrap items-center">
        <IconButton icon="trash-outline" tone="bad" label={t('line.remove')} onPress={() => onRemove(index)} />
        <IconButton icon="arrow-up" label={t('line.moveUp')} disabled={index === 0} onPress={() => onMove(index, -1)} />
        <IconButton icon="arrow-down" label={t('line.moveDown')} disabled={isLast} onPress={() => onMove(index, 1)} />
        <LineAmount index={index} />
        <IconButton icon="checkmark" variant="secondary" label={t('line.close')} onPress={onClose} />
      </View>
    </Card>
  );
}
