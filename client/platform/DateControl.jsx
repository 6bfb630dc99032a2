import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, View } from 'react-native';
import { todayIn } from '#domain/dates.js';

// `value` is "YYYY-MM-DD" in mode "date", and an ISO instant, shown in `timeZone`, in mode "datetime".
export function DateControl({ mode, value, onChange, label, text, timeZone, locale, disabled, children }) {
  const isDate = mode === 'date';
  const toValue = (picked) => (isDate ? picked.toISOString().slice(0, 10) : picked.toISOString());
  const current = () => new Date(isDate ? `${value || todayIn(timeZone, Date.now())}T12:00:00Z` : value || Date.now());
  const timeZoneName = isDate ? 'UTC' : timeZone;
  const finish = (_event, picked) => onChange(toValue(picked));

  if (Platform.OS === 'ios' && value) {
    return (
      <View className="flex-1 items-start">
        <DateTimePicker
          {...{ mode, locale, timeZoneName, disabled }}
          accessibilityLabel={label}
          display="compact"
          value={new Date(isDate ? `${value}T12:00:00Z` : value)}
          onValueChange={finish}
        />
      </View>
    );
  }

  // Android asks for the day and the time in two dialogs. iOS starts an empty field at the present.
  const ask = (part, from, onValueChange) =>
    DateTimePickerAndroid.open({ mode: part, value: from, timeZoneName, onValueChange });
  const askTime = (_event, day) => ask('time', day, finish);
  const open = () =>
    Platform.OS === 'ios' ? finish(null, current()) : ask('date', current(), isDate ? finish : askTime);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      disabled={disabled}
      onPress={open}
      className="flex-1 flex-row items-center py-3"
    >
      {children}
    </Pressable>
  );
}
