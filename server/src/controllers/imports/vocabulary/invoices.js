import { meanings } from '../reading/words.js';
import { EMAIL } from './clients.js';

// The notation is explained in clients.js.
export const INVOICE_WORDS = {
  owners: 'Invoice, Bill, Document, Transaction, Factura, Facture, Rechnung, Rechnungs, Beleg',
  fields: {
    number: {
      headings: `Invoice number, Invoice, Bill number, Document number, Doc number, Number, Transaction number,
        Número de factura, Factura, Factura nº, Numéro de facture, Facture, Facture n°, Numéro de pièce,
        Rechnungsnummer, Rechnung Nr., Rechnung, Re-Nr., Rg-Nr., Belegnummer, Inv no, Invoice ref, Invoice reference,
        Invoice ID, Reference number, Ref no, Reference, Ref, Referencia, Référence, ID`,
    },
    party: {
      headings: `Customer name, Client name, Customer, Client, Contact name, Customer full name, Customer display name,
        Client or supplier, Vendor name, Supplier name, Vendor, Supplier, Company, Company name, Organization, Name,
        Contact, Bill to, Billed to, To, Debtor, Cliente, Nombre del cliente, Cliente o proveedor, Proveedor,
        Razón social, Empresa, Nombre, Nom du client, Client ou fournisseur, Fournisseur, Tiers, Société, Raison sociale,
        Nom, Kunde, Kundenname, Kunde oder Lieferant, Lieferant, Firma, Empfänger, Rechnungsempfänger, Debitor,
        Partner, Partner display name`,
    },
    email: { ...EMAIL, tells: false },
    issueDate: {
      type: 'date',
      headings: `Invoice date, Issue date, Date issued, Date of issue, Issued, Issued on, Bill date, Date, Posting date,
        Fecha de emisión, Fecha de factura, Fecha, Emisión, Fecha de expedición, Date d'émission, Date de facture,
        Date de facturation, Émise le, Rechnungsdatum, Belegdatum, Ausstellungsdatum, Datum, Created, Date created,
        Date sent, Sent on`,
    },
    dueDate: {
      type: 'date',
      headings: `Due date, Date due, Due on, Due by, Payment due, Payment due date, Due, Vencimiento,
        Fecha de vencimiento, Vence, Échéance, Date d'échéance, Date limite de règlement, Date limite, Fällig am, Fällig,
        Fälligkeit, Fälligkeitsdatum, Zahlbar bis`,
    },
    balance: {
      type: 'money',
      headings: `Open balance, Balance due, Amount due, Due amount, Balance, Outstanding, Outstanding amount,
        Amount outstanding, Outstanding balance, Open amount, Total due, Amount owed, Owed, Owing, Remaining, Unpaid,
        Saldo, Pendiente, Importe pendiente, Saldo pendiente, Pendiente de cobro, Total pendiente, Solde, Solde dû,
        Reste à payer, Reste dû, Restant dû, Montant dû, Montant restant, Offen, Offener Betrag, Restbetrag, Ausstehend,
        Amount due signed`,
    },
    total: {
      type: 'money',
      headings: `Invoice total, Total incl. VAT, Total incl. tax, Gross, Gross amount, Grand total, Total TTC,
        Montant TTC, TTC, Brutto, Bruttobetrag, Betrag brutto, Gesamt brutto, Summe brutto, Total con IVA, Total,
        Total amount, Invoice amount, Original amount, Importe total, Montant total, Rechnungsbetrag, Gesamtbetrag,
        Gesamt, Summe, Amount, Importe, Monto, Montant, Betrag, Value, Total signed, Requested amount`,
    },
    paid: {
      type: 'money',
      headings: `Amount paid, Paid amount, Paid to date, Paid, Payments, Received, Pagado, Cobrado, Importe pagado,
        Importe cobrado, Payé, Réglé, Montant payé, Montant réglé, Déjà réglé, Bezahlt, Gezahlt, Bereits bezahlt`,
    },
    paidOn: {
      headings: `Date paid, Paid on, Paid date, Fecha de cobro, Pagada el, Cobrada el, Payée le, Payé le, Réglée le,
        Réglé le, Bezahlt am, Gezahlt am, Zahlungseingang`,
    },
    lineTotal: { type: 'money', headings: 'Line total' },
    status: { headings: 'Status, Payment status, State, Estado, Statut, État, Zahlungsstatus', several: true },
    type: { headings: 'Transaction type, Type, Tipo, Typ, Belegart' },
    currency: { headings: 'Currency, Currency code, Moneda, Divisa, Devise, Währung' },
    orderReference: {
      headings: `PO number, Purchase order, P.O./S.O., Order number, Order reference, Pedido, Bon de commande,
        Bestellnummer`,
    },
  },
};

export const BILL_HEADING = /^bill(no|date)$/;
export const QUANTITY_HEADING = /^(quantity|qty|cantidad|quantite|qte|menge|anzahl)$/;

export const statusOf = meanings({
  paid: `Paid, Closed, Settled, Auto-paid, Paid in full, Deposited, Pagada, Pagado, Cobrada, Cobrado, Payée, Payé,
    Réglée, Réglé, Soldée, Bezahlt, Beglichen, Ausgeglichen`,
  notIssued: `Draft, Void, Voided, Cancelled, Canceled, Deleted, Reversed, Written off, Uncollectible,
    Bad debt, Borrador, Anulada, Anulado,
    Cancelada, Brouillon, Annulée, Annulé, Abandonnée, Entwurf, Storniert, Awaiting approval, Submitted`,
  partial: `Partial, Partially paid, Part paid, Partly paid, Parcial, Pagada parcialmente, Partiellement payée,
    Teilweise bezahlt, Teilbezahlt`,
});

export const typeOf = meanings({
  salesInvoice: 'Sales invoice, ACCREC, Factura de venta, Facture de vente, Ausgangsrechnung',
  purchaseInvoice: 'Bill, Purchase invoice, ACCPAY, Factura de compra, Facture d’achat, Eingangsrechnung',
  credit: `Credit note, Credit memo, Sales credit note, Bill credit note, Vendor credit, ACCRECCREDIT, ACCPAYCREDIT,
    Sales overpayment, Sales return, Purchase return, Abono, Nota de crédito, Avoir, Gutschrift, Credit,
    Sales credit, Purchase credit, SC, PC, SA, PA, Overpayment, Rechnungskorrektur, Stornorechnung`,
  other: `Payment, Estimate, Quote, Proposal, Sales receipt, Deposit, Refund, Presupuesto, Propuesta, Devis,
    Proposition, Angebot, SR, PP`,
});
