import { lineOf, messageIdsIn } from './heading.js';

const fieldOf = (block, name) => new RegExp(`^${name}:(.*)`, 'im').exec(block)?.[1].trim() ?? '';
const blocksOf = (text) => text.replace(/\r?\n[ \t]+/g, ' ').split(/\r?\n\r?\n/);
const withoutType = (value) => value.replace(/^[\w-]+; ?/, '');

// The recipients that a delivery status (RFC 3464) gives up on. One that is only delayed is not among them.
export const failuresIn = (status) =>
  blocksOf(status)
    .filter((block) => /^failed/i.test(fieldOf(block, 'Action')))
    .flatMap((block) =>
      ['Original-Recipient', 'Final-Recipient'].map((field) => ({
        address: withoutType(fieldOf(block, field)).replace(/[<>]/g, '').toLowerCase(),
        reason: lineOf(withoutType(fieldOf(block, 'Diagnostic-Code')) || fieldOf(block, 'Status'), 300),
      })),
    );

export const idsOfReturned = (message) => messageIdsIn(fieldOf(blocksOf(message)[0], 'Message-ID'));
