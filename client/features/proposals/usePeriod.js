import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths } from '#domain/dates.js';
import { useFormat } from '@/store';

const MONTHS_BACK = { all: 0, year: 12, quarter: 3 };

// Answers the props of the pills that choose how far back a list goes, and the date that it then starts from.
export function usePeriod() {
  const { t } = useTranslation('proposals');
  const [{ today }, [value, onChange]] = [useFormat(), useState('all')];
  const options = Object.keys(MONTHS_BACK).map((name) => ({ value: name, label: t(`pipeline.period.${name}`) }));
  return {
    pills: { label: t('pipeline.period.label'), options, value, onChange },
    from: MONTHS_BACK[value] ? addMonths(today(), -MONTHS_BACK[value]) : '',
  };
}
