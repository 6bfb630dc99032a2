import { useTranslation } from 'react-i18next';
import { confirm, goBack } from '@/components';
import { useCan } from '@/store';

// The rows that delete, or bring back, an item or a warehouse.
export function useArchiveActions(record, { save, remove, listPath }) {
  const { t } = useTranslation('inventory');
  const can = useCan();
  const { id, name, version, archived } = record;
  async function askToDelete() {
    const question = {
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      danger: true,
    };
    if (await confirm({ ...question, onConfirm: () => remove.run(id) })) goBack(listPath);
  }
  const row = archived
    ? can('inventory', 'edit') && {
        icon: 'refresh-outline',
        label: t('restore'),
        onPress: () => save.run({ id, version, archived: false }),
      }
    : can('inventory', 'delete') && { icon: 'trash-outline', label: t('delete'), danger: true, onPress: askToDelete };
  return row ? [{ ...row, writes: true }] : [];
}
