import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '@/components';

// A statement has a section for each of its `currencies`.
export function CurrencyTabs({ statement, onChange }) {
  const { t } = useTranslation('currencies');
  if (!(statement?.currencies?.length > 1)) return null;
  const options = statement.currencies.map((value) => ({ value, label: value }));
  return <SegmentedTabs label={t('currency')} options={options} value={statement.currency} onChange={onChange} />;
}
