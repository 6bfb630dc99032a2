// Money that moves a bank balance and is no part of profit, with the way that each kind moves it.
// Each is named under `ledger` in the `terms` strings.
export const OTHER_MONEY = {
  taxPaid: -1,
  drawings: -1,
  loanRepaid: -1,
  otherOut: -1,
  loanReceived: 1,
  ownerDeposit: 1,
  taxRefund: 1,
  otherIn: 1,
};

export const signedAmountOf = ({ kind, amount }) => OTHER_MONEY[kind] * amount;
