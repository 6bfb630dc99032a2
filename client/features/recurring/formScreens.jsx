import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isDeduction, pricingOptionsOf, usualPricing } from '#domain/pricing/index.js';
import { firstPeriodFrom, periodAfter } from '#domain/recurrence.js';
import { onlyFor, QueryScreen } from '@/components';
import { termsIn } from '@/features/currencies/terms';
import { useFormat, useMe } from '@/store';
import { termsOf } from '../documents/editor/DateFields';
import { savedLine } from '../documents/editor/lineValues';
import { useDocument } from '../documents/queries';
import { useSchedule } from './queries';
import { ScheduleForm } from './ScheduleForm';

const USUAL = { frequency: 'monthly', mode: 'draft', endDate: null, paymentTerms: null, servicePeriod: null };

const contentOf = ({ partyId, partyName, warehouseId, orderReference, deliveryAddress, notes }, lines) => ({
  ...{ partyId, partyName, warehouseId, orderReference, deliveryAddress, notes },
  lines: lines.map(savedLine),
});

// The invoice has billed its own period, so the schedule starts with a later one.
function valuesFromInvoice(invoice, today) {
  const rhythm = { ...USUAL, anchorDate: invoice.issueDate };
  const nextDate = firstPeriodFrom({ ...rhythm, nextDate: periodAfter(rhythm, invoice.issueDate) }, today);
  const lines = invoice.lines.filter((line) => !isDeduction(line));
  return {
    ...rhythm,
    ...pricingOptionsOf(invoice),
    ...contentOf(invoice, lines),
    nextDate,
    paymentTerms: termsOf(invoice),
    servicePeriod: invoice.serviceTo ? (invoice.serviceTo > invoice.issueDate ? 'ahead' : 'arrears') : null,
    documentId: invoice.id,
  };
}

// With `documentId`, it starts as a copy of that invoice.
function NewSchedule() {
  const { t } = useTranslation('recurring');
  const { documentId } = useLocalSearchParams();
  const [source, { today }, { workspace }] = [useDocument(documentId), useFormat(), useMe()];
  if (!documentId) {
    const blank = {
      ...USUAL,
      ...usualPricing(workspace, { type: 'salesInvoice' }),
      partyId: null,
      nextDate: today(),
      lines: [],
      notes: workspace.defaultNotes,
    };
    return <ScheduleForm initialValues={blank} draftKey="recurring:new" />;
  }
  return (
    <QueryScreen query={source} title={t('new')}>
      {(invoice) => (
        <ScheduleForm
          initialValues={{
            ...valuesFromInvoice(invoice, today()),
            ...termsIn(invoice.currency, workspace),
            taxRounding: workspace.taxRounding,
          }}
          draftKey={`recurring:from:${documentId}`}
        />
      )}
    </QueryScreen>
  );
}

function EditSchedule() {
  const { t } = useTranslation('recurring');
  const { workspace } = useMe();
  return (
    <QueryScreen query={useSchedule(useLocalSearchParams().id)} title={t('one')}>
      {(schedule) => (
        <ScheduleForm
          schedule={schedule}
          initialValues={{
            ...schedule,
            ...contentOf(schedule, schedule.lines),
            ...termsIn(schedule.currency, workspace),
          }}
          draftKey={`recurring:${schedule.id}`}
        />
      )}
    </QueryScreen>
  );
}

export const NewScheduleScreen = onlyFor('invoices', 'create', NewSchedule);
export const EditScheduleScreen = onlyFor('invoices', 'edit', EditSchedule);
