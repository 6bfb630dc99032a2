import { useTranslation } from 'react-i18next';
import { inquiryReplySchema } from '#domain/schemas/inquiries.js';
import { Card, ChoiceField, FormSheet, Notice, Text, TextField } from '@/components';
import { useFormat, useMe } from '@/store';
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

export function ReplySheet({ inquiry: { id, source, replyTo }, isNote, ...sheet }) {
  const { t } = useTranslation('inquiries');
  const [{ mailAvailable }, reply] = [useMe(), useReply()];
  const inPortal = source === 'portal';
  const canSend = inPortal || (mailAvailable && Boolean(replyTo));
  const ways = [
    { value: false, label: t(inPortal ? 'reply.byPortal' : 'reply.byEmail') },
    { value: true, label: t('reply.byNote') },
  ];
  const destination = inPortal ? t('reply.goesToPortal') : t('reply.goesTo', { address: replyTo });
  return (
    <FormSheet
      {...sheet}
      title={t('reply.title')}
      schema={inquiryReplySchema}
      initialValues={{ body: '', isNote: Boolean(isNote || !canSend) }}
      draftKey={`inquiryReply:${id}`}
      submitLabel={t(canSend ? 'reply.title' : 'save')}
      onSubmit={(value) => reply.run(id, value)}
    >
      {({ values }) => (
        <>
          {canSend ? (
            <ChoiceField name="isNote" hideLabel label={t('reply.how')} options={ways} />
          ) : (
            <Notice message={t(mailAvailable ? 'reply.noAddress' : 'reply.noMail')} />
          )}
          <TextField
            name="body"
            multiline
            rows={6}
            label={t('reply.body')}
            help={values.isNote ? t('reply.staysInside') : destination}
          />
        </>
      )}
    </FormSheet>
  );
}
