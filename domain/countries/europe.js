import { addressOf, BOTH_ADDRESSES, OWN_VAT_ID, rates, untaxed } from './parts.js';

const GERMAN_EXEMPTIONS = [
  untaxed('intraEu', 'EU-Lieferung', 'Steuerfreie innergemeinschaftliche Lieferung'),
  untaxed('export', 'Ausfuhr', 'Steuerfreie Ausfuhrlieferung'),
  // An export is goods. Work for a business outside the EU is taxed where that is.
  untaxed('outOfScope', 'Drittlandsleistung', 'Nicht im Inland steuerbare Leistung'),
];
const EITHER_NUMBER = { field: 'firm.vatId', or: ['firm.taxNumber'] };
const BELGIAN_VAT = { fr: 'TVA', en: 'VAT', de: 'MwSt.' };
const SWISS_VAT = { de: 'MWST', fr: 'TVA', en: 'VAT' };

export const EUROPE = {
  DE: {
    currency: 'EUR',
    languages: ['de'],
    labels: { vatId: 'USt-IdNr.', taxNumber: 'Steuernummer', registerNumber: 'Handelsregister' },
    taxes: [
      ...rates('USt', 19, 7),
      untaxed('reverseCharge', 'Reverse Charge', 'Steuerschuldnerschaft des Leistungsempfängers'),
      ...GERMAN_EXEMPTIONS,
    ],
    unregistered: untaxed('exempt', 'Kleinunternehmer', 'Steuerbefreiung für Kleinunternehmer nach § 19 UStG'),
    statesServiceDate: true,
    needs: [...addressOf('firm'), EITHER_NUMBER, ...addressOf('party', { totalAbove: 250_00 })],
  },
  AT: {
    currency: 'EUR',
    languages: ['de'],
    labels: { vatId: 'UID', taxNumber: 'Steuernummer', registerNumber: 'Firmenbuch' },
    taxes: [
      ...rates('USt', 20, 13, 10, 4.9),
      untaxed('reverseCharge', 'Reverse Charge', 'Übergang der Steuerschuld auf den Leistungsempfänger'),
      ...GERMAN_EXEMPTIONS,
    ],
    unregistered: untaxed('exempt', 'Kleinunternehmer', 'Umsatzsteuerfrei aufgrund der Kleinunternehmerregelung'),
    statesServiceDate: true,
    needs: [...BOTH_ADDRESSES, OWN_VAT_ID, { field: 'party.vatId', when: { registered: true, totalAbove: 10_000_00 } }],
  },
  FR: {
    currency: 'EUR',
    languages: ['fr'],
    labels: { vatId: 'N° TVA', taxNumber: 'SIRET', registerNumber: 'SIREN' },
    taxes: [
      ...rates('TVA', 20, 10, 5.5, 2.1),
      untaxed('reverseCharge', 'Autoliquidation', 'Autoliquidation'),
      untaxed('intraEu', 'Livraison UE', 'Exonération de TVA, livraison intracommunautaire'),
      untaxed('export', 'Exportation', 'Exonération de TVA, exportation hors de l’Union européenne'),
    ],
    unregistered: untaxed('exempt', 'Franchise en base', 'TVA non applicable, art. 293 B du CGI'),
    wording:
      'Pénalités de retard : taux de refinancement de la BCE majoré de 10 points. ' +
      'Indemnité forfaitaire pour frais de recouvrement due par les professionnels : 40 €. ' +
      'Pas d’escompte pour paiement anticipé.',
    needs: [
      ...BOTH_ADDRESSES,
      OWN_VAT_ID,
      { field: 'firm.registerNumber', or: ['firm.taxNumber'] },
      { field: 'firm.invoiceWording' },
    ],
  },
  ES: {
    currency: 'EUR',
    languages: ['es'],
    labels: { vatId: 'NIF-IVA', taxNumber: 'NIF', registerNumber: 'Registro Mercantil' },
    taxes: [
      ...rates('IVA', 21, 10, 4),
      { name: 'IGIC', rate: 7 },
      untaxed('reverseCharge', 'ISP', 'Inversión del sujeto pasivo'),
      untaxed('intraEu', 'Entrega UE', 'Entrega intracomunitaria exenta de IVA'),
      untaxed('export', 'Exportación', 'Exportación exenta de IVA'),
    ],
    unregistered: untaxed('exempt', 'Exento', 'Operación exenta de IVA'),
    needs: [...BOTH_ADDRESSES, { field: 'firm.taxNumber', or: ['firm.vatId'] }],
  },
  BE: {
    currency: 'EUR',
    languages: ['fr', 'de'],
    labels: {
      vatId: { fr: 'N° TVA', en: 'VAT no.', de: 'MwSt.-Nr.' },
      registerNumber: { fr: 'N° d’entreprise', en: 'Enterprise no.', de: 'Unternehmensnr.' },
    },
    taxes: [
      ...rates(BELGIAN_VAT, 21, 12, 6),
      untaxed('reverseCharge', 'Autoliquidation', 'Autoliquidation / Btw verlegd'),
      untaxed('intraEu', 'Livraison UE', 'Livraison intracommunautaire exemptée de TVA'),
      untaxed('export', 'Exportation', 'Exportation exemptée de TVA'),
    ],
    unregistered: untaxed('exempt', 'Franchise', 'Régime particulier de franchise des petites entreprises'),
    needs: [...BOTH_ADDRESSES, OWN_VAT_ID, { field: 'firm.registerNumber' }, { field: 'firm.iban' }],
  },
  NL: {
    currency: 'EUR',
    labels: { vatId: 'Btw-id', registerNumber: 'KVK' },
    taxes: [
      ...rates('Btw', 21, 9),
      untaxed('reverseCharge', 'Btw verlegd', 'Btw verlegd'),
      untaxed('intraEu', 'EU-levering', 'Intracommunautaire levering'),
      untaxed('export', 'Uitvoer', 'Uitvoer buiten de EU'),
    ],
    unregistered: untaxed('exempt', 'KOR', 'Vrijgesteld van btw op grond van de kleineondernemersregeling'),
    needs: [...BOTH_ADDRESSES, OWN_VAT_ID, { field: 'firm.registerNumber' }],
  },
  IE: {
    currency: 'EUR',
    languages: ['en'],
    labels: { vatId: 'VAT number', registerNumber: 'Company number' },
    taxes: [
      ...rates('VAT', 23, 13.5, 9, 4.8, 0),
      untaxed('reverseCharge', 'Reverse charge', 'Reverse charge: the customer accounts for the VAT'),
      untaxed('intraEu', 'EU supply', 'Intra-Community supply of goods'),
      untaxed('export', 'Export', 'Export outside the EU, zero-rated'),
    ],
    needs: [{ field: 'firm.address' }, { field: 'party.address' }, OWN_VAT_ID],
  },
  CH: {
    currency: 'CHF',
    languages: ['de', 'fr'],
    labels: { vatId: { de: 'MWST-Nr.', fr: 'N° TVA', en: 'VAT no.' } },
    taxes: [
      ...rates(SWISS_VAT, 8.1, 3.8, 2.6),
      untaxed('export', 'Export', {
        de: 'Von der MWST befreite Ausfuhr',
        fr: 'Exportation exonérée de TVA',
        en: 'Export, exempt from VAT',
      }),
    ],
    needs: [...BOTH_ADDRESSES, OWN_VAT_ID],
  },
  GB: {
    currency: 'GBP',
    languages: ['en'],
    labels: { vatId: 'VAT reg. no.', registerNumber: 'Company number' },
    taxes: [
      ...rates('VAT', 20, 5, 0),
      untaxed('exempt', 'Exempt'),
      untaxed('reverseCharge', 'Reverse charge', 'Reverse charge: the customer accounts for the VAT'),
      untaxed('export', 'Export', 'Export, zero-rated'),
    ],
    // Up to £250, a simplified invoice need not say where the customer lives.
    needs: [...addressOf('firm'), ...addressOf('party', { totalAbove: 250_00 }), OWN_VAT_ID],
  },
};
