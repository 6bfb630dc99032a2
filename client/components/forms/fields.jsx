import get from 'lodash/get';
import { memo, useCallback, useEffect, useRef } from 'react';
import { Checkbox, ChoiceInput, SwitchInput, TagsInput } from './choices';
import { DateInput, DateTimeInput } from './DateInput';
import { FieldFrame } from './FieldFrame';
import { useForm, useReadForm } from './Form';
import { DecimalInput, MoneyInput, RateInput } from './NumberInput';
import { PickerInput, SelectInput } from './pickers';
import { PasswordInput, TextInput } from './TextInput';
import { useEnterKey } from './useEnterKey';

// Binds an input of your own to the form. While it is mounted, the error of `name` is left for it to show.
export function useField(name) {
  const { setValue, fields } = useReadForm()();
  const ref = useRef(null);
  const entry = useRef({ problem: undefined, input: ref });
  useEffect(() => {
    const mine = entry.current;
    fields.set(name, mine);
    return () => void (fields.get(name) === mine && fields.delete(name));
  }, [fields, name]);
  return {
    ref,
    value: useForm(({ values }) => get(values, name)),
    error: useForm(({ errors }) => errors[name]),
    onChange: useCallback((value) => setValue(name, value), [setValue, name]),
    onProblem: useCallback((problem) => void (entry.current.problem = problem), []),
  };
}

// The input is memoised, as a form whose children are a function draws them on every keystroke.
function fieldOf(Input) {
  const Memoised = memo(Input);
  return function Field({ name, ...props }) {
    const { value, error, onChange } = useField(name);
    return <Memoised {...{ value, error, onChange }} {...props} />;
  };
}

function typedFieldOf(Input, { parses, completes } = {}) {
  const Memoised = memo(Input);
  return function TypedField({ name, ...props }) {
    const { onProblem, ...field } = useField(name);
    const enterKey = useEnterKey(name, completes);
    return <Memoised {...field} {...(!props.multiline && enterKey)} {...(parses && { onProblem })} {...props} />;
  };
}

export const TextField = typedFieldOf(TextInput);
export const TagsField = typedFieldOf(TagsInput);
export const MoneyField = typedFieldOf(MoneyInput, { parses: true });
export const DecimalField = typedFieldOf(DecimalInput, { parses: true });
export const RateField = typedFieldOf(RateInput, { parses: true });
export const DateField = fieldOf(DateInput);
export const DateTimeField = fieldOf(DateTimeInput);
export const SwitchField = fieldOf(SwitchInput);
export const CheckboxField = fieldOf(Checkbox);
export const ChoiceField = fieldOf(ChoiceInput);
export const SelectField = fieldOf(SelectInput);
export const PickerField = fieldOf(PickerInput);

const SecretField = typedFieldOf(PasswordInput, { completes: true });

// Nothing of a form with a password is kept once it closes.
export function PasswordField(props) {
  const { markSecret } = useReadForm()();
  useEffect(() => markSecret(), [markSecret]);
  return <SecretField {...props} />;
}

// The error of a path that has no input of its own, such as a list of lines.
export function FieldError({ name }) {
  const { error } = useField(name);
  return error ? <FieldFrame error={error} /> : null;
}
