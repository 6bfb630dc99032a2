import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BUILT_IN_CATEGORIES, isOutsideTax } from '#domain/expenses.js';
import { expenseSchema } from '#domain/schemas/expenses.js';
import {
  DateField,
  Form,
  goBack,
  MoneyField,
  MoreOptions,
  onlyFor,
  QueryScreen,
  Screen,
  SelectField,
  SubmitButton,
  TextField,
  useAskFirst,
  useForm,
} from '@/components';
import { AttachmentField } from '@/features/attachments/AttachmentField';
import { useDateQuestions } from '@/features/dates/useDateQuestions';
import { useTaxRates } from '@/features/documents/queries';
import { defaultsOf, idsOf } from '@/features/documents/taxes/savedTaxes';
import { accountOptions } from '@/features/payments/fields';
import { usePaymentOptions } from '@/features/payments/queries';
import { toast, useFormat } from '@/store';
import { linkedMoney } from '@/features/documents/linkedMoney';
import { CategoryField } from './CategoryField';
import { IncludedTaxField, PassOnField, SupplierField } from './fields';
import { useAddExpense, useCategories } from './queries';

function ExpensePage({ bankAccounts }) {
  const { t } = useTranslation('expenses');
  const [{ values, setValue }, [isUploading, setUploading]] = [useForm(), useState(false)];
  const { askIssueDate } = useDateQuestions();
  useAskFirst(async (form) => {
    const date = await askIssueDate({ type: 'purchaseInvoice', issueDate: form.values.date });
    if (date) setValue('date', date);
    return date !== null;
  });
  function dropTaxIfNone(category) {
    if (!isOutsideTax(category?.id)) return;
    setValue('taxIds', []);
    setValue('taxRate', 0);
  }
  return (
    <Screen title={t('new')} back="/expenses" footer={<SubmitButton title={t('saveExpense')} disabled={isUploading} />}>
      <MoneyField name="total" label={t('total')} autoFocus />
      <CategoryField onPick={dropTaxIfNone} />
      <TextField name="description" label={t('description')} />
      {bankAccounts.length ? (
        <SelectField
          name="bankAccountId"
          label={t('paidFrom')}
          options={accountOptions(bankAccounts, t('noAccount'))}
        />
      ) : null}
      <AttachmentField label={t('receipt')} onBusy={setUploading} />
      <DateField name="date" label={t('payments:date')} />
      <IncludedTaxField />
      <MoreOptions title={t('more')} isUsed={Boolean(values.partyId || values.clientId)}>
        <SupplierField />
        <PassOnField />
      </MoreOptions>
    </Screen>
  );
}

function ExpenseForm({ options, savedTaxes }) {
  const { t } = useTranslation('expenses');
  const [{ today, money }, add, categories] = [useFormat(), useAddExpense(), useCategories().items];
  const { categoryId: linked, description = '', ...params } = useLocalSearchParams();
  const categoryId = BUILT_IN_CATEGORIES.includes(linked) ? linked : null;
  const usualTaxes = isOutsideTax(categoryId) ? [] : defaultsOf(savedTaxes).filter((tax) => tax.recoverable);

  // The category is description enough.
  const prepare = (values) => ({
    ...values,
    description: values.description.trim() || categories?.find(({ id }) => id === values.categoryId)?.name,
  });
  async function submit(expense) {
    toast(t('done', { amount: money((await add.run(expense)).total) }));
    goBack('/expenses');
  }
  return (
    <Form
      schema={expenseSchema}
      prepare={prepare}
      initialValues={{
        ...{ categoryId, description, date: today(), taxRate: 0, taxIds: idsOf(usualTaxes) },
        ...{ bankAccountId: options.usualAccounts.bank, attachmentUrl: null, partyId: null, clientId: null },
        ...linkedMoney(params, 'total'),
      }}
      draftKey={`expense:${categoryId ?? 'new'}${params.amount ?? ''}`}
      clockFields={['date']}
      onSubmit={submit}
    >
      <ExpensePage bankAccounts={options.bankAccounts} />
    </Form>
  );
}

export const NewExpenseScreen = onlyFor('purchases', 'create', function NewExpense() {
  const { t } = useTranslation('expenses');
  const [options, taxes] = [usePaymentOptions(), useTaxRates()];
  return (
    <QueryScreen query={taxes.items ? options : taxes} title={t('new')} back="/expenses">
      {(data) => <ExpenseForm options={data} savedTaxes={taxes.items} />}
    </QueryScreen>
  );
});
