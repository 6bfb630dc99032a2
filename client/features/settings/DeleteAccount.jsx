import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { bothStepsSchema, passwordSchema } from '#domain/schemas/accounts.js';
import {
  Button,
  CheckboxField,
  FieldError,
  FormScreen,
  FormSheet,
  Notice,
  PasswordField,
  QueryScreen,
  Screen,
  Text,
  useSheet,
} from '@/components';
import { i18n } from '@/config/i18n';
import { SecondStepField } from '@/features/security/SecondStepField';
import { toast, useMe } from '@/store';
import { useDeleteAccount, useDeleteDisabledAccount, useDeletionOutcome } from './queries';

export const unagreedIn = ({ agreed }, closes) => ({
  agreed: closes && !agreed && i18n.t('settings:deletion.agreeFirst'),
});

// The export is of the workspace that is open, so it is offered only when that one closes.
export function ClosingWarning({ name, title, canExport = true, onExport }) {
  const { t } = useTranslation('settings');
  const openExport = () => (onExport?.(), router.push('/settings/export'));
  return (
    <>
      <Notice tone="bad" title={title ?? t('deletion.closes', { name })} message={t('deletion.closesHelp')} />
      {canExport ? (
        <Button variant="secondary" icon="download-outline" title={t('deletion.export')} onPress={openExport} />
      ) : null}
      <CheckboxField name="agreed" label={t('deletion.agree', { name })} />
      <FieldError name="agreed" />
    </>
  );
}

const namesOf = (workspaces, outcome) =>
  workspaces
    .filter((it) => it.outcome === outcome)
    .map(({ name }) => name)
    .join(', ');

function DeletionForm({ Frame, workspaces = [], asksCode, onDelete, ...props }) {
  const { t } = useTranslation('settings');
  const shownId = useMe()?.workspace?.id;
  const [closing, leaving] = ['closesWorkspace', 'leaves'].map((it) => namesOf(workspaces, it));
  const canExport = workspaces.some(({ id, outcome }) => id === shownId && outcome === 'closesWorkspace');
  async function submit(value) {
    await onDelete(value);
    toast(t('deletion.done'));
  }
  return (
    <Frame
      {...props}
      danger
      title={t('deletion.title')}
      submitLabel={t(closing ? 'deletion.submitAll' : 'deletion.submit')}
      schema={asksCode ? bothStepsSchema : passwordSchema}
      initialValues={{ password: '' }}
      validate={(values) => unagreedIn(values, Boolean(closing))}
      onSubmit={submit}
    >
      {closing ? <ClosingWarning name={closing} canExport={canExport} /> : null}
      {leaving || !closing ? (
        <Text>{t(leaving ? 'deletion.leaves' : 'deletion.forGood', { name: leaving })}</Text>
      ) : null}
      <PasswordField name="password" label={t('profile.currentPassword')} />
      {asksCode ? <SecondStepField /> : null}
    </Frame>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const deleteAccount = useDeleteAccount();
  return (
    <QueryScreen query={useDeletionOutcome()} title={t('deletion.title')}>
      {({ outcome, workspaces }) =>
        outcome === 'needsOwner' ? (
          <Screen title={t('deletion.title')}>
            <Notice
              tone="waiting"
              title={namesOf(workspaces, 'needsOwner')}
              message={t('deletion.needsOwner')}
              action={{ label: t('people.title'), href: '/settings/people' }}
            />
          </Screen>
        ) : (
          <DeletionForm Frame={FormScreen} workspaces={workspaces} onDelete={deleteAccount.run} />
        )
      }
    </QueryScreen>
  );
}

// For someone who has no settings to go to: they have no workspace, or their `disabledEmail` cannot sign in.
export function DeleteAccountLink({ disabledEmail: email, asksCode, onDeleted }) {
  const { t } = useTranslation('settings');
  const [sheet, deleteOwn, deleteDisabled] = [useSheet(), useDeleteAccount(), useDeleteDisabledAccount()];
  const workspaces = useDeletionOutcome(!email).data?.workspaces;
  if (!email && !workspaces) return null;
  const onDelete = (value) => (email ? deleteDisabled.run({ ...value, email }).then(onDeleted) : deleteOwn.run(value));
  return (
    <>
      <Button writes variant="link" title={t('deletion.title')} onPress={sheet.show} />
      <DeletionForm
        Frame={FormSheet}
        workspaces={workspaces}
        asksCode={asksCode}
        onDelete={onDelete}
        {...sheet.props}
      />
    </>
  );
}
