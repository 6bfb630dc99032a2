import { allAt, textAt, textsAt } from '../../xml.js';
import { amountIn, dateAt, isTrue, nodeAt, taxInOther } from './values.js';

const taxOf = (node) => ({ category: textAt(node, 'ID'), rate: textAt(node, 'Percent') });

function partyOf(party) {
  const isVat = (it) => textAt(it, 'TaxScheme.ID')?.toUpperCase() === 'VAT';
  const [registrations, address] = [allAt(party, 'PartyTaxScheme'), nodeAt(party, 'PostalAddress')];
  return {
    name: textAt(party, 'PartyLegalEntity.RegistrationName', 'PartyName.Name'),
    address: textsAt(address, 'StreetName', 'AdditionalStreetName', 'AddressLine.Line').join('\n'),
    postcode: textAt(address, 'PostalZone'),
    city: textAt(address, 'CityName'),
    country: textAt(address, 'Country.IdentificationCode'),
    vatId: textAt(registrations.find(isVat), 'CompanyID'),
    taxNumber: textAt(
      registrations.find((it) => !isVat(it)),
      'CompanyID',
    ),
    registerNumber: textAt(party, 'PartyLegalEntity.CompanyID'),
    email: textAt(party, 'Contact.ElectronicMail'),
    phone: textAt(party, 'Contact.Telephone'),
  };
}

const lineOf = (line) => ({
  name: textAt(line, 'Item.Name'),
  description: textsAt(line, 'Item.Description', 'Note').join('\n'),
  qty: textAt(line, 'InvoicedQuantity', 'CreditedQuantity'),
  unit: textAt(line, 'InvoicedQuantity.@unitCode', 'CreditedQuantity.@unitCode'),
  price: textAt(line, 'Price.PriceAmount'),
  per: textAt(line, 'Price.BaseQuantity'),
  net: textAt(line, 'LineExtensionAmount'),
  ...taxOf(nodeAt(line, 'Item.ClassifiedTaxCategory')),
});

const adjustmentOf = (it) => ({
  isCharge: isTrue(textAt(it, 'ChargeIndicator')),
  name: textAt(it, 'AllowanceChargeReason'),
  net: textAt(it, 'Amount'),
  ...taxOf(nodeAt(it, 'TaxCategory')),
});

export function readUbl(root, isCreditNote) {
  const [currency, totals] = [textAt(root, 'DocumentCurrencyCode'), nodeAt(root, 'LegalMonetaryTotal')];
  return {
    number: textAt(root, 'ID'),
    typeCode: isCreditNote ? '381' : textAt(root, 'InvoiceTypeCode'),
    issueDate: dateAt(root, 'IssueDate'),
    dueDate: dateAt(root, 'DueDate', 'PaymentMeans.PaymentDueDate'),
    serviceFrom: dateAt(root, 'InvoicePeriod.StartDate', 'Delivery.ActualDeliveryDate'),
    serviceTo: dateAt(root, 'InvoicePeriod.EndDate'),
    currency,
    notes: textsAt(root, 'Note').map((note) => note.replace(/^#[A-Z]{3}#/, '')),
    orderReference: textAt(root, 'OrderReference.ID'),
    earlier: textsAt(root, 'BillingReference.InvoiceDocumentReference.ID'),
    seller: partyOf(nodeAt(root, 'AccountingSupplierParty.Party')),
    buyer: partyOf(nodeAt(root, 'AccountingCustomerParty.Party')),
    payment: {
      means: textAt(root, 'PaymentMeans.PaymentMeansCode'),
      accounts: textsAt(root, 'PaymentMeans.PayeeFinancialAccount.ID'),
      bic: textAt(root, 'PaymentMeans.PayeeFinancialAccount.FinancialInstitutionBranch.ID'),
      payee: textAt(root, 'PayeeParty.PartyName.Name', 'PaymentMeans.PayeeFinancialAccount.Name'),
      reference: textAt(root, 'PaymentMeans.PaymentID'),
      terms: textsAt(root, 'PaymentTerms.Note').join('\n'),
    },
    lines: ['InvoiceLine', 'CreditNoteLine'].flatMap((name) => allAt(root, name)).map(lineOf),
    adjustments: allAt(root, 'AllowanceCharge').map(adjustmentOf),
    taxes: allAt(root, 'TaxTotal.TaxSubtotal')
      .map((it) => ({
        base: textAt(it, 'TaxableAmount'),
        amount: amountIn(currency, allAt(it, 'TaxAmount')),
        reason: textAt(it, 'TaxCategory.TaxExemptionReason'),
        ...taxOf(nodeAt(it, 'TaxCategory')),
      }))
      .filter(({ amount }) => amount),
    homeTax: taxInOther(currency, allAt(root, 'TaxTotal.TaxAmount')),
    totals: {
      net: textAt(totals, 'TaxExclusiveAmount'),
      tax: amountIn(currency, allAt(root, 'TaxTotal.TaxAmount')),
      total: textAt(totals, 'TaxInclusiveAmount'),
      prepaid: textAt(totals, 'PrepaidAmount'),
      rounding: textAt(totals, 'PayableRoundingAmount'),
      due: textAt(totals, 'PayableAmount'),
    },
  };
}
