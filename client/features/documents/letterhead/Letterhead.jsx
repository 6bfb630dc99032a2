import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sideOf } from '#domain/documents.js';
import { detailsOf } from '#domain/letterhead.js';
import { Text } from '@/components';

function Address({ label, name, lines }) {
  return (
    <View className="min-w-56 flex-1">
      <Text variant="caption">{label}</Text>
      <Text variant="strong">{name}</Text>
      <Text variant="detail">{lines.filter(Boolean).join('\n')}</Text>
    </View>
  );
}

// Both parties, as the PDF names them.
export function Addresses({ type, firm, party }) {
  const { t, i18n } = useTranslation('documents');
  const details = detailsOf({ firm, party }, { t, language: i18n.language });
  const ours = { name: firm.legalName || firm.name, lines: details.firm };
  const theirs = { name: party.name, lines: [party.company, ...details.party] };
  const [from, to] = sideOf({ type }) === 'sales' ? [ours, theirs] : [theirs, ours];
  return (
    <View className="flex-row flex-wrap gap-3">
      <Address label={t('preview.from')} {...from} />
      <Address label={t('preview.to')} {...to} />
    </View>
  );
}

export function SmallPrint({ text }) {
  return text ? (
    <Text selectable variant="detail">
      {text}
    </Text>
  ) : null;
}
