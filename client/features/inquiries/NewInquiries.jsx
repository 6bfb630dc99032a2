import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components';
import { useInquirySummary } from './queries';

export function NewInquiries() {
  const { t } = useTranslation('inquiries');
  const count = useInquirySummary().data?.newCount;
  if (!count) return null;
  return <MenuRow icon="chatbox-ellipses-outline" label={t('waiting', { count })} href="/inquiries?view=new" />;
}
