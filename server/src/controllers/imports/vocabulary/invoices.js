import { keyOf, listed, meanings } from '#server/formats/sheets/words.js';
import { EMAIL } from './clients.js';

const AMOUNT_DUE = 'Amount due, Due amount, Total due, Montant dû, Amount due signed';

// The notation is explained in clients.js.
export const INVOICE_WORDS = {
  owners: 'Invoice, Bill, Document, Transaction, Factura, Facture, Rechnung, Rechnungs, Beleg',
  fields: {
    number: {
      headings: `Invoice number, Invoice, Bill number, Document number, Doc number, Number, Transaction number,
        Número de factura, Factura, Factura nº, Numéro de facture, Facture, Facture n°, Numéro de pièce,
        Rechnungsnummer, Rechnung Nr., Rechnung, Re-Nr., Rg-Nr., Belegnummer, Inv no, Invoice ref, Invoice reference,
        Réf. facture, Folio, Invoice ID, Voucher number, Reference number, Ref no, Reference, Ref, Referencia,
        Référence, ID`,
    },
    party: {
      headings: `Customer name, Client name, Customer, Client, Contact name, Customer full name,
        Customer display name, Client or supplier, Vendor name, Supplier name, Vendor, Supplier, Company,
        Company name, Organization, Name, Contact, Bill to, Billed to, To, Debtor, Cliente, Nombre del cliente,
        Cliente o proveedor, Proveedor, Razón social, Empresa, Nombre, Nom du client, Client ou fournisseur,
        Fournisseur, Tiers, Société, Raison sociale, Nom, Kunde, Kundenname, Kunde oder Lieferant, Lieferant, Firma,
        Empfänger, Rechnungsempfänger, Debitor, Partner, Partner display name, Vendor display name,
        Supplier display name, Party, Party name, Account name, Kontakt, Contacto, partner_id`,
    },
    recipient: { headings: 'Empfänger-Adresse' },
    email: { ...EMAIL, tells: false },
    issueDate: {
      type: 'date',
      headings: `Invoice date, Issue date, Date issued, Date of issue, Issued, Issued on, Issued at, Issued date,
        Invoiced at, Bill date, Billed at, Billing date, Date, Posting date, Fecha de emisión, Fecha de factura, Fecha,
        Emisión, Fecha de expedición, Date d'émission, Date de facture, Date de facturation, Émise le, Rechnungsdatum,
        Belegdatum, Ausstellungsdatum, Datum, Created*, Date created*, Date sent*, Sent on*`,
      looks: /\d\d/,
    },
    dueDate: {
      type: 'date',
      headings: `Due date, Date due, Due on, Due by, Payment due, Payment due date, Due, Vencimiento,
        Fecha de vencimiento, Vence, Échéance, Date d'échéance, Date limite de règlement, Date limite, Fällig am,
        Fällig, Fälligkeit, Fälligkeitsdatum, Zahlbar bis, Due at, Date limite de paiement, Fecha límite de pago`,
    },
    balance: {
      type: 'money',
      headings: `Open balance, Balance due, Balance due amount, Amount remaining, Remaining amount, Remaining balance,
        Amount residual, Unpaid amount, Amount owing, Pending amount, Balance amount, Outstanding, Outstanding amount,
        Amount outstanding, Outstanding balance, Open amount, Amount owed, Balance, Owed, Owing, Remaining, Unpaid,
        Saldo, Pendiente, Importe pendiente, Saldo pendiente, Pendiente de cobro, Total pendiente, Solde, Solde dû,
        Reste à payer, Reste dû, Restant dû, Montant restant, Offen, Offener Betrag, Restbetrag, Ausstehend, Pending,
        Créance, ${AMOUNT_DUE}`,
    },
    total: {
      type: 'money',
      tax: 'with',
      headings: `Invoice total, Gross, Grand total, TTC, Brutto, Total, Total amount, Amount total, Invoice amount,
        Original amount, Importe total, Montant total, Rechnungsbetrag, Gesamtbetrag, Gesamt, Summe, Amount, Importe,
        Monto, Montant, Betrag, Value, Total signed, Requested amount`,
    },
    net: { type: 'money', headings: 'Net, Netto, HT, Subtotal, Base imponible, Untaxed amount, Nettobetrag' },
    taxAmount: {
      type: 'money',
      headings: `Tax amount, VAT amount, Total tax, Montant TVA, Total TVA, Cuota IVA, MwSt-Betrag, Steuerbetrag, Tax,
        VAT, GST, IVA, TVA, MwSt, USt`,
    },
    paid: {
      type: 'money',
      headings: `Amount paid, Paid amount, Paid to date, Paid, Payments, Received, Pagado, Cobrado, Importe pagado,
        Importe cobrado, Payé, Réglé, Montant payé, Montant réglé, Déjà réglé, Bezahlt, Gezahlt, Bereits bezahlt,
        Amount received, Total paid, Amount paid amount, Bezahlter Betrag, Paid completely, Payé complètement, Pagada,
        Cobrada, Payée, Réglée`,
    },
    paidOn: {
      headings: `Date paid, Paid on, Paid at, Paid date, Settled date, Date settled, Date received, Fecha de cobro,
        Pagada el, Cobrada el, Payée le, Payé le, Réglée le, Réglé le, Bezahlt am, Gezahlt am, Zahlungseingang,
        Payment date, Date of payment, Payment received on, Fully paid on date, Fecha de pago, Date de paiement,
        Date de règlement, Date d'encaissement, Zahlungsdatum, Zahldatum`,
    },
    lineTotal: { type: 'money', headings: 'Line total, Amount (One column)' },
    account: { headings: 'Account type' },
    status: {
      headings: `Status, Payment status, Payment state, Paid status, Estado de pago, Statut de paiement, State,
        Estado, Statut, État, Zahlungsstatus`,
      several: true,
    },
    type: { headings: 'Transaction type, Move type, Type, Tipo, Typ, Belegart' },
    currency: { headings: 'Currency, Currency code, Moneda, Divisa, Devise, Währung' },
    orderReference: {
      headings: `PO number, Purchase order, P.O./S.O., Order number, Order reference, Pedido, Bon de commande,
        Bestellnummer`,
    },
  },
};

export const BILL_HEADING = /^billno$/;
export const WHOLE_INVOICE_HEADING = /invoice|grand|original|rechnung|factur/;
export const AMOUNT_DUE_HEADING = new RegExp(`^(invoice)?(${listed(AMOUNT_DUE).map(keyOf).join('|')})`);
export const LEDGER_ACCOUNT = { salesInvoice: /receivable/i, purchaseInvoice: /payable/i };

const statusNamed = meanings({
  open: `Open, Unpaid, Not paid, Sent, Viewed, Overdue, Past due, Due, Late, Outstanding, Pending, Awaiting payment,
    Submitted, Authorised, Approved, Issued, Posted, Unsent, Disputed, No, N, false, 0, Pendiente, Enviada, Emitida, Vencida,
    Vencido, Abierta, Impagada, Envoyée, Impayée, Impayé, Non payée, En retard, En attente, À payer, Non, Offen,
    Fällig, Überfällig, Versendet, Unbezahlt, Gemahnt, Nein`,
  paid: `Paid, Closed, Settled, Auto-paid, Paid in full, Fully paid, Cleared, Payment received, Refunded, Deposited,
    Encaissée, Pagada, Pagado, Cobrada, Cobrado, Payée, Payé, Réglée, Réglé, Soldée, Bezahlt, Beglichen, Ausgeglichen`,
  notIssued: `Draft, Void, Voided, Cancelled, Canceled, Deleted, Reversed, Written off, Uncollectible,
    Bad debt, Borrador, Anulada, Anulado,
    Cancelada, Brouillon, Annulée, Annulé, Abandonnée, Entwurf, Storniert, Awaiting approval`,
  partial: `Partial, Partially paid, Part paid, Partly paid, Parcial, Pagada parcialmente, Partiellement payée,
    Teilweise bezahlt, Teilbezahlt, Part payment, Partial payment, Deposit paid, Pago parcial, Commencée`,
});

// "Paid on 3 May" and "Overdue by 12 days" mean what they start with.
export const statusOf = (text) => statusNamed(text.replace(/ (on|by|in \d+|late|early|am|le|el|\d+ days?)\b.*/i, ''));

export const typeOf = meanings({
  salesInvoice: 'Sales invoice, ACCREC, Factura de venta, Facture de vente, Ausgangsrechnung',
  purchaseInvoice:
    'Bill, Purchase invoice, Vendor bill, in_invoice, ACCPAY, Factura de compra, Facture d’achat, Eingangsrechnung',
  credit: `Credit note, Credit memo, Sales credit note, Bill credit note, Vendor credit, ACCRECCREDIT, ACCPAYCREDIT,
    Sales overpayment, Sales return, Purchase return, Abono, Nota de crédito, Avoir, Gutschrift, Credit, Sales credit,
    Purchase credit, SC, PC, SA, PA, Overpayment, Rechnungskorrektur, Stornorechnung, out_refund, in_refund,
    Customer credit note, Vendor credit note, Rectificativa, Factura rectificativa`,
  other: `Payment, Estimate, Quote, Proposal, Sales receipt, Deposit, Refund, Presupuesto, Propuesta, Devis,
    Proposition, Angebot, SR, PP`,
});
