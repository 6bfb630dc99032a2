import { useTranslation } from 'react-i18next';
import { changePasswordSchema, profileSchema } from '#domain/schemas/accounts.js';
import { FormSheet, MenuRow, PasswordField, ProfileCard, Screen, TextField, useSheet } from '@/components';
import { toast, useMe } from '@/store';
import { useChangePassword, useSaveProfile } from './queries';

const nameSchema = profileSchema.shape({ displayName: profileSchema.fields.displayName.required() });

export function ProfileScreen() {
  const { t } = useTranslation('settings');
  const { displayName, email } = useMe();
  const [naming, changing, saveProfile, changePassword] = [
    useSheet(),
    useSheet(),
    useSaveProfile(),
    useChangePassword(),
  ];
  async function submitPassword(passwords) {
    await changePassword.run(passwords);
    toast(t('profile.passwordChanged'));
  }
  return (
    <Screen title={t('profile.title')}>
      <ProfileCard name={displayName || email} subtitle={email} />
      <MenuRow writes icon="create-outline" label={t('profile.changeName')} onPress={naming.show} />
      <MenuRow writes icon="lock-closed-outline" label={t('profile.changePassword')} onPress={changing.show} />
      <FormSheet
        {...naming.props}
        title={t('profile.changeName')}
        schema={nameSchema}
        initialValues={{ displayName }}
        onSubmit={(value) => saveProfile.run(value)}
      >
        <TextField name="displayName" icon="person-outline" label={t('name')} />
      </FormSheet>
      <FormSheet
        {...changing.props}
        title={t('profile.changePassword')}
        schema={changePasswordSchema}
        initialValues={{ currentPassword: '', password: '' }}
        onSubmit={submitPassword}
      >
        <PasswordField name="currentPassword" label={t('profile.currentPassword')} />
        <PasswordField isNew name="password" label={t('profile.newPassword')} help={t('profile.passwordHelp')} />
      </FormSheet>
    </Screen>
  );
}
