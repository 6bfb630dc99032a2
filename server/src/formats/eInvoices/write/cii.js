import { buildXml, inScheme, KEPT_EMPTY, tagged } from './build.js';

const namespace = (name) => `urn:un:unece:uncefact:data:standard:${name}:100`;
const day = (date, prefix = 'udt') =>
  date && { [`${prefix}:DateTimeString`]: tagged(date.replaceAll('-', ''), 'format', '102') };
const taxOf = ({ category, rate }) => ({
  'ram:TypeCode': 'VAT',
  'ram:CategoryCode': category,
  'ram:RateApplicablePercent': rate,
});

const addressOf = (party) => ({
  'ram:PostcodeCode': party.postcode,
  'ram:LineOne': party.street,
  'ram:LineTwo': party.moreStreet,
  'ram:CityName': party.city,
  'ram:CountryID': party.country,
  'ram:CountrySubDivisionName': party.region,
});

const partyOf = (party) => ({
  'ram:ID': party.id,
  'ram:Name': party.name,
  'ram:SpecifiedLegalOrganization': { 'ram:ID': inScheme(party.legalId) },
  'ram:DefinedTradeContact': {
    'ram:PersonName': party.contact,
    'ram:TelephoneUniversalCommunication': { 'ram:CompleteNumber': party.phone },
    'ram:EmailURIUniversalCommunication': { 'ram:URIID': party.email },
  },
  'ram:PostalTradeAddress': addressOf(party),
  'ram:URIUniversalCommunication': { 'ram:URIID': inScheme(party.endpoint) },
  'ram:SpecifiedTaxRegistration': [
    { 'ram:ID': tagged(party.vatId, 'schemeID', 'VA') },
    { 'ram:ID': tagged(party.taxNumber, 'schemeID', 'FC') },
  ],
});

const allowanceOf = (amount, { discountReason }) => ({
  'ram:ChargeIndicator': { 'udt:Indicator': 'false' },
  'ram:ActualAmount': amount,
  'ram:Reason': discountReason,
});

const lineOf = (line, record) => ({
  'ram:AssociatedDocumentLineDocument': { 'ram:LineID': line.id, 'ram:IncludedNote': { 'ram:Content': line.note } },
  'ram:SpecifiedTradeProduct': { 'ram:Name': line.name, 'ram:Description': line.description },
  'ram:SpecifiedLineTradeAgreement': {
    'ram:NetPriceProductTradePrice': {
      'ram:ChargeAmount': line.price,
      'ram:BasisQuantity': line.per > 1 && tagged(line.per, 'unitCode', line.unit),
    },
  },
  'ram:SpecifiedLineTradeDelivery': { 'ram:BilledQuantity': tagged(line.qty, 'unitCode', line.unit) },
  'ram:SpecifiedLineTradeSettlement': {
    'ram:ApplicableTradeTax': taxOf(line),
    'ram:SpecifiedTradeAllowanceCharge': line.discount && allowanceOf(line.discount, record),
    'ram:SpecifiedTradeSettlementLineMonetarySummation': { 'ram:LineTotalAmount': line.net },
  },
});

function deliveryOf({ deliveredTo, deliveryDate }) {
  if (!deliveredTo && !deliveryDate) return KEPT_EMPTY;
  return {
    'ram:ShipToTradeParty': deliveredTo && {
      'ram:Name': deliveredTo.name,
      'ram:PostalTradeAddress': addressOf(deliveredTo),
    },
    'ram:ActualDeliverySupplyChainEvent': { 'ram:OccurrenceDateTime': day(deliveryDate) },
  };
}

function settlementOf(record) {
  const { payment, period, totals, homeTax, earlier } = record;
  return {
    'ram:PaymentReference': payment.reference,
    'ram:TaxCurrencyCode': homeTax?.currency,
    'ram:InvoiceCurrencyCode': record.currency,
    'ram:SpecifiedTradeSettlementPaymentMeans': {
      'ram:TypeCode': payment.means,
      'ram:PayeePartyCreditorFinancialAccount': { 'ram:IBANID': payment.iban },
      'ram:PayeeSpecifiedCreditorFinancialInstitution': { 'ram:BICID': payment.bic },
    },
    'ram:ApplicableTradeTax': record.taxes.map((tax) => ({
      'ram:CalculatedAmount': tax.amount,
      'ram:TypeCode': 'VAT',
      'ram:ExemptionReason': tax.reason,
      'ram:BasisAmount': tax.base,
      'ram:CategoryCode': tax.category,
      'ram:ExemptionReasonCode': tax.reasonCode,
      'ram:RateApplicablePercent': tax.rate,
    })),
    'ram:BillingSpecifiedPeriod': period && {
      'ram:StartDateTime': day(period.from),
      'ram:EndDateTime': day(period.to),
    },
    'ram:SpecifiedTradeAllowanceCharge': record.allowances.map((it) => ({
      ...allowanceOf(it.amount, record),
      'ram:CategoryTradeTax': taxOf(it),
    })),
    'ram:SpecifiedTradePaymentTerms': { 'ram:Description': payment.terms, 'ram:DueDateDateTime': day(record.dueDate) },
    'ram:SpecifiedTradeSettlementHeaderMonetarySummation': {
      'ram:LineTotalAmount': totals.lines,
      'ram:AllowanceTotalAmount': record.allowances.length > 0 && totals.allowances,
      'ram:TaxBasisTotalAmount': totals.net,
      'ram:TaxTotalAmount': [
        tagged(totals.tax, 'currencyID', record.currency),
        homeTax && tagged(homeTax.amount, 'currencyID', homeTax.currency),
      ],
      'ram:GrandTotalAmount': totals.total,
      'ram:TotalPrepaidAmount': totals.prepaid,
      'ram:DuePayableAmount': totals.due,
    },
    // This syntax has room for one. The lines name every deposit.
    'ram:InvoiceReferencedDocument': earlier.slice(0, 1).map(({ number, issueDate }) => ({
      'ram:IssuerAssignedID': number,
      'ram:FormattedIssueDateTime': day(issueDate, 'qdt'),
    })),
  };
}

// UN/CEFACT Cross Industry Invoice, D16B.
export const writeCii = (record, { specification }) =>
  buildXml({
    'rsm:CrossIndustryInvoice': {
      '@xmlns:rsm': namespace('CrossIndustryInvoice'),
      '@xmlns:ram': namespace('ReusableAggregateBusinessInformationEntity'),
      '@xmlns:qdt': namespace('QualifiedDataType'),
      '@xmlns:udt': namespace('UnqualifiedDataType'),
      'rsm:ExchangedDocumentContext': {
        'ram:BusinessProcessSpecifiedDocumentContextParameter': { 'ram:ID': record.billingMode },
        'ram:GuidelineSpecifiedDocumentContextParameter': { 'ram:ID': specification },
      },
      'rsm:ExchangedDocument': {
        'ram:ID': record.number,
        'ram:TypeCode': record.typeCode,
        'ram:IssueDateTime': day(record.issueDate),
        'ram:IncludedNote': record.notes.map(({ text, subject }) => ({
          'ram:Content': text,
          'ram:SubjectCode': subject,
        })),
      },
      'rsm:SupplyChainTradeTransaction': {
        'ram:IncludedSupplyChainTradeLineItem': record.lines.map((line) => lineOf(line, record)),
        'ram:ApplicableHeaderTradeAgreement': {
          'ram:BuyerReference': record.buyerReference,
          'ram:SellerTradeParty': partyOf(record.seller),
          'ram:BuyerTradeParty': partyOf(record.buyer),
          'ram:BuyerOrderReferencedDocument': { 'ram:IssuerAssignedID': record.orderReference },
        },
        'ram:ApplicableHeaderTradeDelivery': deliveryOf(record),
        'ram:ApplicableHeaderTradeSettlement': settlementOf(record),
      },
    },
  });
