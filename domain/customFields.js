// A client has five spare columns of text. `workspace.clientFields` names those in use, as { key, label, isPrinted }.
export const CUSTOM_KEYS = ['custom1', 'custom2', 'custom3', 'custom4', 'custom5'];

export const forEachCustomKey = (value) => Object.fromEntries(CUSTOM_KEYS.map((key) => [key, value]));

// [[label, value]], of the fields that this client has filled in.
export const customFactsOf = (client, fields) =>
  fields.filter(({ key }) => client[key]).map(({ key, label }) => [label, client[key]]);
