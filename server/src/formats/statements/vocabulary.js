import { meanings } from '../sheets/words.js';

// Headings as banks write them, the likeliest first. A "*" stands for any letters.
export const FIELDS = {
  date: {
    type: 'date',
    several: true,
    headings: `Booking date, Booked, Booked on, Date booked, Book date, Posting date, Posted date, Post date, Date posted,
      Posted, Posted on, Completed date, Date completed, Clearing date, Entry date, Buchungstag, Buchungsdatum, Buchung,
      Gebucht am, Date de comptabilisation, Date comptable, Fecha contable, Boekdatum, Data contabile, Data księgowania,
      Bokföringsdag, Bokföringsdatum, Bogført, Bokført, Kirjauspäivä, Date, Datum, Fecha, Data, Dato,
      Transaction date, Trans date, Txn date, Tran date, Date of transaction, Date and time, Date time, Date d'opération,
      Date op, Date ope, Fecha de operación, F. operación, Data operazione, Data operacji, Data mov, Transactiedatum,
      Transaktionsdatum, Belegdatum, Processed date, Process date, Effective date, Settlement date, Started date,
      Date started, Value date, Wertstellung, Wert, Valuta, Valutadatum, Date de valeur, Date val, Fecha valor, F. valor,
      Data valuta, Rentedatum, Created, Timestamp, Date*, Fecha*, Buchungs*tag`,
    looks: /\d\d/,
  },
  amount: {
    type: 'money',
    headings: `Net amount, Net, Netto, Total amount, Amount, Transaction amount, Billing amount, Billed amount, Betrag,
      Umsatz, Buchungsbetrag, Montant, Montant de l'opération, Importe, Monto, Cantidad, Bedrag, Transactiebedrag, Importo,
      Valor, Montante, Kwota, Kwota operacji, Belopp, Beløb, Beløp, Määrä, Částka, Value, Gross, Brutto, Sum, Total,
      Amount*, Montant*, Importe*`,
    looks: /\d/,
  },
  moneyOut: {
    type: 'money',
    headings: `Debit, Debits, Debit amount, Amount debit, Amount debited, Withdrawal, Withdrawals, Withdrawal amount,
      Withdrawal amt, Money out, Paid out, Out, Outflow, Outgoing, Spent, Funds out, Charge, Charges, Dr, Soll, Belastung,
      Lastschrift, Ausgang, Ausgabe, Ausgaben, Auszahlung, Betrag Soll, Montant débit, Sortie, Retrait, Retraits, Cargo,
      Cargos, Debe, Débito, Débitos, Retiro, Retiros, Af, Debet, Uscite, Addebiti, Dare, Obciążenia, Uttag, Ut fra konto,
      Withdrawals*, Debit*amount`,
    looks: /\d/,
  },
  moneyIn: {
    type: 'money',
    headings: `Credit, Credits, Credit amount, Amount credit, Amount credited, Deposit, Deposits, Deposit amount,
      Deposit amt, Money in, Paid in, In, Inflow, Incoming, Received, Funds in, Lodgement, Cr, Haben, Gutschrift, Eingang,
      Einnahme, Einnahmen, Einzahlung, Betrag Haben, Montant crédit, Entrée, Dépôt, Dépôts, Abono, Abonos, Haber, Crédito,
      Créditos, Ingreso, Ingresos, Depósito, Depósitos, Bij, Entrate, Accrediti, Avere, Uznania, Insättning, Inn på konto,
      Deposits*, Credit*amount`,
    looks: /\d/,
  },
  direction: {
    headings: `Debit/Credit, Credit/Debit, Debit or credit, Credit or debit, Credit debit indicator, Dr/Cr, Cr/Dr, D/C, C/D,
      Direction, Soll/Haben, S/H, Soll/Haben-Kennzeichen, Af Bij, Sens, D/H`,
  },
  fee: { type: 'money', headings: 'Fee, Fees, Gebühr, Frais, Comisión' },
  balance: {
    type: 'money',
    headings: `Balance, Running balance, Running bal, Closing balance, Account balance, Ledger balance, Balance after,
      Saldo, Kontostand, Saldo nach Buchung, Solde, Saldo na mutatie, Saldo na trn, Saldo po operacji, Balance*, Saldo*,
      Solde*, *balance`,
    looks: /\d/,
  },
  counterparty: {
    headings: `Counterparty, Counterparty name, Partner name, Payee, Payee name, Payer/Payee, Payee/Payer, Merchant,
      Merchant name, Name, Other party, Auftraggeber/Empfänger, Empfänger/Auftraggeber, Beguenstigter/Zahlungspflichtiger,
      Auftraggeber/Begünstigter, Begünstigter/Auftraggeber, Name Zahlungsbeteiligter, Empfänger/Zahlungspflichtiger,
      Zahlungsempfänger, Zahlungsempfänger*in, Empfänger, Begünstigter, Beneficiary, Beneficiary name, Recipient,
      Partnername, Bénéficiaire, Contrepartie, Nom de la contrepartie, Tiers, Nom, Beneficiario, Nombre, Naam,
      Naam tegenpartij, Naam / Omschrijving, Controparte, Nadawca / Odbiorca, Counterparty*name`,
  },
  payer: {
    headings: `Payer, Payer name, Sender, Sender name, Remitter, Zahlungspflichtiger, Zahlungspflichtige, Auftraggeber,
      Donneur d'ordre, Émetteur, Ordenante, Remitente`,
  },
  text: {
    several: true,
    headings: `Payment reference, Remittance information, Verwendungszweck, Description, Transaction description, Details,
      Transaction details, Narrative, Narration, Particulars, Memo, Reference, Ref, Message, Purpose, Reason, Text, Desc,
      Remarks, Transaction remarks, Notes, Note, Additional description, Original description, Your reference, Comment,
      Comments, Beschreibung, Buchungstext, Umsatztext, Zahlungsreferenz, Referenz, Mitteilung, Avisierungstext,
      Zahlungsgrund, Libellé, Libellé de l'opération, Libellé simplifié, Label, Détail, Détails, Motif, Communication,
      Informations complémentaires, Concepto, Descripción, Detalle, Referencia, Observaciones, Movimiento, Más datos,
      Omschrijving, Mededelingen, Betalingskenmerk, Descrizione, Causale, Descrição, Histórico, Tytuł, Opis operacji,
      Beskrivning, Tekst, Viesti, Check number, Cheque number, Check or slip number,
      Invoice number, Transaction`,
  },
  counterpartyAccount: {
    headings: `Counterparty account, Counterparty IBAN, Counterparty account number, Partner IBAN, Payee account number,
      Payer account, Payer IBAN, Beneficiary IBAN, Beneficiary account number, IBAN Zahlungsbeteiligter, Kontonummer/IBAN,
      Gegenkonto, Compte contrepartie, IBAN de la contrepartie, Tegenrekening, Tegenrekening IBAN/BBAN, IBAN, Number`,
  },
  account: {
    headings: `Auftragskonto, IBAN Auftragskonto, Own account, Bank account, Account number, Account, Kontonummer, Konto,
      Numéro de compte, Compte, Produit, Número de cuenta, Cuenta, Rekening, Rekeningnummer, IBAN/BBAN`,
  },
  currency: {
    headings:
      'Currency, Payment currency, Ccy, Währung, Devise, Monnaie, Monn, Moneda, Divisa, Munt, Muntsoort, Waluta',
  },
  status: { several: true, headings: 'Balance impact, Status, State, Transaction status, Info, Statut, État, Estado' },
};

// Columns such as "VWZ1" to "VWZ14", over which a long text is spread.
export const NUMBERED_TEXT = /^(vwz|verwendungszweck(zeile)?|description|beschreibung|omschrijving|details?|text)\d+$/;

const OUT = 'D, Dr, Db, DBIT, Debit, Débito, Debet, S, Soll, Belastung, Af, Cargo, Debe, Withdrawal, Out';
const IN = 'C, Cr, CRDT, Credit, Crédito, H, Haben, Gutschrift, Bij, Abono, Haber, Deposit, In';
export const directionOf = meanings({ out: OUT, in: IN });
export const impliedDirectionOf = meanings({
  out: `${OUT}, Payment, Purchase, Check, Cheque, Fee, Expense, ATM, Lastschrift, Ausgang, Ausgabe, Retrait, Retiro`,
  in: `${IN}, Income, Receipt, Refund, Interest, Eingang, Einnahme, Dépôt, Depósito, Ingreso`,
});

// These are tested on folded text.
export const NOT_BOOKED =
  /^(pending|memo$|reverted|declined|denied|failed|cancell?ed|(umsatz )?vorgemerkt|offen|ausstehend|en attente|pendiente)\b/;

const ON_A_DAY =
  '( (as (of|at)|on|at|am|vom|per|zum|au|le|al?))?( [-\\d./ ]+| \\d+ \\w+ \\d+)?( \\(?[a-z]{3}\\)?)? ?:?$';
export const OPENING_ROW = new RegExp(
  `^((opening|beginning|starting|previous) balance|(balance )?(brought forward|b/f)|balance forward|anfangssaldo|startsaldo|alter (kontostand|saldo)|letzter kontostand|saldovortrag|ancien solde|solde (initial|precedent)|saldo (inicial|anterior|iniziale))${ON_A_DAY}`,
);
export const CLOSING_ROW = new RegExp(
  `^((closing|ending|final|new|account) balance|(balance )?(carried forward|c/f)|endsaldo|schlusssaldo|(neuer )?kontostand|neuer saldo|nouveau solde|solde final|saldo finale?|(balance|solde|saldo)(?= (as|on|at|am|vom|per|au|al?) ))${ON_A_DAY}`,
);
export const BARE_BALANCE = /^(balance|solde|saldo) ?:?$/;
export const TOTAL_ROW = /^(totals?|total (credits|debits|des \w+)|summe( \w+)?|totaux) ?:?$/;

export const CARD_HEADING = /^(card(no|member|holder|used)|merchantname|purchasedby|karteninhaber)/;
export const CARD_WORDS = /payment.{0,15}thank you|zahlung.{0,30}(besten|vielen) dank|paiement.{0,15}merci/;
