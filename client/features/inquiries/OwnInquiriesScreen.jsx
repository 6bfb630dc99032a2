import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { portalInquirySchema } from '#domain/schemas/inquiries.js';
import { Card, FormSheet, ListScreen, Text, TextField, useSheet } from '@/components';
import { toast, useFormat, useMe } from '@/store';
import { useAsk, useOwnInquiries } from './queries';

function OwnInquiry({ inquiry }) {
  const { t } = useTranslation('inquiries');
  const [{ workspace }, { instant }] = [useMe(), useFormat()];
  const isWaiting = inquiry.status === 'new' && inquiry.replies.length === 0;
  return (
    <Card className="gap-1">
      <Text variant="strong">{inquiry.subject}</Text>
      <Text>{inquiry.body}</Text>
      <Text variant="caption">
        {[instant(inquiry.createdAt), isWaiting && t('noReplyYet')].filter(Boolean).join(' · ')}
      </Text>
      {inquiry.replies.map((reply) => (
        <View key={reply.id} className="mt-2 gap-1 border-l-2 border-accent pl-3">
          <Text selectable tone="title">
            {reply.body}
          </Text>
          <Text variant="caption">{`${instant(reply.createdAt)} · ${workspace.name}`}</Text>
        </View>
      ))}
    </Card>
  );
}

export function OwnInquiriesScreen() {
  const { t } = useTranslation('inquiries');
  const [sheet, ask] = [useSheet(), useAsk()];

  async function submit(value) {
    await ask.run(value);
    toast(t('portal.sent'));
  }

  return (
    <ListScreen
      cards
      title={t('portal.title')}
      back="/my-account"
      exportable={false}
      query={useOwnInquiries()}
      create={{ label: t('add'), onPress: sheet.show }}
      empty={{ icon: 'chatbox-ellipses-outline', title: t('empty'), message: t('portal.emptyHelp') }}
      renderItem={(inquiry) => <OwnInquiry inquiry={inquiry} />}
    >
      <FormSheet
        {...sheet.props}
        title={t('add')}
        submitLabel={t('send')}
        schema={portalInquirySchema}
        initialValues={{ subject: '', body: '' }}
        draftKey="ownInquiry"
        onSubmit={submit}
      >
        <TextField name="subject" label={t('field.subject')} />
        <TextField name="body" multiline rows={5} label={t('field.body')} />
      </FormSheet>
    </ListScreen>
  );
}
