import { useTranslation } from 'react-i18next';
import { useCan } from '@/store';
import { ClientRecords } from '../clients/ClientRecords';
import { InquiryRow } from './InquiryRow';
import { useInquiries } from './queries';

export function ClientInquiries({ client }) {
  const { t } = useTranslation('inquiries');
  const can = useCan();
  return (
    <ClientRecords
      query={useInquiries({ clientId: client.id })}
      create={can('crm', 'create') && { label: t('add'), href: `/inquiries/new?clientId=${client.id}` }}
      empty={{ icon: 'chatbox-ellipses-outline', title: t('empty') }}
      renderItem={(inquiry) => <InquiryRow inquiry={inquiry} />}
    />
  );
}
