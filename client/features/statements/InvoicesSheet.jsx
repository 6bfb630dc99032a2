import { useTranslation } from 'react-i18next';
import { sumOf } from '#domain/money.js';
import { explanationSchema } from '#domain/schemas/bankLines.js';
import { isAboutWorth } from '#domain/exchange.js';
import { FormSheet, MoneyField, NamedPickerField, Notice, QueryState, useForm } from '@/components';
import { useParties } from '@/features/documents/queries';
import { useDueText } from '@/features/documents/useDueText';
import { useUnpaidInvoices } from '@/features/payments/queries';
import { useCan, useFormat } from '@/store';
import { Ticks } from './Ticks';

const useAnyParty = ({ q }) => useParties({ q });

function Invoices({ line, invoices }) {
  const { t } = useTranslation('statements');
  const [{ values }, { money, base }, can] = [useForm(), useFormat(), useCan()];
  const dueText = useDueText();
  const ticked = invoices.filter(({ id }) => values.documentIds.includes(id));
  const [cash, worth] = [Math.abs(line.amount + (values.fee ?? 0)), sumOf(ticked, 'baseBalance')];
  const other = ticked.find(({ currency }) => currency !== base)?.currency;
  const rest = other && isAboutWorth(cash, worth) ? 0 : cash - worth;
  const rows = invoices.map(({ id, number, dueDate, duePart, balance, currency }) => ({
    ...{ id, title: number, amount: balance, currency },
    subtitle: dueText({ dueDate, duePart, currency }),
  }));
  const effect = rest === 0 ? 'effect.settled' : rest > 0 ? 'effect.credit' : 'effect.staysDue';
  return (
    <>
      <Ticks name="documentIds" rows={rows} />
      {ticked.length && can('purchases', 'create') ? <MoneyField name="fee" label={t('fee')} emptyValue={0} /> : null}
      {other ? (
        <MoneyField
          name="settles"
          currency={other}
          label={t('currencies:settles')}
          help={t('currencies:settlesHelp')}
          emptyValue={null}
        />
      ) : null}
      {other && values.settles ? null : (
        <Notice tone={rest === 0 ? 'good' : 'neutral'} message={t(effect, { amount: money(Math.abs(rest)) })} />
      )}
    </>
  );
}

function Fields({ line }) {
  const { t } = useTranslation('payments');
  const [{ values, setValue }, side] = [useForm(), line.amount > 0 ? 'sales' : 'purchases'];
  const invoices = useUnpaidInvoices(values.partyId, side);
  return (
    <>
      <NamedPickerField
        name="partyId"
        label={t(`party.${side}`)}
        useOptions={useAnyParty}
        onPick={() => setValue('documentIds', [])}
      />
      {values.partyId ? (
        <QueryState query={invoices} rows={2}>
          {({ items }) => <Invoices line={line} invoices={items} />}
        </QueryState>
      ) : null}
    </>
  );
}

export function InvoicesSheet({ line, onExplain, ...sheet }) {
  const { t } = useTranslation('statements');
  return (
    <FormSheet
      {...sheet}
      title={t(line.amount > 0 ? 'way.invoices' : 'way.bills')}
      submitLabel={t('confirm')}
      schema={explanationSchema}
      validate={({ partyId }) => (partyId ? {} : { partyId: t('validation:required') })}
      prepare={(values) => ({ ...values, fee: values.documentIds.length ? values.fee : 0 })}
      initialValues={{ lineId: line.id, kind: 'invoices', partyId: null, documentIds: [], fee: 0, keepRest: true }}
      onSubmit={onExplain}
    >
      <Fields line={line} />
    </FormSheet>
  );
}
