import { useTranslation } from 'react-i18next';
import { PickerField, PickerInput, useForm } from '@/components';
import { useColleagues } from './queries';

const ColleaguePicker = ({ Picker, id, valueLabel, ...props }) => {
  const { t } = useTranslation('clients');
  const { items } = useColleagues();
  const name = items?.find((colleague) => colleague.id === id)?.name ?? valueLabel;
  return (
    <Picker icon="person-outline" useOptions={useColleagues} noneLabel={t('nobody')} valueLabel={name} {...props} />
  );
};

// Chooses a member of staff. `valueLabel` is needed only to name someone who has since been disabled.
export function ColleagueField(props) {
  return <ColleaguePicker Picker={PickerField} id={useForm().values[props.name]} {...props} />;
}

export const ColleagueInput = (props) => <ColleaguePicker Picker={PickerInput} id={props.value} {...props} />;
