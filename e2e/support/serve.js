import { createLocalPayments } from '#server/providers/payments/local.js';
import { serve } from '../../server/serve.js';
import { quickPasswords } from '../../server/test/support/passwords.js';

// The real server, plus the checkout that moves no money.
await serve(process.env, { providers: { local: createLocalPayments(), passwords: quickPasswords } });
