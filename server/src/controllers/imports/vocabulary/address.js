// A file may hold several addresses. A row's comes whole from the first of these that it fills in.
const groups = [
  'Billing, Billing address, Bill to, PO, Postal address',
  ', Address',
  'Mailing, Mailing address, Default address, Business, Address 1',
  'Home',
  'SA, Shipping, Shipping address, Ship to',
];
// A heading such as "City" goes with any of them.
export const NO_GROUP = groups.indexOf(', Address');

const part = (headings) => ({ headings, groups, several: true });

export const ADDRESS_FIELDS = {
  address: part(`Address, Full address, Postal address, Formatted, Dirección, Domicilio, Dirección fiscal,
    Dirección de facturación, Domicilio fiscal, Adresse, Adresse postale, Adresse de facturation, Anschrift,
    Rechnungsadresse, Rechnungsanschrift, Bill to`),
  street: part(`Street, Street address, Address line 1, Address 1, Street 1, Street address 1, Line 1, Addr 1, Calle,
    Dirección 1, Calle del trabajo, Rue, Adresse 1, Adresse ligne 1, Rue (bureau), Straße, Str., Straße und Hausnummer,
    Straße + Nr., Straße 1, Straße geschäftlich, Adresszeile 1`),
  houseNumber: part('House number, Street number, Hausnummer, Numéro de rue'),
  street2: part(`Address line 2, Address 2, Street 2, Street address 2, Line 2, Addr 2, Apt/Suite, Extended address,
    Dirección 2, Adresse 2, Adresse ligne 2, Complément d'adresse, Adresszusatz, Adresszusatz 1, Adresszeile 2`),
  street3: part('Address line 3, Address 3, Street 3, Line 3'),
  city: part(`City, Town, Town/City, City/Town, Suburb, Ciudad, Población, Localidad, Municipio, Ciudad de trabajo,
    Ville, Commune, Localité, Ville (bureau), Ort, Stadt, Wohnort, Ort geschäftlich, PLZ Ort, Ort 1`),
  region: part(`State, Province, Region, Province/State, State/Province, State/Region, County, Province code,
    Provincia, Département, Bundesland, Kanton`),
  postalCode: part(`Postal code, Postcode, ZIP, ZIP code, Postal code/ZIP code, ZIP/Postal code, Postal/ZIP code,
    Postal, PIN code, Billing code, Código postal, CP, Cód. postal, Code postal, Code postal (bureau), NPA, PLZ,
    Postleitzahl, Postleitzahl geschäftlich, PLZ 1`),
  country: part('Country, Country/Region, Country code, Country name, País, Pays, Land, Land 1, Land/Region'),
};
