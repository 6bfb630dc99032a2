import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/store';

// "Ask about this", as a row for a record's action sheet. The name alone asks for a brief on it.
function useAskAction(question, chosenId) {
  const { t } = useTranslation('assistant');
  const onPress = () => router.navigate({ pathname: '/assistant', params: { question, chosenId } });
  // A draft with no number has no name to ask by.
  return {
    actions: useCan()('assistant') && question ? [{ icon: 'sparkles-outline', label: t('askAbout'), onPress }] : [],
  };
}

export const useAskAboutClient = ({ client }) => useAskAction(client.name, client.id);
export const useAskAboutDocument = ({ document }) => useAskAction(document.number, document.id);
