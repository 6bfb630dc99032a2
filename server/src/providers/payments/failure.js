export const TIMEOUT_MS = 8000;

// Why a call to a provider gave no result:
//   unreachable  no usable answer, so what was asked may or may not have happened
//   keys         the provider does not accept the credentials
//   missing      it does not know the record
//   refused      it said no, and `detail` holds its reason
//   amount       it would not open a checkout for so little or so much
//   signature    a webhook is not from the provider
export class ProviderFailure extends Error {
  constructor(reason, detail = '') {
    super(`Payment provider: ${reason}`);
    Object.assign(this, { reason, detail });
  }
}

// 409 means that the same request is still running there.
const REASONS = { 400: 'refused', 401: 'keys', 402: 'refused', 403: 'keys', 404: 'missing', 422: 'refused' };

// `issue` is the provider's own code for it.
export const failureFor = (status, detail, issue) =>
  Object.assign(new ProviderFailure(REASONS[status] ?? 'unreachable', detail), { issue });

// promise.catch(when('missing', () => fallback))
export const when = (reasons, recover) => (error) => {
  if (error instanceof ProviderFailure && [reasons].flat().includes(error.reason)) return recover(error);
  throw error;
};

export const blamingAmountFor = (issues) =>
  when('refused', (failure) => {
    throw issues.includes(failure.issue) ? new ProviderFailure('amount', failure.detail) : failure;
  });
