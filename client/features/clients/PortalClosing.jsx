import { useTranslation } from 'react-i18next';
import { mayHavePortal } from '#domain/permissions.js';
import { Notice, useForm } from '@/components';
import { useCan } from '@/store';
import { usePortalAccess } from './queries';

// What archiving this client, or making them a supplier, does to their portal. Null if nobody has access.
export function usePortalClosing(client) {
  const { t } = useTranslation('portal');
  const people = usePortalAccess(useCan()('crm') ? client.id : null).items ?? [];
  const emails = [...new Set(people.map(({ email }) => email))].join(', ');
  return emails ? t('access.closes', { emails }) : null;
}

export function PortalClosingNotice({ client }) {
  const [message, kind] = [usePortalClosing(client), useForm(({ values }) => values.kind)];
  return message && !mayHavePortal({ ...client, kind }) ? <Notice tone="waiting" message={message} /> : null;
}
