import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCalendarDate } from '#domain/dates.js';
import { isUnpaid } from '#domain/documents.js';
import { monthlyInstalments } from '#domain/instalments.js';
import { instalmentsSchema } from '#domain/schemas/instalments.js';
import { Button, DateField, FieldError, FormSheet, MoneyField, Pills, Text, useForm, useSheet } from '@/components';
import { useCan, useFormat } from '@/store';
import { useSplit } from './queries';

const COUNTS = [2, 3, 4, 6, 12].map((value) => ({ value, label: String(value) }));

function Plan({ balance, firstDate }) {
  const { t } = useTranslation('delivery');
  const [{ money }, { values, setValue }] = [useFormat(), useForm()];
  const { instalments } = values;
  const start = isCalendarDate(instalments[0].dueDate) ? instalments[0].dueDate : firstDate;
  return (
    <>
      <Text>{t('split.help', { balance: money(balance) })}</Text>
      <Pills
        wrap
        label={t('split.count')}
        options={COUNTS}
        value={instalments.length}
        onChange={(count) => setValue('instalments', monthlyInstalments(balance, count, start))}
      />
      {instalments.map((_, index) => (
        <View key={`${index} ${instalments.length}`} className="flex-row flex-wrap gap-3">
          <DateField
            name={`instalments[${index}].dueDate`}
            label={t('split.date', { place: index + 1 })}
            className="min-w-40 flex-1"
          />
          <MoneyField
            name={`instalments[${index}].amount`}
            label={t('split.amount', { place: index + 1 })}
            className="min-w-32 flex-1"
          />
        </View>
      ))}
      <FieldError name="instalments" />
    </>
  );
}

function SplitSheet({ invoice, ...sheet }) {
  const { t } = useTranslation('delivery');
  const [split, { today }] = [useSplit(invoice.id), useFormat()];
  const firstDate = [invoice.dueDate, today()].sort()[1];
  const planned = (invoice.instalments ?? [])
    .filter(({ open }) => open > 0)
    .map(({ dueDate, open }) => ({ dueDate, amount: open }));
  const remove = () => split.run({ instalments: [] }).then(sheet.onClose);
  return (
    <FormSheet
      {...sheet}
      title={t('terms:instalment.title')}
      schema={instalmentsSchema}
      initialValues={{ instalments: planned.length ? planned : monthlyInstalments(invoice.balance, 3, firstDate) }}
      version={invoice.version}
      onSubmit={(plan) => split.run(plan)}
      footer={planned.length ? <Button writes variant="link" title={t('split.remove')} onPress={remove} /> : null}
    >
      <Plan balance={invoice.balance} firstDate={firstDate} />
    </FormSheet>
  );
}

export function useSplitAction({ document }) {
  const { t } = useTranslation('delivery');
  const [can, sheet] = [useCan(), useSheet()];
  if (document.type !== 'salesInvoice' || !isUnpaid(document) || !can('invoices', 'edit')) return { actions: [] };
  const label = t(document.instalments?.length ? 'split.change' : 'split.start');
  return {
    actions: [{ icon: 'layers-outline', label, writes: true, onPress: sheet.show }],
    sheets: sheet.props.open ? <SplitSheet {...sheet.props} invoice={document} /> : null,
  };
}
