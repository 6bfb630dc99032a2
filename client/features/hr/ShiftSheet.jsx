import { useTranslation } from 'react-i18next';
import { addSeconds } from '#domain/dates.js';
import { minutesOf, problemWithEnd, shiftSchema } from '#domain/schemas/hr.js';
import { DateTimeField, FormSheet, TextField } from '@/components';
import { useFormat } from '@/store';
import { EmployeeField } from './EmployeeForm';
import { useSaveShift } from './queries';

// The time that really passes, which on the night of a clock change is not what the clock suggests.
export function lengthOf(shift, t) {
  const length = Math.round(minutesOf(shift));
  const [hours, minutes] = [Math.floor(length / 60), length % 60];
  return t(minutes ? 'hr:hoursAndMinutes' : 'hr:hours', { hours, minutes });
}

// Moving the start to another day takes the end along.
function changeStart({ values, setValue }, start, dayOf) {
  const isTimed = minutesOf(values) > 0 && /^(19|2\d)\d\d-.*Z$/.test(start);
  if (isTimed && dayOf(start) !== dayOf(values.start)) setValue('end', addSeconds(start, minutesOf(values) * 60));
  setValue('start', start);
}

export function ShiftSheet({ shift, onSaved, ...sheet }) {
  const { t } = useTranslation('hr');
  const [{ timeZone, dayOf }, saveShift] = [useFormat(), useSaveShift()];
  if (!shift) return null;

  function validate(values) {
    const problem = problemWithEnd(values);
    return { end: problem && t(`validation:${problem.key}`, problem.params) };
  }
  return (
    <FormSheet
      {...sheet}
      title={t(shift.id ? 'editShift' : 'newShift')}
      schema={shiftSchema}
      initialValues={shift}
      version={shift.version}
      validate={validate}
      onSubmit={async (value) => onSaved(await saveShift.run({ ...value, id: shift.id }))}
    >
      {(form) => (
        <>
          <EmployeeField name="employeeId" label={t('employee')} />
          <DateTimeField
            name="start"
            label={t('start')}
            help={t('inZone', { timeZone })}
            onChange={(start) => changeStart(form, start, dayOf)}
          />
          <DateTimeField
            name="end"
            label={t('end')}
            help={minutesOf(form.values) > 0 ? lengthOf(form.values, t) : null}
          />
          <TextField name="note" label={t('note')} />
        </>
      )}
    </FormSheet>
  );
}
