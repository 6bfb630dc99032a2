import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components';
import { useMe } from '@/store';
import { useSwitchWorkspace } from './queries';

export function OtherWorkspaces() {
  const { t } = useTranslation('auth');
  const [{ workspace, workspaces = [] }, move] = [useMe(), useSwitchWorkspace()];
  const others = workspaces.filter(({ id }) => id !== workspace?.id);
  if (others.length === 0) return null;
  return (
    <MenuGroup title={t('workspaces.switchTo')}>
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
    </MenuGroup>
  );
}
