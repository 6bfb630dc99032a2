import { useTranslation } from 'react-i18next';
import { Card, MenuRow, Text } from '@/components';
import { useMe } from '@/store';
import { useSwitchWorkspace } from './queries';

export function OtherWorkspaces() {
  const { t } = useTranslation('auth');
  const [{ workspace, workspaces = [] }, move] = [useMe(), useSwitchWorkspace()];
  const others = workspaces.filter(({ id }) => id !== workspace?.id);
  if (others.length === 0) return null;
  return (
    // In a card, so that what follows does not seem to stand under its heading.
    <Card role="group" aria-label={t('workspaces.switchTo')} className="gap-2 p-3">
      <Text variant="group">{t('workspaces.switchTo')}</Text>
      {others.map(({ id, name, roleName }) => (
        <MenuRow
          key={id}
          writes
          icon="business-outline"
          label={name}
          detail={roleName ?? t('workspaces.asClient')}
          onPress={() => move.run(id)}
        />
      ))}
    </Card>
  );
}
