import { useTranslation } from 'react-i18next';
import { sideOf } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';
import { isDeduction } from '#domain/pricing/index.js';
import { Notice, useForm, useReadForm } from '@/components';
import { linePriceOf } from '@/features/documents/editor/itemPrices';
import { isUnusedSpare, newLine } from '@/features/documents/editor/lineValues';
import { useNewLines } from '@/features/documents/editor/useNewLines';
import { convertedPrice } from '@/features/currencies/terms';
import { useCan, useFormat } from '@/store';
import { CategoryField } from './CategoryField';
import { useExpensesToPassOn } from './queries';

const isPurchase = (document) => sideOf(document) === 'purchases';

export const categorySection = {
  Component: ({ document }) => (isPurchase(document) ? <CategoryField /> : null),
  initialValues: (document) => isPurchase(document) && { categoryId: document.categoryId ?? null },
  aboveLines: true,
};

function ExpensesToPassOn() {
  const { t } = useTranslation('expenses');
  const [readForm, { base, baseMoney }, { freeLine }] = [
    useReadForm(),
    useFormat(),
    useNewLines({ isPurchase: false }),
  ];
  const expenses = useExpensesToPassOn(useForm(({ values }) => values.partyId)).data?.items ?? [];
  const onInvoice = useForm(({ values }) => values.lines.flatMap(({ expenseId }) => expenseId ?? []));
  const waiting = expenses.filter(({ id }) => !onInvoice.includes(id));
  if (waiting.length === 0) return null;

  function add() {
    const [{ values, setValue }, tax] = [readForm(), freeLine()];
    const added = waiting.map(({ id, description, amount }) => {
      const { unitPrice } = linePriceOf({ price: amount }, values, { lineRate: tax.taxRate });
      return newLine({ ...tax, description, ...convertedPrice(unitPrice, values, base), expenseId: id });
    });
    setValue('lines', [
      ...values.lines.filter((it) => !isDeduction(it) && !isUnusedSpare(it)),
      ...added,
      ...values.lines.filter(isDeduction),
    ]);
  }
  return (
    <Notice
      icon="card-outline"
      message={t('passOn.waiting', { count: waiting.length, amount: baseMoney(sumOf(waiting, 'amount')) })}
      action={{ label: t('passOn.add'), onPress: add }}
    />
  );
}

function PassOnSection({ document }) {
  const can = useCan();
  return document.type === 'salesInvoice' && !document.isDeposit && can('invoices') ? <ExpensesToPassOn /> : null;
}

export const passOnSection = { Component: PassOnSection, aboveLines: true };
