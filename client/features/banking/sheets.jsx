import { useTranslation } from 'react-i18next';
import { bankAccountSchema, bankTransferSchema } from '#domain/schemas/banking.js';
import { DateField, FormSheet, MoneyField, PickerField, TextField } from '@/components';
import { toast, useFormat } from '@/store';
import { useAccounts, useAddTransfer, useSaveAccount } from './queries';

export function AccountSheet({ account, name = '', onSaved, ...sheet }) {
  const { t } = useTranslation('banking');
  const save = useSaveAccount();
  async function submit(value) {
    const saved = await save.run({ ...value, id: account?.id });
    onSaved?.(saved);
  }
  return (
    <FormSheet
      {...sheet}
      title={t(account ? 'editAccount' : 'newAccount')}
      schema={bankAccountSchema}
      initialValues={{ name: account?.name ?? name, openingBalance: account?.openingBalance ?? 0 }}
      version={account?.version}
      onSubmit={submit}
    >
      <TextField name="name" label={t('name')} />
      <MoneyField signed emptyValue={0} name="openingBalance" label={t('openingBalance')} help={t('openingHelp')} />
    </FormSheet>
  );
}

const renderAdd = ({ text, onClose, onCreated }) => <AccountSheet name={text} onClose={onClose} onSaved={onCreated} />;

export function TransferSheet({ from, ...sheet }) {
  const { t } = useTranslation('banking');
  const [{ money, today }, add] = [useFormat(), useAddTransfer()];
  const picker = {
    useOptions: useAccounts,
    describe: ({ name, balance }) => ({ label: name, value: money(balance) }),
    addLabel: t('newAccount'),
    renderAdd,
  };
  return (
    <FormSheet
      {...sheet}
      title={t('newTransfer')}
      schema={bankTransferSchema}
      initialValues={{ fromAccountId: from?.id ?? null, toAccountId: null, date: today(), note: '' }}
      onSubmit={(transfer) => add.run(transfer).then(() => toast(t('saved')))}
    >
      <PickerField {...picker} name="fromAccountId" label={t('from')} valueLabel={from?.name} />
      <PickerField {...picker} name="toAccountId" label={t('to')} />
      <MoneyField name="amount" label={t('payments:amount')} />
      <DateField name="date" label={t('payments:date')} />
      <TextField name="note" label={t('payments:note')} />
    </FormSheet>
  );
}
