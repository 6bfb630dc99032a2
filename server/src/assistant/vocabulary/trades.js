// Other words for the usual categories of expenses, by how they start.
export const COSTS = {
  fuel: 'petrol, gasol, vehicle, benzin, sprit, kraftstoff, tanken, combustible, carburant, essence',
  marketing: 'advert, ads, werbung, publicid, publicit',
  rent: 'miete, alquiler, loyer',
  travel: 'reise, viaje, deplacement, voyage',
  equipment: 'werkzeug, herramienta, outil, equipo, equipement',
  insurance: 'versicherung, seguro, assurance',
  wages: 'salar, payroll, lohn, gehalt, sueldo, nomina, salaire',
};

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
  'garage, mechanic, motor, werkstatt, taller',
  'doctor, medic, clinic, surgery, arzt, praxis, clinique',
  'hair, barber, salon, friseur, peluquer, coiff',
  'build, construct, bauunter, macon',
].map((row) => row.split(', '));
