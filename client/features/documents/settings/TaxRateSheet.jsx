import { useTranslation } from 'react-i18next';
import { recoversTax, TAX_CATEGORIES, usualCategoryOf } from '#domain/pricing/index.js';
import { taxRateSchema } from '#domain/schemas/invoicingSettings.js';
import {
  Button,
  confirm,
  DecimalField,
  FormSheet,
  MoreOptions,
  SelectField,
  SwitchField,
  TextField,
  useForm,
} from '@/components';
import { useCan, useMe } from '@/store';
import { useDeleteTaxRate, useSaveTaxRate } from '../queries';

// Only a standard tax has a rate, so each of the two follows the other.
function TaxRateFields({ isRecoveredUsually }) {
  const { t } = useTranslation('documents');
  const { values, setValue } = useForm();
  function setRate(rate) {
    setValue('rate', rate);
    if (rate > 0 || (rate === 0 && values.category === 'standard')) setValue('category', usualCategoryOf(rate));
  }
  function setCategory(category) {
    setValue('category', category);
    setValue('rate', category === 'standard' ? values.rate || undefined : 0);
  }
  const isUnusual = values.category !== 'standard' || values.reason || values.recoverable !== isRecoveredUsually;
  return (
    <>
      <TextField name="name" label={t('name')} placeholder={t('taxRates.nameHint')} />
      <DecimalField name="rate" label={t('taxRates.rate')} suffix="%" onChange={setRate} />
      <SwitchField name="isDefault" label={t('taxRates.default')} help={t('taxRates.defaultHelp')} />
      <MoreOptions isUsed={Boolean(isUnusual)}>
        <SelectField
          name="category"
          label={t('taxRates.category')}
          options={TAX_CATEGORIES.map((value) => ({ value, label: t(`terms:taxCategory.${value}`) }))}
          onChange={setCategory}
        />
        <TextField name="reason" label={t('taxRates.reason')} help={t('taxRates.reasonHelp')} multiline rows={2} />
        {values.category === 'standard' ? (
          <SwitchField name="recoverable" label={t('taxRates.recoverable')} help={t('taxRates.recoverableHelp')} />
        ) : null}
      </MoreOptions>
    </>
  );
}

export function TaxRateSheet({ taxRate, onClose }) {
  const { t } = useTranslation('documents');
  const [can, saveRate, remove] = [useCan(), useSaveTaxRate(), useDeleteTaxRate()];
  const recoverable = recoversTax(useMe().workspace);
  async function askToDelete() {
    const question = {
      title: t('ask.delete.title', { number: taxRate.name }),
      message: t('taxRates.keptOnDocuments'),
      confirmLabel: t('delete'),
    };
    if (await confirm({ ...question, danger: true, onConfirm: () => remove.run(taxRate.id) })) onClose();
  }
  return (
    <FormSheet
      title={taxRate.id ? taxRate.name : t('taxRates.new')}
      schema={taxRateSchema}
      initialValues={{ category: 'standard', reason: '', recoverable, ...taxRate }}
      version={taxRate.version}
      onSubmit={(value) => saveRate.run({ ...value, id: taxRate.id })}
      onClose={onClose}
      footer={
        taxRate.id && can('settings', 'delete') ? (
          <Button writes variant="danger" title={t('delete')} onPress={askToDelete} />
        ) : null
      }
    >
      <TaxRateFields isRecoveredUsually={recoverable} />
    </FormSheet>
  );
}
