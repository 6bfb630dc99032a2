import { fold } from '#domain/text.js';

// UNTDID 5305, by our tax categories.
export const CATEGORY_CODES = {
  standard: 'S',
  zero: 'Z',
  exempt: 'E',
  reverseCharge: 'AE',
  intraEu: 'K',
  export: 'G',
  outOfScope: 'O',
};

export const EXEMPTION_CODES = { AE: 'VATEX-EU-AE', K: 'VATEX-EU-IC', G: 'VATEX-EU-G', O: 'VATEX-EU-O' };

// UNTDID 1001.
export const TYPE_CODES = { invoice: '380', creditNote: '381', correction: '384', deposit: '386' };
export const CREDIT_TYPE_CODES = [
  '81',
  '83',
  '261',
  '262',
  '296',
  '308',
  '381',
  '396',
  '420',
  '458',
  '502',
  '503',
  '532',
];

export const ONE = 'C62';

// UN/ECE Recommendation 20, by what people type. The first word stands for a code that is read.
const UNITS = {
  H87: 'pc pcs piece stk st stuck stueck pce ud uds unidad unidades pieza unit unite ea each',
  HUR: 'h hr hrs hour std stunde stunden heure hora',
  MIN: 'min minute minuten minuto',
  DAY: 'd day tag tage jour j dia',
  WEE: 'wk week woche wochen semaine semana',
  MON: 'mo month monat monate mois mes meses',
  ANN: 'yr year jahr jahre an annee ano',
  GRM: 'g gram gramm gramme gramo',
  KGM: 'kg kilo kilogram kilogramm',
  TNE: 't tonne tonnen tonelada',
  LBR: 'lb lbs',
  MMT: 'mm',
  CMT: 'cm',
  MTR: 'm metre meter metro lfm',
  KMT: 'km',
  FOT: 'ft foot feet',
  SMI: 'mi mile',
  MTK: 'm² m2 qm sqm',
  FTK: 'ft² ft2 sqft',
  MTQ: 'm³ m3 cbm',
  LTR: 'l litre liter litro',
  KWH: 'kWh',
  SET: 'set satz jeu juego',
  PR: 'pair paar paire par',
  XPK: 'pack package packung paket paquet paquete',
  XBX: 'box boxes karton boite caja',
  XPX: 'pallet palette palet',
  LS: 'flat lumpsum pauschal pauschale psch forfait',
};

const wordOf = (unit) => fold(unit).replace(/[\s.]/g, '');
const CODE_OF = new Map(
  Object.entries(UNITS).flatMap(([code, words]) => words.split(' ').map((word) => [wordOf(word), code])),
);

// A unit that is not in the table has no code.
export const unitCodeOf = (unit) => CODE_OF.get(wordOf(unit)) ?? CODE_OF.get(wordOf(unit).replace(/s$/, ''));
export const unitNamed = (code) => (Object.hasOwn(UNITS, code) ? UNITS[code].split(' ')[0] : '');
