import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import { IconButton } from './Button';
import { useColors } from './colors';
import { Icon } from './Icon';

export function useDebounced(value, delay = 200) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}

// `search` is for a SearchBar, and `q` is its text once the typing pauses.
export function useSearch(initial = '') {
  const [value, onChange] = useState(initial);
  return { search: { value, onChange }, q: useDebounced(value.trim()) };
}

export function SearchBar({ value, onChange, placeholder, ...props }) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = placeholder ?? t('search');
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-lg border border-line bg-card pl-3 web:focus-within:border-accent-icon">
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={LIMITS.name}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        className="min-h-11 min-w-0 flex-1 font-regular text-[16px] text-title"
      />
      {value ? <IconButton icon="close" tone="muted" label={t('clearSearch')} onPress={() => onChange('')} /> : null}
    </View>
  );
}
