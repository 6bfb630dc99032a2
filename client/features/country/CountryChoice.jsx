import { useTranslation } from 'react-i18next';
import { COUNTRIES, lacksRegion, presetOf, regionsOf } from '#domain/countries/presets.js';
import { formatPercent } from '#domain/money.js';
import { ChoiceField, Notice, SelectField, useForm } from '@/components';
import { CountryField } from '@/features/parties/PartyFields';

// A form's `validate`. Neither answer has a default, as a wrong one would put the wrong tax on every invoice.
export const unansweredIn = (values, t) => ({
  region: lacksRegion(values) && t('validation:required'),
  taxRegistered: values.country && values.taxRegistered === undefined && t('validation:required'),
});

function Outcome({ values }) {
  const { t, i18n } = useTranslation('country');
  if (!values.country || values.taxRegistered === undefined || lacksRegion(values)) return null;
  const usual = presetOf(values).taxes.filter(({ isDefault, rate }) => isDefault && rate);
  const taxes = usual.map(({ name, rate }) => `${name} ${formatPercent(rate, i18n.language)}`).join(' + ');
  const charging = values.taxRegistered ? (taxes ? 'outcome.taxes' : 'outcome.ownTaxes') : 'outcome.noTax';
  return (
    <Notice
      message={[t(charging, { taxes }), COUNTRIES[values.country] && t('outcome.rest')].filter(Boolean).join(' ')}
    />
  );
}

// The form holds `country`, `region`, `taxRegistered` and `defaultLanguage`.
export function CountryChoice({ onPick, ...props }) {
  const { t, i18n } = useTranslation('country');
  const { values, setValue } = useForm();
  const regions = regionsOf(values.country, i18n.language).map(({ code, name }) => ({ value: code, label: name }));
  function pick(country) {
    // A state that was typed before there was a country is still part of the address.
    if (country !== values.country && (values.country || regionsOf(country).length)) setValue('region', null);
    if (!country) setValue('taxRegistered', undefined);
    setValue('country', country);
    onPick?.(country);
  }
  const answers = [true, false].map((value) => ({ value, label: t(`registered.${value}`) }));
  return (
    <>
      <CountryField onChange={pick} {...props} />
      {regions.length ? <SelectField name="region" label={t('province')} options={regions} /> : null}
      {values.country ? (
        <ChoiceField
          name="taxRegistered"
          label={t('registered.question')}
          help={t('registered.help')}
          options={answers}
        />
      ) : null}
      <Outcome values={values} />
    </>
  );
}
