import { useTranslation } from 'react-i18next';
import { inquiryReplySchema } from '#domain/schemas/inquiries.js';
import { Card, ChoiceField, FormSheet, Notice, Text, TextField } from '@/components';
import { openLink } from '@/platform/links';
import { useFormat, useMe } from '@/store';
import { mailLinkOf } from '../clients/useReachOut';
import { useReply } from './queries';

function deliveryOf({ isNote, sentTo }, t) {
  if (isNote) return t('reply.noted');
  return sentTo ? t('reply.sentTo', { address: sentTo }) : t('reply.inPortal');
}

export function Reply({ reply }) {
  const { t } = useTranslation('inquiries');
  const { instant } = useFormat();
  return (
    <Card className="gap-1">
      <Text selectable>{reply.body}</Text>
      <Text variant="caption">
        {[instant(reply.createdAt), reply.userName, deliveryOf(reply, t)].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

// How a reply can reach the sender. With no mail server it leaves from the user's own mail app, and is kept as a note.
function wayOf({ source, replyTo }, mailAvailable) {
  if (source === 'portal') return 'portal';
  return replyTo ? (mailAvailable ? 'email' : 'mailApp') : null;
}

export function ReplySheet({ inquiry, isNote, ...sheet }) {
  const { t } = useTranslation('inquiries');
  const [{ mailAvailable }, reply] = [useMe(), useReply()];
  const { id, subject, replyTo } = inquiry;
  const way = wayOf(inquiry, mailAvailable);

  async function submit({ body, isNote }) {
    const opensApp = way === 'mailApp' && !isNote;
    if (opensApp) await openLink(mailLinkOf({ email: replyTo, subject: t('reply.subject', { subject }), body }));
    await reply.run(id, { body, isNote: isNote || opensApp });
  }
  return (
    <FormSheet
      {...sheet}
      title={t('reply.title')}
      schema={inquiryReplySchema}
      initialValues={{ body: '', isNote: Boolean(isNote || !way) }}
      draftKey={`inquiryReply:${id}`}
      submitLabel={t(way ? 'reply.title' : 'save')}
      onSubmit={submit}
    >
      {({ values }) => (
        <>
          {way ? (
            <ChoiceField
              name="isNote"
              hideLabel
              label={t('reply.how')}
              options={[
                { value: false, label: t(`reply.by.${way}`) },
                { value: true, label: t('reply.by.note') },
              ]}
            />
          ) : (
            <Notice message={t('reply.noAddress')} />
          )}
          <TextField
            name="body"
            multiline
            rows={6}
            label={t('reply.body')}
            help={values.isNote || !way ? t('reply.staysInside') : t(`reply.goes.${way}`, { address: replyTo })}
          />
        </>
      )}
    </FormSheet>
  );
}
