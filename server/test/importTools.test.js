import { test } from 'node:test';
import { assertReads } from './support/reading.js';

const ADA = [{ name: 'Ada Sample', jobTitle: '' }];
const FIRM = { name: 'Sample Ltd', email: 'a@example.com', phone: '555 0100' };
const PERSON = { ...FIRM, name: 'Ada Sample', company: 'Sample Ltd' };
const CLIENT_FILES = {
  Wave: [
    'customer_name,email,contact_first_name,contact_last_name,phone,country,address_line_1,city,postal_code/zip_code,shipping_address,ship-to_city',
    'Sample Ltd,a@example.com,Ada,Sample,555 0100,Germany,Weg 1,Berlin,12163,False,Bonn',
    { ...FIRM, contacts: ADA, address: 'Weg 1', postcode: '12163', city: 'Berlin', country: 'DE' },
  ],
  FreshBooks: [
    'Organization,First Name,Last Name,Email,Phone,Street,City,Province/State,Country,Postal Code,Notes',
    'Sample Ltd,Ada,Sample,a@example.com,555 0100,1 Road,Austin,TX,,78701,Hi',
    { ...FIRM, contacts: ADA, address: '1 Road', city: 'Austin', region: 'TX', postcode: '78701', notes: 'Hi' },
  ],
  Zoho: [
    'Created Time,Display Name,Company Name,First Name,Last Name,Phone,EmailID,MobilePhone,Payment Terms,Contact Type',
    "2026-01-01,Sample Ltd,Sample Ltd,Ada,Sample,,a@example.com,'+1 555,15,vendor",
    { ...FIRM, phone: '+1 555', paymentTerms: 15, kind: 'supplier' },
  ],
  Xero: [
    '*ContactName,AccountNumber,EmailAddress,FirstName,LastName,POAddressLine1,POCity,SAAddressLine1,PhoneNumber,TaxNumber',
    'Sample Ltd,9,a@example.com,Ada,Sample,Box 1,Leeds,2 Road,555 0100,GB1',
    { ...FIRM, contacts: ADA, address: 'Box 1', city: 'Leeds', taxNumber: 'GB1' },
  ],
  QuickBooks: [
    'Sample Works\nCustomer Contact List\n\n,Customer,Phone Numbers,Email,Full Name,Billing Address',
    ',Sample Ltd,Phone: 555 0100 Fax: 1,"a@example.com, b@example.com",Ada Sample,1 Road\nTOTAL\n\n"Monday, Jan 4, 2027 09:00 AM"',
    { ...FIRM, contacts: ADA, notes: 'b@example.com\nFax: 1' },
  ],
  Google: [
    'First Name,Middle Name,Last Name,Organization Name,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value',
    'Ada,,Sample,Sample Ltd,VIP ::: * myContacts,Work,a@example.com,Mobile,555 0100 ::: 555 0101',
    { ...PERSON, tags: ['VIP'] },
  ],
  Outlook: [
    'Title,First Name,Last Name,Company,Business Street,Business Country/Region,Home Street,Home City,Business Phone,Mobile Phone,E-mail Address,E-mail Type',
    'Ms,Ada,Sample,Sample Ltd,,UK,1 Road,Leeds,,555 0100,a@example.com,SMTP',
    { ...PERSON, address: '1 Road', city: 'Leeds' },
  ],
  'Invoice Ninja': [
    'Client Name,Client Number,Client Phone,Client Street,Client VAT Number,Contact First Name,Contact Last Name,Contact Email',
    'Sample Ltd,1,555 0100,1 Road,GB1,Ada,Sample,a@example.com',
    { ...FIRM, contacts: ADA, address: '1 Road', taxNumber: 'GB1' },
  ],
  'QuickBooks Desktop': [
    'Customer,Company,Main Phone,Main Email,Bill to 1,Bill to 2,Bill to 3,Bill to 4,Bill to 5',
    'Sample Ltd,Sample Ltd,555 0100,a@example.com,Sample Ltd,Unit 2,1 Road,Leeds,UK',
    { ...FIRM, address: 'Unit 2\n1 Road\nLeeds\nUK' },
  ],
  Dolibarr: [
    'Name,Status,Customer,Vendor',
    'Sample Ltd,1,3,1\nAda,1,0,1\nBob,1,1,0',
    { name: 'Sample Ltd', kind: 'both' },
    { kind: 'supplier' },
    { kind: 'customer' },
  ],
  Odoo: ['supplier,customer,name', 'True,False,Sample Ltd', { name: 'Sample Ltd', kind: 'supplier' }],
  HubSpot: ['Company name,Company owner', 'Sample Ltd,colleague@example.com', { email: undefined }],
  Shopify: ['First Name,Last Name,Email', ',,a@example.com', { name: 'a@example.com' }],
  lexoffice: [
    'Kundennummer;Lieferantennummer;Firmenname;Vorname;Nachname;Telefon 1;E-Mail 1;Ansprechpartner 1;Ansprechpartner 1 E-Mail',
    ';70001;Sample Ltd;;;555 0100;;Ada Sample;a@example.com',
    { ...FIRM, contacts: ADA, kind: 'supplier' },
  ],
  sevDesk: [
    '\ufeff\ufeff"Kunden-Nr.";"Nachname";"Vorname";"Organisation";"Kategorie";"UmSt.-ID";"Zahlungsziel Tage";',
    '1;;;Sample Ltd;Lieferant;DE1;14;',
    { name: 'Sample Ltd', kind: 'supplier', taxNumber: 'DE1', paymentTerms: 14 },
  ],
  'Outlook in French': [
    'Prénom,Nom,Rue (bureau),Ville (bureau),Rue (domicile),Ville (domicile)',
    'Ada,Sample,1 rue Haute,,2 rue Basse,Lyon',
    { address: '1 rue Haute' },
  ],
  'a legal name that few have': [
    'nombre_comercial,nombre_fiscal',
    'Bar,\nSol,Sol SL',
    { name: 'Bar' },
    { name: 'Sol SL' },
  ],
  French: ['Nom;Prénom;Société;Courriel;Tél.', 'Sample;Ada;Sample Ltd;a@example.com;555 0100', PERSON],
  Spanish: [
    'Nombre;Apellidos;Empresa;Correo electrónico;Teléfono',
    'Ada;Sample;Sample Ltd;a@example.com;555 0100',
    PERSON,
  ],
  German: [
    'Kd.-Nr.;Firma;Ansprechpartner;Strasse;Hausnr.;PLZ;Ort;E-Mail;Telefon;USt-IdNr.',
    '1;Sample Ltd;Ada Sample;Weg;1;01067;Dresden;a@example.com;555 0100;DE136695976',
    { ...FIRM, contacts: ADA, address: 'Weg 1', postcode: '01067', city: 'Dresden', vatId: 'DE136695976' },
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
  Dolibarr: [
    'Ref.,Label,Unit price (excl.),Unit price,Tax Rate',
    'V,Valve,10.00000000,12.00000000,20.0000',
    { price: 1000, taxRate: 20 },
  ],
  Odoo: ['name,list_price,standard_price,uom_id', 'Valve,2.5,1.0,Units', { price: 250, cost: 100, unit: 'Units' }],
  ERPNext: [
    'item_code,item_name,item_group,stock_uom,standard_rate',
    'D,Design,Services,Hour,80',
    { kind: 'service', price: 8000, unit: 'Hour' },
  ],
  'Invoice Ninja 4': ['User,Product,Notes,Cost', 'Ada,Valve,Brass,2.5', { price: 250, cost: 0 }],
  lexoffice: [
    'Bezeichnung;Steuerart;VK (Brutto);VK (Netto)',
    'Ventil;USt 19%;11,90;10,00',
    { price: 1000, taxRate: 19 },
  ],
  'tax included by a tick': [
    'Name,Price,Tax on Sales,Price/Rate Includes Tax',
    'A,12,20.0% S,Yes\nB,12,20.0% S,No',
    { price: 1200, pricesIncludeTax: true },
    { price: 1200, pricesIncludeTax: false },
  ],
  'the tax on each price': ['Item,Price,VAT', 'A,10,2\nB,5.50,1.10\nC,25,5', ...Array(3).fill({ taxRate: null })],
  cents: ['name,price_cents,Cost (cents)', 'Valve,1999,250', { price: 1999, cost: 250 }],
  'a price’s unit': ['Artikel;Preiseinheit;Preis EK;VK1', 'Ventil;1;2,00;3,50', { price: 350, cost: 200 }],
  'several rates': ['Item,Price,VAT', 'A,10,20\nB,10,5\nC,25,0', { taxRate: 20 }, { taxRate: 5 }, { taxRate: 0 }],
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

for (const [kind, files] of Object.entries({ clients: CLIENT_FILES, items: ITEM_FILES })) {
  for (const [source, [headings, rows, ...expected]] of Object.entries(files)) {
    test(`${kind} match by themselves: ${source}`, () => assertReads(kind, [headings, rows], expected));
  }
}
