import { CURRENCIES } from '../currencies.js';
import { isCalendarDate } from '../dates.js';
import { PDF_LAYOUTS } from '../look.js';
import { ACTIONS, AREAS, MODULES } from '../permissions.js';
import { TAX_ROUNDINGS } from '../pricing/rounding.js';
import {
  choice,
  color,
  country,
  date,
  email,
  flag,
  id,
  integer,
  language,
  list,
  object,
  region,
  rule,
  text,
  timeZone,
  uploadUrl,
} from './fields.js';
import { BANK_DETAILS, PARTY_DETAILS } from './parties.js';

export const newWorkspaceSchema = object({
  name: text().required(),
  currency: choice(CURRENCIES).required(),
  defaultLanguage: language().required(),
  timeZone: timeZone(),
  country: country(),
  region: region(),
  taxRegistered: flag(),
});

export const workspaceSchema = newWorkspaceSchema.shape({
  enabledModules: list(choice(MODULES), MODULES.length),
  legalName: text(),
  ...PARTY_DETAILS,
  ...BANK_DETAILS,
  email: email(),
  phone: text(50),
  vatIdLabel: text(40),
  taxNumberLabel: text(40),
  registerNumberLabel: text(40),
  invoiceTitle: text(40),
  invoiceWording: text(2000),
  footer: text(400),
  // "MM-DD", a day that every year has.
  fiscalYearStart: rule(text(5), 'monthAndDay', (day) => isCalendarDate(`2027-${day}`)),
  offersCountry: flag(),
  logoUrl: uploadUrl(),
  brandColor: color(),
  pdfLayout: choice(PDF_LAYOUTS),
  paymentInstructions: text(2000),
  paymentTerms: integer(0, 365),
  defaultNotes: text(2000),
  taxRounding: choice(TAX_ROUNDINGS),
  eInvoicing: flag(),
  pricesIncludeTax: flag(),
  paperSize: choice(['A4', 'Letter']),
  lockDate: date(),
});

export const lockSchema = object({ lockDate: date().required() });

const each = (names, field) => object(Object.fromEntries(names.map((name) => [name, field])));

export const roleSchema = object({ name: text(80).required(), permissions: each(AREAS, each(ACTIONS, flag())) });

export const inviteSchema = object({ email: email().required(), roleId: id(), clientId: id() });

export const joinSchema = object({ code: text(40).required() });

export const memberSchema = object({ roleId: id().required(), status: choice(['active', 'disabled']) });
