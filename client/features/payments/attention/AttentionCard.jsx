import { useTranslation } from 'react-i18next';
import { Card, Icon, Text } from '@/components';
import { useProblemCount } from '../queries';

export function AttentionCard() {
  const { t } = useTranslation('payments');
  const count = useProblemCount();
  if (count === 0) return null;
  return (
    <Card outlined href="/attention" className="flex-row items-center gap-3 py-3">
      <Icon name="alert-circle" size={24} tone="bad" />
      <Text variant="strong" className="flex-1">
        {t('attention.count', { count })}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}
