// The books as plain arithmetic, sharing no code with the server. Each action answers false when it must be refused.
// Quantities and tax rates are whole numbers and nothing is negative, so integer sums are exact.

const sum = (list, valueOf) => list.reduce((total, entry) => total + valueOf(entry), 0);
const hundredths = (value) => Math.floor((value + 50) / 100);
const netOf = (line, qty) => hundredths(qty * line.unitPrice * (100 - line.discount));
const grossOf = (line, qty) => netOf(line, qty) + hundredths(netOf(line, qty) * line.taxRate);

export const totalOf = (invoice) => sum(invoice.lines, (line) => grossOf(line, line.qty));
export const paidOf = (invoice) => sum(invoice.payments, (payment) => payment.amount);
export const balanceOf = (invoice) =>
  invoice.state === 'void'
    ? 0
    : totalOf(invoice) - paidOf(invoice) - invoice.writtenOff - sum(invoice.returns, (it) => it.credited);

export function statusOf(invoice) {
  if (invoice.state !== 'issued') return invoice.state;
  if (balanceOf(invoice) === 0) return 'paid';
  return paidOf(invoice) > 0 ? 'partiallyPaid' : 'sent';
}

export const newInvoice = (details) => ({ state: 'draft', payments: [], returns: [], writtenOff: 0, ...details });

const returnedOf = (invoice, index) => sum(invoice.returns, (it) => (it.index === index ? it.qty : 0));

// Credit notes fill the invoice in turn, whenever it has room. Only the rest is credit.
function refill(invoice) {
  for (const it of invoice.returns) it.credited += Math.min(it.total - it.credited, balanceOf(invoice));
  return true;
}

export const actions = {
  edit: (invoice, { lines }) => invoice.state === 'draft' && Object.assign(invoice, { lines }),
  send: (invoice) => invoice.state === 'draft' && Object.assign(invoice, { state: 'issued' }),
  pay: (invoice, payment) =>
    invoice.state === 'issued' && payment.amount <= balanceOf(invoice) && invoice.payments.push(payment),
  reverse: (invoice) => invoice.payments.pop() && refill(invoice),
  giveBack(invoice, { index, qty }) {
    const [line, before] = [invoice.lines[index], returnedOf(invoice, index)];
    if (invoice.state !== 'issued' || before + qty > line.qty) return false;
    const earlier = invoice.returns.filter((it) => it.index === index);
    const net = netOf(line, before + qty) - sum(earlier, (it) => it.net);
    const total = grossOf(line, before + qty) - sum(earlier, (it) => it.total);
    if (total > balanceOf(invoice) && invoice.writtenOff > 0) return false;
    return invoice.returns.push({ index, qty, net, total, credited: Math.min(total, balanceOf(invoice)) });
  },
  voidReturn: (invoice) => invoice.returns.pop() && refill(invoice),
  writeOff: (invoice) =>
    invoice.state === 'issued' && balanceOf(invoice) > 0 && (invoice.writtenOff += balanceOf(invoice)),
  undoWriteOff: (invoice) => invoice.writtenOff > 0 && Object.assign(invoice, { writtenOff: 0 }) && refill(invoice),
  cancel(invoice) {
    const isSettled = invoice.payments.length || invoice.returns.length || invoice.writtenOff;
    return invoice.state !== 'void' && !isSettled && Object.assign(invoice, { state: 'void' });
  },
};

// The figures of whichever invoices are given, such as one side's or one party's.
export function figuresOf(invoices) {
  const issued = invoices.filter(({ state }) => state === 'issued');
  const returns = issued.flatMap((invoice) => invoice.returns);
  const unitsOf = (invoice, item) =>
    sum([...invoice.lines.entries()], ([index, line]) =>
      line.item === item ? line.qty - returnedOf(invoice, index) : 0,
    );
  return {
    net:
      sum(
        issued.flatMap(({ lines }) => lines),
        (line) => netOf(line, line.qty),
      ) - sum(returns, (it) => it.net),
    owed: sum(issued, balanceOf),
    cash: sum(issued, paidOf),
    credit: sum(returns, (it) => it.total - it.credited),
    units: (item) => sum(issued, (invoice) => unitsOf(invoice, item)),
  };
}
