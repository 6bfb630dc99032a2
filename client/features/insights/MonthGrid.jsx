import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
// The package's index would also bundle its agenda and timeline.
import Calendar from 'react-native-calendars/src/calendar';
import { addDays, formatMonth } from '#domain/dates.js';
import { IconButton, Text } from '@/components';
import { useFormat } from '@/store';
import { KINDS, kindsOn } from './calendarKinds';

const A_SUNDAY = '2023-01-01';
const STARTS_ON_SUNDAY = /-(US|CA|MX|BR|JP|IL|PH|ZA|IN)$/;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const FLUSH = { paddingLeft: 0, paddingRight: 0 };

const firstDayIn = (locale) => (STARTS_ON_SUNDAY.test(locale) ? 0 : 1);

export const Dot = ({ kind }) => <View className={`h-1.5 w-1.5 ${KINDS[kind].dot}`} />;

// The library's own header and days know neither the user's language nor the dark theme.
function Header({ month, addMonth }) {
  const { t } = useTranslation('insights');
  const { locale } = useFormat();
  const weekday = (index) =>
    new Date(addDays(A_SUNDAY, firstDayIn(locale) + index)).toLocaleDateString(locale, {
      weekday: 'short',
      timeZone: 'UTC',
    });
  return (
    <View>
      <View className="flex-row items-center">
        <Text variant="heading" className="flex-1 pl-2">
          {formatMonth(month.toString('yyyy-MM'), locale)}
        </Text>
        <IconButton icon="chevron-back" label={t('previousMonth')} onPress={() => addMonth(-1)} />
        <IconButton icon="chevron-forward" label={t('nextMonth')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {Array.from({ length: 7 }, (_, index) => (
          <Text key={index} variant="caption" numberOfLines={1} className="flex-1 text-center">
            {weekday(index)}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Day({ date, marking, onPress }) {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const [kinds, isToday] = [kindsOn(marking), date.dateString === format.today()];
  const label = [format.date(date.dateString), ...kinds.map((kind) => `${t(`kind.${kind}`)}: ${marking[kind]}`)];
  return (
    <Pressable
      role="button"
      aria-label={label.join(', ')}
      onPress={() => onPress(date)}
      className="min-h-[52px] w-full items-center gap-0.5"
    >
      <View
        className={`min-h-8 min-w-8 items-center justify-center rounded-full ${marking?.selected ? 'bg-accent' : ''}`}
      >
        <Text
          tabular
          tone={marking?.selected ? 'on-accent' : isToday ? 'accent' : 'title'}
          weight={isToday ? 'bold' : 'regular'}
        >
          {date.day}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {kinds.map((kind) => (
          <Dot key={kind} kind={kind} />
        ))}
      </View>
    </Pressable>
  );
}

// `counts` maps a date to how many entries of each kind it has.
export function MonthGrid({ selected, counts, onSelect }) {
  const { locale, today } = useFormat();
  const openMonth = ({ dateString }) => {
    const month = dateString.slice(0, 7);
    onSelect(today().startsWith(month) ? today() : `${month}-01`);
  };
  return (
    <Calendar
      current={selected}
      firstDay={firstDayIn(locale)}
      markedDates={{ ...counts, [selected]: { ...counts[selected], selected: true } }}
      onDayPress={({ dateString }) => onSelect(dateString)}
      onMonthChange={openMonth}
      customHeader={Header}
      dayComponent={Day}
      hideExtraDays
      theme={THEME}
      style={FLUSH}
    />
  );
}
