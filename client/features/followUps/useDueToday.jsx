import { useTranslation } from 'react-i18next';
import { useCan } from '@/store';
import { FollowUpRow } from './FollowUpRow';
import { useFollowUps } from './queries';

const SHOWN = 4;

export function useDueToday() {
  const { t } = useTranslation('followUps');
  const isAllowed = useCan()('crm');
  const { items = [] } = useFollowUps({ today: true, limit: SHOWN }, { enabled: isAllowed });
  return {
    rows: isAllowed ? items.map((followUp) => <FollowUpRow key={followUp.id} followUp={followUp} />) : [],
    all: { label: t('title'), href: '/follow-ups' },
  };
}
