import { useTranslation } from 'react-i18next';
import { sumOf } from '#domain/money.js';
import { explanationSchema } from '#domain/schemas/bankLines.js';
import { FormSheet, MoneyField, Notice, QueryState, useForm } from '@/components';
import { useFormat } from '@/store';
import { useRecordedNear } from './queries';
import { Ticks } from './Ticks';
import { useWording } from './useWording';

const hasForeign = (ticked) => ticked.some(({ isForeign }) => isForeign);

// A provider's payments may come to more than the line, by its fee. In another currency its rate counts too.
const isPayout = (line, ticked) =>
  line.amount > 0 &&
  ticked.length > 0 &&
  ticked.every(({ provider }) => provider) &&
  (sumOf(ticked, 'amount') >= line.amount || hasForeign(ticked));

function Verdict({ gap, isOfPayout, fee }) {
  const [{ t }, { money }] = [useTranslation('statements'), useFormat()];
  if (!isOfPayout && gap !== 0)
    return <Notice tone="neutral" message={t('recorded.gap', { amount: money(Math.abs(gap)) })} />;
  const gain = fee - gap;
  const effects = [
    fee > 0 && t('effect.fee', { amount: money(fee) }),
    gain !== 0 && t(gain > 0 ? 'effect.gain' : 'effect.loss', { amount: money(Math.abs(gain)) }),
  ].filter(Boolean);
  return <Notice tone="good" message={effects.join(' · ') || t('recorded.addsUp')} />;
}

function Movements({ line, movements }) {
  const { t } = useTranslation('statements');
  const [{ values, setValue }, { date }, { titleOf }] = [useForm(), useFormat(), useWording()];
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
  const isOfPayout = values.kind === 'payout';
  const asksFee = isOfPayout && hasForeign(ticked);
  const fee = (asksFee ? values.fee : null) ?? Math.max(0, gap);
  return (
    <>
      <Verdict {...{ gap, isOfPayout, fee }} />
      {asksFee ? (
        <MoneyField name="fee" label={t('recorded.fee')} help={t('recorded.feeHelp')} emptyValue={null} />
      ) : null}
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
      initialValues={{ lineId: line.id, kind: 'recorded', movementIds: [], fee: null }}
      onSubmit={onExplain}
    >
      <Fields line={line} />
    </FormSheet>
  );
}
