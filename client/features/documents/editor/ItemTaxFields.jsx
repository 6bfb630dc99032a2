import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rateOf } from '#domain/pricing/index.js';
import { DecimalField, MoreOptions, SwitchField, useForm } from '@/components';
import { useMe } from '@/store';
import { idsOf, meantBy, useSavedTaxes, withIds } from '../taxes/savedTaxes';
import { CombineTaxes, TaxPills } from '../taxes/TaxPicker';

// An item names its taxes, has a bare rate, or with neither takes the default. The child stands beside the rate.
export function ItemTaxFields({ children }) {
  const { t } = useTranslation('documents');
  const [saved, { workspace }] = [useSavedTaxes(), useMe()];
  const [taxIds, taxRate, includesTax, setValue] = useForm(({ values, setValue }) => [
    values.taxIds,
    values.taxRate,
    values.pricesIncludeTax ?? workspace.pricesIncludeTax,
    setValue,
  ]);
  function choose(taxes, bareRate) {
    setValue('taxIds', idsOf(taxes));
    setValue('taxRate', taxes.length ? null : bareRate);
  }
  const choice = { value: withIds(saved, taxIds), onChange: (taxes) => choose(taxes, null) };
  return (
    <>
      <View className="flex-row gap-3">
        {children}
        <DecimalField
          name="taxRate"
          label={t('line.tax')}
          suffix="%"
          placeholder={t('inventory:defaultRate')}
          emptyValue={null}
          value={choice.value.length ? rateOf(choice.value) : taxRate}
          onChange={(rate) => choose(meantBy(saved, rate), rate)}
          className="flex-1"
        />
      </View>
      <TaxPills {...choice} />
      <MoreOptions isUsed={includesTax || workspace.pricesIncludeTax}>
        <SwitchField name="pricesIncludeTax" label={t('pricing.itemIncludesTax')} value={includesTax} />
        <CombineTaxes {...choice} />
      </MoreOptions>
    </>
  );
}
