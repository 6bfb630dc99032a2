import { ADDRESS_PARTS } from '#domain/countries/address.js';
import { DOCUMENT_AREAS, TYPE_NAMES } from '#domain/documents.js';
import { NUMBER_FIELDS } from '#domain/letterhead.js';
import { CLIENT_KINDS, clientSchema } from '#domain/schemas/clients.js';
import { byId, choice, listOf, object } from '#domain/schemas/fields.js';
import { itemSchema } from '#domain/schemas/inventory.js';
import { pickItems, pickParties, pickRecent, showLineItem, showParty } from '#server/controllers/invoicing/index.js';
import { createClient } from '#server/controllers/crm/index.js';
import { createItem, listWarehouses } from '#server/controllers/inventory/index.js';
import { either, staff } from '#server/pipeline/access.js';
import { create, get } from '#server/pipeline/declare.js';
import { pageOf, pick } from '#server/pipeline/shapes.js';
import { CLIENT } from '../crm/shapes.js';
import { ITEM, WAREHOUSE } from '../inventory/shapes.js';

const PRINTED = [...ADDRESS_PARTS, ...NUMBER_FIELDS];
const PARTY = pick(CLIENT, `id name kind company email taxIds currency paymentTerms ${PRINTED.join(' ')}`);
const LINE_ITEM = pick(ITEM, 'id sku name kind unit price cost taxRate taxIds pricesIncludeTax');

const newParty = clientSchema.pick(['name', 'kind', 'company', 'email', 'phone', ...PRINTED]);
const newItem = itemSchema.pick([
  'sku',
  'name',
  'kind',
  'price',
  'cost',
  'unit',
  'taxRate',
  'taxIds',
  'pricesIncludeTax',
]);

const readsDocuments = staff(DOCUMENT_AREAS, 'view');
const writesDocuments = either(
  ...DOCUMENT_AREAS.flatMap((area) => [
    [area, 'create'],
    [area, 'edit'],
  ]),
);

export default [
  get('/pickers/parties', readsDocuments, pickParties, {
    input: listOf({ kind: choice(CLIENT_KINDS) }),
    output: pageOf(PARTY),
  }),
  get('/pickers/parties/:id', readsDocuments, showParty, {
    input: byId,
    output: { ...PARTY, billingAddresses: ['string'] },
  }),
  create('/pickers/parties', writesDocuments, createClient, { input: newParty, output: PARTY }),
  get('/pickers/items', writesDocuments, pickItems, {
    input: listOf(),
    output: pageOf(LINE_ITEM),
  }),
  get('/pickers/items/:id', writesDocuments, showLineItem, { input: byId, output: LINE_ITEM }),
  create('/pickers/items', writesDocuments, createItem, { input: newItem, output: LINE_ITEM }),
  get('/pickers/recent', writesDocuments, pickRecent, {
    input: object({ type: choice(TYPE_NAMES).required() }),
    output: { parties: [PARTY], items: [LINE_ITEM] },
  }),
  get('/pickers/warehouses', writesDocuments, listWarehouses, {
    input: listOf(),
    output: pageOf(pick(WAREHOUSE, 'id name')),
  }),
];
