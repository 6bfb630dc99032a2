import { useTranslation } from 'react-i18next';
import get from 'lodash/get';
import { Pills, useForm } from '@/components';
import { useFormat } from '@/store';
import { useTaxRates } from '../queries';

export const useDefaultTaxRate = () => useTaxRates().items?.find(({ isDefault }) => isDefault)?.rate;

// The saved rates, as shortcuts for the percentage field called `name`.
export function TaxRatePills({ name }) {
  const { t } = useTranslation('documents');
  const [current, setValue] = useForm(({ values, setValue }) => [get(values, name), setValue]);
  const { decimal } = useFormat();
  const rates = useTaxRates().items ?? [];
  if (rates.length === 0) return null;
  return (
    <Pills
      wrap
      label={t('taxRates.title')}
      options={rates.map((it) => ({
        value: it.id,
        label: t('taxRates.option', { name: it.name, percent: decimal(it.rate) }),
      }))}
      value={rates.find(({ rate }) => rate === current)?.id}
      onChange={(id) => setValue(name, rates.find((it) => it.id === id).rate)}
    />
  );
}
