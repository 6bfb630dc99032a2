import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OTHER_MONEY } from '#domain/otherMoney.js';
import { otherMoneySchema } from '#domain/schemas/banking.js';
import { DateField, FormSheet, MoneyField, Notice, PickerField, SelectField, TextField } from '@/components';
import { useAccounts } from '@/features/banking/queries';
import { toast, useCan, useFormat } from '@/store';
import { useAddOtherMoney } from './queries';

export function OtherMoneySheet({ open, onClose }) {
  const { t } = useTranslation('otherMoney');
  const [can, { today }, add, accounts] = [useCan(), useFormat(), useAddOtherMoney(), useAccounts().items];
  const onlyAccount = accounts?.length === 1 ? accounts[0] : null;
  const kinds = Object.entries(OTHER_MONEY).map(([value, sign]) => ({
    value,
    label: t(`terms:ledger.${value}`),
    detail: t(sign > 0 ? 'terms:side.sales' : 'out'),
  }));
  function recordWages() {
    onClose();
    router.push('/expenses/new?categoryId=wages');
  }
  return (
    <FormSheet
      {...{ open, onClose }}
      title={t('new')}
      schema={otherMoneySchema}
      initialValues={{ kind: 'taxPaid', bankAccountId: onlyAccount?.id ?? null, date: today(), note: '' }}
      onSubmit={(entry) => add.run(entry).then(() => toast(t('saved')))}
    >
      <SelectField name="kind" label={t('kind')} options={kinds} />
      <MoneyField name="amount" label={t('payments:amount')} />
      <PickerField
        name="bankAccountId"
        label={t('payments:account')}
        useOptions={useAccounts}
        valueLabel={onlyAccount?.name}
      />
      <DateField name="date" label={t('payments:date')} />
      <TextField name="note" label={t('payments:note')} />
      <Notice
        message={t('costs')}
        action={can('purchases', 'create') && { label: t('recordWages'), onPress: recordWages }}
      />
    </FormSheet>
  );
}
