// The guide is in English. These are other words for its own, in all four languages.
export const GUIDE_WORDS = {
  invoice: 'rechnung-, factur-',
  proposal: 'quote, quotation, estimate, offer, angebot-, kostenvoranschl-, presupuest-, cotizaci-, devis',
  client: 'customer, somebody, kund-, cliente, clientes',
  inquiry: 'enquiry, enquiries, lead, anfrage-',
  instalment: 'installment',
  supplier: 'vendor, lieferant-, proveedor-, fournisseur-',
  payment:
    'paid, zahlung, zahlungen, zahlungseingang, bezahl-, pago, pagos, pagad-, cobr-, paiement-, reglement-, paye-',
  record: 'log, mark, register, erfass-, buch-, verbuch-, registr-, enregistr-, sais-',
  add: 'create, make, new, anleg-, lege, hinzu-, fuge, neu-, erstell-, anad-, agreg-, crear, creo, nuev-, ajout-, creer, cree, nouve-',
  send: 'issue, raise, send-, schick-, verschick-, schreib-, envi-, mand-, envo-',
  cancel: 'void, storn-, anul-, annul-',
  'credit note': 'gutschrift-, abono, abonos, rectificativ-, avoir, avoirs',
  refund: 'reimburse, erstatt-, ruckerstatt-, reembols-, rembours-',
  fix: 'correct, amend, korrig-, correg-, corrij-, corrig-',
  change: 'edit, modify, ander-, cambi-, modifi-',
  remove: 'delete, entfern-, losch-, elimin-, borr-, supprim-',
  remind: 'reminder, mahn-, erinner-, zahlungserinnerung-, recordator-, relanc-, rappel-',
  'every month': 'recurring, monthly, repeating, subscription, retainer, wiederkehr-, recurren-, periodic-',
  import: 'upload, importier-, importa-, importe-, importo',
  'data out': 'export, backup, exportier-, exporta-, exporte-, exporto',
  tax: 'vat, gst, steuer, steuersatz-, mwst, umsatzsteuer, mehrwertsteuer, iva, impuest-, tva, taxe',
  product: 'item, artikel, produkt-, articul-, producto-, produit-, article',
  stock: 'inventory, lager-, bestand-, existencia-, inventari-',
  colleague: 'user, teammate, staff, kolleg-, benutzer-, usuari-, companer-, collegu-, utilisateur-',
  employee: 'mitarbeiter-, emplead-, salarie-',
  invite: 'einlad-, lade, invit-',
  password: 'passwort, contrasena, passe',
  language: 'sprache, idioma, langue',
  card: 'stripe, online, kreditkarte-, karte-, tarjeta-, carte-',
  merge: 'combine, duplicate, zusammenfuhr-, fusion-',
  deposit: 'upfront, anzahlung-, anticipo-, acompte-',
  discount: 'rabatt-, descuent-, remise-',
  accountant: 'bookkeeper, steuerberater-, gestor-, contador-, comptable-',
  statement: 'kontoauszug-, extracto-, releve-',
  expense: 'ausgabe-, gasto-, depense-',
  turn: 'convert, umwand-, wandle, convert-, conviert-, transform-',
};

export const IGNORED = new Set(
  `how do does can could should would i we you to a an the my our me us of for in on at it is are be way there where what
  that this with and or as so up if one someone possible please want need like know tell show go about get have has best from app here your just quickly easily already been any some when need ve m s t
  unser unsere meinem meiner meines im in auf von vom bei ist wird es sich sie bitte hier geht funktioniert richte trage stelle
  podemos que en lo le les su sus y nuestro nuestra a dar doy
  je j on a au aux en dans sur qu il se notre nos fait wie wo kann ich man wir eine einen ein einem einer der die das den dem meine mein meinen zu fur mit an als
  como donde puedo se hago un una el la los las mi mis de del al para con por
  comment ou puis je faire on peut une le les des du d l mon ma mes pour avec est ce que`.split(/\s+/),
);
