import { PickerField } from './fields';
import { useForm } from './Form';

// Keeps the chosen record's name in the form, `clientName` beside `clientId`, so that a restored draft shows its own choice.
export function NamedPickerField({ valueLabel, ...props }) {
  const { values, setValue } = useForm();
  const path = props.name.replace(/Id$/, 'Name');
  return (
    <PickerField {...props} valueLabel={values[path] ?? valueLabel} onPick={(it) => setValue(path, it?.name ?? null)} />
  );
}
