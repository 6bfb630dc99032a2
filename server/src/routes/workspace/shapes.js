import { fields } from '#server/pipeline/shapes.js';

export const WORKSPACE = {
  ...fields('string', 'id name currency defaultLanguage timeZone legalName address email phone taxNumber'),
  ...fields('string', 'logoUrl paymentInstructions defaultNotes paperSize country region taxRounding'),
  ...fields('string', 'postcode city vatId registerNumber electronicAddress iban bic footer fiscalYearStart'),
  ...fields('string', 'vatIdLabel taxNumberLabel registerNumberLabel invoiceTitle invoiceWording'),
  ...fields('boolean', 'taxRegistered offersCountry eInvoicing'),
  ...fields('integer', 'version paymentTerms'),
  ...fields('string', 'brandColor pdfLayout'),
  enabledModules: ['string'],
  ...fields('boolean', 'currencyFixed requiresTwoStep pricesIncludeTax'),
  exchangeRates: 'json',
  lockDate: 'date',
  createdAt: 'instant',
};

export const ROLE = { ...fields('string', 'id name'), isOwner: 'boolean', permissions: 'json', version: 'integer' };

export const USER = fields(
  'string',
  'id authSubject workspaceId email displayName language roleId kind clientId status',
);
