import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { readImport } from '#server/controllers/imports/reading/read.js';
import { workbookOf } from './support/imports.js';

async function read(kind, content, options, currency = 'USD') {
  const bytes = Buffer.from(Array.isArray(content) ? content.join('\r\n') : content);
  const prefixes = { salesInvoice: 'INV-', purchaseInvoice: 'BILL-' };
  const { batches, layout } = await readImport({
    bytes,
    kind,
    language: 'en',
    currency,
    options: { ...options, prefixes },
  });
  const [records, errors, skips] = [batches.records, batches.errors, batches.skips].map((it) =>
    it.flatMap((batch) => JSON.parse(batch)),
  );
  return { ...layout, values: records.map(({ values }) => values), errors, skips };
}

// Each expected record names only the fields that it is about.
async function assertReads(kind, content, expected, options) {
  const { values, errors } = await read(kind, content, options);
  const named = values.map((it, at) =>
    Object.fromEntries(Object.keys(expected[at] ?? it).map((key) => [key, it[key]])),
  );
  assert.deepEqual([named, errors], [expected, []]);
}

const column = (kind, headings, rowOf, field) => async (cells, options) => {
  const { values, errors, questions } = await read(kind, [headings, ...cells.map(rowOf)], options);
  return [...values.map((it) => it[field]), ...errors.map(() => 'bad'), ...questions.map(({ name }) => name)];
};
const prices = column('items', 'Name;Price', (cell, n) => `Part ${n};${cell}`, 'price');
const dates = column('invoices', 'No;Client;Date;Total', (cell, n) => `${n};Ada;${cell};1`, 'issueDate');

test('a short file reads alike in each of Excel’s encodings and delimiters', async () => {
  for (const [encoding, addBOM] of [['cp1252'], ['utf8'], ['utf8', true], ['utf16le', true], ['utf16be', true]]) {
    for (const delimiter of ';,\t') {
      for (const name of ['Größe & Söhne', 'Muñoz', 'Crème brûlée à 5 €']) {
        const file = iconv.encode(`Name${delimiter}Phone\r\n${name}${delimiter}1\r\n`, encoding, { addBOM });
        await assertReads('clients', file, [{ name, phone: '1' }]);
      }
    }
  }
});

test('other code pages are read, and short Western files are not taken for them', async () => {
  const fileOf = (name, encoding) => iconv.encode(`Customer name,Email\r\n${name},a@example.com`, encoding);
  for (const [name, encoding, currency] of [
    ['Michał Wałęsa', 'cp1250', 'PLN'],
    ['Иван Петров', 'cp1251', 'UAH'],
    ['Νίκος Παπαδόπουλος', 'cp1253', 'EUR'],
    ['Işık Yılmaz', 'cp1254', 'TRY'],
    ['株式会社やまだ', 'shift_jis', 'USD'],
    ['北京测试有限公司', 'gbk', 'USD'],
  ]) {
    assert.equal((await read('clients', fileOf(name, encoding), {}, currency)).values[0].name, name);
  }
  for (const name of ['José', 'Müller', 'Tomás', 'Prêt à porter', 'Nº 1ª', 'Søren Ærø', 'João Conceição', '£5 m²']) {
    await assertReads('clients', fileOf(name, 'cp1252'), [{ name }]);
  }
});

test('tax is taken out of a price that includes it, so that an invoice does not add it twice', async () => {
  const gross = ['Artikel;Preis (brutto);MwSt.', 'A;11,90;19 %', 'B;9,99;7 %', 'C;5,00;'];
  await assertReads('items', gross, [{ price: 1000, taxRate: 19 }, { price: 934 }, { price: 500 }]);
  await assertReads('items', ['Artikel;Preis Großhandel;MwSt.', 'A;11,90;19'], [{ price: 1190 }]);
});

test('titles, empty rows, repeated headings and totals are passed over, and rows keep their numbers', async () => {
  const file = [
    'Preisliste',
    'Stand: Januar, 2027',
    '',
    'Artikel;Preis',
    'A;1,5',
    ';',
    'Artikel;Preis',
    'B;x',
    'C;2,25',
    'Summe;3,75',
  ];
  const { values, errors } = await read('items', file);
  assert.deepEqual(
    values.map(({ price }) => price),
    [150, 225],
  );
  assert.deepEqual(errors, [{ row: 8, message: 'Preis: “x” is not a number.' }]);
  assert.match((await read('items', ['Name,Price', 'A,1,50'])).errors[0].message, /more cells/);
});

test('a column’s values decide its decimal mark, and we ask where they cannot', async () => {
  assert.deepEqual(await prices(['1.234', '14,90 $', '1 200,-', 'USD 3']), [123400, 1490, 120000, 300]);
  assert.deepEqual(
    await prices(['$1,234', '0.5', "1'000.10", '1,00,000', '1E+3']),
    [123400, 50, 100010, 10000000, 100000],
  );
  assert.deepEqual(await prices(['19.989999999999998', '1.250', '19.9899997711182']), [1999, 125, 1999]);
  assert.deepEqual(await prices(['1.250', '7']), [700, 'bad', 'decimalMark']);
  assert.deepEqual(await prices(['1.250'], { decimalMark: 'comma' }), [125000]);
  assert.deepEqual(await prices(['1.250'], { decimalMark: 'point' }), [125]);
  assert.deepEqual(await prices(['$5', '£5', '0.125', '-1', '(2)', '1 0', '5-7']), [500, ...Array(6).fill('bad')]);
});

test('a column’s dates decide its order, and we ask where they cannot', async () => {
  assert.deepEqual(await dates(['03/04/2027', '13/04/27']), ['2027-04-03', '2027-04-13']);
  assert.deepEqual(await dates(['03/04/2027', '4/13/2027 2:30 PM']), ['2027-03-04', '2027-04-13']);
  assert.deepEqual(await dates(['03/04/2027']), ['bad', 'dateOrder']);
  assert.deepEqual(await dates(['03/04/2027'], { dateOrder: 'monthFirst' }), ['2027-03-04']);
  assert.deepEqual(await dates(['30/02/2027', 'soon']), ['bad', 'bad']);
  const spellings = [
    '03.04.2027',
    '2027-04-03T23:30:00Z',
    '20270403',
    '46480',
    'April 3rd, 2027',
    '03-Apr-27',
    '3 de abril de 2027',
    'sam. 3 avr. 2027',
  ];
  assert.deepEqual(await dates(spellings), Array(spellings.length).fill('2027-04-03'));
});

test('a workbook’s best sheet is read, with its dates, percentages and float noise', async () => {
  const workbook = workbookOf({
    Notes: [['Read me']],
    Parts: [['Parts'], [], [null, 'SKU', 'Name', 'Price', 'VAT'], [null, 1001, 'Größe & Söhne', 0.1 + 0.2, 0.19]],
    Owed: [
      ['Number', 'Client', 'Date', 'Total'],
      [7, 'Ada', new Date('2027-04-03'), 1.234],
    ],
  });
  await assertReads('items', workbook, [{ sku: '1001', name: 'Größe & Söhne', price: 30, taxRate: 19 }]);
  await assertReads('invoices', workbook, [{ number: '7', issueDate: '2027-04-03', balance: 123 }]);
  assert.equal((await read('items', workbook)).headerRow, 3);
  const failed = await read(
    'items',
    workbookOf({
      Sheet: [
        ['Name', 'Price'],
        ['Valve', '#DIV/0!'],
      ],
    }),
  );
  assert.deepEqual(failed.errors, [{ row: 2, message: 'Price: “#DIV/0!” is not a number.' }]);
  assert.deepEqual((await read('items', workbook, { sheet: 'Notes' })).missing, ['Name']);
});

const ADA = [{ name: 'Ada Sample', jobTitle: '' }];
const FIRM = { name: 'Sample Ltd', email: 'a@example.com', phone: '555 0100' };
const PERSON = { ...FIRM, name: 'Ada Sample', company: 'Sample Ltd' };
const CLIENT_FILES = {
  Wave: [
    'customer_name,email,contact_first_name,contact_last_name,phone,country,address_line_1,city,postal_code/zip_code,shipping_address,ship-to_city',
    'Sample Ltd,a@example.com,Ada,Sample,555 0100,Germany,Weg 1,Berlin,12163,False,Bonn',
    { ...FIRM, contacts: ADA, address: 'Weg 1\n12163 Berlin\nGermany' },
  ],
  FreshBooks: [
    'Organization,First Name,Last Name,Email,Phone,Street,City,Province/State,Country,Postal Code,Notes',
    'Sample Ltd,Ada,Sample,a@example.com,555 0100,1 Road,Austin,TX,,78701,Hi',
    { ...FIRM, contacts: ADA, address: '1 Road\nAustin, TX 78701', notes: 'Hi' },
  ],
  Zoho: [
    'Created Time,Display Name,Company Name,First Name,Last Name,Phone,EmailID,MobilePhone,Payment Terms,Contact Type',
    "2026-01-01,Sample Ltd,Sample Ltd,Ada,Sample,,a@example.com,'+1 555,15,vendor",
    { ...FIRM, phone: '+1 555', paymentTerms: 15, kind: 'supplier' },
  ],
  Xero: [
    '*ContactName,AccountNumber,EmailAddress,FirstName,LastName,POAddressLine1,POCity,SAAddressLine1,PhoneNumber,TaxNumber',
    'Sample Ltd,9,a@example.com,Ada,Sample,Box 1,Leeds,2 Road,555 0100,GB1',
    { ...FIRM, contacts: ADA, address: 'Box 1\nLeeds', taxNumber: 'GB1' },
  ],
  QuickBooks: [
    'Sample Works\nCustomer Contact List\n\n,Customer,Phone Numbers,Email,Full Name,Billing Address',
    ',Sample Ltd,Phone: 555 0100 Fax: 1,"a@example.com, b@example.com",Ada Sample,1 Road\nTOTAL\n\n"Monday, Jan 4, 2027 09:00 AM"',
    { ...FIRM, contacts: ADA, notes: 'b@example.com' },
  ],
  Google: [
    'First Name,Middle Name,Last Name,Organization Name,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value',
    'Ada,,Sample,Sample Ltd,VIP ::: * myContacts,Work,a@example.com,Mobile,555 0100 ::: 555 0101',
    { ...PERSON, tags: ['VIP'] },
  ],
  Outlook: [
    'Title,First Name,Last Name,Company,Business Street,Business Country/Region,Home Street,Home City,Business Phone,Mobile Phone,E-mail Address,E-mail Type',
    'Ms,Ada,Sample,Sample Ltd,,UK,1 Road,Leeds,,555 0100,a@example.com,SMTP',
    { ...PERSON, address: '1 Road\nLeeds' },
  ],
  'Invoice Ninja': [
    'Client Name,Client Number,Client Phone,Client Street,Client VAT Number,Contact First Name,Contact Last Name,Contact Email',
    'Sample Ltd,1,555 0100,1 Road,GB1,Ada,Sample,a@example.com',
    { ...FIRM, contacts: ADA, address: '1 Road', taxNumber: 'GB1' },
  ],
  French: ['Nom;Prénom;Société;Courriel;Tél.', 'Sample;Ada;Sample Ltd;a@example.com;555 0100', PERSON],
  Spanish: [
    'Nombre;Apellidos;Empresa;Correo electrónico;Teléfono',
    'Ada;Sample;Sample Ltd;a@example.com;555 0100',
    PERSON,
  ],
  German: [
    'Kd.-Nr.;Firma;Ansprechpartner;Strasse;Hausnr.;PLZ;Ort;E-Mail;Telefon;USt-IdNr.',
    '1;Sample Ltd;Ada Sample;Weg;1;01067;Dresden;a@example.com;555 0100;DE1',
    { ...FIRM, contacts: ADA, address: 'Weg 1\n01067 Dresden', taxNumber: 'DE1' },
  ],
};

const ITEM_FILES = {
  Shopify: [
    'Handle,Title,Type,Option1 Value,Variant SKU,Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src,Cost per item',
    'tee,Tee,Shirts,S,T-S,4,20.00,25.00,a.jpg,8\ntee,,,L,T-L,0,22.00,,,\ntee,,,,,,,,b.jpg,\nmug,Mug,,Default Title,,1,9,,,',
    { name: 'Tee – S', sku: 'T-S', stock: 4, price: 2000, cost: 800 },
    { name: 'Tee – L', price: 2200 },
    { name: 'Mug' },
  ],
  Square: [
    'Token,Item Name,Variation Name,SKU,Description,Price,Current Quantity Shop,New Quantity Shop,Current Quantity Van',
    'x,Candle,Regular,C,Soy,variable,2,,3',
    { name: 'Candle', price: 0, stock: 5 },
  ],
  WooCommerce: [
    'ID,Type,SKU,Name,Tax status,In stock?,Stock,Low stock amount,Sale price,Regular price',
    '1,variable,H,Hoodie,taxable,1,,,,\n2,variation,H-R,Hoodie - Red,taxable,1,,2,40,45',
    { sku: 'H-R', price: 4500, stock: 0, reorderLevel: 2 },
  ],
  Xero: [
    '*ItemCode,ItemName,Quantity,PurchasesUnitPrice,SalesDescription,SalesUnitPrice,SalesTaxRate',
    'V,Valve,3.0000,1.3333,Brass,2.5000,20% (VAT on Income)',
    { sku: 'V', name: 'Valve', stock: 3, cost: 133, price: 250, taxRate: 20 },
  ],
  QuickBooks: [
    'Product/Service Name,Type,SKU,Sales Price / Rate,Purchase Cost,Quantity On Hand,Reorder Point,Quantity as-of Date',
    'Design,Service,,"1,200",,,,',
    { name: 'Design', kind: 'service', price: 120000 },
  ],
  French: [
    'Réf.;Désignation;Prix TTC;Prix de vente HT (€);TVA;Qté en stock',
    'V;Vanne;1,20;1,00;5,5 %;1 200',
    { sku: 'V', price: 100, taxRate: 5.5, stock: 1200 },
  ],
  Spanish: [
    'Código;Descripción;Precio;Existencias',
    'V;Válvula;2,50;1.200',
    { name: 'Válvula', price: 250, stock: 1200 },
  ],
};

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
  German: [
    'Rechnungsnr.;Kunde;Datum;Netto;Brutto;Bezahlt',
    'A1;Sample Ltd;15.01.27;336,13;400,00;nein\nA2;Ada;15.01.27;1;1;ja',
    OWED,
  ],
};

for (const [kind, files] of Object.entries({ clients: CLIENT_FILES, items: ITEM_FILES, invoices: INVOICE_FILES })) {
  for (const [source, [headings, rows, ...expected]] of Object.entries(files)) {
    test(`${kind} match by themselves: ${source}`, () => assertReads(kind, [headings, rows], expected));
  }
}

test('an address stays whole under mixed headings, and odd cells are read or named', async () => {
  const headings = 'Name,Billing Address Line 1,Billing Address City,Billing Code,Shipping City,Terms,Last contact';
  const expected = { name: 'Sample Ltd', address: 'Weg 1\n10115 Berlin', paymentTerms: 30 };
  await assertReads('clients', [headings, '-----', '"Sample\nLtd",Weg 1,Berlin,10115,Bonn,30.0,May'], [expected]);
  await assertReads('clients', ['Proveedor', 'Ada'], [{ kind: 'supplier' }]);
  await assertReads('items', ['Name,Price', 'Total 10W-40,１２', 'Oil,1'], [{ price: 1200 }, { price: 100 }]);
  assert.deepEqual(await prices(['#N/A', 'NaN', '']), [0, 'bad', 'bad']);
  const ticked = ['No,Client,Date,Total,Paid,Status', '1,Ada,2027-01-01,5,0,1', '2,Ada,2027-01-01,5,1,2'];
  await assertReads('invoices', ticked, [{ number: '1', balance: 500 }]);
});

test('an invoice whose debt is not certain is a bad row', async () => {
  const { values, errors } = await read('invoices', [
    'No,Client,Date,Total,Status,Currency',
    '1,Ada,2027-01-01,5,Partial,',
    '2,Ada,2027-01-01,5,,EUR',
    '3,Ada,2027-01-01,-5,,',
    '4,Ada,2027-01-01,5,,',
    '4,Ada,2027-01-01,6,,',
  ]);
  assert.deepEqual([values, errors.map(({ row }) => row)], [[], [2, 3, 4, 5]]);
});
