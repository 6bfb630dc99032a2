import { LIMITS } from '#domain/limits.js';
import { i18n } from '@/config/i18n';

// `message` is ready to show. `status` is 0 when the server gave no answer.
export class ApiError extends Error {
  isApiError = true;

  constructor({ status = 0, code, message, fields, mostBytes = LIMITS.uploadBytes }) {
    super(message ?? i18n.t(`errors.${code}`, { megabytes: mostBytes / 2 ** 20 }));
    Object.assign(this, { status, code, fields });
  }
}

function bodyOf(data) {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

export function toApiError({ response }) {
  if (!response) return new ApiError({ code: 'noAnswer' });
  const { status, data } = response;
  return new ApiError({ code: status === 413 ? 'tooLarge' : 'unexpected', ...bodyOf(data)?.error, status });
}
