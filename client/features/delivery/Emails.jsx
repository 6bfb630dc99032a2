import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { areaOf } from '#domain/documents.js';
import { Badge, Button, Card, Notice, Section, Text } from '@/components';
import { useCan, useFormat } from '@/store';
import { useEmails, useRetryEmail } from './queries';

const TONES = {
  queued: 'waiting',
  delayed: 'waiting',
  sent: 'good',
  partly: 'waiting',
  unconfirmed: 'waiting',
  failed: 'bad',
  skipped: 'neutral',
};

function stateOf({ status, problem }) {
  if (!problem || status === 'failed' || status === 'unconfirmed') return status;
  return status === 'sent' ? 'partly' : 'delayed';
}

const useEmailsOf = (document) => useEmails(document.status !== 'draft' && document.id).data?.items ?? [];

export function EmailCard({ mail, mayRetry }) {
  const { t } = useTranslation('delivery');
  const [{ instant }, retry] = [useFormat(), useRetryEmail()];
  const state = stateOf(mail);
  const why = [
    mail.problem && t(`problem.${mail.problem}`, { detail: mail.problemDetail }),
    state === 'delayed' && t('nextAttempt', { at: instant(mail.nextAttemptAt) }),
    state === 'skipped' && t('skippedWhy'),
  ].filter(Boolean);
  return (
    <Card className="gap-1">
      <View className="flex-row items-start gap-3">
        <Text tone="title" className="flex-1">
          {mail.to.join(', ')}
        </Text>
        <Badge label={t(`state.${state}`)} tone={TONES[state]} />
      </View>
      <Text variant="detail">{mail.subject}</Text>
      <Text variant="caption">{instant(mail.sentAt ?? mail.createdAt)}</Text>
      {why.length ? (
        <Text variant="detail" tone={state === 'failed' ? 'bad' : 'body'}>
          {why.join(' ')}
        </Text>
      ) : null}
      {mail.canRetry && mayRetry ? (
        <Button
          writes
          small
          variant="outline"
          icon="refresh-outline"
          title={t('tryAgain')}
          onPress={() => retry.run(mail.id)}
          className="mt-2"
        />
      ) : null}
    </Card>
  );
}

export function Emails({ document }) {
  const { t } = useTranslation('delivery');
  const [can, mails] = [useCan(), useEmailsOf(document)];
  if (mails.length === 0) return null;
  return (
    <Section title={t('emails')}>
      {mails.map((mail) => (
        <EmailCard key={mail.id} mail={mail} mayRetry={can(areaOf(document), 'edit')} />
      ))}
    </Section>
  );
}

// Near the top of the page, where a failure cannot be missed.
export function EmailTrouble({ document }) {
  const { t } = useTranslation('delivery');
  const [latest] = useEmailsOf(document);
  const state = latest && stateOf(latest);
  if (!['failed', 'unconfirmed', 'delayed'].includes(state)) return null;
  return <Notice tone={TONES[state]} message={t(`trouble.${state}`, { to: latest.to.join(', ') })} />;
}
