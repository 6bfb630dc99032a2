import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatInstant, isTimeZone, todayIn } from '#domain/dates.js';
import { formatDecimal, formatMoney } from '#domain/money.js';
import { deviceRegion, deviceTimeZone } from '@/platform/device';
import { useMe } from './session';

const region = deviceRegion();
const zoneOfDevice = deviceTimeZone();
const orBlank = (format) => (value) => (value === null || value === undefined ? '' : format(value));

// Amounts in the workspace's currency and instants in its zone, spelt in the user's language and the device's region.
export function useFormat() {
  const { language } = useTranslation().i18n;
  const { currency = 'USD', timeZone: zone = zoneOfDevice } = useMe()?.workspace ?? {};
  return useMemo(() => {
    // An older Android throws on a newer name, such as Europe/Kyiv.
    const timeZone = isTimeZone(zone) ? zone : zoneOfDevice;
    const locale = region ? `${language}-${region}` : language;
    const clock = (instant) =>
      new Date(instant).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit', timeZone });
    return {
      locale,
      currency,
      timeZone,
      money: orBlank((minor) => formatMoney(minor, currency, locale)),
      decimal: orBlank((number) => formatDecimal(number, locale)),
      date: orBlank((date) => formatDate(date, locale)),
      instant: orBlank((instant) => formatInstant(instant, locale, timeZone)),
      time: orBlank(clock),
      dayOf: (instant) => todayIn(timeZone, instant),
      today: () => todayIn(timeZone, Date.now()),
    };
  }, [language, currency, zone]);
}
