import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRICE_UNITS } from '#domain/pricing/index.js';
import {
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
import { LineChoiceFields } from './LineChoiceFields';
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

// `choose(taxes)` and `type(rate)` set a line's tax by hand.
export function useTaxChoice(index) {
  const [readForm, saved] = [useReadForm(), useSavedTaxes()];
  function setTax(tax) {
    const { values, setValue } = readForm();
    setValue(`lines[${index}]`, { ...values.lines[index], ...tax, isTaxChosen: true });
  }
  return { choose: (chosen) => setTax(namedTax(chosen)), type: (rate) => setTax(typedTax(saved, rate)) };
}

export function LineOptions({ index, mayBeOptional }) {
  const { t } = useTranslation('documents');
  const [{ decimal }, tax] = [useFormat(), useTaxChoice(index)];
  const [taxes, per] = useForm(({ values: { lines } }) => [lines[index]?.taxes, lines[index]?.per]);
  const pathOf = (name) => `lines[${index}].${name}`;
  const choice = { value: namedTaxesOn({ taxes }), onChange: tax.choose };
  return (
    <>
      <FieldError name={pathOf('itemId')} />
      <TaxPills {...choice} />
      {mayBeOptional ? <LineChoiceFields index={index} onSubmitEditing={stay} /> : null}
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

export function LineFields({ index, focusOn, mayBeOptional }) {
  const [field, isStacked, tax] = [useLineField({ index, focusOn }), useLargeText(), useTaxChoice(index)];
  const includesTax = useForm(({ values }) => values.pricesIncludeTax);
  const beside = (classes) => (isStacked ? '' : classes);
  return (
    <>
      <TextField {...field('description', 'description')} multiline rows={1} />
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
          onChange={tax.type}
          className={beside('flex-[1.2]')}
        />
      </View>
      <LineOptions {...{ index, mayBeOptional }} />
    </>
  );
}
