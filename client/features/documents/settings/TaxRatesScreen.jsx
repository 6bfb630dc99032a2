import { useTranslation } from 'react-i18next';
import { taxRateSchema } from '#domain/schemas/invoicingSettings.js';
import {
  Badge,
  Button,
  confirm,
  DecimalField,
  FormSheet,
  ListRow,
  ListScreen,
  SwitchField,
  Text,
  TextField,
  useSheet,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { useDeleteTaxRate, useSaveTaxRate, useTaxRates } from '../queries';

function TaxRateSheet({ taxRate, onClose }) {
  const { t } = useTranslation('documents');
  const [can, saveRate, remove] = [useCan(), useSaveTaxRate(), useDeleteTaxRate()];
  async function askToDelete() {
    const question = {
      title: t('ask.delete.title', { number: taxRate.name }),
      message: t('taxRates.unaffected'),
      confirmLabel: t('delete'),
    };
    if (await confirm({ ...question, danger: true, onConfirm: () => remove.run(taxRate.id) })) onClose();
  }
  return (
    <FormSheet
      title={taxRate.id ? taxRate.name : t('taxRates.new')}
      schema={taxRateSchema}
      initialValues={taxRate}
      version={taxRate.version}
      onSubmit={(value) => saveRate.run({ ...value, id: taxRate.id })}
      onClose={onClose}
      footer={
        taxRate.id && can('settings', 'delete') ? (
          <Button writes variant="danger" title={t('delete')} onPress={askToDelete} />
        ) : null
      }
    >
      <TextField name="name" label={t('name')} placeholder={t('taxRates.nameHint')} />
      <DecimalField name="rate" label={t('taxRates.rate')} suffix="%" />
      <SwitchField name="isDefault" label={t('taxRates.default')} help={t('taxRates.defaultHelp')} />
    </FormSheet>
  );
}

export function TaxRatesScreen() {
  const { t } = useTranslation('documents');
  const [can, { decimal }, query, sheet] = [useCan(), useFormat(), useTaxRates(), useSheet()];
  const shown = query.items?.find(({ id }) => id === sheet.value) ?? { name: '', isDefault: !query.items?.length };
  return (
    <ListScreen
      title={t('taxRates.title')}
      query={query}
      header={query.items?.length ? <Text variant="detail">{t('taxRates.unaffected')}</Text> : null}
      create={can('settings', 'create') && { label: t('taxRates.new'), onPress: sheet.show }}
      empty={{ icon: 'calculator-outline', title: t('taxRates.empty') }}
      renderItem={({ id, name, rate, isDefault }) => (
        <ListRow
          title={name}
          value={t('taxRates.percent', { percent: decimal(rate) })}
          badge={isDefault ? <Badge tone="accent" label={t('taxRates.default')} /> : null}
          onPress={can('settings', 'edit') ? () => sheet.show(id) : undefined}
        />
      )}
    >
      {sheet.props.open ? <TaxRateSheet taxRate={shown} onClose={sheet.hide} /> : null}
    </ListScreen>
  );
}
