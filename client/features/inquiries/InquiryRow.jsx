import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '@/components';
import { useFormat } from '@/store';

const TONES = { new: 'info', handled: 'neutral', won: 'good', lost: 'bad', spam: 'waiting' };

export function InquiryBadge({ inquiry: { status, outcome } }) {
  const { t } = useTranslation('inquiries');
  return <Badge label={t(`state.${outcome ?? status}`)} tone={TONES[outcome ?? status]} />;
}

export const senderNameOf = ({ senderName, senderCompany, senderEmail }) => senderName || senderCompany || senderEmail;

export function InquiryRow({ inquiry }) {
  const { t } = useTranslation('inquiries');
  const { instant } = useFormat();
  return (
    <ListRow
      title={inquiry.subject}
      subtitle={inquiry.clientName || inquiry.senderCompany || senderNameOf(inquiry)}
      detail={`${instant(inquiry.createdAt)} · ${t(`source.${inquiry.source}`)}`}
      badge={<InquiryBadge inquiry={inquiry} />}
      href={`/inquiries/${inquiry.id}`}
    />
  );
}
