import { useTranslation } from 'react-i18next';
import { isClosed } from '#domain/closedPeriods.js';
import { confirm } from '@/components';
import { useFormat, useMe } from '@/store';

// What the app offers in place of an action that a closed period forbids.
export function useWayOn() {
  const { t } = useTranslation('periods');
  const [{ workspace }, format] = [useMe(), useFormat()];

  // Answers whether the user takes the way on. `name` picks its wording.
  const offer = (name, options) =>
    confirm({
      title: t('closedThrough', { date: format.date(workspace.lockDate) }),
      message: t(`wayOn.${name}.message`),
      confirmLabel: t(`wayOn.${name}.action`),
      ...options,
    });

  return { offer, isClosedOn: (date) => isClosed(workspace, date) };
}
