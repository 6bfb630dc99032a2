import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const EVERYWHERE = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252', 'cp932', 'cp949', 'gb18030'];
// A short French or Spanish file can pass for one of these, so only the firms whose Excel writes them get them.
const REGIONAL = {
  cp1250: /BAM|CZK|HUF|PLN|RON|RSD|Bratislava|Ljubljana|Zagreb/,
  cp1251: /BYN|KGS|KZT|MKD|RSD|RUB|UAH|Sofia/,
  cp1253: /Athens|Nicosia/,
  cp1254: /TRY/,
  cp1255: /ILS/,
  cp1256: /AED|BHD|EGP|IQD|JOD|KWD|OMR|QAR|SAR/,
};

// `region` is the workspace's currency and time zone. Answers null for bytes that are not text.
export function decode(bytes, region) {
  const includeEncodings = [...EVERYWHERE, ...Object.keys(REGIONAL).filter((it) => REGIONAL[it].test(region))];
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length + 1, compatNames: false });
  return encoding && iconv.decode(bytes, encoding);
}
