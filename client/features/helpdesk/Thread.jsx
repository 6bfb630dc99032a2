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
import { MailCard } from '../mails/MailCard';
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

// Oldest first. Where a list has earlier pages, nothing from before its oldest loaded entry shows, so there is no gap.
function inOrder(replies, mails) {
  const reachOf = (query) => (query?.hasNextPage && query.items.at(-1).at) || '';
  const entries = [
    ...(replies.items ?? []).map((it) => ({ ...it, view: <Reply key={it.id} reply={it} /> })),
    ...(mails?.items ?? []).map((it) => ({ ...it, view: <MailCard key={it.id} mail={it} /> })),
  ];
  const since = [reachOf(replies), reachOf(mails)].sort().at(-1);
  const shown = entries.filter(({ at }) => at >= since).reverse();
  return {
    views: shown.sort((a, b) => a.at.localeCompare(b.at)).map(({ view }) => view),
    earlier: since === reachOf(replies) ? replies : mails,
  };
}

// The latest replies, with earlier ones a tap away. Staff also see among them the `mails` that the mailbox brought.
export function Thread({ ticketId, mayReply, mails }) {
  const { t } = useTranslation('helpdesk');
  const query = useReplies(ticketId);
  const { views, earlier } = inOrder(query, mails);
  return (
    <Section title={t('thread')}>
      <LoadMore query={earlier} />
      <QueryState query={query}>{() => (views.length ? views : <Text tone="muted">{t('noReplies')}</Text>)}</QueryState>
      {mayReply ? <ReplyForm ticketId={ticketId} /> : null}
    </Section>
  );
}
