import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatInstant, isTimeZone, todayIn } from '#domain/dates.js';
import { formatDecimal, formatMoney } from '#domain/money.js';
import { deviceRegion, deviceTimeZone } from '@/platform/device';
import { useShownCurrency } from './currency';
import { useMe } from './session';

const region = deviceRegion();
const zoneOfDevice = deviceTimeZone();
const orBlank = (format) => (value) => (value === null || value === undefined ? '' : format(value));

// Amounts and instants, spelt in the user's language and the device's region. Instants are in the workspace's zone.
// `money` is in the currency that it is given, or the `wanted` one, or the nearest InCurrency's, or else in `base`,
// the workspace's.
export function useFormat(wanted) {
  const { language } = useTranslation().i18n;
  const { currency: base = 'USD', timeZone: zone = zoneOfDevice } = useMe()?.workspace ?? {};
  const shown = useShownCurrency();
  const currency = wanted || shown || base;
  return useMemo(() => {
    // An older Android throws on a newer name, such as Europe/Kyiv.
    const timeZone = isTimeZone(zone) ? zone : zoneOfDevice;
    const locale = region ? `${language}-${region}` : language;
    const clock = (instant) =>
      new Date(instant).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit', timeZone });
    return {
      locale,
      currency,
      base,
      timeZone,
      money: (minor, own) => orBlank(() => formatMoney(minor, own ?? currency, locale))(minor),
      baseMoney: orBlank((minor) => formatMoney(minor, base, locale)),
      decimal: orBlank((number) => formatDecimal(number, locale)),
      date: orBlank((date) => formatDate(date, locale)),
      unbrokenDate: orBlank((date) => formatDate(date, locale).replaceAll(' ', '\u00a0')),
      instant: orBlank((instant) => formatInstant(instant, locale, timeZone)),
      time: orBlank(clock),
      dayOf: (instant) => todayIn(timeZone, instant),
      today: () => todayIn(timeZone, Date.now()),
    };
  }, [language, currency, base, zone]);
}
