import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const ENCODINGS = [
  'utf-8',
  'utf-16-le',
  'utf-16-be',
  'cp1252',
  'cp1253',
  'cp1254',
  'cp1256',
  'cp932',
  'cp949',
  'gb18030',
];
// A short French or Spanish file can pass for one of these, so only the firms whose Excel writes them get them.
const REGIONAL = { cp1250: 'BAM CZK HUF PLN RON RSD', cp1251: 'BGN BYN KGS KZT MKD RSD RUB UAH', cp1255: 'ILS' };

// Answers null for bytes that are not text.
export function decode(bytes, currency) {
  const includeEncodings = [...ENCODINGS, ...Object.keys(REGIONAL).filter((it) => REGIONAL[it].includes(currency))];
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length + 1, compatNames: false });
  return encoding && iconv.decode(bytes, encoding);
}
