import { useTranslation } from 'react-i18next';
import { KeyValue } from '@/components';
import { useFormat } from '@/store';
import { useSavedTaxes, withIds } from '../documents/taxes/savedTaxes';
import { useTaxNames } from '../documents/useTaxNames';

export function ItemTax({ item: { taxIds, taxRate, pricesIncludeTax } }) {
  const { t } = useTranslation('documents');
  const [saved, namesOf, { decimal }] = [useSavedTaxes(), useTaxNames(), useFormat()];
  const bare = taxRate === null ? t('inventory:defaultRate') : t('taxRates.percent', { percent: decimal(taxRate) });
  return (
    <KeyValue
      label={t(pricesIncludeTax ? 'pricing.taxInPrice' : 'line.tax')}
      value={taxIds?.length ? namesOf(withIds(saved, taxIds)) : bare}
    />
  );
}
