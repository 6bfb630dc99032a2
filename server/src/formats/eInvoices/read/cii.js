import { allAt, textAt, textsAt } from '../../xml.js';
import { amountIn, dateAt, isTrue, nodeAt, taxInOther } from './values.js';

// Where two names are given, the second is that of ZUGFeRD 1.
const ofHeader = (trade, part) => nodeAt(trade, `ApplicableHeaderTrade${part}`, `ApplicableSupplyChainTrade${part}`);
const ofLine = (line, part) => nodeAt(line, `SpecifiedLineTrade${part}`, `SpecifiedSupplyChainTrade${part}`);
const sumsOf = (settlement, level) =>
  nodeAt(settlement, `SpecifiedTradeSettlement${level}MonetarySummation`, 'SpecifiedTradeSettlementMonetarySummation');
const taxOf = (node) => ({
  category: textAt(node, 'CategoryCode'),
  rate: textAt(node, 'RateApplicablePercent', 'ApplicablePercent'),
});

function partyOf(party) {
  const address = nodeAt(party, 'PostalTradeAddress');
  const registered = (scheme) =>
    allAt(party, 'SpecifiedTaxRegistration.ID').find((it) => it['@schemeID'] === scheme)?.['#text'];
  return {
    name: textAt(party, 'Name'),
    address: textsAt(address, 'LineOne', 'LineTwo', 'LineThree').join('\n'),
    postcode: textAt(address, 'PostcodeCode'),
    city: textAt(address, 'CityName'),
    country: textAt(address, 'CountryID'),
    vatId: registered('VA'),
    taxNumber: registered('FC'),
    registerNumber: textAt(party, 'SpecifiedLegalOrganization.ID'),
    email: textAt(party, 'DefinedTradeContact.EmailURIUniversalCommunication.URIID'),
    phone: textAt(party, 'DefinedTradeContact.TelephoneUniversalCommunication.CompleteNumber'),
  };
}

function lineOf(line) {
  const [agreement, delivery, settlement] = ['Agreement', 'Delivery', 'Settlement'].map((part) => ofLine(line, part));
  const notes = textsAt(
    line,
    'SpecifiedTradeProduct.Description',
    'AssociatedDocumentLineDocument.IncludedNote.Content',
  );
  return {
    name: textAt(line, 'SpecifiedTradeProduct.Name'),
    description: notes.join('\n'),
    qty: textAt(delivery, 'BilledQuantity'),
    unit: textAt(delivery, 'BilledQuantity.@unitCode'),
    price: textAt(agreement, 'NetPriceProductTradePrice.ChargeAmount'),
    per: textAt(agreement, 'NetPriceProductTradePrice.BasisQuantity'),
    net: textAt(sumsOf(settlement, 'Line'), 'LineTotalAmount'),
    ...taxOf(nodeAt(settlement, 'ApplicableTradeTax')),
  };
}

// A group's line repeats the sum of its members.
const isCharged = (line) =>
  !['GROUP', 'INFORMATION'].includes(textAt(line, 'AssociatedDocumentLineDocument.LineStatusReasonCode'));

const adjustmentsOf = (settlement) => [
  ...allAt(settlement, 'SpecifiedTradeAllowanceCharge').map((it) => ({
    isCharge: isTrue(textAt(it, 'ChargeIndicator.Indicator')),
    name: textAt(it, 'Reason'),
    net: textAt(it, 'ActualAmount'),
    ...taxOf(nodeAt(it, 'CategoryTradeTax')),
  })),
  ...allAt(settlement, 'SpecifiedLogisticsServiceCharge').map((it) => ({
    isCharge: true,
    name: textAt(it, 'Description'),
    net: textAt(it, 'AppliedAmount'),
    ...taxOf(nodeAt(it, 'AppliedTradeTax')),
  })),
];

function paymentOf(settlement) {
  const means = (path) => `SpecifiedTradeSettlementPaymentMeans.${path}`;
  const account = (name) => means(`PayeePartyCreditorFinancialAccount.${name}`);
  return {
    means: textAt(settlement, means('TypeCode')),
    accounts: textsAt(settlement, account('IBANID'), account('ProprietaryID')),
    bic: textAt(settlement, means('PayeeSpecifiedCreditorFinancialInstitution.BICID')),
    payee: textAt(settlement, 'PayeeTradeParty.Name', account('AccountName')),
    reference: textAt(settlement, 'PaymentReference'),
    terms: textsAt(settlement, 'SpecifiedTradePaymentTerms.Description').join('\n'),
  };
}

export function readCii(root) {
  const head = nodeAt(root, 'ExchangedDocument', 'HeaderExchangedDocument');
  const trade = nodeAt(root, 'SupplyChainTradeTransaction', 'SpecifiedSupplyChainTradeTransaction');
  const [agreement, delivery, settlement] = ['Agreement', 'Delivery', 'Settlement'].map((it) => ofHeader(trade, it));
  const [currency, totals] = [textAt(settlement, 'InvoiceCurrencyCode'), sumsOf(settlement, 'Header')];
  const sum = (name) => amountIn(currency, allAt(totals, name));
  const dayAt = (node, path) => dateAt(node, `${path}.DateTimeString`);
  return {
    number: textAt(head, 'ID'),
    typeCode: textAt(head, 'TypeCode'),
    issueDate: dayAt(head, 'IssueDateTime'),
    dueDate: dayAt(settlement, 'SpecifiedTradePaymentTerms.DueDateDateTime'),
    serviceFrom:
      dayAt(settlement, 'BillingSpecifiedPeriod.StartDateTime') ??
      dayAt(delivery, 'ActualDeliverySupplyChainEvent.OccurrenceDateTime'),
    serviceTo: dayAt(settlement, 'BillingSpecifiedPeriod.EndDateTime'),
    currency,
    notes: textsAt(head, 'IncludedNote.Content'),
    orderReference: textAt(
      agreement,
      'BuyerOrderReferencedDocument.IssuerAssignedID',
      'BuyerOrderReferencedDocument.ID',
    ),
    earlier: textsAt(settlement, 'InvoiceReferencedDocument.IssuerAssignedID'),
    seller: partyOf(nodeAt(agreement, 'SellerTradeParty')),
    buyer: partyOf(nodeAt(agreement, 'BuyerTradeParty')),
    payment: paymentOf(settlement),
    lines: allAt(trade, 'IncludedSupplyChainTradeLineItem').filter(isCharged).map(lineOf),
    adjustments: adjustmentsOf(settlement),
    taxes: allAt(settlement, 'ApplicableTradeTax').map((it) => ({
      base: textAt(it, 'BasisAmount'),
      amount: textAt(it, 'CalculatedAmount'),
      reason: textAt(it, 'ExemptionReason'),
      ...taxOf(it),
    })),
    homeTax: taxInOther(currency, allAt(totals, 'TaxTotalAmount')),
    totals: {
      net: sum('TaxBasisTotalAmount'),
      tax: sum('TaxTotalAmount'),
      total: sum('GrandTotalAmount'),
      prepaid: sum('TotalPrepaidAmount'),
      rounding: sum('RoundingAmount'),
      due: sum('DuePayableAmount'),
    },
  };
}
