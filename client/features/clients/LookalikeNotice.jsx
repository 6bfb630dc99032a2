import { useTranslation } from 'react-i18next';
import { Notice, useDebounced, useForm } from '@/components';
import { useCan } from '@/store';
import { useLookalikes } from './queries';

export const describeLookalike = ({ name, archived, sharedField }, t) =>
  t(`clients:lookalike.${sharedField}`, { name: archived ? `${name} (${t('clients:list.archived')})` : name });

// Warns while the form is being filled in, when opening the other client is still the cheapest way out.
export function LookalikeNotice({ id }) {
  const { t } = useTranslation('clients');
  const can = useCan();
  const { name, company, email, phone } = useForm().values;
  const details = JSON.parse(useDebounced(JSON.stringify({ name, company, email, phone })));
  const { data } = useLookalikes({ id, ...details }, can('crm') && Object.values(details).some(Boolean));
  const other = data?.items[0];
  if (!other) return null;
  return (
    <Notice
      tone="waiting"
      title={t('lookalike.title')}
      message={describeLookalike(other, t)}
      action={{ label: t('lookalike.open'), href: `/clients/${other.id}` }}
    />
  );
}
