import { useTranslation } from 'react-i18next';
import { providerOf } from '#domain/mailProviders.js';
import { mailboxSchema } from '#domain/schemas/mail.js';
import { DecimalField, FormSheet, PasswordField, TextField, useForm } from '@/components';
import { toast, useMe } from '@/store';
import { useConnectMailbox } from './queries';

const serverFor = (address) => ({ smtpHost: '', smtpPort: 587, ...providerOf(address) });

function Fields({ hasPassword }) {
  const { t } = useTranslation('mailbox');
  const { values, setValue } = useForm();
  const passwordHelp = providerOf(values.address)?.appPassword ? 'appPassword' : 'passwordHelp';

  // The server follows the address until she types one herself.
  function changeAddress(address) {
    setValue('address', address);
    if (values.smtpHost !== serverFor(values.address).smtpHost) return;
    for (const name of ['smtpHost', 'smtpPort']) setValue(name, serverFor(address)[name]);
  }
  return (
    <>
      <TextField name="address" kind="email" icon="mail-outline" label={t('address')} onChange={changeAddress} />
      <PasswordField name="password" label={t('password')} help={t(hasPassword ? 'passwordKept' : passwordHelp)} />
      <TextField name="smtpHost" kind="url" icon="server-outline" label={t('smtpHost')} help={t('smtpHostHelp')} />
      <DecimalField name="smtpPort" label={t('smtpPort')} help={t('smtpPortHelp')} />
      <TextField name="username" kind="email" label={t('username')} help={t('usernameHelp')} />
    </>
  );
}

export function MailboxSheet({ mailbox, ...sheet }) {
  const { t } = useTranslation('mailbox');
  const [me, connect] = [useMe(), useConnectMailbox()];
  const address = mailbox?.address ?? (me.workspace.email || me.email);
  const username = mailbox?.connected && mailbox.username !== address ? mailbox.username : '';
  const { smtpHost, smtpPort } = mailbox?.connected ? mailbox : serverFor(address);
  return (
    <FormSheet
      {...sheet}
      title={t('connect')}
      schema={mailboxSchema}
      initialValues={{ address, username, smtpHost, smtpPort, password: '' }}
      submitLabel={t('testAndSave')}
      onSubmit={async (value) => toast(t('testSent', await connect.run(value)))}
    >
      <Fields hasPassword={mailbox?.connected && !mailbox.needsPassword} />
    </FormSheet>
  );
}
