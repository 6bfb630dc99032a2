import { useTranslation } from 'react-i18next';
import { goBack } from '@/components';
import { toast } from '@/store';
import { useSaveWorkspace } from './queries';

// The submit of a screen that edits the workspace.
export function useSaveSettings() {
  const [{ t }, saveWorkspace] = [useTranslation(), useSaveWorkspace()];
  return async (value) => {
    await saveWorkspace.run(value);
    toast(t('saved'));
    goBack('/more');
  };
}
