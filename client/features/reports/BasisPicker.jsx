import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BASES } from '#domain/reports.js';
import { SelectInput } from '@/components';
import { accountStorage } from '@/store';

const STORED_AS = 'reportBasis';

// A firm files on one basis, so the device remembers the choice.
export function useBasis() {
  const [value, setValue] = useState(() => accountStorage.get(STORED_AS) ?? BASES[0]);
  function onChange(basis) {
    accountStorage.set(STORED_AS, basis);
    setValue(basis);
  }
  return { value, onChange };
}

export function BasisPicker({ name, value, onChange }) {
  const { t } = useTranslation('reporting');
  const options = BASES.map((it) => ({ value: it, label: t(`basis.${it}`), detail: t(`basis.about.${it}`) }));
  return <SelectInput label={t('basis.label', { context: name })} {...{ options, value, onChange }} />;
}
