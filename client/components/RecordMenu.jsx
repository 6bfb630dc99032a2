import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { confirm } from './overlays/layers';
import { ActionSheet, useSheet } from './overlays/Sheet';

// A header's button, and its sheet with Edit, `more` and Delete. Each is left out when it is falsy.
export function RecordMenu({ title, edit, more = [], deletion, onDeleted, children }) {
  const { t } = useTranslation();
  const menu = useSheet();
  if (!edit && !more.some(Boolean) && !deletion && !children) return null;
  async function askToDelete() {
    if (await confirm({ confirmLabel: t('delete'), danger: true, ...deletion })) onDeleted();
  }
  const actions = [
    edit && { icon: 'create-outline', label: t('edit'), writes: true, ...edit },
    ...more,
    deletion && { icon: 'trash-outline', label: t('delete'), danger: true, writes: true, onPress: askToDelete },
  ];
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={menu.show} />
      <ActionSheet {...menu.props} {...{ title, actions, children }} />
    </>
  );
}
