import { LANGUAGES } from '#domain/languages.js';
import { TEMPLATE_EVENTS } from '#domain/templateEvents.js';
import { completed, EDITABLE_EVENTS, placeholderProblems, templateId } from '#domain/templates.js';
import { fold, searchTextOf } from '#domain/text.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { defaultText, defaultWording } from './wording.js';

// Every event has a template in every language. A row exists only where a workspace has written its own wording.
const SLOTS = EDITABLE_EVENTS.flatMap((event) =>
  LANGUAGES.map((language) => ({ id: templateId({ event, language }), event, language, ...TEMPLATE_EVENTS[event] })),
);

function present(ctx, slot, own) {
  const { subject, body } = own ? completed(own, slot.event) : defaultWording(slot.event, slot.language);
  const name = defaultText(slot.event, 'name', ctx.language);
  return { ...slot, name, subject, body, version: own?.version ?? 1, isDefault: !own };
}

export async function listTemplates(ctx, { q = '', cursor, limit = 50, ...filters }) {
  const own = new Map((await ctx.db.selectFrom('templates').selectAll().execute()).map((row) => [row.id, row]));
  const found = SLOTS.slice(SLOTS.findIndex(({ id }) => id === cursor) + 1)
    .filter((slot) => Object.entries(filters).every(([field, value]) => slot[field] === value))
    .map((slot) => present(ctx, slot, own.get(slot.id)))
    .filter(({ name, subject }) => searchTextOf(name, subject).includes(fold(q)));
  return { items: found.slice(0, limit), nextCursor: found.length > limit ? found[limit - 1].id : null };
}

export async function showTemplate(ctx, { id }) {
  const slot = SLOTS.find((it) => it.id === id);
  if (!slot) throw notFound();
  return present(ctx, slot, await ctx.db.get('templates', id));
}

async function save(ctx, action, before, { subject = before.subject, body = before.body }) {
  const problems = placeholderProblems(before.event, { subject, body });
  if (problems) throw invalid(problems);
  await ctx.db.remove('templates', before.id);
  const own = await ctx.db.create('templates', { id: before.id, subject, body, version: before.version + 1 });
  ctx.audit(action, 'template', own, { before, label: `${before.name} (${before.language})` });
  return present(ctx, before, own);
}

export async function createTemplate(ctx, input) {
  const before = await showTemplate(ctx, { id: templateId(input) });
  if (input.kind && input.kind !== before.kind) throw invalid({ kind: 'choice' });
  if (!before.isDefault) throw conflict('mail:templateExists');
  return save(ctx, 'create', before, input);
}

export async function updateTemplate(ctx, input) {
  const before = await showTemplate(ctx, input);
  if (input.version && input.version !== before.version) throw conflict('errors:staleVersion');
  return save(ctx, 'edit', before, input);
}

export async function resetTemplate(ctx, input) {
  const before = await showTemplate(ctx, input);
  await ctx.db.remove('templates', before.id);
  ctx.audit('delete', 'template', before, { label: `${before.name} (${before.language})` });
}
