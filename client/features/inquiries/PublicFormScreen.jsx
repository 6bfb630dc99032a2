import { useTranslation } from 'react-i18next';
import { inquiryFormSchema } from '#domain/schemas/inquiries.js';
import {
  Button,
  Card,
  confirm,
  Form,
  Notice,
  QueryScreen,
  Screen,
  Section,
  shareOrCopy,
  SubmitButton,
  SwitchInput,
  Text,
  TextField,
} from '@/components';
import { openLink } from '@/platform/links';
import { toast, useCan } from '@/store';
import { usePublicForm, useSavePublicForm } from './queries';

function FormSettings({ form }) {
  const { t } = useTranslation('inquiries');
  const saveForm = useSavePublicForm();
  const askToRenew = () =>
    confirm({
      title: t('publicForm.renew'),
      message: t('publicForm.renewHelp'),
      danger: true,
      onConfirm: () => saveForm.run({ renewLink: true }),
    });

  async function submit(value) {
    await saveForm.run(value);
    toast(t('saved'));
  }

  return (
    <Section>
      <Form
        schema={inquiryFormSchema}
        initialValues={{ introduction: form.introduction }}
        draftKey="inquiryForm"
        onSubmit={submit}
      >
        <TextField name="introduction" multiline rows={3} label={t('publicForm.introduction')} />
        <SubmitButton variant="secondary" />
      </Form>
      <Button writes variant="link" title={t('publicForm.renew')} onPress={askToRenew} />
    </Section>
  );
}

export function PublicFormScreen() {
  const { t } = useTranslation('inquiries');
  const [can, saveForm] = [useCan(), useSavePublicForm()];
  const mayEdit = can('settings', 'edit');
  return (
    <QueryScreen query={usePublicForm()} title={t('publicForm.title')}>
      {(form) => (
        <Screen title={t('publicForm.title')} back="/inquiries">
          <SwitchInput
            writes
            disabled={!mayEdit}
            label={t('publicForm.enabled')}
            help={t('publicForm.help')}
            value={form.enabled}
            onChange={(enabled) => saveForm.run({ enabled })}
          />
          {mayEdit ? null : <Notice message={t('publicForm.askOwner')} />}
          {form.url ? (
            <Card outlined className="gap-3">
              <Text variant="caption">{t('publicForm.link')}</Text>
              <Text selectable tone="title">
                {form.url}
              </Text>
              <Button icon="share-outline" title={t('share')} onPress={() => shareOrCopy(form.url)} />
              <Button
                variant="secondary"
                icon="open-outline"
                title={t('publicForm.open')}
                onPress={() => openLink(form.url)}
              />
            </Card>
          ) : null}
          {form.url && mayEdit ? <FormSettings form={form} /> : null}
        </Screen>
      )}
    </QueryScreen>
  );
}
