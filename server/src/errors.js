// A refusal that the caller should read. `key` names its translation, and the key's last part is the error's code.
export class Refusal extends Error {
  constructor(status, key, { params, problems, retryAfter } = {}) {
    super(key);
    Object.assign(this, { status, key, params, problems, retryAfter, code: key.split(/[:.]/).at(-1) });
  }
}

// invalid({ dueDate: 'beforeIssueDate' }). A key with no namespace is one of the `validation` strings.
export const invalid = (problems) => new Refusal(400, 'errors:invalidInput', { problems });
export const unauthorized = (key = 'errors:signInRequired') => new Refusal(401, key);
export const forbidden = (key = 'errors:forbidden') => new Refusal(403, key);
export const notFound = (field) =>
  new Refusal(404, 'errors:notFound', { problems: field && { [field]: 'errors:notFound' } });
export const tooLarge = (key, params) => new Refusal(413, key, { params });
export const unavailable = (key, params) => new Refusal(503, key, { params });

// `field` also shows the message beside that input.
export const conflict = (key, params, field) =>
  new Refusal(409, key, { params, problems: field && { [field]: { key, params } } });

export function describeRefusal({ key, code, params, problems }, t) {
  const say = (problem) => t(problem.key ?? problem, { ns: 'validation', replace: problem.params ?? {} });
  const fields = problems && Object.fromEntries(Object.entries(problems).map(([path, it]) => [path, say(it)]));
  return { error: { code, message: t(key, params), fields } };
}
