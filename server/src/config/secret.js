import { createHmac, createSecretKey, hash, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { memoize } from '#domain/memoize.js';

export const secretFileIn = (dataDir) => path.join(dataDir, 'secret.key');

export const randomToken = (bytes = 24) => randomBytes(bytes).toString('base64url');

export function storedSecret(dataDir) {
  const file = secretFileIn(dataDir);
  return fs.existsSync(file) ? fs.readFileSync(file, 'utf8').trim() : undefined;
}

// Linking a finished file means that a crash, or a second server, never leaves half a secret or two.
export function createSecret(dataDir) {
  const file = secretFileIn(dataDir);
  const draft = `${file}.${randomToken(6)}`;
  fs.writeFileSync(draft, randomToken(48), { mode: 0o600, flush: true });
  try {
    fs.linkSync(draft, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    fs.rmSync(draft);
  }
  return storedSecret(dataDir);
}

// Each use of the secret gets a key of its own.
export const keyFor = memoize((secret, purpose) =>
  createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32))),
);

export const digest = (text) => hash('sha256', text, 'base64url');

export const sign = (key, text) => createHmac('sha256', key).update(text).digest('base64url');

export const isSameSecret = (a, b) => timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));
