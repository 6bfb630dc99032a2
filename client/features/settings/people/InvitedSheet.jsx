import { useTranslation } from 'react-i18next';
import { Button, Card, shareOrCopy, Sheet, Text } from '@/components';

export function InvitedSheet({ invite, ...sheet }) {
  const { t } = useTranslation('portal');
  if (!invite) return null;
  return (
    <Sheet
      {...sheet}
      title={t('access.invited')}
      footer={<Button icon="share-outline" title={t('access.share')} onPress={() => shareOrCopy(invite.url)} />}
    >
      <Text>{t(invite.emailQueued ? 'access.emailed' : 'access.passOn', invite)}</Text>
      <Card className="items-center">
        <Text selectable variant="stat" testID="invite-code">
          {invite.code}
        </Text>
      </Card>
    </Sheet>
  );
}
