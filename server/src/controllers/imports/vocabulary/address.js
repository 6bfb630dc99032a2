// A file may hold several addresses. A row's comes whole from the first of these that it fills in.
const groups = [
  'Billing, Billing address, Bill to, PO, Postal address, Facturación, Facturation, Rechnung',
  ', Address',
  'Mailing, Mailing address, Default address, Business, Address 1, Trabajo, Bureau, Geschäftlich',
  'Home, Casa, Particular, Domicile, Privat',
  'SA, Shipping, Shipping address, Ship to, Envío, Livraison, Lieferung, Liefer',
  'Other, Autre, Card address',
];
// Their words may come before or after a heading. One such as "City" goes with any of them.
export const NO_GROUP = groups.indexOf(', Address');

const part = (headings) => ({ headings, groups, several: true });
const billedLines = (line) => `Bill to ${line}, Bill from ${line}, Invoice to ${line}`;

export const ADDRESS_FIELDS = {
  address: part(`Address, Full address, Postal address, Formatted, Dirección, Domicilio, Dirección fiscal,
    Dirección de facturación, Domicilio fiscal, Adresse, Adresse postale, Adresse de facturation, Anschrift,
    Rechnungsadresse, Rechnungsanschrift, Bill to, ${billedLines(1)}`),
  street: part(`Street, Street address, Address line 1, Address 1, Street 1, Street address 1, Line 1, Addr 1, Calle,
    Dirección 1, Rue, Adresse 1, Adresse ligne 1, Straße, Str., Straße und Hausnummer,
    Straße + Nr., Straße 1, Adresszeile 1, ${billedLines(2)}`),
  houseNumber: part('House number, Street number, Hausnummer, Numéro de rue'),
  street2: part(`Address line 2, Address 2, Street 2, Street address 2, Line 2, Addr 2, Apt/Suite, Extended address,
    Dirección 2, Adresse 2, Adresse ligne 2, Complément d'adresse, Adresszusatz, Adresszusatz 1, Adresszeile 2,
    ${billedLines(3)}`),
  street3: part(`Address line 3, Address 3, Street 3, Line 3, Address line 4, Address 4, ${billedLines(4)},
    ${billedLines(5)}`),
  city: part(`City, Town, Town/City, City/Town, Suburb, Ciudad, Población, Localidad, Municipio,
    Ville, Commune, Localité, Ort, Stadt, Wohnort, PLZ Ort, Ort 1`),
  region: part(`State, Province, Region, Province/State, State/Province, State/Region, County, Province code,
    Provincia, Département, Bundesland, Kanton`),
  postalCode: part(`Postal code, Postcode, ZIP, ZIP code, Postal code/ZIP code, ZIP/Postal code, Postal/ZIP code,
    Postal, PIN code, Billing code, Código postal, CP, Cód. postal, Code postal, NPA, PLZ,
    Postleitzahl, PLZ 1`),
  country: part(
    'Country, Country/Region, Country code, Country name, País, Pays, Land, Land 1, Land/Region, Pays/Région, País o región',
  ),
};
