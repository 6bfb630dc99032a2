import { sql } from 'kysely';
import { DOCUMENT_AREAS } from '#domain/documents.js';
import { fold } from '#domain/text.js';
import { matching } from '#server/db/queries.js';
import { listCategories } from '#server/controllers/expenses/index.js';
import { viewableTypes } from '#server/controllers/invoicing/index.js';
import { livesIn, mentions } from './subjects/parts.js';

const MOST_CANDIDATES = 40;
const MOST_SMALL = 500;
const MOST_READ_THROUGH = 1000;
// Lines have no index of their wording, so a strange word is looked for in the latest documents only.
const LATEST_SEARCHED = 2000;

const viewableDocuments = (ctx) =>
  ctx.db
    .selectFrom('documents')
    .select('documents.id')
    .where(sql`type || ''`, 'in', viewableTypes(ctx));

// The records that a question can name. Without their own area, a role knows only the names on its documents.
export const DIRECTORIES = {
  client: {
    table: 'clients',
    area: 'crm',
    link: 'client',
    columns: ['kind', 'company', 'contacts', 'email'],
    aliases: (row) => [row.company, ...row.contacts.map((contact) => contact.name)],
    detail: (row) => row.company || row.email,
    onDocuments: (ctx) => viewableDocuments(ctx).whereRef('partyId', '=', 'clients.id'),
  },
  item: {
    table: 'items',
    area: 'inventory',
    link: 'item',
    columns: ['sku'],
    aliases: (row) => [row.sku],
    detail: (row) => row.sku,
    onDocuments: (ctx) =>
      viewableDocuments(ctx)
        .innerJoin('documentLines', 'documentLines.documentId', 'documents.id')
        .whereRef('itemId', '=', 'items.id'),
  },
  warehouse: { table: 'warehouses', area: 'inventory', link: 'warehouse', isSmall: true },
  account: { table: 'bankAccounts', area: 'banking', link: 'bankAccount', isSmall: true },
  employee: {
    table: 'employees',
    area: 'hr',
    link: 'employee',
    archives: false,
    columns: ['jobTitle'],
    detail: (row) => row.jobTitle,
  },
  category: { table: 'ticketCategories', area: 'helpdesk', isSmall: true, archives: false },
  user: {
    table: 'users',
    name: 'displayName',
    area: ['crm', 'helpdesk', ...DOCUMENT_AREAS],
    isSmall: true,
    isUnsorted: true,
    where: sql`kind = 'staff'`,
  },
};

// An area, or a list of which any one will do.
export const mayView = (ctx, area) => [area].flat().some((it) => ctx.can(it));

export const namedRows = (ctx, { table, name = 'name' }) => ctx.db.selectFrom(table).select(['id', `${name} as name`]);

const like = (column, pattern) => sql`${sql.ref(column)} like ${pattern}`;
const either = (conditions) => sql`(${sql.join(conditions, sql` or `)})`;
// A range can be looked up in the index of names, and a pattern cannot.
const startsWith = (start) => sql`("sortName" >= ${start} and "sortName" < ${`${start}\u{10ffff}`})`;

// One slip of the keyboard spares a word's start or its end.
function looselyHolding(word) {
  if (word.length < 4) return like('searchText', `%${word}%`);
  const length = Math.max(2, Math.min(4, Math.floor((word.length - 1) / 2)));
  const patterns = [`% ${word.slice(0, length)}%`, `%${word.slice(-length)} %`];
  return either(patterns.map((pattern) => sql`' ' || "searchText" || ' ' like ${pattern}`));
}

export const inCurrency = (code) => ({ kind: 'currency', id: code, name: code, area: DOCUMENT_AREAS });

// The one category of expenses whose id, or a word of whose name, is the text.
async function categoryMentioned(ctx, text) {
  if (!ctx.can('purchases')) return undefined;
  const matches = (await nameFinder(ctx).categories()).filter(
    ({ id, name }) => id === text || ` ${fold(name)} `.includes(` ${fold(text)} `),
  );
  return matches.find(({ id }) => id === text) ?? (matches.length === 1 ? matches[0] : undefined);
}

// "GST" picks out a tax only in a firm that has others too.
async function taxMentioned(ctx, text) {
  const area = DOCUMENT_AREAS.filter((it) => ctx.can(it));
  const taxes = area.length ? await ctx.db.selectFrom('taxRates').select('name').where('rate', '>', 0).execute() : [];
  const { length } = taxes.filter(({ name }) => ` ${fold(name)}`.includes(` ${fold(text)}`));
  return length > 0 && length < taxes.length ? { kind: 'tax', id: text, name: text.toUpperCase(), area } : undefined;
}

// Text that names no record may still be found in some: in the lines of documents, or in the addresses of clients.
export async function mentionOf(ctx, kind, text) {
  if (kind === 'costs') return categoryMentioned(ctx, text);
  if (kind === 'tax') return taxMentioned(ctx, text);
  const area = kind === 'place' ? 'crm' : DOCUMENT_AREAS.filter((it) => ctx.can(it));
  if (!mayView(ctx, area)) return undefined;
  const holders =
    kind === 'place'
      ? ctx.db.selectFrom('clients').where(livesIn(text))
      : ctx.db
          .selectFrom('documentLines')
          .where('itemId', 'is', null)
          .where('documentId', 'in', viewableDocuments(ctx).orderBy('issueDate', 'desc').limit(LATEST_SEARCHED))
          .where(mentions('description', text));
  return (await holders.select('id').limit(1).executeTakeFirst()) && { kind, id: text, name: text, area };
}

// Reads the names that a question may mean, a few rows at a time. Words hold only letters and digits.
export function nameFinder(ctx) {
  const remembered = new Map();

  // A directory that `narrow` has no column for is small, and is read whole.
  async function search(kind, directory, narrow, most) {
    const mayViewAll = mayView(ctx, directory.area);
    if (!mayViewAll && !(directory.onDocuments && mayView(ctx, DOCUMENT_AREAS))) return [];
    const query = namedRows(ctx, directory)
      .$if(Boolean(directory.where), (it) => it.where(directory.where))
      .$if(!mayViewAll, (it) => it.where(sql`exists ${directory.onDocuments(ctx)}`))
      .select(directory.columns ?? []);
    const narrowed = narrow(query, directory);
    if (!narrowed && !remembered.has(kind)) remembered.set(kind, query.limit(MOST_SMALL).execute());
    const rows = await (narrowed ? narrowed.limit(most).execute() : remembered.get(kind));
    return rows.map((row) => ({
      kind,
      id: row.id,
      name: row.name,
      partyKind: kind === 'client' ? row.kind : undefined,
      area: mayViewAll ? directory.area : DOCUMENT_AREAS.filter((area) => ctx.can(area)),
      aliases: (mayViewAll && directory.aliases?.(row).filter(Boolean)) || [],
      detail: mayViewAll ? directory.detail?.(row) : undefined,
      isAmongMany: Boolean(narrowed) && rows.length === most,
    }));
  }

  async function everywhere(narrow, most = MOST_CANDIDATES) {
    const found = Object.entries(DIRECTORIES).map(([kind, directory]) => search(kind, directory, narrow, most));
    return (await Promise.all(found)).flat();
  }

  async function tagsHolding(word) {
    if (!ctx.can('crm')) return [];
    const tagged = ctx.db.selectFrom('clients').where(sql`"tagKeys" <> ''`);
    const rows = await tagged
      .select('tags')
      .where(like('tagKeys', `%${word}%`))
      .limit(MOST_CANDIDATES)
      .execute();
    return rows.flatMap(({ tags }) =>
      tags.map((name) => ({ kind: 'tag', id: fold(name), name, area: 'crm', aliases: [] })),
    );
  }

  // The index finds three letters in a row. A slip may spoil both ends of a short word, so some rows are read through too.
  async function holdingLoosely(words) {
    const longest = words.reduce((a, b) => (b.length > a.length ? b : a));
    const first = (query, { table }) =>
      query.where('id', 'in', ctx.db.selectFrom(table).select('id').limit(MOST_READ_THROUGH));
    const byEnds = [longest.slice(0, 3), longest.slice(-3)].map((end) => (query) => matching(query, end));
    const searches = [...byEnds, ...(longest.length < 7 ? [first] : [])].map((narrow) =>
      everywhere(
        (query, directory) =>
          !directory.isSmall && words.reduce((it, word) => it.where(looselyHolding(word)), narrow(query, directory)),
        10 * MOST_CANDIDATES,
      ),
    );
    return (await Promise.all(searches)).flat();
  }

  // Naming both values of `archived` lets the index of names be searched instead of read through.
  const byName = (...condition) =>
    everywhere(
      (query, { archives = true, isUnsorted }) =>
        !isUnsorted && query.$if(archives, (it) => it.where('archived', 'in', [false, true])).where(...condition),
    );

  return {
    named: (names) => byName('sortName', 'in', names),
    startingWith: (starts) => byName(either(starts.map(startsWith))),
    holding: async (words, loosely) => [
      ...(loosely
        ? await holdingLoosely(words)
        : await everywhere((query, { isSmall }) => !isSmall && matching(query, words.join(' ')))),
      ...(await tagsHolding(words[0].replace(/s$/, ''))),
    ],
    // Clients and employees with any of these in their text, and all warehouses.
    async holdingAny(words) {
      const kinds = ['client', 'employee'].flatMap((kind) =>
        words.map((word) => search(kind, DIRECTORIES[kind], (query) => matching(query, word), MOST_CANDIDATES)),
      );
      kinds.push(search('warehouse', DIRECTORIES.warehouse, () => false));
      return [...new Map((await Promise.all(kinds)).flat().map((match) => [match.id, match])).values()];
    },
    // The built-in ones are no secret, so a role without purchases gets the usual refusal for them.
    async categories() {
      if (!remembered.has('costs')) remembered.set('costs', listCategories(ctx, {}));
      return (await remembered.get('costs')).items
        .filter(({ isBuiltIn }) => isBuiltIn || ctx.can('purchases'))
        .map(({ id, name }) => ({ kind: 'costs', id, name, area: 'purchases' }));
    },
    // Undefined where the role may not know.
    async isInUse(category) {
      if (!ctx.can('purchases')) return undefined;
      const bills = ctx.db.selectFrom('documents').select('id').where('type', '=', 'purchaseInvoice');
      return Boolean(await bills.where('categoryId', '=', category.id).limit(1).executeTakeFirst());
    },
    // Which of some clients are on a document that the role may view.
    trading: async (ids) =>
      mayView(ctx, DOCUMENT_AREAS)
        ? namedRows(ctx, DIRECTORIES.client)
            .where('id', 'in', ids)
            .where(sql`exists ${DIRECTORIES.client.onDocuments(ctx)}`)
            .execute()
        : [],
    withId: async (id) => (await everywhere((query) => query.where('id', '=', id))).find((it) => it.id === id),
  };
}
