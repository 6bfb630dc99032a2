import { LIMITS } from '#domain/limits.js';
import { choice, flag, id, list, longText, object, signedAmount, text } from '#domain/schemas/fields.js';
import { locateSharedDocument } from '#server/controllers/invoicing/index.js';
import * as portal from '#server/controllers/portal/index.js';
import { errorPage } from '#server/pages/frame.js';
import { visitor } from '#server/pipeline/access.js';
import { get, post } from '#server/pipeline/declare.js';
import { RAW } from '#server/pipeline/shapes.js';

const link = object({ token: text().required() });
// What people type is checked by the controller, which can show the error beside its field.
const form = link.shape({
  intent: choice(portal.SHARED_INTENTS).required(),
  name: longText(),
  reason: longText(),
  signature: longText(),
  amount: longText(),
  provider: text(20),
  lineIds: list(id().required(), LIMITS.documentLines),
  shownTotal: signedAmount(),
});

const perLink = (name, points) => [{ name, points, seconds: 600, by: ({ visit }) => visit.documentId }];
const holder = visitor('invoices', locateSharedDocument);
const page = { page: { onError: errorPage }, input: link, output: RAW };

export default [
  get('/p/d/:token', holder, portal.showSharedPage, {
    ...page,
    input: link.shape({ accepted: flag(), preview: flag(), checkout: id() }),
  }),
  post('/p/d/:token', holder, portal.submitSharedForm, {
    ...page,
    input: form,
    transaction: false,
    remember: false,
    limits: perLink('sharedForms', 30),
    whenFull: true,
  }),
  get('/p/d/:token/return', holder, portal.returnFromCheckout, {
    ...page,
    input: link.shape({ checkout: id() }),
    limits: perLink('sharedReturns', 30),
  }),
  get('/p/d/:token/pdf', holder, portal.showSharedPdf, { ...page, limits: perLink('sharedPdfs', 60) }),
  get('/p/d/:token/e-invoice', holder, portal.showSharedEInvoice, { ...page, limits: perLink('sharedPdfs', 60) }),
  get('/p/d/:token/files/:fileId', holder, portal.showSharedFile, {
    ...page,
    input: link.shape({ fileId: id().required() }),
    limits: perLink('sharedFiles', 300),
  }),
  get('/p/d/:token/logo', holder, portal.showSharedLogo, page),
];
