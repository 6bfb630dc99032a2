import { useTranslation } from 'react-i18next';
import { areaOf } from '#domain/documents.js';
import { useCan } from '@/store';
import { DocumentRow } from '../documents/DocumentRow';
import { ClientRecords } from './ClientRecords';
import { useClientDocuments } from './queries';

export const newDocumentPath = (client, type) => `/documents/new?type=${type}&partyId=${client.id}`;

export function ClientDocuments({ client, type }) {
  const { t } = useTranslation('clients');
  const can = useCan();
  const query = useClientDocuments(client.id, type);
  const create = can(areaOf({ type }), 'create') &&
    !client.archived && { label: t(`documents.new.${type}`), href: newDocumentPath(client, type) };
  return (
    <ClientRecords
      {...{ query, create }}
      empty={{ icon: 'document-text-outline', title: t(`documents.empty.${type}`) }}
      renderItem={(document) => <DocumentRow hideParty document={document} />}
    />
  );
}
