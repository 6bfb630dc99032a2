import { TYPE_CODES } from '../codes.js';
import { writeCii } from './cii.js';
import { writeUbl } from './ubl.js';

export { obstaclesIn } from './obstacles.js';
export { recordOf } from './record.js';

const STANDARD = 'urn:cen.eu:en16931:2017';
const { creditNote, correction, deposit } = TYPE_CODES;

// A type that a profile does not list goes out as a plain invoice.
const PROFILES = {
  facturx: { write: writeCii, specification: STANDARD },
  xrechnung: {
    write: writeUbl,
    specification: `${STANDARD}#compliant#urn:xeinkauf.de:kosit:xrechnung_3.0`,
    typeCodes: [creditNote, correction],
  },
  peppol: {
    write: writeUbl,
    specification: `${STANDARD}#compliant#urn:fdc:peppol.eu:2017:poacc:billing:3.0`,
    typeCodes: [creditNote, deposit],
    // There, "not defined" is refused as a means of payment.
    wantsRealMeansIn: 'NL',
  },
};

export const writeEInvoice = (record, format) => PROFILES[format].write(record, PROFILES[format]);
