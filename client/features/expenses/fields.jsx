import { useTranslation } from 'react-i18next';
import { priceDocument, rateOf } from '#domain/pricing/index.js';
import { DecimalField, NamedPickerField, useForm } from '@/components';
import { useParties } from '@/features/documents/queries';
import { idsOf, meantBy, useSavedTaxes, withIds } from '@/features/documents/taxes/savedTaxes';
import { TaxPills } from '@/features/documents/taxes/TaxPicker';
import { useFormat } from '@/store';

const useCustomers = ({ q }) => useParties({ q, kind: 'customer' });
const useSuppliers = ({ q }) => useParties({ q, kind: q ? '' : 'supplier' });

export function SupplierField() {
  const { t } = useTranslation('expenses');
  return <NamedPickerField name="partyId" label={t('supplier')} useOptions={useSuppliers} noneLabel={t('none')} />;
}

export function PassOnField(props) {
  const { t } = useTranslation('expenses');
  const texts = { label: t('passOn.to'), help: t('passOn.help'), noneLabel: t('passOn.nobody') };
  return <NamedPickerField name="clientId" useOptions={useCustomers} {...texts} {...props} />;
}

// The tax that the typed total includes: saved taxes, or a bare rate.
export function IncludedTaxField() {
  const { t } = useTranslation('expenses');
  const [saved, { money }, { values, setValue }] = [useSavedTaxes(), useFormat(), useForm()];
  const taxes = withIds(saved, values.taxIds);
  const rate = taxes.length ? rateOf(taxes) : values.taxRate;
  function choose(chosen, bareRate) {
    setValue('taxIds', idsOf(chosen));
    setValue('taxRate', chosen.length ? 0 : bareRate);
  }
  const line = { qty: 1, unitPrice: values.total, taxRate: rate, taxes: taxes.length ? taxes : undefined };
  const tax = values.total > 0 && rate > 0 && priceDocument([line], { pricesIncludeTax: true }).taxTotal;
  return (
    <>
      <DecimalField
        name="taxRate"
        label={t('tax')}
        suffix="%"
        emptyValue={0}
        help={tax ? t('taxIncluded', { amount: money(tax) }) : undefined}
        value={rate}
        onChange={(typed) => choose(meantBy(saved, typed), typed)}
      />
      <TaxPills value={taxes} noneLabel={t('noTax')} onChange={(chosen) => choose(chosen, 0)} />
    </>
  );
}
