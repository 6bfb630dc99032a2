import { optionalText, text } from '../tables.js';

export async function up({ addColumn }) {
  await addColumn('recurringInvoices', 'servicePeriod', optionalText());
  await addColumn('recurringInvoices', 'deliveryAddress', text());
}
