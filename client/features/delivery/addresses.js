import { recipients } from '#domain/schemas/mail.js';
import { checkInput } from '#domain/validation.js';
import { i18n } from '@/config/i18n';

// "Ann <ann@example.com>; bob@example.com", as people paste them from a mail program.
export const addressesIn = (text) =>
  text.split(/[,;\n]/).flatMap((part) => /<(.+)>/.exec(part)?.[1] ?? part.split(/\s+/).filter(Boolean));

// For a form whose `to` is such a text.
export function checkAddresses({ to }) {
  const addresses = addressesIn(to);
  if (addresses.length === 0) return { to: i18n.t('validation:required') };
  const [problem] = Object.values(checkInput(recipients(), addresses).problems ?? {});
  return problem && { to: i18n.t(`validation:${problem.key}`, problem.params) };
}
