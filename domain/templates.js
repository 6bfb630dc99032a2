import { TEMPLATE_EVENTS } from './templateEvents.js';

const PLACEHOLDER = /\{\{\s*([^{}]*?)\s*\}\}/g;

export const EDITABLE_EVENTS = Object.keys(TEMPLATE_EVENTS).filter((event) => !TEMPLATE_EVENTS[event].fixed);

export const templateId = ({ event, language }) => `${event}-${language}`;

const namesIn = (text) => Array.from(text.matchAll(PLACEHOLDER), (match) => match[1]);

const valueAt = (values, name) => String(name.split('.').reduce((inner, key) => inner?.[key], values) ?? '');

// One pass, so a value that looks like a placeholder stays as it is.
const fill = (text, values) => text.replace(PLACEHOLDER, (_, name) => valueAt(values, name));

// "Pay online: {{invoice.link}}" is left out when there is no link.
function hasSomethingToSay(line, values) {
  const names = namesIn(line);
  return names.length === 0 || names.some((name) => valueAt(values, name));
}

export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

export function renderTemplate({ subject, body }, values) {
  const lines = body.split(/\r?\n/).filter((line) => hasSomethingToSay(line, values));
  return {
    subject: oneLine(fill(subject, values)),
    body: fill(lines.join('\n'), values)
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
  };
}

function lackedBy(body, event) {
  const { needs } = TEMPLATE_EVENTS[event];
  return needs && !namesIn(body).includes(needs) ? needs : null;
}

// Wording that was stored without what its message needs gets that at the end.
export function completed(wording, event) {
  const name = lackedBy(wording.body, event);
  return name ? { ...wording, body: `${wording.body}\n\n{{${name}}}` } : wording;
}

function problemIn(text, known) {
  const unknown = namesIn(text).find((name) => !known.includes(name));
  if (unknown !== undefined) return { key: 'unknownPlaceholder', params: { name: unknown } };
  return /\{\{|\}\}/.test(text.replace(PLACEHOLDER, '')) ? { key: 'brokenPlaceholder', params: {} } : null;
}

// The problems by field, in the form that `checkInput` gives them, or null.
export function placeholderProblems(event, wording) {
  const { placeholders } = TEMPLATE_EVENTS[event];
  const name = lackedBy(wording.body, event);
  const found = Object.entries({
    subject: problemIn(wording.subject, placeholders),
    body: problemIn(wording.body, placeholders) ?? (name && { key: 'neededPlaceholder', params: { name } }),
  }).filter(([, problem]) => problem);
  return found.length ? Object.fromEntries(found) : null;
}
