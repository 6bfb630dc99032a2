import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, confirm, IconButton, MoreOptions, Text } from '@/components';
import { useCan, useFormat } from '@/store';
import { openFile, useDeleteMail } from './queries';

// All of a mail but its own words.
export function MailExtras({ mail }) {
  const { t } = useTranslation('mails');
  return (
    <>
      {mail.isCut ? <Text variant="detail">{t('isCut')}</Text> : null}
      {mail.quoted ? (
        <MoreOptions title={t('showQuoted')}>
          <Text selectable variant="detail">
            {mail.quoted}
          </Text>
        </MoreOptions>
      ) : null}
      {mail.files.map(({ url, name }) => (
        <Button
          key={url}
          small
          writes
          variant="outline"
          icon="attach-outline"
          title={name}
          onPress={() => openFile(url, name)}
        />
      ))}
      {mail.filesLeftOut.length > 0 ? (
        <Text variant="detail">{t('leftOut', { names: mail.filesLeftOut.join(', ') })}</Text>
      ) : null}
    </>
  );
}

export function MailCard({ mail, onDeleted }) {
  const { t } = useTranslation('mails');
  const [can, { instant }, remove] = [useCan(), useFormat(), useDeleteMail()];
  async function askToDelete() {
    const question = { title: t('deleteIt'), message: t('deleteHelp'), confirmLabel: t('delete'), danger: true };
    if (await confirm({ ...question, onConfirm: () => remove.run(mail.id) })) onDeleted?.();
  }
  return (
    <Card outlined className="gap-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{mail.subject || t('noSubject')}</Text>
          <Text selectable variant="detail">
            {t(mail.isOutgoing ? 'to' : 'from', { person: [mail.name, mail.address].filter(Boolean).join(' · ') })}
          </Text>
          <Text variant="caption">{instant(mail.at)}</Text>
        </View>
        {can(mail.area, 'delete') ? (
          <IconButton writes icon="trash-outline" tone="muted" label={t('deleteMail')} onPress={askToDelete} />
        ) : null}
      </View>
      {mail.isAutomatic ? <Badge label={t('automatic')} /> : null}
      {mail.body ? (
        <Text selectable tone="title">
          {mail.body}
        </Text>
      ) : null}
      <MailExtras mail={mail} />
    </Card>
  );
}
