import { bothStepsSchema, codeSchema, passwordSchema } from '#domain/schemas/accounts.js';
import { byId, flag, object } from '#domain/schemas/fields.js';
import * as accounts from '#server/controllers/accounts/index.js';
import { QR_CODE } from '#server/formats/qrCode.js';
import { inPerson, signedIn, staff } from '#server/pipeline/access.js';
import { get, post, put, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';
import { WORKSPACE } from '../workspace/shapes.js';
import { unscoped, withPassword } from './options.js';

const SET_UP = { ...fields('string', 'secret uri'), qr: QR_CODE };
const CODES = { recoveryCodes: ['string'] };
const DEVICE = { ...fields('string', 'id name'), lastUsedAt: 'instant', isCurrent: 'boolean' };

export default [
  get('/me/two-step', signedIn, accounts.showTwoStep, {
    ...unscoped,
    output: { enabled: 'boolean', recoveryCodesLeft: 'integer' },
  }),
  post('/me/two-step/setup', signedIn, accounts.setUpTwoStep, {
    ...withPassword,
    input: passwordSchema,
    output: SET_UP,
  }),
  post('/me/two-step', signedIn, accounts.turnOnTwoStep, { ...withPassword, input: codeSchema, output: CODES }),
  remove('/me/two-step', signedIn, accounts.turnOffTwoStep, { ...withPassword, input: bothStepsSchema }),
  post('/me/recovery-codes', signedIn, accounts.renewRecoveryCodes, {
    ...withPassword,
    input: bothStepsSchema,
    output: CODES,
  }),
  put('/workspace/two-step', inPerson(staff('settings', 'edit')), accounts.requireTwoStep, {
    ...unscoped,
    input: object({ required: flag().required() }),
    output: WORKSPACE,
  }),

  get('/me/devices', signedIn, accounts.listDevices, { ...unscoped, output: pageOf(DEVICE) }),
  remove('/me/devices/:id', signedIn, accounts.signOutDevice, { ...unscoped, audit: false, input: byId }),
];
