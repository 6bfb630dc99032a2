import { useTranslation } from 'react-i18next';
import { PickerField, PickerInput, useForm } from '@/components';
import { useColleagues } from './queries';

const ColleaguePicker = ({ Picker, id, valueLabel, area = 'crm', ...props }) => {
  const { t } = useTranslation('clients');
  const useOptions = (filters) => useColleagues({ ...filters, area });
  const name = useOptions().items?.find((colleague) => colleague.id === id)?.name ?? valueLabel;
  return <Picker icon="person-outline" useOptions={useOptions} noneLabel={t('nobody')} valueLabel={name} {...props} />;
};

// Chooses among the staff who may view `area`, or with null among all. `valueLabel` names one who no longer may.
export function ColleagueField(props) {
  return <ColleaguePicker Picker={PickerField} id={useForm().values[props.name]} {...props} />;
}

export const ColleagueInput = (props) => <ColleaguePicker Picker={PickerInput} id={props.value} {...props} />;
