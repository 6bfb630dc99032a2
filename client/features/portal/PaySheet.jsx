import { useTranslation } from 'react-i18next';
import { amountDue } from '#domain/instalments.js';
import { isUnpaid } from '#domain/documents.js';
import { object, positiveAmount, text } from '#domain/schemas/fields.js';
import { ChoiceField, FormSheet, MoneyField, Notice, QueryState, Sheet } from '@/components';
import { Note } from '@/features/documents/Lines';
import { useMethodName } from '@/features/payments/rows';
import { openLink } from '@/platform/links';
import { useFormat } from '@/store';
import { useMyDocument, useMyDocumentAction } from './queries';

const paySchema = object({ provider: text().required(), amount: positiveAmount().required() });

export function PendingNotice({ invoice: { pendingAmount } }) {
  const { t } = useTranslation('portal');
  const { money } = useFormat();
  return pendingAmount ? <Notice tone="waiting" message={t('pay.pending', { amount: money(pendingAmount) })} /> : null;
}

export function Instructions({ invoice }) {
  const { t } = useTranslation('portal');
  const { paymentInstructions: how } = invoice;
  return <Note label={t('pay.instructions')} text={how && `${how}\n${t('pay.reference', invoice)}`} />;
}

function OnlinePayment({ invoice, ...sheet }) {
  const { t } = useTranslation('portal');
  const [{ money, today }, action, methodName] = [useFormat(), useMyDocumentAction(invoice.id), useMethodName()];
  const { providers, testProviders, payable } = invoice;
  const optionOf = (method) => ({
    value: method,
    label: methodName({ method, testMode: testProviders.includes(method) }, t(`pay.provider.${method}`)),
  });
  return (
    <FormSheet
      {...sheet}
      submitLabel={t('pay.submit')}
      schema={paySchema}
      initialValues={{ provider: providers[0], amount: Math.min(payable, amountDue(invoice, today())) }}
      onSubmit={async (choice) => openLink((await action.run('payment-link', choice)).url)}
    >
      <PendingNotice invoice={invoice} />
      <MoneyField name="amount" label={t('pay.amount')} help={t('pay.amountHelp', { amount: money(payable) })} />
      <ChoiceField name="provider" label={t('pay.with')} options={providers.map(optionOf)} />
      <Instructions invoice={invoice} />
    </FormSheet>
  );
}

// Where nothing can be paid online, it says how to pay instead.
export function PaySheet({ id, onClose }) {
  const { t } = useTranslation('portal');
  const query = useMyDocument(id);
  const sheet = { onClose, title: query.data ? t('pay.title', query.data) : t('pay.button') };
  if (query.data?.providers.length) return <OnlinePayment key={query.data.payable} invoice={query.data} {...sheet} />;
  return (
    <Sheet {...sheet}>
      <QueryState query={query} rows={2}>
        {(invoice) => (
          <>
            <PendingNotice invoice={invoice} />
            {isUnpaid(invoice) ? null : <Notice tone="good" message={t('pay.nothingDue')} />}
            {invoice.payable && !invoice.paymentInstructions ? (
              <Notice message={t('pay.askFirm', invoice.parties.firm)} />
            ) : null}
            {invoice.payable ? <Instructions invoice={invoice} /> : null}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
