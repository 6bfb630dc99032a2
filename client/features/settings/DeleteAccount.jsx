import { useTranslation } from 'react-i18next';
import { deleteAccountSchema } from '#domain/schemas/accounts.js';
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
import { toast, useMe } from '@/store';
import { useDeleteAccount, useDeletionOutcome } from './queries';

function DeletionForm({ Frame, closesWorkspace, ...props }) {
  const { t } = useTranslation('settings');
  const [me, deleteAccount] = [useMe(), useDeleteAccount()];
  const name = me.workspace?.name;
  async function submit(value) {
    await deleteAccount.run(value);
    toast(t('deletion.done'));
  }
  return (
    <Frame
      {...props}
      danger
      title={t('deletion.title')}
      submitLabel={t(closesWorkspace ? 'deletion.submitAll' : 'deletion.submit')}
      schema={deleteAccountSchema}
      initialValues={{ password: '' }}
      validate={({ agreed }) => ({ agreed: closesWorkspace && !agreed && t('deletion.agreeFirst') })}
      onSubmit={submit}
    >
      {closesWorkspace ? (
        <>
          <Notice tone="bad" title={t('deletion.closes', { name })} message={t('deletion.closesHelp')} />
          <Button variant="secondary" icon="download-outline" title={t('deletion.export')} href="/settings/export" />
          <CheckboxField name="agreed" label={t('deletion.agree', { name })} />
          <FieldError name="agreed" />
        </>
      ) : (
        <Text>{t(name ? 'deletion.leaves' : 'deletion.forGood', { name })}</Text>
      )}
      <PasswordField name="password" label={t('profile.currentPassword')} />
    </Frame>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  return (
    <QueryScreen query={useDeletionOutcome()} title={t('deletion.title')}>
      {({ outcome }) =>
        outcome === 'needsOwner' ? (
          <Screen title={t('deletion.title')}>
            <Notice
              tone="waiting"
              message={t('deletion.needsOwner')}
              action={{ label: t('people.title'), href: '/settings/people' }}
            />
          </Screen>
        ) : (
          <DeletionForm Frame={FormScreen} closesWorkspace={outcome === 'closesWorkspace'} />
        )
      }
    </QueryScreen>
  );
}

// For someone with no workspace, who has no settings to go to.
export function DeleteAccountLink() {
  const { t } = useTranslation('settings');
  const sheet = useSheet();
  return (
    <>
      <Button writes variant="link" title={t('deletion.title')} onPress={sheet.show} />
      <DeletionForm Frame={FormSheet} {...sheet.props} />
    </>
  );
}
