import { useTranslation } from 'react-i18next';
import { TAX_ROUNDINGS } from '#domain/pricing/index.js';
import { defaultTaxesSchema } from '#domain/schemas/invoicingSettings.js';
import { ChoiceField, FormSheet, MenuGroup, MenuRow, SwitchField, useSheet } from '@/components';
import { useMe } from '@/store';
import { useSaveDefaultTaxes, useSaveUsualPricing } from '../queries';
import { defaultsOf, idsOf, useSavedTaxes } from '../taxes/savedTaxes';
import { TaxIdsField } from '../taxes/TaxPicker';
import { useTaxNames } from '../useTaxNames';

// What a new document starts with.
export function TaxHabits() {
  const { t } = useTranslation('documents');
  const [saved, namesOf, { pricesIncludeTax, taxRounding }] = [useSavedTaxes(), useTaxNames(), useMe().workspace];
  const [defaultsSheet, pricesSheet] = [useSheet(), useSheet()];
  const [saveDefaults, savePricing] = [useSaveDefaultTaxes(), useSaveUsualPricing()];
  const defaults = defaultsOf(saved);
  const prices = [
    t(pricesIncludeTax ? 'pricing.includeTax' : 'pricing.excludeTax'),
    t(`pricing.rounded.${taxRounding}`),
  ];
  return (
    <>
      <MenuGroup>
        {saved.length > 1 ? (
          <MenuRow
            icon="star-outline"
            label={t('taxRates.defaults')}
            detail={namesOf(defaults) || t('none')}
            onPress={defaultsSheet.show}
          />
        ) : null}
        <MenuRow
          icon="pricetag-outline"
          label={t('pricing.title')}
          detail={prices.join(' · ')}
          onPress={pricesSheet.show}
        />
      </MenuGroup>
      <FormSheet
        {...defaultsSheet.props}
        title={t('taxRates.defaults')}
        schema={defaultTaxesSchema}
        initialValues={{ taxIds: idsOf(defaults) }}
        onSubmit={(value) => saveDefaults.run(value)}
      >
        <TaxIdsField help={t('taxRates.defaultHelp')} noneLabel={t('none')} />
      </FormSheet>
      <FormSheet
        {...pricesSheet.props}
        title={t('pricing.title')}
        initialValues={{ pricesIncludeTax, taxRounding }}
        onSubmit={(value) => savePricing.run(value)}
      >
        <SwitchField name="pricesIncludeTax" label={t('pricing.includeTax')} help={t('pricing.includeTaxHelp')} />
        <ChoiceField
          name="taxRounding"
          label={t('pricing.rounding')}
          help={t('pricing.roundingHelp')}
          options={TAX_ROUNDINGS.map((value) => ({ value, label: t(`pricing.round.${value}`) }))}
        />
      </FormSheet>
    </>
  );
}
