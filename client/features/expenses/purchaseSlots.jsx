import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isIssued } from '#domain/documents.js';
import { filingSchema } from '#domain/schemas/expenses.js';
import { Button, Card, confirm, FormSheet, KeyValue, Section, useSheet } from '@/components';
import { useDateQuestions } from '@/features/dates/useDateQuestions';
import { useWayOn } from '@/features/periods/useWayOn';
import { useCan } from '@/store';
import { CategoryField } from './CategoryField';
import { PassOnField } from './fields';
import { useChangeFiling, useFiling, useVoidExpense } from './queries';

export function FilingSection({ document }) {
  const { t } = useTranslation('expenses');
  const [can, sheet, change] = [useCan(), useSheet(), useChangeFiling()];
  const filing = useFiling(document.type === 'purchaseInvoice' ? document.id : null).data;
  if (!filing) return null;
  const { categoryId, categoryName, clientId, clientName, isPassedOn, invoiceId, invoiceNumber } = filing;
  const mayChange = isIssued(document) && can('purchases', 'edit');
  return (
    <Section
      title={t('filing')}
      action={mayChange ? <Button small writes variant="link" title={t('change')} onPress={sheet.show} /> : null}
    >
      <Card className="py-1">
        <KeyValue label={t('category')} value={categoryName} />
        <KeyValue label={t(isPassedOn ? 'passOn.done' : 'passOn.to')} value={clientName} />
        {invoiceId ? (
          <KeyValue
            label={t('terms:type.salesInvoice')}
            value={invoiceNumber ?? t('terms:status.draft')}
            tone="accent"
            href={`/documents/${invoiceId}`}
          />
        ) : null}
      </Card>
      <FormSheet
        {...sheet.props}
        title={t('filing')}
        schema={filingSchema}
        initialValues={{ categoryId, clientId, clientName }}
        onSubmit={(changes) => change.run(document.id, changes)}
      >
        <CategoryField valueLabel={categoryName} />
        {isPassedOn ? null : <PassOnField />}
      </FormSheet>
    </Section>
  );
}

export function useExpenseActions({ document }) {
  const { t } = useTranslation('expenses');
  const [can, voidExpense, { earlierMonthNotice }] = [useCan(), useVoidExpense(), useDateQuestions()];
  const askToVoid = () =>
    confirm({
      title: t('void.title', { number: document.number }),
      message: [t('void.help'), earlierMonthNotice(document)].filter(Boolean).join('\n\n'),
      confirmLabel: t('void.action'),
      danger: true,
      onConfirm: () => voidExpense.run(document.id),
    });
  const { isClosedOn, offer } = useWayOn();
  const returnInstead = async () => (await offer(document.type)) && router.push(`/documents/${document.id}/return`);
  const onPress = isClosedOn(document.issueDate) && can('purchases', 'create') ? returnInstead : askToVoid;
  const isVoidable = document.isExpense && document.paidAmount > 0 && can('purchases', 'delete');
  const action = { icon: 'ban-outline', label: t('void.action'), danger: true, writes: true, onPress };
  return { actions: [isVoidable && action] };
}
