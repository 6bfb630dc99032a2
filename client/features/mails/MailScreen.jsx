import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { goBack, MenuRow, QueryScreen, Screen } from '@/components';
import { useCan } from '@/store';
import { MailCard } from './MailCard';
import { useMail } from './queries';

export function MailScreen() {
  const { t } = useTranslation('mails');
  const can = useCan();
  return (
    <QueryScreen query={useMail(useLocalSearchParams().id)} title={t('mail')}>
      {(mail) => (
        <Screen title={t('mail')} back="/">
          <MailCard mail={mail} onDeleted={() => goBack('/')} />
          {mail.documentId ? (
            <MenuRow icon="document-text-outline" label={t('openDocument')} href={`/documents/${mail.documentId}`} />
          ) : null}
          {mail.inquiryId ? (
            <MenuRow icon="chatbox-ellipses-outline" label={t('openInquiry')} href={`/inquiries/${mail.inquiryId}`} />
          ) : null}
          {mail.clientId && can('crm') ? (
            <MenuRow icon="person-outline" label={t('openClient')} href={`/clients/${mail.clientId}`} />
          ) : null}
        </Screen>
      )}
    </QueryScreen>
  );
}
