import { createAddressGuard } from './addressGuard.js';
import { createFiles } from './files.js';
import { createImap } from './imap.js';
import { createModel } from './model.js';
import { createMail } from './mail.js';
import { passwords } from './passwords.js';
import { createPaypal } from './payments/paypal.js';
import { createStripe } from './payments/stripe.js';
import { createPush } from './push.js';

// Everything outside the process. Large libraries are imported on first use, to keep the start quick.
export const createProviders = (config) => ({
  addressGuard: createAddressGuard(config),
  files: createFiles(config),
  imap: createImap(config),
  model: createModel(config),
  mail: createMail(config),
  passwords,
  push: createPush(config),
  stripe: createStripe(config),
  paypal: createPaypal(config),
});
