import Mustache from 'mustache';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

// For the project's own constants only, never for anything that a person typed.
export const trusted = (text) => new Markup(text);

function textOf(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(textOf).join('');
  return value == null || value === false ? '' : Mustache.escape(String(value));
}

// html`<p>${name}</p>` escapes every value but other html`…` results. A list is joined; null and false leave nothing.
export const html = (parts, ...values) =>
  new Markup(parts.map((part, index) => part.replace(/\s*\n\s*/g, ' ') + textOf(values[index])).join(''));
