import path from 'node:path';
import { APP_NAME } from '#domain/brand.js';
import { storedSecret } from './secret.js';

export const PACKAGE_ROOT = path.resolve(import.meta.dirname, '../../..');

export const dataDirOf = (env) => path.resolve(env.DATA_DIR || 'data');

function megabytesOf(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new Error('STORAGE_LIMIT_MB must be a whole number of megabytes, such as 2048.');
  return Number(text);
}

export function readConfig(env) {
  const port = Number(env.PORT || 4000);
  const dataDir = dataDirOf(env);
  const publicUrl = (env.PUBLIC_URL || `http://localhost:${port}`).replace(/\/+$/, '');
  return {
    port,
    host: env.HOST || '0.0.0.0',
    publicUrl,
    hasPublicUrl: Boolean(env.PUBLIC_URL),
    dataDir,
    databaseUrl: env.DATABASE_URL,
    secret: env.APP_SECRET || storedSecret(dataDir),
    hasFixedSecret: Boolean(env.APP_SECRET),
    trustedProxies: Number(env.TRUST_PROXY || 0),
    signUpOpen: env.SIGN_UP !== 'closed',
    rateLimits: env.RATE_LIMITS !== 'off',
    storageLimitMb: megabytesOf(env.STORAGE_LIMIT_MB || '1024'),
    logLevel: env.LOG_LEVEL || 'info',
    webRoot: path.join(PACKAGE_ROOT, 'client/dist'),
    allowedAddresses: env.ALLOW_PRIVATE_ADDRESSES,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM || `${APP_NAME} <no-reply@${new URL(publicUrl).hostname}>`,
    mailPerDay: Number(env.MAIL_PER_DAY || 500),
    mailPerDayWhenNew: Number(env.MAIL_PER_DAY_NEW || 25),
    expoAccessToken: env.EXPO_ACCESS_TOKEN,
    stripeApiUrl: env.STRIPE_API_URL,
    paypalApiUrl: env.PAYPAL_API_URL,
    modelUrl: env.ASSISTANT_MODEL_URL,
    modelName: env.ASSISTANT_MODEL,
    modelKey: env.ASSISTANT_MODEL_KEY,
    modelTimeoutMs: Number(env.ASSISTANT_MODEL_TIMEOUT || 25) * 1000,
  };
}
