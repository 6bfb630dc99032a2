import { useTranslation } from 'react-i18next';
import { Button } from '@/components';

export function Action({ task, verb = task.kind, ...button }) {
  const { t } = useTranslation('home');
  const title = t(`tasks.do.${verb}`);
  return <Button small variant="outline" title={title} aria-label={`${title}: ${task.name}`} {...button} />;
}
