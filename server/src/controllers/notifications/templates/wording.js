import { memoize } from '#domain/memoize.js';
import { TEMPLATE_EVENTS } from '#domain/templateEvents.js';
import { completed, renderTemplate, templateId } from '#domain/templates.js';
import { translator } from '#server/config/translate.js';

export const defaultText = memoize((event, part, language) =>
  translator(language)(`${TEMPLATE_EVENTS[event].strings}:templates.${event}.${part}`, { skipInterpolation: true }),
);

export const defaultWording = (event, language) => ({
  subject: defaultText(event, 'subject', language),
  body: defaultText(event, 'body', language),
});

// The workspace's own wording or else the default, filled in. `values` may be a function of the language.
export async function compose(ctx, { event, language, values }) {
  if (!TEMPLATE_EVENTS[event]) throw new Error(`There is no template event named "${event}"`);
  const own = await ctx.db?.get('templates', templateId({ event, language }));
  const given = typeof values === 'function' ? values(language) : values;
  return renderTemplate(own ? completed(own, event) : defaultWording(event, language), {
    workspace: { name: ctx.workspace?.name },
    ...given,
  });
}
