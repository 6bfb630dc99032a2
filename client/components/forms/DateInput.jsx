import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateControl } from '@/platform/DateControl';
import { useFormat } from '@/store';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { boxClass, FieldFrame } from './FieldFrame';

export function DateInput({ mode = 'date', value, onChange, clearable, disabled, ...frame }) {
  const { t } = useTranslation();
  const { date, instant, locale, timeZone } = useFormat();
  const isChosen = !Number.isNaN(Date.parse(value));
  const text = isChosen ? (mode === 'date' ? date : instant)(value) : t('form.choose');
  return (
    <FieldFrame {...frame}>
      <View className={`px-3 ${boxClass({ error: frame.error, disabled })}`}>
        <DateControl {...{ mode, value, onChange, locale, timeZone, disabled, text }} label={frame.label}>
          <Text tone={isChosen ? 'title' : 'muted'} numberOfLines={1} className="flex-1">
            {text}
          </Text>
          <Icon name="calendar-outline" />
        </DateControl>
        {clearable && value ? (
          <IconButton icon="close" tone="muted" label={t('clear')} onPress={() => onChange(null)} className="-mr-2" />
        ) : null}
      </View>
    </FieldFrame>
  );
}

export const DateTimeInput = (props) => <DateInput mode="datetime" {...props} />;
