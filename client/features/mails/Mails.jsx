import { useTranslation } from 'react-i18next';
import { LoadMore, Section } from '@/components';
import { MailCard, MailExtras } from './MailCard';
import { useMails } from './queries';

// What the mailbox brought for one of the `records`: documents or inquiries.
export function Mails({ records, id }) {
  const { t } = useTranslation('mails');
  const query = useMails(records, id);
  const mails = query.items?.filter(({ opensInquiry }) => !opensInquiry) ?? [];
  if (mails.length === 0) return null;
  return (
    <Section title={t('title')}>
      {mails.map((mail) => (
        <MailCard key={mail.id} mail={mail} />
      ))}
      <LoadMore query={query} />
    </Section>
  );
}

export const DocumentMails = ({ document }) =>
  document.status === 'draft' ? null : <Mails records="documents" id={document.id} />;

export function OpeningFiles({ inquiry }) {
  const mail = useMails('inquiries', inquiry.id).items?.find(({ opensInquiry }) => opensInquiry);
  return mail ? <MailExtras mail={mail} /> : null;
}
