import { useTranslation } from 'react-i18next';
import { imapHostBeside } from '#domain/mailProviders.js';
import { readingSchema } from '#domain/schemas/mail.js';
import { DecimalField, FormSheet, Notice, PasswordField, SwitchField, TextField } from '@/components';
import { toast } from '@/store';
import { useStartReading } from './queries';

function settingsOf({ smtpHost, imapHost, imapPort, folder, makesInquiries }) {
  const likelyHost = imapHostBeside(smtpHost) ?? smtpHost.replace(/^smtp\./, 'imap.');
  return { imapHost: imapHost ?? likelyHost, imapPort: imapPort || 993, folder, makesInquiries, password: '' };
}

export function ReadingSheet({ mailbox, ...sheet }) {
  const { t } = useTranslation('mailbox');
  const start = useStartReading();
  async function submit(value) {
    await start.run(value);
    toast(t('saved'));
  }
  return (
    <FormSheet
      {...sheet}
      title={t('reading.title')}
      schema={readingSchema}
      initialValues={settingsOf(mailbox)}
      submitLabel={t('reading.testAndSave')}
      onSubmit={submit}
    >
      <Notice icon="eye-outline" title={t('reading.whoSees')} message={t('reading.whoSeesText')} />
      <SwitchField name="makesInquiries" label={t('reading.makesInquiries')} help={t('reading.makesInquiriesHelp')} />
      <TextField name="folder" icon="folder-outline" label={t('reading.folder')} help={t('reading.folderHelp')} />
      <TextField name="imapHost" kind="url" icon="server-outline" label={t('reading.imapHost')} />
      <DecimalField name="imapPort" label={t('smtpPort')} help={t('reading.imapPortHelp')} />
      <PasswordField name="password" label={t('password')} help={t('reading.passwordHelp')} />
    </FormSheet>
  );
}
