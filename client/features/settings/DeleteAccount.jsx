import { useTranslation } from 'react-i18next';
import { passwordSchema } from '#domain/schemas/accounts.js';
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
import { useDeleteAccount, useDeleteDisabledAccount, useDeletionOutcome } from './queries';

function DeletionForm({ Frame, name, closesWorkspace, onDelete, ...props }) {
  const { t } = useTranslation('settings');
  async function submit(value) {
    await onDelete(value);
    toast(t('deletion.done'));
  }
  return (
    <Frame
      {...props}
      danger
      title={t('deletion.title')}
      submitLabel={t(closesWorkspace ? 'deletion.submitAll' : 'deletion.submit')}
      schema={passwordSchema}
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
  const [me, deleteAccount] = [useMe(), useDeleteAccount()];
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
          <DeletionForm
            Frame={FormScreen}
            name={me.workspace?.name}
            onDelete={deleteAccount.run}
            closesWorkspace={outcome === 'closesWorkspace'}
          />
        )
      }
    </QueryScreen>
  );
}

// For someone who has no settings to go to: they have no workspace, or their `disabledEmail` cannot sign in.
export function DeleteAccountLink({ disabledEmail: email, onDeleted }) {
  const { t } = useTranslation('settings');
  const [sheet, deleteOwn, deleteDisabled] = [useSheet(), useDeleteAccount(), useDeleteDisabledAccount()];
  const onDelete = (value) => (email ? deleteDisabled.run({ ...value, email }).then(onDeleted) : deleteOwn.run(value));
  return (
    <>
      <Button writes variant="link" title={t('deletion.title')} onPress={sheet.show} />
      <DeletionForm Frame={FormSheet} onDelete={onDelete} {...sheet.props} />
    </>
  );
}
