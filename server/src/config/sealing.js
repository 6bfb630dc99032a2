import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { keyFor } from './secret.js';

const [CIPHER, TAG] = ['aes-256-gcm', { authTagLength: 16 }];

// Named after its first use. Another name would lock every secret that is stored.
const keyOf = (ctx) => keyFor(ctx.config.secret, 'payment connections');

// The owner is authenticated too, so sealed keys copied to another workspace's or account's row do not open.
export function seal(ctx, secrets, ownerId = ctx.workspace.id) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, keyOf(ctx), nonce, TAG).setAAD(Buffer.from(ownerId));
  const sealed = Buffer.concat([cipher.update(JSON.stringify(secrets)), cipher.final()]);
  return [nonce, cipher.getAuthTag(), sealed].map((part) => part.toString('base64url')).join('.');
}

// Null when the server's secret is no longer the one that sealed them.
export function unseal(ctx, text, ownerId = ctx.workspace.id) {
  const [nonce, tag, sealed] = text.split('.').map((part) => Buffer.from(part, 'base64url'));
  try {
    const decipher = createDecipheriv(CIPHER, keyOf(ctx), nonce, TAG).setAAD(Buffer.from(ownerId)).setAuthTag(tag);
    return JSON.parse(Buffer.concat([decipher.update(sealed), decipher.final()]));
  } catch {
    return null;
  }
}
