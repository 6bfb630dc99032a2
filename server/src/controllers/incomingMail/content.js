import { LIMITS } from '#domain/limits.js';
import { foldQuote, textOfHtml } from '#server/formats/mail/text.js';
import { storeFile } from '../workspace/index.js';

const MOST_TEXT_BYTES = 300_000;
const MOST_TEXT_PARTS = 10;

async function joinedText({ read }, parts) {
  const texts = [];
  for (const part of parts.slice(0, MOST_TEXT_PARTS)) texts.push(await read(part, MOST_TEXT_BYTES));
  return texts.join('\n').slice(0, MOST_TEXT_BYTES).trim();
}

// HTML is never stored: where there is no plain text, its words are.
export async function textOf(message) {
  const plain = await joinedText(message, message.plain);
  return foldQuote(plain || (await textOfHtml(await joinedText(message, message.html))));
}

// Fetches files while they fit the limits. → { files: [{ bytes, name, type }], leftOut: [name] }
export async function filesOf({ read }, parts) {
  const [files, leftOut] = [[], []];
  let room = LIMITS.mailFileBytes;
  for (const part of parts) {
    const name = part.name || (part.type === 'message/rfc822' ? 'message.eml' : 'file');
    const most = files.length < LIMITS.mailFiles ? Math.min(room, LIMITS.uploadBytes) : -1;
    const bytes = part.size <= most && (await read(part, most + 1));
    if (bytes && bytes.length <= most) {
      files.push({ bytes, name, type: part.type });
      room -= bytes.length;
    } else if (leftOut.length < LIMITS.mailFiles) leftOut.push(name);
  }
  return { files, leftOut };
}

// They name no client, as that would open them to the portal.
export async function storeFiles(ctx, files, { id: mailId, area }) {
  for (const file of files) {
    await storeFile(ctx, { ...file, area }, (tx, upload) => tx.db.update('uploads', upload, { mailId }));
  }
}
