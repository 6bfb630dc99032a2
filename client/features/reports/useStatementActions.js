import { useTranslation } from 'react-i18next';
import { useCan } from '@/store';
import { statementHref } from './links';
import { statementSideOf } from './statementSide';

// A row for the action sheet of a client's page.
export function useStatementActions({ client }) {
  const { t } = useTranslation('reports');
  const side = statementSideOf(client, useCan());
  const action = { icon: 'reader-outline', label: t('statement.title'), href: statementHref(client.id, side) };
  return { actions: side ? [action] : [] };
}
