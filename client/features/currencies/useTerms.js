import { useReadForm } from '@/components';
import { useMe } from '@/store';
import { sameFigure, termsIn, withTerms } from './terms';

// Changes the currency or the rate of the document in the form, and its prices with them.
export function useTerms() {
  const [readForm, { workspace }] = [useReadForm(), useMe()];
  const currentCurrency = () => readForm().values.currency ?? workspace.currency;

  function change(terms) {
    const [{ values, setValue }, before] = [readForm(), currentCurrency()];
    const lines = values.lines.map((line) => withTerms(line, before, terms, workspace.currency));
    if (lines.some((line, at) => line !== values.lines[at])) setValue('lines', lines);
    if (values.discountAmount) setValue('discountAmount', sameFigure(values.discountAmount, before, terms.currency));
    setValue('currency', terms.currency);
    setValue('exchangeRate', terms.exchangeRate);
  }
  return {
    setRate: (exchangeRate) => change({ currency: currentCurrency(), exchangeRate }),
    setCurrency(wanted) {
      const currency = wanted ?? workspace.currency;
      if (currency !== currentCurrency()) change(termsIn(currency, workspace));
    },
  };
}
