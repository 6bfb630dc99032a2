import { TYPE_CODES } from '../codes.js';
import { buildXml, inScheme, tagged } from './build.js';

const namespace = (name) => `urn:oasis:names:specification:ubl:schema:xsd:${name}-2`;
const PROCESS = 'urn:fdc:peppol.eu:2017:poacc:billing:01:1.0';

const money = (amount, { currency }) => tagged(amount, 'currencyID', currency);
const registration = (id, scheme) => id && { 'cbc:CompanyID': id, 'cac:TaxScheme': { 'cbc:ID': scheme } };

const taxOf = ({ category, rate, reasonCode, reason }) => ({
  'cbc:ID': category,
  'cbc:Percent': rate,
  'cbc:TaxExemptionReasonCode': reasonCode,
  'cbc:TaxExemptionReason': reason,
  'cac:TaxScheme': { 'cbc:ID': 'VAT' },
});

const addressOf = (party) => ({
  'cbc:StreetName': party.street,
  'cbc:AdditionalStreetName': party.moreStreet,
  'cbc:CityName': party.city,
  'cbc:PostalZone': party.postcode,
  'cbc:CountrySubentity': party.region,
  'cac:Country': { 'cbc:IdentificationCode': party.country },
});

const partyOf = (party) => ({
  'cac:Party': {
    'cbc:EndpointID': inScheme(party.endpoint),
    'cac:PartyIdentification': { 'cbc:ID': party.id },
    'cac:PostalAddress': addressOf(party),
    'cac:PartyTaxScheme': [registration(party.vatId, 'VAT'), registration(party.taxNumber, 'FC')],
    'cac:PartyLegalEntity': { 'cbc:RegistrationName': party.name, 'cbc:CompanyID': inScheme(party.legalId) },
    'cac:Contact': { 'cbc:Name': party.contact, 'cbc:Telephone': party.phone, 'cbc:ElectronicMail': party.email },
  },
});

const allowanceOf = (amount, record) => ({
  'cbc:ChargeIndicator': 'false',
  'cbc:AllowanceChargeReason': record.discountReason,
  'cbc:Amount': money(amount, record),
});

const lineOf = (line, record, quantity) => ({
  'cbc:ID': line.id,
  'cbc:Note': line.note,
  [quantity]: tagged(line.qty, 'unitCode', line.unit),
  'cbc:LineExtensionAmount': money(line.net, record),
  'cac:AllowanceCharge': line.discount && allowanceOf(line.discount, record),
  'cac:Item': { 'cbc:Description': line.description, 'cbc:Name': line.name, 'cac:ClassifiedTaxCategory': taxOf(line) },
  'cac:Price': {
    'cbc:PriceAmount': money(line.price, record),
    'cbc:BaseQuantity': line.per > 1 && tagged(line.per, 'unitCode', line.unit),
  },
});

function sumsOf(record) {
  const { totals, homeTax, allowances } = record;
  const subtotalOf = (tax) => ({
    'cbc:TaxableAmount': money(tax.base, record),
    'cbc:TaxAmount': money(tax.amount, record),
    // XRechnung wants a rate here even for what is outside VAT.
    'cac:TaxCategory': taxOf({ ...tax, rate: tax.rate ?? 0 }),
  });
  return {
    'cac:AllowanceCharge': allowances.map((it) => ({
      ...allowanceOf(it.amount, record),
      'cac:TaxCategory': taxOf(it),
    })),
    'cac:TaxTotal': [
      { 'cbc:TaxAmount': money(totals.tax, record), 'cac:TaxSubtotal': record.taxes.map(subtotalOf) },
      homeTax && { 'cbc:TaxAmount': money(homeTax.amount, homeTax) },
    ],
    'cac:LegalMonetaryTotal': {
      'cbc:LineExtensionAmount': money(totals.lines, record),
      'cbc:TaxExclusiveAmount': money(totals.net, record),
      'cbc:TaxInclusiveAmount': money(totals.total, record),
      'cbc:AllowanceTotalAmount': allowances.length > 0 && money(totals.allowances, record),
      'cbc:PrepaidAmount': money(totals.prepaid, record),
      'cbc:PayableAmount': money(totals.due, record),
    },
  };
}

// OASIS UBL 2.1. A credit note has a root of its own.
export function writeUbl(record, { specification, typeCodes, wantsRealMeansIn }) {
  const { period, payment, deliveredTo, typeCode } = record;
  const [root, quantity] =
    typeCode === TYPE_CODES.creditNote ? ['CreditNote', 'cbc:CreditedQuantity'] : ['Invoice', 'cbc:InvoicedQuantity'];
  const statesMeans = Boolean(payment.iban) || wantsRealMeansIn !== record.seller.country;
  return buildXml({
    [root]: {
      '@xmlns': namespace(root),
      '@xmlns:cac': namespace('CommonAggregateComponents'),
      '@xmlns:cbc': namespace('CommonBasicComponents'),
      'cbc:CustomizationID': specification,
      'cbc:ProfileID': PROCESS,
      'cbc:ID': record.number,
      'cbc:IssueDate': record.issueDate,
      'cbc:DueDate': record.dueDate,
      [`cbc:${root}TypeCode`]: typeCodes.includes(typeCode) ? typeCode : TYPE_CODES.invoice,
      // Peppol allows one note, and reads three letters between # signs as its subject.
      'cbc:Note': record.notes.map(({ text }) => text.replace(/#([^#]{3})#/g, '# $1 #')).join('\n\n'),
      'cbc:DocumentCurrencyCode': record.currency,
      'cbc:TaxCurrencyCode': record.homeTax?.currency,
      'cbc:BuyerReference': record.buyerReference,
      'cac:InvoicePeriod': period && { 'cbc:StartDate': period.from, 'cbc:EndDate': period.to },
      'cac:OrderReference': { 'cbc:ID': record.orderReference },
      'cac:BillingReference': record.earlier.map(({ number, issueDate }) => ({
        'cac:InvoiceDocumentReference': { 'cbc:ID': number, 'cbc:IssueDate': issueDate },
      })),
      'cac:AccountingSupplierParty': partyOf(record.seller),
      'cac:AccountingCustomerParty': partyOf(record.buyer),
      'cac:Delivery': {
        'cbc:ActualDeliveryDate': record.deliveryDate,
        'cac:DeliveryLocation': deliveredTo && { 'cac:Address': addressOf(deliveredTo) },
      },
      'cac:PaymentMeans': statesMeans && {
        'cbc:PaymentMeansCode': payment.means,
        'cbc:PaymentID': payment.reference,
        'cac:PayeeFinancialAccount': {
          'cbc:ID': payment.iban,
          'cac:FinancialInstitutionBranch': { 'cbc:ID': payment.bic },
        },
      },
      'cac:PaymentTerms': { 'cbc:Note': payment.terms },
      ...sumsOf(record),
      [`cac:${root}Line`]: record.lines.map((line) => lineOf(line, record, quantity)),
    },
  });
}
