import { readEInvoice } from '#server/formats/eInvoices/read/index.js';
import { readingFiles } from '#server/workers/files.js';

export default readingFiles(readEInvoice);
