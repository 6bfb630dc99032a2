import { optionalText } from '../tables.js';

export async function up({ addColumn }) {
  // Set while a write that spans several transactions has no answer yet.
  await addColumn('idempotencyKeys', 'heldUntil', optionalText());
}
