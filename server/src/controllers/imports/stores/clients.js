import { createClients, removeUnusedClients } from '../../crm/index.js';
import { fold } from '#domain/text.js';
import { Namesakes } from '../namesakes.js';

// The workspace's clients, read in as their names come up.
export function knownClients(ctx) {
  const [known, asked] = [new Namesakes(), new Set()];
  known.load = async (names) => {
    const wanted = [...new Set(names.map(fold))].filter((name) => !asked.has(name));
    if (wanted.length === 0) return;
    for (const name of wanted) asked.add(name);
    // Naming both values of `archived` lets the index of names be used.
    const query = ctx.db.selectFrom('clients').selectAll().where('archived', 'in', [false, true]);
    for (const client of await query.where('sortName', 'in', wanted).execute()) known.add(client);
  };
  return known;
}

export const clientStore = {
  area: () => 'crm',
  tables: ['clients'],
  optionsFor: ({ workspace }) => ({ customFields: workspace.clientFields }),

  async open(ctx, report) {
    const known = knownClients(ctx);
    const staff = await ctx.db.selectFrom('users').select('id').where('kind', '=', 'staff').execute();
    const colleague = (id) => (staff.some((it) => it.id === id) ? id : null);
    return {
      async sift(records) {
        await known.load(records.map(({ values }) => values.name));
        return records.filter(({ row, values }) => !known.find(values) || report.skip(row, 'exists', values));
      },
      describe: ({ name, company, email, phone }) => ({
        title: name,
        detail: [company, email || phone].filter(Boolean).join(' · '),
      }),
      save: async (list) => ({
        client: await createClients(
          ctx,
          list.map((values) => ({ ...values, ownerId: colleague(values.ownerId) })),
        ),
      }),
    };
  },

  undo: { client: removeUnusedClients },
};
