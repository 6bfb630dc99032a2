import { useTranslation } from 'react-i18next';
import { useFormat } from '@/store';

// Spells a list of taxes: "GST 5% + QST 9.975%".
export function useTaxNames() {
  const { t } = useTranslation('documents');
  const { decimal } = useFormat();
  const nameOf = ({ name, rate }) => t(name ? 'taxRates.option' : 'taxAt', { name, percent: decimal(rate) });
  return (taxes) => taxes.map(nameOf).join(' + ');
}
