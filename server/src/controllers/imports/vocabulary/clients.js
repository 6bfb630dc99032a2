import { LOOKS_LIKE_EMAIL } from '#server/formats/sheets/table.js';
import { meanings } from '#server/formats/sheets/words.js';
import { ADDRESS_FIELDS } from './address.js';

// A field's headings, the likeliest first. Case, accents, spacing, punctuation and ways to write "number" are ignored.
//   *         stands for anything. Such a match counts only if the values fit `looks`, and do not fit `unless`
//   neverWith words that rule a heading out
//   tells     a column with an unknown heading is this field if its values fit `looks`
//   several   every matching column is read, and not just the best
//   tax       an amount that its heading says is 'with' or 'without' tax is preferred
//   owners    words that may come before or after any heading, as in "Client phone"
export const EMAIL = {
  headings: `Email, Email address, E-mail 1 - Value, Primary email, Main email, Email 1, Email ID, Mail, Work email,
    Correo electrónico, Correo, Dirección de correo electrónico, Courriel, Adresse e-mail, Adresse mail, Mél,
    Adresse de messagerie, E-Mail-Adresse, Mailadresse, E-mail 2 - Value, E-mail 2 Address, Email 2, E-mail 3 Address,
    Ansprechpartner 1 E-Mail, Emails, *mail*, *correo*`,
  looks: LOOKS_LIKE_EMAIL,
  tells: true,
  several: true,
};

export const CLIENT_WORDS = {
  owners: `Client, Customer, Contact, Vendor, Supplier, Company, Billing, Primary, Main, Cliente, Proveedor, Contacto,
    Fournisseur, Principal, Kunde, Kunden, Lieferant, Lieferanten, Kontakt`,
  fields: {
    name: {
      headings: `Display name, Customer display name, Customer name, Client name, Customer, Client, Vendor name,
        Supplier name, Vendor, Supplier, Customer full name, Name, Account name, Third-party name, Party name,
        Cliente, Nombre del cliente, Proveedor, Nombre del proveedor, Nombre, Nom du client, Nom du tiers,
        Fournisseur, Nom du fournisseur, Nom, Kunde, Kundenname, Lieferant, Lieferantenname, Name 1, Anzeigename,
        Customers, Clients, Complete name`,
    },
    company: {
      headings: `Company, Company name, Organization, Organization name, Organisation, Organisation name,
        Organization 1 - Name, Business name, Business, Firm, Trading name, Default address company,
        Associated company, Empresa,
        Razón social, Nombre fiscal, Nombre o razón social, Nombre/Razón social, Nombre de la empresa, Compañía,
        Organización, Nombre comercial, Société, Entreprise, Raison sociale, Nom de la société, Nom de l'entreprise,
        Dénomination, Firma, Firmenname, Unternehmen, Unternehmensname, Name/Firma, Firma/Name, Legal name`,
      several: true,
    },
    person: {
      headings: `Contact name, Full name, Contact, Contact person, Primary contact, Main contact, Attention,
        Nombre completo, Nombre y apellidos, Contacto, Persona de contacto, Nombre de contacto, Nom complet,
        Nom et prénom, Nom prénom, Prénom nom, Nom du contact, Interlocuteur, Ansprechpartner, Ansprechpartnerin,
        Ansprechperson, Ansprechpartner 1, Kontakt, Kontaktperson, Vor- und Nachname, Vollständiger Name`,
    },
    firstName: { headings: 'First name, Given name, Forename, Nombre de pila, Nombres, Prénom, Vorname' },
    middleName: { headings: 'Middle name, Additional name, Segundo nombre, Deuxième prénom, Weitere Vornamen' },
    lastName: {
      headings: `Last name, Surname, Family name, Apellidos, Apellido, Primer apellido, Nom de famille, Nachname,
        Familienname`,
    },
    jobTitle: {
      headings: `Job title, Contact title, Organization title, Organization 1 - Title, Position, Designation, Cargo,
        Puesto, Fonction, Poste, Funktion`,
    },
    email: EMAIL,
    phone: {
      headings: `Phone, Phone number, Telephone, Telephone number, Tel, Tel no, Main phone, Primary phone, Phone 1,
        Phone 1 - Value, Business phone, Work phone, Office phone, Contact number, Teléfono, Teléfono 1, Telf, Tfno,
        Tlf, Número de teléfono, Teléfono del trabajo, Numéro de téléphone, Téléphone fixe, Téléphone (bureau),
        Telefon, Telefonnummer, Telefon 1, Telefon geschäftlich, Rufnummer, Mobile, Mobile phone, Mobile number,
        Mobile phone number, Cell, Cell phone, Móvil, Teléfono móvil, Celular, Portable, Téléphone portable,
        Tél. mobile, Mobil, Handy, Mobiltelefon, Mobilnummer, Handynummer, Home phone, Telefon privat,
        Phone 2 - Value, Phone 2, Default address phone, Alt. phone, Ansprechpartner 1 Telefon, *phone*, *telefon*`,
      looks: /\d.*\d.*\d.*\d/,
      neverWith: /\b(pager|beeper)\b|^(tele)?fax/,
      several: true,
    },
    ...ADDRESS_FIELDS,
    vatId: {
      headings: `VAT number, VAT ID, VAT, VAT registration number, VAT reg no, Business VAT ID, GST number, NIF-IVA,
        Numéro de TVA, TVA, TVA intracommunautaire, Numéro de TVA intracommunautaire, TVA intra, USt-IdNr., USt-ID,
        UmSt.-ID, Umsatzsteuer-ID, UID, UID-Nummer, Umsatzsteuer-Identifikationsnummer`,
      several: true,
    },
    taxNumber: {
      headings: `Tax number, Tax ID, Tax ID number, Tax registration number, Tax reg no, GSTIN,
        GST Identification Number, ABN, EIN, TIN, TRN, NIF, CIF, NIF/CIF, CIF/NIF, DNI/CIF, DNI/NIF, RFC, CUIT, NIT,
        RUT, RUC, Identificación fiscal, DNI, Steuernummer, Numéro fiscal, SIRET`,
      several: true,
    },
    registerNumber: {
      headings: `Register number, Company registration number, KVK, SIREN, Numéro d’immatriculation, Registernummer,
        Handelsregisternummer, Número de registro`,
    },
    buyerReference: {
      headings: 'Buyer reference, Leitweg-ID, Käuferreferenz, Referencia del comprador, Référence acheteur',
    },
    electronicAddress: {
      headings: 'E-invoice address, Peppol ID, E-Rechnungsadresse, Dirección de e-factura, Adresse de e-facture',
    },
    kind: {
      headings: `Kind, Contact type, Type, Relationship, Clase, Tipo, Nature, Art, Typ, Kontaktart, Kontakttyp,
        Kategorie`,
      several: true,
    },
    isCustomer: { headings: 'Is customer, Is a customer, Customer rank, Kundennummer, Debitorennummer' },
    isSupplier: { headings: 'Is supplier, Is vendor, Is a vendor, Supplier rank, Lieferantennummer, Kreditorennummer' },
    currency: {
      headings: 'Currency, Currency code, Customer currency, Vendor currency, Moneda, Divisa, Devise, Währung',
    },
    language: { headings: 'Language, Locale, Default language, Lang, Idioma, Langue, Langue par défaut, Sprache' },
    paymentTerms: {
      headings: `Payment terms, Terms, Payment days, Plazo de pago, Condiciones de pago, Délai de paiement,
        Conditions de paiement, Conditions de règlement, Zahlungsziel, Zahlungsziel Tage, Zahlungsbedingungen`,
    },
    tags: { headings: 'Tags, Labels, Categories, Group membership, Etiquetas, Étiquettes, Schlagwörter, Kategorien' },
    notes: {
      headings: `Notes, Note, Private notes, Public notes, Comments, Comment, Remarks, Memo, Notas, Nota,
        Observaciones, Comentarios, Remarques, Remarque, Commentaire, Commentaires, Notizen, Notiz, Bemerkung,
        Bemerkungen, Anmerkungen, Kommentar, Comentario, Description, Beschreibung`,
      several: true,
    },
    contacts: { headings: 'Contacts, Contactos' },
    archived: { headings: 'Archived, Archivado, Archivé, Archiviert' },
    ownerId: { headings: 'ownerId' },
  },
};

export const CUSTOMER_HEADING = /^(customer|(nom|nombre)?client|kunde|debitor)/;
export const SUPPLIER_HEADING = /^(vendor|supplier|(nombre)?proveedor|(nom)?fournisseur|lieferant|kreditor)/;

// An account number where a name might be expected.
export const CODE = /^[a-z]{0,4}[-_]?\d[-\d]*$/i;

export const clientKindOf = meanings({
  customer: 'Customer, Client, Cliente, Kunde, Debitor',
  supplier: 'Supplier, Vendor, Proveedor, Fournisseur, Lieferant, Kreditor',
  both: `Both, Customer and supplier, Customer/Supplier, Ambos, Cliente y proveedor, Les deux, Client et fournisseur,
    Beides, Kunde und Lieferant`,
});

export const languageOf = meanings({
  en: 'eng, English, Inglés, Anglais, Englisch',
  es: 'spa, Spanish, Español, Castellano, Espagnol, Spanisch',
  fr: 'fra, French, Francés, Français, Französisch',
  de: 'deu, ger, German, Alemán, Allemand, Deutsch',
});

export const isYes = meanings({ yes: 'true, yes, y, x, 1, sí, verdadero, oui, vrai, ja, wahr' });
export const isNo = meanings({ no: 'false, no, 0, falso, non, faux, nein, falsch' });
