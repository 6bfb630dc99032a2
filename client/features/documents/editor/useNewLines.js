import { useTranslation } from 'react-i18next';
import { isDeduction, isHeading } from '#domain/pricing/index.js';
import { useReadForm } from '@/components';
import { convertedPrice } from '@/features/currencies/terms';
import { toast, useFormat } from '@/store';
import { useSavedTaxes } from '../taxes/savedTaxes';
import { linePriceOf } from './itemPrices';
import { usualTaxFor, withPartyTaxes } from './lineTaxes';
import { usePartyTaxIds } from './useLineTaxes';

// The details that a new line starts with: `freeLine()` and `itemLine(item)`.
export function useNewLines({ isPurchase }) {
  const { t } = useTranslation('documents');
  const [readForm, saved, partyTaxIds] = [useReadForm(), useSavedTaxes(), usePartyTaxIds()];
  const { money, baseMoney, currency, base } = useFormat();

  function taxFor(item) {
    const lineBefore = readForm().values.lines.findLast((line) => !isHeading(line) && !isDeduction(line));
    return withPartyTaxes(usualTaxFor(item, saved, lineBefore), partyTaxIds, saved);
  }

  function itemLine(item) {
    const listed = isPurchase ? { price: item.cost } : item;
    // A price with tax has no exact twin without it, so the first line decides for the document.
    if (listed.pricesIncludeTax && readForm().values.lines.every(isHeading))
      readForm().setValue('pricesIncludeTax', true);
    const tax = taxFor(item);
    const rates = { itemRate: (tax.usualTax ?? tax).taxRate, lineRate: tax.taxRate };
    const price = linePriceOf(listed, readForm().values, rates);
    if (listed.pricesIncludeTax && price.unitPrice !== listed.price) {
      toast(t('pricing.madeNet', { gross: baseMoney(listed.price), net: baseMoney(price.unitPrice) }));
    }
    const converted = convertedPrice(price.unitPrice, readForm().values, base);
    if (currency !== base && converted.unitPrice) {
      toast(t('currencies:converted', { from: baseMoney(price.unitPrice), to: money(converted.unitPrice) }));
    }
    return {
      itemId: item.id,
      description: item.name,
      unit: item.unit,
      ...tax,
      ...(currency === base && price),
      ...converted,
    };
  }
  return { freeLine: () => taxFor(), itemLine };
}
