import { useTranslation } from 'react-i18next';
import { ChoiceInput, Screen, SelectInput } from '@/components';
import { LANGUAGE_OPTIONS } from '@/config/options';
import { useMe } from '@/store';
import { APPEARANCES, chooseAppearance, useAppearance } from '@/store/appearance';
import { useSaveProfile } from './queries';

export function PreferencesScreen() {
  const { t } = useTranslation('settings');
  const [me, { appearance }, saveProfile] = [useMe(), useAppearance(), useSaveProfile()];
  return (
    <Screen title={t('preferences.title')}>
      <SelectInput
        writes
        icon="language-outline"
        label={t('preferences.language')}
        options={LANGUAGE_OPTIONS}
        value={me.language}
        onChange={(language) => saveProfile.run({ language })}
      />
      <ChoiceInput
        label={t('preferences.appearance')}
        help={t('preferences.appearanceHelp')}
        options={APPEARANCES.map((value) => ({ value, label: t(`preferences.${value}`) }))}
        value={appearance}
        onChange={chooseAppearance}
      />
    </Screen>
  );
}
