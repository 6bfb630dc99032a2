import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRICE_UNITS } from '#domain/pricing/index.js';
import {
  CheckboxField,
  ChoiceField,
  DecimalField,
  FieldError,
  MoneyField,
  MoreOptions,
  TextField,
  useForm,
  useLargeText,
  useReadForm,
} from '@/components';
import { useFormat } from '@/store';
import { useSavedTaxes } from '../taxes/savedTaxes';
import { TaxCombination, TaxPills } from '../taxes/TaxPicker';
import { namedTax, namedTaxesOn, typedTax } from './lineTaxes';

// The keypad's Enter finishes the field. It must not save the document.
const stay = () => {};

function useLineField({ index, focusOn }) {
  const { t } = useTranslation('documents');
  return (name, label) => ({
    name: `lines[${index}].${name}`,
    label: t(`line.${label}`),
    autoFocus: focusOn === name,
    onSubmitEditing: stay,
  });
}

export function HeadingFields(props) {
  return <TextField {...useLineField(props)('description', 'heading')} />;
}

export function LineFields({ index, focusOn, mayBeOptional }) {
  const { t } = useTranslation('documents');
  const [field, isStacked, { decimal }] = [useLineField({ index, focusOn }), useLargeText(), useFormat()];
  const [readForm, saved] = [useReadForm(), useSavedTaxes()];
  const [taxes, per, includesTax] = useForm(({ values: { lines, pricesIncludeTax } }) => [
    lines[index]?.taxes,
    lines[index]?.per,
    pricesIncludeTax,
  ]);
  const beside = (classes) => (isStacked ? '' : classes);
  const pathOf = (name) => `lines[${index}].${name}`;
  function setTax(tax) {
    const { values, setValue } = readForm();
    setValue(`lines[${index}]`, { ...values.lines[index], ...tax, isTaxChosen: true });
  }
  const choice = { value: namedTaxesOn({ taxes }), onChange: (chosen) => setTax(namedTax(chosen)) };
  return (
    <>
      <TextField {...field('description', 'description')} multiline rows={1} />
      <FieldError name={pathOf('itemId')} />
      <View className={`gap-2 ${beside('flex-row')}`}>
        <DecimalField {...field('qty', 'qty')} className={beside('flex-[2]')} />
        <MoneyField
          {...field('unitPrice', includesTax ? 'grossPrice' : 'price')}
          signed
          className={beside('flex-[3]')}
        />
      </View>
      <View className={`gap-2 ${beside('flex-row')}`}>
        <TextField {...field('unit', 'unit')} autoCapitalize="none" className={beside('flex-1')} />
        <DecimalField {...field('discount', 'discount')} suffix="%" emptyValue={0} className={beside('flex-1')} />
        <DecimalField
          {...field('taxRate', 'tax')}
          suffix="%"
          emptyValue={0}
          onChange={(rate) => setTax(typedTax(saved, rate))}
          className={beside('flex-[1.2]')}
        />
      </View>
      <TaxPills {...choice} />
      {mayBeOptional ? <CheckboxField name={pathOf('optional')} label={t('line.makeOptional')} /> : null}
      <MoreOptions isUsed={per > 1}>
        <TaxCombination {...choice} />
        <ChoiceField
          name={pathOf('per')}
          label={t('line.per')}
          options={PRICE_UNITS.map((value) => ({ value, label: decimal(value) }))}
        />
      </MoreOptions>
    </>
  );
}
