import { useTranslation } from 'react-i18next';
import { Notice, useSheet } from '@/components';
import { useMe } from '@/store';
import { MailboxSheet } from './MailboxSheet';

// Says that nothing can be emailed yet, and lets an owner change that without leaving what she is doing.
export function NoMailbox({ tone }) {
  const { t } = useTranslation('mailbox');
  const [{ role }, sheet] = [useMe(), useSheet()];
  return (
    <>
      <Notice
        tone={tone}
        icon="mail-outline"
        message={t(role.isOwner ? 'missing' : 'missingAskOwner')}
        action={role.isOwner ? { label: t('connect'), onPress: sheet.show } : undefined}
      />
      <MailboxSheet {...sheet.props} />
    </>
  );
}
