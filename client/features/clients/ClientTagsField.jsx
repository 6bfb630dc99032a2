import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fold } from '#domain/text.js';
import { Pill, TagsField, useForm } from '@/components';
import { useTags } from './queries';

const OFFERED = 4;

// The commonest tags are a tap away, so that one tag does not end up in three spellings.
export function ClientTagsField() {
  const { t } = useTranslation('clients');
  const { values, setValue } = useForm();
  const chosen = new Set(values.tags.map(fold));
  const offered = (useTags().items ?? []).filter(({ name }) => !chosen.has(fold(name))).slice(0, OFFERED);
  return (
    <View>
      <TagsField name="tags" label={t('field.tags')} />
      <View className="flex-row flex-wrap gap-x-2">
        {offered.map(({ name }) => (
          <Pill key={name} icon="add" label={name} onPress={() => setValue('tags', [...values.tags, name])} />
        ))}
      </View>
    </View>
  );
}
