import { useTranslation } from 'react-i18next';
import { depositAskedFor } from '#domain/pricing/index.js';
import { depositSchema } from '#domain/schemas/proposals.js';
import { ChoiceField, DecimalField, FormSheet, KeyValue, MoneyField, Notice, useForm } from '@/components';
import { useFormat } from '@/store';

const USUAL_PERCENT = 30;

function Share({ proposal, unbilled }) {
  const { t } = useTranslation('proposals');
  const [{ values }, { money }] = [useForm(), useFormat()];
  const options = ['percent', 'amount'].map((value) => ({ value, label: t(`deposit.by.${value}`) }));
  const billed = proposal.total - unbilled;
  const comesTo = values.percent ? money(depositAskedFor({ ...proposal, depositPercent: values.percent })) : undefined;
  return (
    <>
      {billed > 0 ? <Notice tone="waiting" message={t('deposit.already', { amount: money(billed) })} /> : null}
      <KeyValue label={t('deposit.unbilled')} value={money(unbilled)} />
      <ChoiceField name="by" label={t('deposit.by.label')} hideLabel options={options} />
      {values.by === 'percent' ? (
        <DecimalField key="percent" name="percent" label={t('deposit.percent')} suffix="%" help={comesTo} />
      ) : (
        <MoneyField key="amount" name="amount" label={t('deposit.amount')} />
      )}
    </>
  );
}

export function DepositSheet({ proposal, unbilled, ...sheet }) {
  const { t } = useTranslation('proposals');
  return (
    <FormSheet
      title={t('deposit.title')}
      submitLabel={t('deposit.submit')}
      schema={depositSchema}
      initialValues={{ by: 'percent', percent: USUAL_PERCENT }}
      prepare={(values) => ({ [values.by]: values[values.by] })}
      validate={(values) => (values[values.by] === undefined ? { [values.by]: t('validation:required') } : {})}
      {...sheet}
    >
      <Share proposal={proposal} unbilled={unbilled} />
    </FormSheet>
  );
}
