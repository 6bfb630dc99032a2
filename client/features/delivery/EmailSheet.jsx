import { useTranslation } from 'react-i18next';
import { wordingSchema } from '#domain/schemas/mail.js';
import { FormSheet, Notice, QueryState, Sheet, TextField } from '@/components';
import { NoMailbox } from '@/features/mailbox/NoMailbox';
import { toast, useMe } from '@/store';
import { addressesIn, checkAddresses } from './addresses';
import { useEmailDraft, useSendEmail } from './queries';

export function NoLinkNotice() {
  const { t } = useTranslation('delivery');
  return useMe().hasPublicUrl ? null : <Notice icon="unlink-outline" message={t('email.noLink')} />;
}

function EmailForm({ path, input, attached, draft, children, ...sheet }) {
  const { t } = useTranslation('delivery');
  const email = useSendEmail(path);
  async function submit(wording, { values }) {
    await email.run({ ...input, ...wording, to: addressesIn(values.to) });
    toast(t('email.queued'));
  }
  return (
    <FormSheet
      {...sheet}
      schema={wordingSchema}
      validate={checkAddresses}
      initialValues={{ to: draft.to.join(', '), subject: draft.subject, body: draft.body }}
      submitLabel={t('email.send')}
      onSubmit={submit}
    >
      <TextField name="to" kind="email" label={t('email.to')} help={t('email.toHelp')} />
      <TextField name="subject" label={t('email.subject')} />
      <TextField name="body" multiline rows={10} label={t('email.body')} help={attached} />
      {children}
    </FormSheet>
  );
}

function OpenEmailSheet({ params, instead, title, onClose, ...form }) {
  const { mailAvailable } = useMe();
  const draft = useEmailDraft(mailAvailable && form.path, params);
  if (draft.data) return <EmailForm {...form} {...{ title, onClose }} draft={draft.data} />;
  if (mailAvailable && draft.isFetching) return null;
  return (
    <Sheet {...{ title, onClose }}>
      {mailAvailable ? <QueryState query={draft}>{() => null}</QueryState> : <NoMailbox />}
      {mailAvailable ? null : instead}
    </Sheet>
  );
}

// Reads `path`/email-draft with `params`, and posts to `path`/email with `input`. `instead` shows without a mailbox.
export const EmailSheet = ({ open, ...props }) => (open ? <OpenEmailSheet {...props} /> : null);
