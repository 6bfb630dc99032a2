import { rates, untaxed } from './parts.js';

const GST = rates({ en: 'GST', fr: 'TPS' }, 5);
const hst = (rate) => rates({ en: 'HST', fr: 'TVH' }, rate);
// Provincial sales tax is a cost to the buyer.
const withPst = (rate) => [...GST, { name: { en: 'PST', fr: 'TVP' }, rate, isDefault: true, recoverable: false }];
const FROM_100_DOLLARS = { registered: true, totalAbove: 99_99 };
const PST_NUMBER = { taxNumber: { en: 'PST no.', fr: 'N° TVP' } };

// A region's taxes, labels and needs are added to its country's.
const PROVINCES = {
  AB: { name: 'Alberta', taxes: GST },
  BC: { name: { en: 'British Columbia', fr: 'Colombie-Britannique' }, taxes: withPst(7), labels: PST_NUMBER },
  MB: { name: 'Manitoba', taxes: withPst(7), labels: PST_NUMBER },
  NB: { name: { en: 'New Brunswick', fr: 'Nouveau-Brunswick' }, taxes: hst(15) },
  NL: { name: { en: 'Newfoundland and Labrador', fr: 'Terre-Neuve-et-Labrador' }, taxes: hst(15) },
  NS: { name: { en: 'Nova Scotia', fr: 'Nouvelle-Écosse' }, taxes: hst(14) },
  NT: { name: { en: 'Northwest Territories', fr: 'Territoires du Nord-Ouest' }, taxes: GST },
  NU: { name: 'Nunavut', taxes: GST },
  ON: { name: 'Ontario', taxes: hst(13) },
  PE: { name: { en: 'Prince Edward Island', fr: 'Île-du-Prince-Édouard' }, taxes: hst(15) },
  QC: {
    name: { en: 'Quebec', fr: 'Québec' },
    taxes: [...GST, ...rates({ en: 'QST', fr: 'TVQ' }, 9.975)],
    labels: { taxNumber: { en: 'QST no.', fr: 'N° TVQ' } },
    needs: [{ field: 'firm.taxNumber', when: FROM_100_DOLLARS }],
  },
  SK: { name: 'Saskatchewan', taxes: withPst(6), labels: PST_NUMBER },
  YT: { name: 'Yukon', taxes: GST },
};

export const OVERSEAS = {
  // There is no national rate, so the owner adds her state's and her city's.
  US: {
    currency: 'USD',
    languages: ['en'],
    paperSize: 'Letter',
    unknown: ['vatId', 'iban'],
    labels: { taxNumber: 'EIN', registerNumber: 'State registration' },
    taxes: [untaxed('exempt', 'Exempt')],
  },
  CA: {
    currency: 'CAD',
    languages: ['en', 'fr'],
    paperSize: 'Letter',
    unknown: ['iban'],
    labels: { vatId: { en: 'GST/HST no.', fr: 'N° TPS/TVH' } },
    taxes: [untaxed('zero', { en: 'Zero-rated', fr: 'Détaxé' }), untaxed('exempt', { en: 'Exempt', fr: 'Exonéré' })],
    needs: [{ field: 'firm.vatId', when: FROM_100_DOLLARS }],
    regions: PROVINCES,
  },
  AU: {
    currency: 'AUD',
    languages: ['en'],
    fiscalYearStart: '07-01',
    title: 'Tax invoice',
    unknown: ['vatId', 'iban'],
    labels: { taxNumber: 'ABN', registerNumber: 'ACN' },
    taxes: [...rates('GST', 10), untaxed('zero', 'GST-free'), untaxed('export', 'Export', 'GST-free export')],
    unregistered: untaxed('outOfScope', 'No GST', 'No GST has been charged.'),
    needs: [{ field: 'firm.taxNumber' }],
  },
  NZ: {
    currency: 'NZD',
    languages: ['en'],
    fiscalYearStart: '04-01',
    unknown: ['iban'],
    labels: { vatId: 'GST number', taxNumber: 'IRD number', registerNumber: 'NZBN' },
    taxes: [...rates('GST', 15), untaxed('zero', 'Zero-rated'), untaxed('export', 'Export', 'Export, zero-rated')],
    needs: [
      { field: 'firm.vatId', when: { registered: true, totalAbove: 200_00 } },
      { field: 'party.address', or: ['party.email', 'party.phone'], when: { registered: true, totalAbove: 1000_00 } },
    ],
  },
};
