import { useTranslation } from 'react-i18next';
import { passwordSchema } from '#domain/schemas/accounts.js';
import {
  Button,
  FormSheet,
  MenuGroup,
  MenuRow,
  PasswordField,
  ProfileCard,
  Screen,
  Text,
  useSheet,
} from '@/components';
import { ClosingWarning, unagreedIn } from '@/features/settings/DeleteAccount';
import { useDeletionOutcome } from '@/features/settings/queries';
import { useMe } from '@/store';
import { useLeaveWorkspace } from './queries';
import { OtherWorkspaces } from './OtherWorkspaces';

function Leaving({ workspace: { id, name } }) {
  const { t } = useTranslation('auth');
  const [sheet, leave] = [useSheet(), useLeaveWorkspace()];
  const outcome = useDeletionOutcome().data?.workspaces.find((it) => it.id === id)?.outcome;
  const closes = outcome === 'closesWorkspace';
  const title = t(closes ? 'workspaces.close' : 'workspaces.leave', { name });
  if (!outcome) return null;
  if (outcome === 'needsOwner') return <Text variant="detail">{t('workspaces.needsOwner')}</Text>;
  return (
    <>
      <Button writes variant="link" title={title} onPress={sheet.show} />
      <FormSheet
        {...sheet.props}
        danger
        title={title}
        submitLabel={title}
        schema={passwordSchema}
        initialValues={{ password: '' }}
        validate={(values) => unagreedIn(values, closes)}
        onSubmit={(value) => leave.run({ ...value, closeWorkspace: closes })}
      >
        {closes ? (
          <ClosingWarning name={name} title={t('workspaces.cannotUndo')} onExport={sheet.hide} />
        ) : (
          <Text>{t('workspaces.leaveHelp')}</Text>
        )}
        <PasswordField name="password" label={t('password')} />
      </FormSheet>
    </>
  );
}

export function WorkspacesScreen() {
  const { t } = useTranslation('auth');
  const { workspace, role } = useMe();
  if (!workspace) return null;
  return (
    <Screen title={t('workspaces.title')}>
      <ProfileCard name={workspace.name} subtitle={role?.name ?? t('workspaces.asClient')} />
      <OtherWorkspaces />
      <MenuGroup>
        <MenuRow writes icon="add" label={t('workspaces.add')} href="/workspaces/add" />
      </MenuGroup>
      <Leaving workspace={workspace} />
    </Screen>
  );
}
