const anyOf = (words) => new RegExp(`^(${words.replaceAll(', ', '|').replaceAll('*', '.*')})$`);

// Other words for the usual categories of expenses, in all four languages. A star stands for any ending.
export const COSTS = {
  fuel: anyOf(
    'fuel, petrol, gas, gasol*, diesel, gazole, vehicle*, motoring, benzin*, sprit*, kraftstoff*, tank*, fahrzeug*, kfz*, combustible*, carburant*, essence',
  ),
  marketing: anyOf(
    'marketing*, promotions?, pubs?, advert*, ads?, werbung*, werbe*, anzeigen, publicid*, publicit*, anuncios',
  ),
  rent: anyOf(
    'rent, rental, utilit(y|ies), electricity, premises, strom*, miet*, ladenmiete, nebenkosten, alquiler*, luz, loyers?',
  ),
  travel: anyOf(
    'travel*, meals?, lunch*, food, mileage, reise*, bewirtung*, viajes?, comidas?, dietas, deplacements?, voyages?, repas',
  ),
  materials: anyOf('materia(l|ux)*, supplies, wareneinkauf, wareneinsatz, mercancias?, marchandises?'),
  office: anyOf('office, software*, buro*, oficina, bureau, logiciels?, internet, subscriptions?, stationery'),
  advisers: anyOf('accountancy, accounting, bookkeeping, steuerberatung*, gestoria, comptabilite, honoraires'),
  fees: anyOf('fees, gebuhren, bankgebuhren, comisiones'),
  equipment: anyOf('equipment, kit, werkzeug*, herramientas?, outil*, equipements?'),
  insurance: anyOf('insurances?, versicherung*, seguros?, assurances?'),
  wages: anyOf('wages?, salar(y|ies|ios?), payroll, lohn*, gehalt*, personalkosten, sueldos?, nominas?, salaires?'),
};

export const TAX_ACCOUNT = /\b(tax|vat|gst|iva|tva)|steuer|impuesto|impôt/i;

// Words that can only mean a firm of that trade. The rest of TRADES are guesses, which the user must confirm.
export const PLAIN_TRADE = anyOf(
  'baker(y|s)?, backer(ei)?, boulanger*, panader*, dentist*, zahnarzt*, gym, gimnasio, fitnessstudio, brewer(y|s)?, brauerei, brasserie, cerveceria, vets?, veterina*, tierarzt*, school, schule, escuela, colegio, ecole, florist*, fleuriste, blumenladen, bookshop, bookstore, buchladen, buchhandlung, librer*, librairie, bike, hotel, diner, architects?, architekt*, arquitect*, architectes?, landlord, vermieter, casero, van, lieferwagen, transporter, furgon*, camionnette, fourgon*, taller, werkstatt, atelier',
);

// Words for a trade in all four languages, and how the words in such a firm's name start. Each row is one trade.
export const TRADES = [
  'bake, back, boulang, panad, patiss, konditor, pastel',
  'dent, zahn',
  'gym, fitness, gimnas, sport',
  'brew, brau, brasser, cervec, beer',
  'vet, tierarzt',
  'law, legal, solicitor, attorney, anwal, rechtsanw, kanzlei, abogad, bufete, avocat',
  'school, schul, escuela, colegio, ecole, academy, college',
  'flor, flower, blumen, fleur',
  'book, buch, librer, librair',
  'bike, bicycl, cycl, fahrrad, bicicl, velo',
  'cafe, coffee, kaffee, cafeter',
  'restaura, diner, bistro, grill, gasth, eatery',
  'hotel, inn, lodge, hostal, auberge',
  'archite, arquitect',
  'farm, bauer, granja, ferme',
  'boat, marin, boot, yacht, barco, bateau, nautic',
  'timber, lumber, wood, holz, madera, bois',
  'electr, elektr, sparky',
  'plumb, klempner, sanitar, fontaner, plomb',
  'landlord, propert, vermieter, immobil, casero, inmobil, bailleur',
  'hardware, tool, werkzeug, ferreter, quincaill',
  'garage, mechanic, motor',
  'doctor, medic, clinic, surgery, arzt, praxis, clinique',
  'hair, barber, salon, friseur, peluquer, coiff',
  'van, truck, lieferwagen, transporter, furgon, camion, fourgon, utilitaire',
  'workshop, werkstatt, taller, atelier',
  'foreman, vorarbeiter, capataz, encargado, contremaitre',
  'joiner, carpenter, chippy, tischler, schreiner, carpinter, menuisier',
  'fitter, installer, monteur, montador, instalador, poseur',
  'build, construct, bauunter, macon',
].map((row) => row.split(', '));

// Parts of a firm's name that may be left out or written otherwise.
export const LEGAL_FORM = anyOf('ltd, limited, inc, llc, plc, corp, co, gmbh, ag, kg, sl, sa, sarl, sas');
export const JOINERS = new Set(['&', '+', 'and', 'y', 'et', 'und']);
