import { cardsIn } from './properties.js';

export const isVCard = (text) => /^\s*BEGIN:VCARD/i.test(text);

export const CARD_HEADINGS = 'Name,Company,Email,Phone,Street,City,State,Postal code,Country,Tags,Notes'.split(',');

// The importer's mark between the values of one cell.
const AND = ' ::: ';
const NOTED = ['TITLE', 'URL', 'NOTE'];
const BUILT_IN_GROUP = /^(my ?contacts|starred)$/i;

const joined = (parts, between) => parts.filter(Boolean).join(between);
const rankOf = ({ params }) => (/pref/i.test(params) ? 0 : 2) + (/work/i.test(params) ? 0 : 1);

function numberOf({ params, parts }) {
  const number = parts()[0].replace(/^tel:/i, '');
  const label = !/voice|cell/i.test(params) && /fax|pager/i.exec(params)?.[0].toLowerCase();
  return label && number ? `${label[0].toUpperCase()}${label.slice(1)}: ${number}` : number;
}

function addressOf([box, extended, street, city = '', region = '', postcode = '', country = '']) {
  return [joined([street, extended, box], '\n'), city, region, postcode, country];
}

function cellsOf(card) {
  const all = (name) => card.filter((it) => it.name === name).sort((a, b) => rankOf(a) - rankOf(b));
  const texts = (name) => all(name).flatMap(({ parts }) => parts()[0] || []);
  if ([...texts('KIND'), ...texts('X-ADDRESSBOOKSERVER-KIND')].some((kind) => /^group$/i.test(kind))) return [];
  const [family, given, middle] = all('N')[0]?.parts(';') ?? [];
  const [company = ''] = all('ORG')[0]?.parts(';') ?? [];
  const [emails, phones] = [texts('EMAIL'), all('TEL').map(numberOf).filter(Boolean)];
  const places = all('ADR').map(({ parts }) => addressOf(parts(';')));
  const [address = addressOf(['', '', texts('LABEL')[0]]), ...others] = places.filter((it) => it.some(Boolean));
  const tags = all('CATEGORIES').flatMap(({ parts }) => parts(','));
  return [
    texts('FN')[0] || joined([given, middle, family], ' ') || company || emails[0] || phones[0] || '',
    company,
    emails.join(AND),
    phones.join(AND),
    ...address,
    joined(
      tags.filter((tag) => !BUILT_IN_GROUP.test(tag)),
      AND,
    ),
    joined([...NOTED.flatMap(texts), ...others.map((it) => joined(it, ', '))], '\n'),
  ];
}

// One row of cells for each card, under CARD_HEADINGS. A group's is empty.
export function* rowsOfCards(text) {
  for (const card of cardsIn(text)) yield cellsOf(card);
}
