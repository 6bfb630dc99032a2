import { useTranslation } from 'react-i18next';
import { exchangeRate, object } from '#domain/schemas/fields.js';
import { Card, Form, RateField, SubmitButton, Text } from '@/components';
import { useMe } from '@/store';

// Invoices in other currencies wait for a rate. The one that was used last is offered.
export function Rates({ preview: { rates }, onChoose, disabled }) {
  const { t } = useTranslation('importing');
  const { workspace } = useMe();
  if (!rates?.length) return null;
  const byCurrency = (valueOf) => Object.fromEntries(rates.map((it) => [it.currency, valueOf(it)]));
  const textOf = (values) => rates.map(({ currency }) => `${currency}:${values[currency]}`).join();
  return (
    <Card outlined className="gap-3">
      <Text variant="detail">{t('rates.help')}</Text>
      <Form
        key={rates.map(({ currency }) => currency).join()}
        schema={object(byCurrency(() => exchangeRate().required()))}
        initialValues={byCurrency((it) => it.exchangeRate ?? workspace.exchangeRates?.[it.currency])}
        onSubmit={(values) => onChoose({ rates: textOf(values) })}
      >
        {rates.map(({ currency }) => (
          <RateField
            key={currency}
            name={currency}
            label={t('currencies:oneOf', { currency })}
            suffix={workspace.currency}
          />
        ))}
        <SubmitButton variant="secondary" disabled={disabled} title={t('rates.use', { count: rates.length })} />
      </Form>
    </Card>
  );
}
