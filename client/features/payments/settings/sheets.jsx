import { useTranslation } from 'react-i18next';
import { object, text } from '#domain/schemas/fields.js';
import { CONNECTION_SCHEMAS } from '#domain/schemas/payments.js';
import { Button, copy, FormSheet, PasswordField, SwitchField, Text, TextField } from '@/components';
import { useChangeConnection, useSaveKeys } from '../queries';

const BLANK_KEYS = { stripe: { secretKey: '' }, paypal: { clientId: '', clientSecret: '', testMode: false } };
const webhookSchema = object({ webhook: text(500).required() });

export function KeysSheet({ provider, onSaved, ...sheet }) {
  const { t } = useTranslation('payments');
  const save = useSaveKeys();
  return (
    <FormSheet
      {...sheet}
      title={t('connections.connect', { provider: t(`terms:method.${provider}`) })}
      schema={CONNECTION_SCHEMAS[provider]}
      initialValues={BLANK_KEYS[provider]}
      onSubmit={async (keys) => onSaved(await save.run(provider, keys))}
    >
      <Text variant="detail" tone="body">
        {t(`connections.${provider}.whereKeys`)}
      </Text>
      {provider === 'stripe' ? (
        <PasswordField
          name="secretKey"
          autoComplete="off"
          label={t('connections.secretKey')}
          help={t('connections.keptSafe')}
        />
      ) : (
        <>
          <TextField
            name="clientId"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            label={t('connections.clientId')}
          />
          <PasswordField
            name="clientSecret"
            autoComplete="off"
            label={t('connections.secretKey')}
            help={t('connections.keptSafe')}
          />
          <SwitchField name="testMode" label={t('connections.sandbox')} />
        </>
      )}
    </FormSheet>
  );
}

export function WebhookSheet({ connection: { provider, webhookUrl }, onRegister, ...sheet }) {
  const { t } = useTranslation('payments');
  const change = useChangeConnection();
  return (
    <FormSheet
      {...sheet}
      title={t('connections.webhook')}
      schema={webhookSchema}
      initialValues={{ webhook: '' }}
      onSubmit={(changes) => change.run(provider, changes)}
    >
      <Button
        writes
        variant="secondary"
        icon="flash-outline"
        title={t('connections.register')}
        onPress={() => onRegister().then(sheet.onClose)}
      />
      <Text variant="detail" tone="body">
        {t(`connections.${provider}.whereWebhook`)}
      </Text>
      <Button
        small
        variant="outline"
        icon="copy-outline"
        title={t('connections.copyAddress')}
        onPress={() => copy(webhookUrl)}
      />
      <PasswordField name="webhook" autoComplete="off" label={t(`connections.${provider}.webhookField`)} />
    </FormSheet>
  );
}
