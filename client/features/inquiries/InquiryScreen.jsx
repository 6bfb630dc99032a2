import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Fact,
  IconButton,
  Notice,
  QueryScreen,
  Screen,
  Section,
  Text,
  useSheet,
  useRecordId,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { EmailCard } from '../delivery/Emails';
import { Mails, OpeningFiles } from '../mails/Mails';
import { describeDuration } from './duration';
import { InquiryActions } from './InquiryActions';
import { InquiryBadge } from './InquiryRow';
import { InquirySender } from './InquirySender';
import { useInquiry, useMakeProposal } from './queries';
import { Reply, ReplySheet } from './Replies';

function Buttons({ inquiry, onReply }) {
  const { t } = useTranslation('inquiries');
  const [can, makeProposal] = [useCan(), useMakeProposal()];
  const { id, clientId, proposal } = inquiry;
  const mayPropose = can('proposals', 'create') && (clientId || can('crm', 'create'));
  const offersProposal = mayPropose && (!proposal || proposal.status === 'void');

  async function propose() {
    const made = (await makeProposal.run(id)).proposal;
    router.push(`/documents/${made.id}${can('proposals', 'edit') ? '/edit' : ''}`);
  }

  return (
    <>
      {offersProposal ? (
        <Button
          writes
          icon="document-text-outline"
          title={t(clientId ? 'makeProposal' : 'makeBoth')}
          onPress={propose}
        />
      ) : null}
      <Button
        writes
        variant={offersProposal ? 'secondary' : 'primary'}
        icon="arrow-undo-outline"
        title={t('reply.title')}
        onPress={() => onReply()}
      />
    </>
  );
}

function Progress({ inquiry: { assigneeName, secondsToFirstReply: seconds, proposal } }) {
  const { t } = useTranslation('inquiries');
  return (
    <Card outlined className="gap-2">
      <Fact icon="person-outline" label={t('field.assignee')} value={assigneeName ?? t('clients:nobody')} />
      <Fact
        icon="timer-outline"
        label={t('firstReply')}
        value={seconds === null ? t('noReplyYet') : describeDuration(seconds, t)}
      />
      {proposal ? (
        <Fact
          icon="document-text-outline"
          label={t('terms:type.proposal')}
          value={[proposal.number, t(`terms:status.${proposal.expired ? 'expired' : proposal.status}`)]
            .filter(Boolean)
            .join(' · ')}
          href={`/documents/${proposal.id}`}
        />
      ) : null}
    </Card>
  );
}

function InquiryPage({ inquiry }) {
  const { t } = useTranslation('inquiries');
  const [can, { instant }] = [useCan(), useFormat()];
  const [menu, replying] = [useSheet(), useSheet()];
  const hasActions = can('crm', 'edit') || can('crm', 'delete');
  return (
    <Screen
      title={t('inquiry')}
      back="/inquiries"
      actions={
        hasActions ? <IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={menu.show} /> : null
      }
      footer={
        can('crm', 'edit') && inquiry.outcome !== 'spam' ? <Buttons inquiry={inquiry} onReply={replying.show} /> : null
      }
    >
      <Card className="gap-2">
        <InquiryBadge inquiry={inquiry} />
        <Text variant="heading">{inquiry.subject}</Text>
        <Text selectable>{inquiry.body}</Text>
        {inquiry.source === 'email' ? <OpeningFiles inquiry={inquiry} /> : null}
        <Text variant="caption">{`${instant(inquiry.createdAt)} · ${t(`source.${inquiry.source}`)}`}</Text>
      </Card>
      {inquiry.lostReason ? <Notice title={t('lostBecause')} message={inquiry.lostReason} /> : null}
      {inquiry.troubledEmails.map((mail) => (
        <EmailCard key={mail.id} mail={mail} mayRetry={can('crm', 'edit')} />
      ))}
      <InquirySender inquiry={inquiry} onReached={() => can('crm', 'edit') && replying.show({ isNote: true })} />
      <Progress inquiry={inquiry} />
      {inquiry.replies.length > 0 ? (
        <Section title={t('reply.all')}>
          {inquiry.replies.map((reply) => (
            <Reply key={reply.id} reply={reply} />
          ))}
        </Section>
      ) : null}
      <Mails records="inquiries" id={inquiry.id} />
      <InquiryActions {...menu.props} inquiry={inquiry} />
      <ReplySheet {...replying.props} inquiry={inquiry} isNote={replying.value?.isNote} />
    </Screen>
  );
}

export function InquiryScreen() {
  const { t } = useTranslation('inquiries');
  return (
    <QueryScreen query={useInquiry(useRecordId())} title={t('inquiry')}>
      {(inquiry) => <InquiryPage inquiry={inquiry} />}
    </QueryScreen>
  );
}
