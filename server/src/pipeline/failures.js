import { translator } from '../config/translate.js';
import { describeRefusal, Refusal, unavailable } from '../errors.js';

// Lost connections, shutdowns, locks that never came and full disks, as PostgreSQL, SQLite and Node name them.
const STORAGE_TROUBLE = /^(08|25P03|53|55P03|57P|SQLITE_(FULL|IOERR|BUSY|CANTOPEN)|ECONN|ENOSPC|EPIPE)/;
const LOST_CONNECTION = /^Connection terminated|not queryable|timeout exceeded when trying to connect/;
// PostgreSQL's codes for a value that does not fit its column, which only a forged cursor can bring this far.
const WRONG_TYPE = ['22P02', '22003'];

function refusalFor(error, log, name) {
  if (error instanceof Refusal) return error;
  if (WRONG_TYPE.includes(error.code)) return new Refusal(400, 'errors:invalidInput');
  // Only the stack: a database error's other fields can hold a row's values.
  log.error({ call: name, code: error.code, stack: error.stack }, 'A call failed');
  const isStorage = STORAGE_TROUBLE.test(error.code) || LOST_CONNECTION.test(error.message);
  return isStorage ? unavailable('errors:storageUnavailable') : new Refusal(500, 'errors:internal');
}

export function describeFailure(error, { log, name, language = 'en' }) {
  const refusal = refusalFor(error, log, name);
  return {
    status: refusal.status,
    retryAfter: refusal.retryAfter,
    body: describeRefusal(refusal, translator(language)),
  };
}
