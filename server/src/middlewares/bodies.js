import { promisify } from 'node:util';
import express from 'express';
import { LIMITS } from '#domain/limits.js';
import { Refusal, tooLarge } from '../errors.js';

const STRANGER_BODY_BYTES = 256 * 1024;

const isForStrangers = ({ access }) => access.audience === 'public' || access.audience === 'visitor';

async function parserFor(endpoint, limit) {
  if (endpoint.upload) {
    const { default: multer } = await import('multer');
    return multer({ defParamCharset: 'utf8', limits: { fileSize: limit, files: 1, fields: 20 } }).single('file');
  }
  if (endpoint.rawBody) return express.raw({ type: () => true, limit });
  return endpoint.page
    ? express.urlencoded({ limit, parameterLimit: 2 * LIMITS.documentLines })
    : express.json({ limit });
}

export const bodyLimitOf = (endpoint) =>
  endpoint.upload ?? (isForStrangers(endpoint) ? STRANGER_BODY_BYTES : LIMITS.bodyBytes);

export function bodyReader(endpoint) {
  if (endpoint.method === 'GET') return null;
  const limit = bodyLimitOf(endpoint);
  let parse;
  return async (req, res) => {
    parse ??= promisify(await parserFor(endpoint, limit));
    await parse(req, res).catch((error) => {
      if (error.code !== 'LIMIT_FILE_SIZE' && error.status !== 413) throw new Refusal(400, 'errors:unreadableBody');
      throw tooLarge('errors:tooLarge', { megabytes: limit / 2 ** 20 });
    });
  };
}

// A `fileName` field serves callers that cannot send a file's own name unchanged.
export function fileOf({ file, body }) {
  return file && typeof body.fileName === 'string' && body.fileName ? { ...file, originalname: body.fileName } : file;
}

const FROM_TEXT = {
  number: (text) => (/^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text),
  boolean: (text) => (text === 'true' || text === 'false' ? text === 'true' : text),
  array: (text) => [text],
};

// Query strings and forms carry only text, so their values are read as the types that the input declares.
function typed(schema, texts) {
  const values = {};
  for (const name in schema.fields) {
    const [text, convert] = [texts[name], FROM_TEXT[schema.fields[name].type]];
    if (text !== undefined && text !== '') values[name] = convert && typeof text === 'string' ? convert(text) : text;
  }
  return values;
}

export function inputOf({ method, input, page, upload, rawBody }, req) {
  if (!input) return {};
  if (rawBody) return req.params;
  if (method === 'GET' || page || upload) return { ...typed(input, { ...req.query, ...req.body }), ...req.params };
  if (Array.isArray(req.body)) throw new Refusal(400, 'errors:unreadableBody');
  return { ...req.body, ...req.params };
}
