import { useTranslation } from 'react-i18next';
import { isClosable, isClosed } from '#domain/closedPeriods.js';
import { confirm } from '@/components';
import { toast, useFormat, useMe } from '@/store';
import { useSaveLockDate } from './queries';

export function useClosing() {
  const { t } = useTranslation('periods');
  const [{ role, workspace }, format, saveLockDate] = [useMe(), useFormat(), useSaveLockDate()];

  async function moveLock(lockDate) {
    await saveLockDate.run(lockDate, workspace.version);
    toast(lockDate ? t('closedThrough', { date: format.date(lockDate) }) : t('allOpen'));
  }

  // After a finished period's figures have left the app.
  function offerToClose({ to }) {
    if (!role?.isOwner || !to || !isClosable(to, format.today()) || isClosed(workspace, to)) return;
    confirm({
      title: t('offer.title', { date: format.date(to) }),
      message: t('offer.message'),
      confirmLabel: t('close'),
      cancelLabel: t('offer.later'),
      onConfirm: () => moveLock(to),
    });
  }

  return { moveLock, offerToClose };
}
