import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components';
import { useCan } from '@/store';
import { useStanding } from './queries';

export function StatementsRow({ account: { id, archived } }) {
  const { t } = useTranslation('statements');
  const [can, { data }] = [useCan(), useStanding(id)];
  if (data?.hasStatements) {
    const detail = data.unexplained ? t('toExplain', { count: data.unexplained }) : t('allExplained');
    return <MenuRow icon="git-compare-outline" label={t('title')} detail={detail} href={`/statements/${id}`} />;
  }
  if (!data || archived || !can('banking', 'create')) return null;
  return (
    <MenuRow
      icon="push-outline"
      label={t('import.title')}
      detail={t('import.summary')}
      href={`/statements/${id}/import`}
    />
  );
}
