import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet, Pill, Text, useSheet } from '@/components';

const ICON_OF_KIND = { subject: 'layers-outline', periods: 'calendar-outline', groupBy: 'bar-chart-outline' };

function Chip({ chip, onOpen, onAsk }) {
  const { t } = useTranslation('assistant');
  const { label, isUnset, without, options } = chip;
  if (options.length > 0) {
    const icons = isUnset ? { icon: 'add' } : { trailingIcon: 'chevron-down' };
    return <Pill {...{ label }} {...icons} writes onPress={() => onOpen(chip)} />;
  }
  const remove = { 'aria-label': t('chip.remove', { label }), onPress: () => onAsk({ plan: without }) };
  return without ? <Pill {...{ label }} {...remove} trailingIcon="close" writes /> : <Pill {...{ label }} disabled />;
}

// How the latest question was read. Changing or removing a chip asks again.
export function Chips({ chips, reading, onAsk }) {
  const { t } = useTranslation('assistant');
  const sheet = useSheet();
  const { kind, label, without, options = [] } = sheet.value ?? {};
  const notes = reading.filter((phrase) => !chips.some((chip) => chip.label === phrase));
  const actions = [
    ...options.map((option) => ({
      label: option.label,
      icon: ICON_OF_KIND[kind] ?? 'funnel-outline',
      onPress: () => onAsk({ plan: option.plan }),
    })),
    without && { label: t('chip.remove', { label }), icon: 'close', onPress: () => onAsk({ plan: without }) },
  ];
  return (
    <View>
      <View role="group" aria-label={t('chip.all')} className="flex-row flex-wrap gap-x-2">
        {chips.map((chip) => (
          <Chip key={chip.label} {...{ chip, onAsk }} onOpen={sheet.show} />
        ))}
      </View>
      {notes.length > 0 ? <Text variant="caption">{notes.join(' · ')}</Text> : null}
      <ActionSheet {...sheet.props} title={label} actions={actions} />
    </View>
  );
}
