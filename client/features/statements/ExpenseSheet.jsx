import { useTranslation } from 'react-i18next';
import { explanationSchema } from '#domain/schemas/bankLines.js';
import { FormSheet, MoreOptions, Notice, TextField, useForm } from '@/components';
import { useDateQuestions } from '@/features/dates/useDateQuestions';
import { CategoryField } from '@/features/expenses/CategoryField';
import { IncludedTaxField, SupplierField } from '@/features/expenses/fields';
import { useWayOn } from '@/features/periods/useWayOn';

function EarlierTax({ date }) {
  const [{ earlierMonthNotice }, { isClosedOn }] = [useDateQuestions(), useWayOn()];
  const hasTax = useForm(({ values }) => values.taxRate > 0 || values.taxIds.length > 0);
  const message = hasTax && !isClosedOn(date) && earlierMonthNotice({ type: 'purchaseInvoice', issueDate: date });
  return message ? <Notice tone="waiting" message={message} /> : null;
}

// A statement does not show a purchase's tax, so none is claimed until someone names it.
export function ExpenseSheet({ line, onExplain, ...sheet }) {
  const { t } = useTranslation('statements');
  return (
    <FormSheet
      {...sheet}
      title={t('way.expense')}
      submitLabel={t('confirm')}
      schema={explanationSchema}
      initialValues={{
        ...{ lineId: line.id, kind: 'expense', total: -line.amount, description: line.counterparty || line.text },
        ...{ categoryId: null, partyId: null, taxRate: 0, taxIds: [] },
      }}
      onSubmit={onExplain}
    >
      <CategoryField />
      <IncludedTaxField />
      <EarlierTax date={line.date} />
      <MoreOptions>
        <TextField name="description" label={t('expenses:description')} />
        <SupplierField />
      </MoreOptions>
    </FormSheet>
  );
}
