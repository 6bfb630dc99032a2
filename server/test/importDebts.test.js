import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertReads, read } from './support/reading.js';

const OWED = { number: 'A1', party: 'Sample Ltd', issueDate: '2027-01-15', balance: 40000 };
const INVOICE_FILES = {
  Xero: [
    'ContactName,InvoiceNumber,Reference,InvoiceDate,DueDate,Total,InvoiceAmountPaid,InvoiceAmountDue,Quantity,LineAmount,Currency,Type,Status',
    `${'Sample Ltd,A1,r,15/01/2027,01/02/2027,500,100,400,1,250,USD,Sales invoice,Awaiting Payment\n'.repeat(2)}Ada,A2,,15/01/2027,,5,0,5,1,5,USD,Sales invoice,Draft`,
    { ...OWED, dueDate: '2027-02-01' },
  ],
  FreshBooks: [
    'Client Name,Invoice #,Date Issued,Invoice Status,Date Paid,Rate,Quantity,Line Total,Currency',
    `${'Sample Ltd,A1,2027-01-15,sent,,200,1,200,USD\n'.repeat(2)}Ada,A2,2027-01-15,paid,2027-01-16,1,1,1,USD`,
    OWED,
  ],
  QuickBooks: [
    'Open Invoices\n,Date,Transaction Type,Num,Terms,Due Date,Open Balance',
    'Sample Ltd\n,01/15/2027,Invoice,A1,Net 30,02/14/2027,400.00\nTotal for Sample Ltd,,,,,,$400.00\nTOTAL,,,,,,$400.00',
    OWED,
  ],
  'Invoice Ninja': [
    'Client Name,Invoice Invoice Number,Invoice Amount,Invoice Balance,Invoice Date,Invoice Status',
    'Sample Ltd,A1,500,400,15/Jan/2027,Partial',
    OWED,
  ],
  'Invoice Ninja 4': [
    'Client,Invoice Number,Amount,Paid,Invoice Date,Item Quantity',
    'Sample Ltd,A1,$500.00,$100.00,2027-01-15,3\n'.repeat(2),
    OWED,
  ],
  Odoo: [
    'Number,Invoice Partner Display Name,Invoice/Bill Date,Total Signed,Amount Due Signed,Status',
    'A1,Sample Ltd,2027-01-15,500.0,400.0,Posted',
    OWED,
  ],
  ERPNext: ['ID,Customer Name,Date,Grand Total,Outstanding Amount', 'A1,Sample Ltd,15-01-2027,500,400', OWED],
  'a row id beside the number, and a debt given up': [
    'id,Invoice ID,Customer,Date,Amount Due,Status',
    '7,A1,Sample Ltd,2027-01-15,400,open\n8,A2,Ada,2027-01-15,1,uncollectible',
    OWED,
  ],
  'paid by its date alone': [
    'Invoice,Client,Date,Amount,Date paid',
    'A1,Sample Ltd,2027-01-15,400,\nA2,Ada,2027-01-15,1,2027-01-16',
    OWED,
  ],
  'QuickBooks Desktop': [
    ',,Type,Date,Num,Open Balance',
    'Sample Ltd\n,Kitchen\n,,Invoice,01/15/2027,A1,400.00\n,Total Kitchen,,,,400.00\nTotal Sample Ltd,,,,,400.00',
    OWED,
  ],
  'Xero’s ageing': [
    'Invoice Date,Invoice Number,Current,Total',
    'Sample Ltd\n15 Jan 2027,A1,400,400\nTotal Sample Ltd,,400,400\nTotal,,400,400\nPercentage of total,,100%,100%',
    OWED,
  ],
  'Wave’s ledger': [
    'Transaction Date,Account Name,Amount (One column),Customer,Invoice Number,Account Type',
    [
      '2027-01-20,Accounts Receivable,-100.00,Sample Ltd,A1,System Receivable Invoice',
      '2027-01-15,Sales,500.00,Sample Ltd,A1,Income',
      '2027-01-15,Accounts Receivable,500.00,Sample Ltd,A1,System Receivable Invoice',
    ].join('\n'),
    OWED,
  ],
  Stripe: [
    'Number,Customer,Customer Name,Amount Due,Amount Paid,Total,Date (UTC)',
    'A1,cus_0123456789abcd,Sample Ltd,500,100,500,2027-01-15 09:00',
    OWED,
  ],
  Dolibarr: [
    'Company name,Invoice id,Invoice ref.,Invoice date,Total (excl. tax),Total (inc. tax),Paid completely',
    'Sample Ltd,7,A1,2027-01-15,320,400,0\nAda,8,(PROV8),2027-01-15,1,1,0\nAda,9,A2,2027-01-15,1,1,1',
    OWED,
  ],
  'a day made and a day issued': [
    'CreatedDate,DocumentDate,DocumentNumber,Name,TotalAmount',
    '2027-01-02,2027-01-15,A1,Sample Ltd,400',
    OWED,
  ],
  'a code and an amount first due': [
    'Invoice,Customer,Name,Date,Amount Due,Paid,Balance',
    'A1,C001,Sample Ltd,2027-01-15,500,100,400',
    OWED,
  ],
  'no total': ['Invoice,Client,Date,Net Amount,Tax Amount', 'A1,Sample Ltd,2027-01-15,320,80', OWED],
  'the number under another heading': [
    'name,customer,posting_date,outstanding_amount',
    'ACC-SINV-2027-1,Sample Ltd,2027-01-15,400',
    { ...OWED, number: 'ACC-SINV-2027-1' },
  ],
  French: ['Facture;Client;Date;Montant;Payé', 'A1;Sample Ltd;15/01/2027;500,00;100,00', OWED],
  German: [
    'Rechnungsnr.;Kunde;Datum;Netto;Brutto;Bezahlt',
    'A1;Sample Ltd;15.01.27;336,13;400,00;nein\nA2;Ada;15.01.27;1;1;ja',
    OWED,
  ],
};

for (const [source, [headings, rows, ...expected]] of Object.entries(INVOICE_FILES)) {
  test(`invoices match by themselves: ${source}`, () => assertReads('invoices', [headings, rows], expected));
}

test('an invoice whose debt is not certain is a bad row', async () => {
  const { values, errors } = await read('invoices', [
    'No,Client,Date,Total,Status,Currency',
    '1,Ada,2027-01-01,5,Partial,',
    '2,Ada,2027-01-01,5,,£',
    '3,Ada,2027-01-01,-5,,',
    '4,Ada,2027-01-01,5,,',
    '4,Ada,2027-01-01,6,,',
  ]);
  assert.deepEqual([values, errors.map(({ row }) => row)], [[], [2, 3, 4, 5]]);
});

test('an amount that could mean two things is not guessed', async () => {
  const readWith = (headings, ...rows) =>
    read('invoices', [`No,Client,Date,${headings}`, ...rows.map((cells, n) => `${n},Ada,2027-01-01,${cells}`)]);
  assert.deepEqual((await readWith('Amount,VAT', '500,100')).missing, ['Still owed']);
  assert.deepEqual((await readWith('Total (excl. tax)', '500')).missing, ['Still owed']);
  assert.match((await readWith('Amount due,Paid', '500,100')).errors[0].message, /before or after payments/);
  assert.match((await readWith('Amount,Balance', '100,100', '50,150')).errors[0].message, /adds up the rows above/);
  const { values, notices } = await readWith('Total,Status', '1,Paid on 3 May', '2,Overdue by 3 days', '3,Done');
  assert.deepEqual(
    values.map(({ balance }) => balance),
    [200, 300],
  );
  assert.deepEqual(notices, [{ row: 4, message: 'The status “Done” is taken to mean unpaid.' }]);
});
