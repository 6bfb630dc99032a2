import { sql } from 'kysely';
import { flag, optionalText, text } from '../tables.js';

const texts = (names) => Object.fromEntries(names.split(' ').map((name) => [name, text()]));
const OF_BOTH = texts('city postcode vatId registerNumber electronicAddress');

const COLUMNS = {
  workspaces: {
    ...OF_BOTH,
    ...texts('iban bic footer vatIdLabel taxNumberLabel registerNumberLabel invoiceTitle invoiceWording'),
    fiscalYearStart: text('01-01'),
    taxRegistered: flag(true),
    offersCountry: flag(),
  },
  clients: { ...OF_BOTH, region: optionalText(), country: optionalText(), buyerReference: text() },
  documents: { serviceFrom: optionalText(), serviceTo: optionalText(), deliveryAddress: text() },
};

export async function up({ db, addColumn }) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [name, column] of Object.entries(columns)) await addColumn(table, name, column);
  }
  // These were made before a country could be chosen.
  await sql`update workspaces set "offersCountry" = true where country is null`.execute(db);
}
