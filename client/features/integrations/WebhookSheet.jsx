import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PUBLIC_EVENTS } from '#domain/publicEvents.js';
import { webhookSchema } from '#domain/schemas/integrations.js';
import { Checkbox, FormSheet, Text, TextField, useField } from '@/components';
import { useSaveWebhook } from './queries';

function Events() {
  const { t } = useTranslation('integrations');
  const { value: chosen, onChange } = useField('events');
  const toggle = (name) => onChange(chosen.includes(name) ? chosen.filter((it) => it !== name) : [...chosen, name]);
  return (
    <>
      <Text variant="label">{t('webhooks.events')}</Text>
      <Checkbox
        label={t('webhooks.allEvents')}
        value={chosen.length === 0}
        onChange={(all) => onChange(all ? [] : ['invoice.paid'])}
      />
      {chosen.length ? (
        <View>
          {PUBLIC_EVENTS.map((name) => (
            <Checkbox key={name} label={name} value={chosen.includes(name)} onChange={() => toggle(name)} />
          ))}
        </View>
      ) : null}
    </>
  );
}

export function WebhookSheet({ webhook, onSaved, ...sheet }) {
  const { t } = useTranslation('integrations');
  const save = useSaveWebhook();
  async function submit(value) {
    const saved = await save.run({ ...value, id: webhook?.id });
    onSaved?.(saved);
  }
  return (
    <FormSheet
      {...sheet}
      title={t(webhook ? 'webhooks.one' : 'webhooks.new')}
      schema={webhookSchema}
      initialValues={webhook ?? { url: '', events: [] }}
      version={webhook?.version}
      onSubmit={submit}
    >
      <TextField name="url" kind="url" label={t('webhooks.address')} />
      <Events />
    </FormSheet>
  );
}
