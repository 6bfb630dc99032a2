import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { ON_SQLITE_ONLY } from './support/databases.js';
import { workbookOf } from './support/imports.js';
import { startServer } from './support/server.js';
import { importStatement, linesOf, tryStatement } from './support/statements.js';

const server = await startServer({ now: '2027-03-31T12:00:00Z' });
const owner = await server.newOwner({ currency: 'EUR' });
let accounts = 0;
const newAccount = (details) => owner.post('/bank-accounts', { name: `Account ${(accounts += 1)}`, ...details });

const OFX = `OFXHEADER:100\nCHARSET:1252\n\n<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>EUR<BANKACCTFROM><ACCTID>4711</BANKACCTFROM>
<BANKTRANLIST><STMTTRN><TRNTYPE>CREDIT<DTPOSTED>20270315230000[-5:EST]<TRNAMT>1250,00<FITID><NAME>Größe & Söhne<MEMO>INV-0007
</STMTTRN><STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20270316<TRNAMT>-64.8<FITID><NAME><![CDATA[Fuel <24h>]]></NAME><MEMO></STMTTRN>
</BANKTRANLIST><LEDGERBAL><BALAMT>1285.20<DTASOF>20270316</LEDGERBAL></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>`;

const entry = (
  amount,
  way,
  day,
  details,
  status = 'BOOK',
) => `<Ntry><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>${way}</CdtDbtInd>
  <Sts><Cd>${status}</Cd></Sts><BookgDt><Dt>2027-03-${day}</Dt></BookgDt><NtryDtls><TxDtls>${details}</TxDtls></NtryDtls></Ntry>`;
const camt = (
  ...entries
) => `<?xml version="1.0"?><Document><BkToCstmrStmt><Stmt><Acct><Id><IBAN>DE02</IBAN></Id></Acct>
  <Bal><Tp><CdOrPrtry><Cd>CLBD</Cd></CdOrPrtry></Tp><Amt Ccy="EUR">1285.20</Amt><CdtDbtInd>CRDT</CdtDbtInd><Dt><Dt>2027-03-16</Dt></Dt></Bal>
  ${entries.join('')}</Stmt></BkToCstmrStmt></Document>`;
const SALE = entry(
  '1250',
  'CRDT',
  15,
  '<RltdPties><Dbtr><Pty><Nm>Gr&#246;ße &amp; Söhne</Nm></Pty></Dbtr></RltdPties><RmtInf><Ustrd>INV-0007</Ustrd></RmtInf>',
);
const FUEL = entry('64.800', 'DBIT', 16, '<AddtlTxInf>Fuel</AddtlTxInf>');

const mt940 = (account, ...rows) =>
  [':20:START', `:25:${account}`, ':28C:1', ':60F:C270314EUR100,', ...rows, ':62F:C270316EUR1285,20', '-', ''].join(
    '\r\n',
  );
const MT940 = mt940(
  '1000/4711',
  ':61:2703140315CR1250,NTRFNONREF',
  ':86:166?00GUTSCHRIFT?20SVWZ+Vielen Dank fuer INV-0?21007?32Größe & Sö\r\nhne',
  ':61:270316RC64,8NMSCNONREF',
  ':86:Fuel',
);

const rows = (...lines) => lines.join('\r\n');
// Each says the same: 1,250.00 came in on 15 March and 64.80 went out on the 16th. Those with a balance close at 1,285.20.
const WITH_BALANCE = {
  'OFX in SGML': iconv.encode(OFX, 'win1252'),
  'camt with a pending entry': camt(SALE, FUEL, entry('5', 'DBIT', 16, '', 'PDNG')),
  'camt in a ZIP whose files overlap': zipSync({ 'a.xml': strToU8(camt(SALE)), 'b.xml': strToU8(camt(SALE, FUEL)) }),
  'MT940 with a reversal': MT940,
  'German CSV with titles and balance rows': iconv.encode(
    rows(
      'Konto;DE02',
      'Kontostand vom 16.03.2027:;1.285,20 EUR',
      '',
      'Buchungstag;Auftraggeber/Empfänger;Verwendungszweck;Umsatz;S/H',
      '16.03.27;Fuel;;64,80;S',
      '15.03.27;Größe & Söhne;INV-0007;1.250,00;H',
      '14.03.27;;Anfangssaldo;100,00;H',
    ),
    'win1252',
  ),
  'debit and credit columns, newest first': rows(
    'Date,Details,Paid out,Paid in,Balance',
    '16 Mar 2027,Fuel,€64.80,,"1,285.20"',
    '15 Mar 2027,Größe & Söhne,,"€1,250.00","1,350.00"',
    ',INV-0007,,,',
    ',Total,64.80,"1,250.00",',
  ),
  'no headings': rows('15/03/2027,Größe & Söhne INV-0007,,1250.00,1350.00', '16/03/2027,Withdrawal,64.80,,1285.20'),
  'no headings, and the branch before each line': rows(
    '"Caisse du Port","012345","EOP","2027/03/15",00001,"Größe & Söhne INV-0007","","",1250.00,"",1350.00',
    '"Caisse du Port","012345","EOP","2027/03/16",00002,"Essence","",64.80,"","",1285.20',
  ),
  'a fee column and a pending row': rows(
    'Completed Date,Description,Amount,Fee,Currency,State,Balance',
    '2027-03-15 09:00:00,Größe & Söhne INV-0007,1250,0,EUR,COMPLETED,1350',
    '2027-03-16 10:00:00,Fuel,-64,0.8,EUR,COMPLETED,1285.2',
    ',Cafe,-3,0,EUR,PENDING,',
  ),
  'a workbook': workbookOf({
    Sheet: [
      ['Statement'],
      [],
      ['Date', 'Name', 'Reference', 'Amount', 'Balance'],
      [new Date('2027-03-15'), 'Größe & Söhne', 'INV-0007', 1250, 1350],
      [new Date('2027-03-16'), 'Fuel', null, -64.8, 1285.2],
    ],
  }),
};
const WITHOUT_BALANCE = {
  'a type for the sign, and stray quotation marks': rows(
    'Date,Description,Type,Amount',
    '2027-03-15,"Größe & Söhne "GS" INV-0007",Deposit,1250.00',
    '2027-03-16,Fuel,Payment,64.80',
  ),
  'a card’s credits written negative': rows(
    'Date,Description,Debit,Credit',
    '03/15/2027,Größe & Söhne INV-0007,,-1250.00',
    '03/16/2027,Fuel,64.80,',
  ),
  'marked amounts': rows(
    'Date;Description;Amount',
    '2027-03-15;Größe & Söhne INV-0007;1,250.00 CR',
    '2027-03-16;Fuel;64.80',
  ),
  'money out written negative': rows(
    'Date;Libellé;Débit;Crédit',
    '15/03/2027;Größe & Söhne INV-0007;;1 250,00',
    '16/03/2027;Fuel;-64,80;',
  ),
  'a card, whose signs are reversed': rows(
    'Date,Description,Amount',
    '03/15/2027,PAYMENT - THANK YOU Größe & Söhne INV-0007,-1250.00',
    '03/16/2027,Fuel,64.80',
  ),
};

for (const [name, file] of Object.entries({ ...WITH_BALANCE, ...WITHOUT_BALANCE })) {
  test(`reads ${name}, and adds nothing the second time`, ON_SQLITE_ONLY, async () => {
    const account = await newAccount({ openingBalance: 10_000 });
    const preview = await importStatement(owner, account, file, { dryRun: true });
    assert.deepEqual([preview.created, preview.errors, await linesOf(owner, account)], [2, [], []]);
    const { closing } = await importStatement(owner, account, file);
    const lines = await linesOf(owner, account);
    assert.deepEqual(
      lines.map(({ date, amount }) => `${date} ${amount}`),
      ['2027-03-15 125000', '2027-03-16 -6480'],
    );
    assert.match(`${lines[0].counterparty} ${lines[0].text}`, /Größe & Söhne.*INV-0007/);
    const compared = { date: '2027-03-16', bank: 128_520, ours: 10_000, difference: 118_520, waiting: 118_520 };
    assert.deepEqual(closing, name in WITH_BALANCE ? { ...compared, bookedLater: 0, setAside: 0 } : undefined);
    assert.equal((await importStatement(owner, account, file)).created, 0);
    assert.equal((await owner.get(`/bank-accounts/${account.id}`)).balance, 10_000, 'importing books nothing');
  });
}

test('the same days in another format add nothing, but another payer of the same amount is kept', async () => {
  const account = await newAccount();
  const counts = [];
  for (const file of [OFX, MT940, camt(SALE, FUEL), camt(SALE.replace('INV-0007', 'INV-0008'), SALE)])
    counts.push((await importStatement(owner, account, file)).created);
  assert.deepEqual(counts, [2, 0, 0, 1]);
});

test('two equal lines are two, and three when the bank sends a third; an import can be undone', async () => {
  const account = await newAccount();
  const fileOf = (count) => rows('Date,Amount,Text', ...Array(count).fill('2027-03-15,-2.50,Parking'));
  await importStatement(owner, account, fileOf(2));
  const { id, created, skipped } = await importStatement(owner, account, fileOf(3));
  assert.deepEqual([created, skipped, (await linesOf(owner, account)).length], [1, 2, 3]);
  await owner.post(`/bank-statements/${id}/undo`);
  assert.equal((await linesOf(owner, account)).length, 2);
});

test('a file with several accounts asks which, once', async () => {
  const [account, file] = [await newAccount(), MT940 + mt940('1000/9999', ':61:270316C1185,20NTRFNONREF')];
  const asked = await importStatement(owner, account, file);
  assert.deepEqual(
    [asked.created, asked.questions[0].name, asked.accounts.map(({ count }) => count)],
    [0, 'account', [2, 1]],
  );
  assert.equal((await importStatement(owner, account, file, { account: '1000/9999' })).created, 1);
  const again = await importStatement(owner, account, file);
  assert.deepEqual([again.account, again.skipped, again.questions], ['1000/9999', 1, []]);
});

test('dates that could be two wait for an answer, and a bad row is named', ON_SQLITE_ONLY, async () => {
  const [account, file] = [
    await newAccount(),
    rows('Date,Amount', '02/03/2027,5.00', '03/03/2027,6.00', '03/03/2027,lots'),
  ];
  const asked = await importStatement(owner, account, file);
  assert.deepEqual([asked.created, asked.questions[0].name], [0, 'dateOrder']);
  const { created, errors } = await importStatement(owner, account, file, { dateOrder: 'dayFirst' });
  assert.deepEqual(
    [created, errors.map(({ row }) => row), (await linesOf(owner, account))[0].date],
    [2, [4], '2027-03-02'],
  );
});

test('what cannot be read is refused with its cause', ON_SQLITE_ONLY, async () => {
  const account = await newAccount();
  const withEntity = camt(SALE.replace('INV-0007', '&a;')).replace('?>', '?><!DOCTYPE Document [<!ENTITY a "text">]>');
  const refused = [
    ['otherCurrency', OFX.replace('EUR', 'USD')],
    ['otherCurrency', rows('Date,Amount (GBP)', '2027-03-15,5.00')],
    ['xmlEntities', withEntity],
    ['brokenXml', camt(SALE, FUEL).slice(0, -60)],
    ['cutShort', OFX.slice(0, -150)],
    ['badEntry', OFX.replace('-64.8', 'unknown')],
    ['notAStatement', '%PDF-1.7'],
    ['missingColumns', rows('Name,Email', 'Sample,sample@example.com')],
  ];
  for (const [code, file] of refused) {
    const { status, body } = await tryStatement(owner, account, file);
    assert.deepEqual([status, body.error?.code], [400, code]);
  }
  assert.deepEqual(await linesOf(owner, account), []);
});
