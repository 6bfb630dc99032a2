import { isAscii } from 'node:buffer';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const CODE_PAGES = ['cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256', 'cp932', 'cp949', 'gb18030'];
// Words with a letter beyond ASCII. Figures, addresses and signs such as € and º say nothing of the code page.
const TELLING_WORD =
  /[a-z\xbc-\xff]{0,30}[\x81-\x83\x88-\x90\x9a-\x9f\xa3\xb3\xb9\xbf-\xff][a-z\x81-\x9f\xa1-\xff]{0,30}/gi;
const MOST_WORDS = 2000;
// With a smaller margin, French and Spanish names are refused.
const CLEARLY_LIKELIER = 3;

// From a few words the library cannot name the code page, but it can tell when they are clearly not Western.
export function isInOtherCodePage(bytes) {
  const words = isAscii(bytes) ? [] : (bytes.toString('latin1').match(TELLING_WORD) ?? []);
  const distinct = [...new Set(words)].filter((word) => word.length > 1);
  const sample = Buffer.from(distinct.slice(0, MOST_WORDS).join(' '), 'latin1');
  const ranked = chardet.detectAll(sample, {
    includeEncodings: CODE_PAGES,
    compatNames: false,
    ignoreThreshold: true,
    emptyInputEncoding: 'cp1252',
  });
  const [{ encoding, confidence }] = ranked;
  const western = ranked.find((it) => it.encoding === 'cp1252')?.confidence ?? 0;
  return confidence > western * CLEARLY_LIKELIER && iconv.decode(sample, encoding) !== iconv.decode(sample, 'cp1252');
}
