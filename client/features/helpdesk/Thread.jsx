import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ticketReplySchema } from '#domain/schemas/helpdesk.js';
import {
  Badge,
  Button,
  Card,
  Form,
  LoadMore,
  QueryState,
  Section,
  ServerImage,
  SubmitButton,
  Text,
  TextField,
} from '@/components';
import { useFormat, useMe } from '@/store';
import { AttachmentField } from '../attachments/AttachmentField';
import { openFile, useReplies, useReply } from './queries';

// A message and its attachment. `validate` keeps the form from being sent without a file that is still on its way.
export function useMessageFields(label) {
  const { t } = useTranslation('helpdesk');
  const [isUploading, setUploading] = useState(false);
  return {
    validate: () => ({ attachmentUrl: isUploading && t('stillUploading') }),
    fields: (
      <>
        <TextField multiline name="body" label={label} />
        <AttachmentField label={t('attachment')} onBusy={setUploading} />
      </>
    ),
  };
}

function Reply({ reply }) {
  const { t } = useTranslation('helpdesk');
  const [{ instant }, me] = [useFormat(), useMe()];
  const { attachmentUrl: url, attachmentName: name } = reply;
  return (
    <Card outlined={reply.fromClient} className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" className="shrink">
          {reply.authorName ?? t('settings:deletedUser')}
        </Text>
        {reply.fromClient && me.kind === 'staff' ? <Badge tone="accent" label={t('client')} /> : null}
        <Text variant="caption" className="ml-auto">
          {instant(reply.at)}
        </Text>
      </View>
      {reply.body ? (
        <Text selectable tone="title">
          {reply.body}
        </Text>
      ) : null}
      {reply.attachmentType?.startsWith('image/') ? <ServerImage url={url} label={name} /> : null}
      {url ? (
        <Button small writes variant="outline" icon="attach-outline" title={name} onPress={() => openFile(url, name)} />
      ) : null}
    </Card>
  );
}

function ReplyForm({ ticketId }) {
  const { t } = useTranslation('helpdesk');
  const [reply, message] = [useReply(ticketId), useMessageFields(t('yourReply'))];
  async function submit(value, { reset }) {
    await reply.run(value);
    reset();
  }
  return (
    <Form
      schema={ticketReplySchema}
      initialValues={{ body: '' }}
      draftKey={`ticketReply:${ticketId}`}
      validate={message.validate}
      onSubmit={submit}
    >
      {message.fields}
      <SubmitButton icon="arrow-undo-outline" title={t('reply')} />
    </Form>
  );
}

// The latest replies, oldest first, with earlier ones a tap away.
export function Thread({ ticketId, mayReply }) {
  const { t } = useTranslation('helpdesk');
  const query = useReplies(ticketId);
  return (
    <Section title={t('thread')}>
      <LoadMore query={query} />
      <QueryState query={query}>
        {() =>
          query.items?.length ? (
            [...query.items].reverse().map((reply) => <Reply key={reply.id} reply={reply} />)
          ) : (
            <Text tone="muted">{t('noReplies')}</Text>
          )
        }
      </QueryState>
      {mayReply ? <ReplyForm ticketId={ticketId} /> : null}
    </Section>
  );
}
