import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, isCalendarDate } from '#domain/dates.js';
import {
  confirm,
  IconButton,
  ListRow,
  ListScreen,
  Pill,
  Section,
  Text,
  Touchable,
  useIsWide,
  useSheet,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { useDeleteShift, useEmployee, useShifts } from './queries';
import { lengthOf, ShiftSheet } from './ShiftSheet';
import { formatDay, usualHoursOn, weekOf } from './week';

const DAY_AND_MONTH = { day: 'numeric', month: 'short' };
const FULL_DAY = { weekday: 'long', ...DAY_AND_MONTH };

// A tap on a day narrows the list to it, and another brings back the week.
function WeekBar({ days, day, onChange }) {
  const { t } = useTranslation('hr');
  const { locale, date, today } = useFormat();
  const isWide = useIsWide();
  const step = (weeks) => () => onChange({ week: addDays(days[0], weeks * 7) });
  return (
    <>
      <View className="flex-row items-center">
        <IconButton icon="chevron-back" label={t('previousWeek')} onPress={step(-1)} />
        <Text
          variant="strong"
          className="flex-1 text-center"
        >{`${formatDay(days[0], locale, DAY_AND_MONTH)} – ${date(days[6])}`}</Text>
        <IconButton icon="chevron-forward" label={t('nextWeek')} onPress={step(1)} />
      </View>
      <View className={`flex-row gap-1 ${isWide ? 'w-[420px]' : ''}`}>
        {days.map((it) => (
          <Touchable
            key={it}
            aria-label={formatDay(it, locale, FULL_DAY)}
            aria-pressed={it === day}
            onPress={() => onChange(it === day ? { week: it } : { date: it })}
            className={`min-h-14 flex-1 items-center justify-center rounded-lg ${it === day ? 'bg-accent' : it === today() ? 'bg-tint' : 'bg-chip'}`}
          >
            <Text variant="caption" numberOfLines={1} tone={it === day ? 'on-accent' : 'body'}>
              {formatDay(it, locale, { weekday: 'short' })}
            </Text>
            <Text variant="strong" tone={it === day ? 'on-accent' : 'title'}>
              {Number(it.slice(8))}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

function ShiftRow({ shift, onEdit }) {
  const { t } = useTranslation('hr');
  const [can, { time, dayOf, locale }, remove] = [useCan(), useFormat(), useDeleteShift()];
  const { start, end, employeeName } = shift;
  const endDay = dayOf(end) === dayOf(start) ? '' : `${formatDay(dayOf(end), locale, { weekday: 'short' })} `;
  const askToDelete = () =>
    confirm({
      title: t('deleteShift'),
      confirmLabel: t('delete'),
      danger: true,
      onConfirm: () => remove.run(shift.id),
    });
  return (
    <ListRow
      title={employeeName}
      subtitle={`${time(start)} – ${endDay}${time(end)}`}
      detail={[lengthOf(shift, t), shift.note].filter(Boolean).join(' · ')}
      onPress={can('hr', 'edit') ? onEdit : undefined}
      trailing={
        can('hr', 'delete') ? (
          <IconButton
            writes
            icon="trash-outline"
            tone="muted"
            label={t('deleteShiftOf', { name: employeeName })}
            onPress={askToDelete}
          />
        ) : null
      }
    />
  );
}

export function ScheduleScreen() {
  const { t } = useTranslation('hr');
  const [can, { today, dayOf, locale, timeZone }, sheet] = [useCan(), useFormat(), useSheet()];
  const { date, week, employeeId } = useLocalSearchParams();
  const day = isCalendarDate(date) ? date : undefined;
  const days = weekOf(day ?? (isCalendarDate(week) ? week : today()));
  const [from, to] = [day ?? days[0], day ?? days[6]];
  const [query, employee] = [useShifts({ from, to, employeeId }), useEmployee(employeeId).data];

  const show = (period) => router.setParams({ date: undefined, week: undefined, ...period });
  const follow = ({ start, end }) => (dayOf(start) > to || dayOf(end) < from) && show({ week: dayOf(start) });
  function add() {
    const hours = usualHoursOn(day ?? (days.includes(today()) ? today() : from), timeZone);
    sheet.show({ ...hours, employeeId, employeeName: employee?.name });
  }
  function renderItem(shift, index) {
    const row = <ShiftRow shift={shift} onEdit={() => sheet.show(shift)} />;
    const isFirstOfDay = index === 0 || dayOf(query.items[index - 1].start) !== dayOf(shift.start);
    return isFirstOfDay ? <Section title={formatDay(dayOf(shift.start), locale, FULL_DAY)}>{row}</Section> : row;
  }
  return (
    <ListScreen
      {...{ query, renderItem }}
      title={t('schedule')}
      create={can('hr', 'create') && { label: t('newShift'), onPress: add }}
      empty={{ icon: 'calendar-outline', title: t(day ? 'noShiftsThatDay' : 'noShifts') }}
      filters={
        <>
          <WeekBar days={days} day={day} onChange={show} />
          {employee ? (
            <View className="flex-row">
              <Pill
                label={employee.name}
                trailingIcon="close"
                aria-label={t('form.removeTag', { tag: employee.name })}
                onPress={() => router.setParams({ employeeId: undefined })}
              />
            </View>
          ) : null}
        </>
      }
    >
      <ShiftSheet
        {...sheet.props}
        shift={query.items?.find(({ id }) => id === sheet.value?.id) ?? sheet.value}
        onSaved={follow}
      />
    </ListScreen>
  );
}
