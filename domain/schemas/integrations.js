/* global URL -- Node and Expo both have it. */
import { PUBLIC_EVENTS } from '../publicEvents.js';
import { choice, id, list, object, rule, text } from './fields.js';

export const apiKeySchema = object({ name: text(80).required(), roleId: id().required() });

function isWebAddress(address) {
  try {
    const { username, password } = new URL(address);
    return /^https?:\/\/[^\s/]\S*$/i.test(address) && !username && !password;
  } catch {
    return false;
  }
}

// With no events, it gets them all.
export const webhookSchema = object({
  url: rule(text(2000).required(), 'webAddress', (address) => !address || isWebAddress(address)),
  events: list(choice(PUBLIC_EVENTS), PUBLIC_EVENTS.length),
});
