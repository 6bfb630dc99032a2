import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DecimalField, MoneyField, TextField, useForm } from '@/components';
import { COLUMNS, labelKeyOf } from './columns';

const FIELDS = {
  description: [TextField, { multiline: true, rows: 1 }],
  qty: [DecimalField],
  unit: [TextField, { autoCapitalize: 'none' }],
  unitPrice: [MoneyField, { signed: true, suffix: null }],
  discount: [DecimalField, { emptyValue: 0 }],
  taxRate: [DecimalField, { emptyValue: 0 }],
};

const STEPS = { Enter: 1, ArrowDown: 1, ArrowUp: -1 };

// The open line's cells. `onStep(step, { focusOn, mayAdd })` goes to the line above or below.
export function GridFields({ index, focusOn, isText, onStep, onTaxRate, amount }) {
  const { t } = useTranslation('documents');
  const includesTax = useForm(({ values }) => values.pricesIncludeTax);

  // Shift-Enter breaks a description's line, and from then on the arrows move within it.
  const keysOf = (name) => (event) => {
    const { key, shiftKey, isComposing, target } = event.nativeEvent;
    if (!STEPS[key] || shiftKey || isComposing || (key !== 'Enter' && target.value?.includes('\n'))) return;
    event.preventDefault();
    onStep(STEPS[key], key === 'Enter' ? { focusOn: 'description', mayAdd: true } : { focusOn: name });
  };
  function drawCell(column) {
    const { name, isFigure } = column;
    if (!FIELDS[name]) return <View className="min-h-10 flex-row items-center">{amount}</View>;
    const [Field, props] = FIELDS[name];
    return (
      <Field
        {...props}
        {...(name === 'taxRate' && { onChange: onTaxRate })}
        dense={isFigure ? 'figure' : true}
        hideLabel
        name={`lines[${index}].${name}`}
        label={t(isText ? 'line.heading' : labelKeyOf(column, includesTax))}
        autoFocus={focusOn === name || (isText && Boolean(focusOn))}
        onKeyPress={keysOf(name)}
        onSubmitEditing={undefined}
      />
    );
  }
  return (
    <View className="flex-row items-start gap-1">
      {COLUMNS.slice(0, isText ? 1 : undefined).map((column) => (
        <View key={column.name} className="px-2" style={{ flex: column.flex }}>
          <View className="-mx-2">{drawCell(column)}</View>
        </View>
      ))}
    </View>
  );
}
