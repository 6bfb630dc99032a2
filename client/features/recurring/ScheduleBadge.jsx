import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';

const TONES = { active: 'good', paused: 'waiting', ended: 'neutral', failing: 'bad' };

export function ScheduleBadge({ schedule }) {
  const { t } = useTranslation('recurring');
  const status = schedule.problem || schedule.missed ? 'failing' : schedule.status;
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} />;
}
