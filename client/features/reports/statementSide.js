// The side whose statement this role would want for a party, or undefined when it may see neither.
export function statementSideOf({ kind }, can) {
  if (kind !== 'supplier' && can('invoices')) return 'sales';
  return kind !== 'customer' && can('purchases') ? 'purchases' : undefined;
}
