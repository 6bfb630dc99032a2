import { useTranslation } from 'react-i18next';
import { Badge, Fact, Notice, ProfileCard } from '@/components';
import { useCan } from '@/store';
import { WaysToReach } from '../clients/ClientInfo';
import { describeLookalike } from '../clients/LookalikeNotice';
import { useReachOut } from '../clients/useReachOut';
import { senderNameOf } from './InquiryRow';
import { useSaveInquiry } from './queries';

export function InquirySender({ inquiry, onReached }) {
  const { t } = useTranslation('inquiries');
  const [can, saveInquiry, reachOut] = [useCan(), useSaveInquiry(), useReachOut(onReached)];
  const { id, subject, clientId, clientName, senderCompany, senderPhone, replyTo, matches } = inquiry;
  const matchTo = (client) => ({
    label: t('match'),
    writes: true,
    onPress: () => saveInquiry.run({ id, clientId: client.id }),
  });
  return (
    <ProfileCard
      name={senderNameOf(inquiry) || t('unknownSender')}
      subtitle={[clientName, senderNameOf(inquiry)].includes(senderCompany) ? null : senderCompany}
      badge={clientId ? null : <Badge label={t('notAClient')} />}
    >
      <Fact icon="business-outline" label={t('clients:client')} value={clientName} href={`/clients/${clientId}`} />
      <WaysToReach
        person={{ phone: senderPhone, email: replyTo, subject: t('reply.subject', { subject }) }}
        reachOut={reachOut}
      />
      {matches.map((client) => (
        <Notice
          key={client.id}
          tone="waiting"
          message={describeLookalike(client, t)}
          action={can('crm', 'edit') && matchTo(client)}
        />
      ))}
    </ProfileCard>
  );
}
