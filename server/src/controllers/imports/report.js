import { LIMITS } from '#domain/limits.js';

const MOST_LISTED = { errors: LIMITS.importErrors, skips: 500, notices: 500 };
const MOST_PREVIEWED = 20;

// What became of each row. Every row is counted, and the first of each outcome are listed.
export class Report {
  summary = {};
  preview = [];
  created = 0;
  #t;
  #lists = { errors: [], skips: [], notices: [] };
  #counts = { errors: 0, skips: 0, notices: 0 };

  constructor(t) {
    this.#t = t;
  }

  add(outcome, entry) {
    if ((this.#counts[outcome] += 1) <= MOST_LISTED[outcome]) this.#lists[outcome].push(entry());
  }

  #tell(outcome, row, key, params = {}) {
    this.add(outcome, () => ({ row, message: this.#t(`imports:row.${key}`, { replace: params }) }));
    return false;
  }

  // Both answer false, which leaves the row out of a filter.
  skip(...reason) {
    return this.#tell('skips', ...reason);
  }

  error(...reason) {
    return this.#tell('errors', ...reason);
  }

  notice(...reason) {
    this.#tell('notices', ...reason);
  }

  made(records, describe) {
    this.created += records.length;
    const shown = records.slice(0, MOST_PREVIEWED - this.preview.length);
    this.preview.push(...shown.map(({ row, values }) => ({ row, ...describe(values) })));
  }

  get answer() {
    for (const list of Object.values(this.#lists)) list.sort((a, b) => a.row - b.row);
    const { errors: failed, skips: skipped, notices: noticed } = this.#counts;
    return { created: this.created, skipped, failed, noticed, preview: this.preview, ...this.#lists, ...this.summary };
  }
}
