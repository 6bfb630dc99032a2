import iconv from 'iconv-lite';
import { LIMITS } from '#domain/limits.js';
import { parseXml } from '../../xml.js';
import { readCii } from './cii.js';
import { statedIn, unreadable } from './stated.js';
import { readUbl } from './ubl.js';

const DECLARED = /^<\?xml[^>]*encoding=["']([\w-]+)/;
const ROOT = /<(\w+:)?(CrossIndustry(Invoice|Document)|Invoice|CreditNote)[\s>]/;

function textOf(bytes) {
  const head = bytes.toString('latin1', 0, 200);
  const encoding = /^(\xff\xfe|\xfe\xff)/.test(head) ? 'utf16' : DECLARED.exec(head)?.[1];
  return iconv.decode(bytes, iconv.encodingExists(encoding) ? encoding : 'utf8');
}

function readXml(text) {
  if (!text.trimStart().startsWith('<')) throw unreadable('notAnEInvoice');
  const parsed = parseXml(text);
  // A Peppol access point may leave its envelope on.
  const { Invoice, CreditNote, CrossIndustryInvoice, CrossIndustryDocument } =
    parsed.StandardBusinessDocument ?? parsed;
  const [ubl, cii] = [Invoice ?? CreditNote, CrossIndustryInvoice ?? CrossIndustryDocument];
  if (!ubl && !cii) throw unreadable('notAnEInvoice');
  return statedIn(ubl ? readUbl(ubl, !Invoice) : readCii(cii));
}

async function attachmentsOf(bytes) {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  try {
    // The empty password opens a file that is only locked against changes.
    return (await PDFDocument.load(bytes, { password: '', updateMetadata: false })).getAttachments();
  } catch {
    throw unreadable('damagedPdf');
  }
}

async function readPdf(bytes) {
  const files = (await attachmentsOf(bytes)).filter(({ name }) => /\.xml$/i.test(name));
  if (files.some(({ data }) => data.length > LIMITS.uploadBytes)) throw unreadable('tooMuchInside');
  const xml = files.map(({ data }) => textOf(Buffer.from(data))).find((text) => ROOT.test(text));
  return xml && readXml(xml);
}

// Answers { stated, isPdf }. A PDF with no invoice inside states nothing.
export async function readEInvoice({ bytes }) {
  const isPdf = bytes.subarray(0, 1024).includes('%PDF-');
  return { isPdf, stated: isPdf ? await readPdf(bytes) : readXml(textOf(bytes)) };
}
