import { isBic, isIban, isVatId, tidyBic, tidyIban, tidyVatId } from '../countries/identifiers.js';
import { country, region, rule, text } from './fields.js';

const checked = (most, key, canonical, holds) =>
  rule(text(most), key, (value, { parent }) => !value || holds(value, parent?.country)).meta({ canonical });

// What the firm and a client both have. `address` holds the street lines.
export const PARTY_DETAILS = {
  address: text(1000),
  postcode: text(20),
  city: text(100),
  region: region(),
  country: country(),
  vatId: checked(50, 'vatId', tidyVatId, isVatId),
  taxNumber: text(50),
  registerNumber: text(100),
  // Where e-invoices go: a scheme of four digits, or EM for email, and an id in it.
  electronicAddress: checked(200, 'electronicAddress', undefined, (value) => /^(\d{4}|[A-Z]{2}):\S+$/.test(value)),
};

export const BANK_DETAILS = { iban: checked(50, 'iban', tidyIban, isIban), bic: checked(20, 'bic', tidyBic, isBic) };
