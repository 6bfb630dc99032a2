import { useTranslation } from 'react-i18next';
import { recipients, wordingSchema } from '#domain/schemas/mail.js';
import { checkInput } from '#domain/validation.js';
import { Button, FormSheet, Notice, QueryState, Sheet, TextField } from '@/components';
import { NoMailbox } from '@/features/mailbox/NoMailbox';
import { toast, useMe } from '@/store';
import { sharePdf, useEmailDocument, useEmailDraft } from './queries';

// "Ann <ann@example.com>; bob@example.com", as people paste them from a mail program.
const addressesIn = (text) =>
  text.split(/[,;\n]/).flatMap((part) => /<(.+)>/.exec(part)?.[1] ?? part.split(/\s+/).filter(Boolean));

function EmailForm({ document, draft, onSent, ...sheet }) {
  const { t } = useTranslation('delivery');
  const [email, { hasPublicUrl }] = [useEmailDocument(), useMe()];

  function checkAddresses({ to }) {
    const addresses = addressesIn(to);
    if (addresses.length === 0) return { to: t('validation:required') };
    const [problem] = Object.values(checkInput(recipients(), addresses).problems ?? {});
    return problem && { to: t(`validation:${problem.key}`, problem.params) };
  }
  async function submit(wording, { values }) {
    await email.run(document.id, { ...wording, to: addressesIn(values.to) });
    toast(t('email.queued'));
    onSent?.();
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
      <TextField name="body" multiline rows={10} label={t('email.body')} help={t('email.attached', document)} />
      {hasPublicUrl ? null : <Notice icon="unlink-outline" message={t('email.noLink')} />}
    </FormSheet>
  );
}

export function ShareInstead({ document, onShared }) {
  const { t } = useTranslation('delivery');
  return (
    <>
      <NoMailbox />
      <Button writes icon="share-outline" title={t('sharePdf')} onPress={() => sharePdf(document).then(onShared)} />
    </>
  );
}

function OpenEmailSheet({ document, onSent, onClose }) {
  const { t } = useTranslation('delivery');
  const { mailAvailable } = useMe();
  const draft = useEmailDraft(mailAvailable && document.id);
  const sheet = { title: t('email.title', document), onClose };
  if (draft.data) return <EmailForm {...sheet} {...{ document, onSent }} draft={draft.data} />;
  if (mailAvailable && draft.isFetching) return null;
  return (
    <Sheet {...sheet}>
      {mailAvailable ? (
        <QueryState query={draft}>{() => null}</QueryState>
      ) : (
        <ShareInstead document={document} onShared={onClose} />
      )}
    </Sheet>
  );
}

export const EmailSheet = ({ open, ...props }) => (open ? <OpenEmailSheet {...props} /> : null);
