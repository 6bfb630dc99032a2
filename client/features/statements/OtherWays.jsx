import { useTranslation } from 'react-i18next';
import { OTHER_MONEY } from '#domain/otherMoney.js';
import { ActionSheet, MenuGroup, MenuRow, PickerSheet, useSheet } from '@/components';
import { useAccounts } from '@/features/banking/queries';
import { useCan } from '@/store';
import { ExpenseSheet } from './ExpenseSheet';
import { InvoicesSheet } from './InvoicesSheet';
import { RecordedSheet } from './RecordedSheet';

// For a line whose suggestions are wrong, or that has none.
export function OtherWays({ line, onExplain }) {
  const { t } = useTranslation('statements');
  const can = useCan();
  const [invoices, expense, recorded, transfer, other] = [useSheet(), useSheet(), useSheet(), useSheet(), useSheet()];
  const isIn = line.amount > 0;
  const ways = [
    [!isIn && can('purchases', 'create') && can('purchases', 'edit'), 'expense', 'receipt-outline', expense],
    [can(isIn ? 'invoices' : 'purchases', 'edit'), isIn ? 'invoices' : 'bills', 'document-text-outline', invoices],
    [true, 'recorded', 'link-outline', recorded],
    [can('banking', 'create'), 'transfer', 'swap-horizontal-outline', transfer],
    [can('banking', 'create'), isIn ? 'otherIn' : 'otherOut', 'cash-outline', other],
  ].filter(([isAllowed]) => isAllowed);
  const otherKinds = Object.keys(OTHER_MONEY).filter((kind) => OTHER_MONEY[kind] === Math.sign(line.amount));
  function useOtherAccounts(filters) {
    const accounts = useAccounts(filters);
    return { ...accounts, items: accounts.items?.filter(({ id }) => id !== line.bankAccountId) };
  }
  return (
    <>
      <MenuGroup title={t(line.suggestions.length ? 'way.else' : 'way.title')}>
        {ways.map(([, name, icon, sheet]) => (
          <MenuRow key={name} writes icon={icon} label={t(`way.${name}`)} onPress={sheet.show} />
        ))}
        <MenuRow
          writes
          icon="archive-outline"
          label={t('way.setAside')}
          detail={t('effect.nothing')}
          onPress={() => onExplain({ kind: 'setAside' })}
        />
      </MenuGroup>
      <InvoicesSheet {...invoices.props} {...{ line, onExplain }} />
      {ways.some(([, name]) => name === 'expense') ? (
        <ExpenseSheet {...expense.props} {...{ line, onExplain }} />
      ) : null}
      <RecordedSheet {...recorded.props} {...{ line, onExplain }} />
      <PickerSheet
        {...transfer.props}
        title={t(isIn ? 'banking:from' : 'banking:to')}
        useOptions={useOtherAccounts}
        onPick={({ id }) => onExplain({ kind: 'transfer', accountId: id })}
      />
      <ActionSheet
        {...other.props}
        title={t(isIn ? 'way.otherIn' : 'way.otherOut')}
        actions={otherKinds.map((otherKind) => ({
          label: t(`terms:ledger.${otherKind}`),
          writes: true,
          onPress: () => onExplain({ kind: 'other', otherKind }),
        }))}
      />
    </>
  );
}
