import { useTranslation } from 'react-i18next';
import { sumOf } from '#domain/money.js';
import { explanationSchema } from '#domain/schemas/bankLines.js';
import { FormSheet, Notice, QueryState, useForm } from '@/components';
import { useFormat } from '@/store';
import { useRecordedNear } from './queries';
import { Ticks } from './Ticks';
import { useWording } from './useWording';

// A provider's payments may come to more than the line. The difference is its fee.
const isPayout = (line, ticked) =>
  line.amount > 0 &&
  ticked.length > 0 &&
  ticked.every(({ provider }) => provider) &&
  sumOf(ticked, 'amount') >= line.amount;

function Movements({ line, movements }) {
  const { t } = useTranslation('statements');
  const [{ values, setValue }, { money, date }, { titleOf }] = [useForm(), useFormat(), useWording()];
  if (movements.length === 0) return <Notice message={t('recorded.none')} />;
  const tickedOf = (ids) => movements.filter(({ id }) => ids.includes(id));
  const ticked = tickedOf(values.movementIds);
  const gap = sumOf(ticked, 'amount') - line.amount;
  const rows = movements.map((it) => ({
    id: it.id,
    title: titleOf({ ...it, kind: 'recorded' }),
    subtitle: date(it.date),
    amount: it.amount,
  }));
  const verdict = gap === 0 ? 'recorded.addsUp' : values.kind === 'payout' ? 'effect.fee' : 'recorded.gap';
  return (
    <>
      <Notice
        tone={verdict === 'recorded.gap' ? 'neutral' : 'good'}
        message={t(verdict, { amount: money(Math.abs(gap)) })}
      />
      <Ticks
        name="movementIds"
        rows={rows}
        onTicked={(ids) => setValue('kind', isPayout(line, tickedOf(ids)) ? 'payout' : 'recorded')}
      />
    </>
  );
}

function Fields({ line }) {
  return (
    <QueryState query={useRecordedNear(line.id)} rows={3}>
      {({ movements }) => <Movements line={line} movements={movements} />}
    </QueryState>
  );
}

export function RecordedSheet({ line, onExplain, ...sheet }) {
  const { t } = useTranslation('statements');
  return (
    <FormSheet
      {...sheet}
      title={t('way.recorded')}
      submitLabel={t('confirm')}
      schema={explanationSchema}
      initialValues={{ lineId: line.id, kind: 'recorded', movementIds: [] }}
      onSubmit={onExplain}
    >
      <Fields line={line} />
    </FormSheet>
  );
}
