import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFarFrom, rateText, toBase, usesCurrencies } from '#domain/exchange.js';
import {
  confirm,
  KeyValue,
  MoreOptions,
  RateInput,
  SelectField,
  Text,
  useAskFirst,
  useField,
  useForm,
} from '@/components';
import { currencyOptions } from '@/config/options';
import { InCurrency, useFormat, useMe } from '@/store';
import { useTerms } from './useTerms';

// Draws a form's fields in the currency that the form holds.
export const InFormCurrency = ({ children }) => (
  <InCurrency currency={useForm(({ values }) => values.currency)}>{children}</InCurrency>
);

function useCurrencyOptions() {
  const { locale } = useFormat();
  return useMemo(() => currencyOptions(locale), [locale]);
}

// Behind a link, until the firm has used another currency or the party lives abroad.
export function PartyCurrencyField() {
  const { t } = useTranslation('currencies');
  const [{ base }, all, { workspace }] = [useFormat(), useCurrencyOptions(), useMe()];
  const isForeign = useForm(({ values: { currency, country } }) =>
    Boolean(currency || (country && country !== workspace.country)),
  );
  const options = [{ value: null, label: t('own', { currency: base }) }, ...all];
  return (
    <MoreOptions isUsed={isForeign || usesCurrencies(workspace)} title={t('useAnother')}>
      <SelectField name="currency" icon="cash-outline" label={t('currency')} options={options} />
    </MoreOptions>
  );
}

function Rate({ savedRate, help }) {
  const { t } = useTranslation('currencies');
  const [{ currency, base, locale }, { workspace }, { setRate }] = [useFormat(), useMe(), useTerms()];
  const field = useField('exchangeRate');
  const last = workspace.exchangeRates?.[currency];
  const textOf = (exchangeRate) => rateText({ currency, exchangeRate }, base, locale);
  function askIfFar({ values: { exchangeRate } }) {
    if (exchangeRate === savedRate || !isFarFrom(exchangeRate, last)) return true;
    const message = t('far.message', { typed: textOf(exchangeRate), last: textOf(last) });
    return confirm({ title: t('far.title'), message, confirmLabel: t('far.confirm') });
  }
  useAskFirst(askIfFar, { early: true });
  const shared = { onChange: setRate, className: 'min-w-36 flex-1' };
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-3">
        <RateInput {...field} {...shared} label={t('oneOf', { currency })} suffix={base} />
        <RateInput inverse value={field.value} {...shared} label={t('oneOf', { currency: base })} suffix={currency} />
      </View>
      <Text variant="detail">{help ?? t(last && last === field.value ? 'lastRate' : 'typeRate')}</Text>
    </View>
  );
}

// A firm sees these once it, or the chosen party, has another currency. `savedRate` is not asked about again.
export function CurrencyFields({ isFixed, savedRate, help }) {
  const { t } = useTranslation('currencies');
  const [{ currency, base }, { workspace }, { setCurrency }] = [useFormat(), useMe(), useTerms()];
  const options = useCurrencyOptions();
  if (currency === base && !usesCurrencies(workspace)) return null;
  return (
    <>
      <SelectField
        name="currency"
        icon="cash-outline"
        label={t('currency')}
        value={currency}
        options={options}
        disabled={isFixed}
        onChange={setCurrency}
      />
      {currency === base ? null : <Rate {...{ savedRate, help }} />}
    </>
  );
}

// What a total in another currency is worth, below that total.
export function BaseTotal({ total, exchangeRate }) {
  const { t } = useTranslation('currencies');
  const { currency, base, baseMoney } = useFormat();
  if (currency === base || !(exchangeRate > 0) || !Number.isFinite(total)) return null;
  return (
    <KeyValue
      label={t('totalIn', { currency: base })}
      value={baseMoney(toBase(total, { currency, exchangeRate }, base))}
    />
  );
}
