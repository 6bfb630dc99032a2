import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COUNTRY_CODES } from '#domain/countries/codes.js';
import { addressText } from '#domain/countries/address.js';
import { countryName, namesOf } from '#domain/countries/names.js';
import { isUnknownIn, regionsOf } from '#domain/countries/presets.js';
import { NUMBER_FIELDS, numberLabelOf } from '#domain/letterhead.js';
import { memoize } from '#domain/memoize.js';
import { fold } from '#domain/text.js';
import { Fact, SelectField, TextField, useForm } from '@/components';
import { deviceRegion } from '@/platform/device';
import { useMe } from '@/store';

// The device's own country comes first.
const countryOptions = memoize((language) => {
  const options = COUNTRY_CODES.map((value) => ({
    value,
    label: countryName(value, language),
    keywords: namesOf(value, language).join(' '),
  }));
  const home = deviceRegion();
  const keyOf = ({ value, label }) => (value === home ? '' : fold(label));
  return options.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
});

export function CountryField({ name = 'country', noneLabel, ...props }) {
  const { t, i18n } = useTranslation('country');
  const options = [...(noneLabel ? [{ value: null, label: noneLabel }] : []), ...countryOptions(i18n.language)];
  return <SelectField {...{ name, options }} icon="flag-outline" label={t('field.country')} {...props} />;
}

// Where the firm's taxes depend on its province, that is chosen with its country.
export function AddressFields({ ofFirm }) {
  const [{ t }, { workspace }] = [useTranslation('country'), useMe()];
  const hideRegion = ofFirm && regionsOf(workspace.country).length > 0;
  return (
    <>
      <TextField name="address" label={t('field.address')} placeholder={t('street')} multiline rows={2} />
      <View className="flex-row flex-wrap gap-3">
        <TextField name="postcode" kind="code" label={t('field.postcode')} className="min-w-28 flex-1" />
        <TextField name="city" label={t('field.city')} autoCapitalize="words" className="min-w-44 flex-[2]" />
      </View>
      {hideRegion ? null : <TextField name="region" label={t('field.region')} autoCapitalize="words" />}
    </>
  );
}

// Named as the firm's country names them. One that the party's country does not have shows only if it is filled in.
export function NumberFields({ fields = NUMBER_FIELDS }) {
  const { t } = useTranslation();
  const [{ workspace }, country] = [useMe(), useForm(({ values }) => values.country)];
  const shown = useForm(({ values, base }) =>
    fields.filter((name) => !isUnknownIn(country ?? workspace.country, name) || values[name] || base.values[name]),
  );
  return shown.map((name) => (
    <TextField key={name} name={name} kind="code" label={numberLabelOf(name, { country }, workspace, t)} />
  ));
}

export function AddressFact({ party }) {
  const { t, i18n } = useTranslation('country');
  const address = addressText(party, { home: useMe().workspace.country, language: i18n.language });
  return <Fact icon="location-outline" label={t('field.address')} value={address} />;
}

export function NumberFacts({ party }) {
  const [{ t }, { workspace }] = [useTranslation('country'), useMe()];
  const labelOf = (name) =>
    NUMBER_FIELDS.includes(name) ? numberLabelOf(name, party, workspace, t) : t(`field.${name}`);
  return [...NUMBER_FIELDS, 'buyerReference', 'electronicAddress'].map((name) => (
    <Fact key={name} icon="receipt-outline" label={labelOf(name)} value={party[name]} />
  ));
}
