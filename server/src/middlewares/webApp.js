import path from 'node:path';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';
import { LANGUAGES } from '#domain/languages.js';
import { WEB_MANIFEST } from './webManifest.js';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

// The build has compressed copies of its files, and a page for each language. The app's own router handles every path
// that is not a file.
export function webApp(webRoot) {
  const setHeaders = (res, file) =>
    res.setHeader('Cache-Control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
  const serveStatic = { setHeaders, index: false };
  return express
    .Router()
    .use(expressStaticGzip(webRoot, { enableBrotli: true, orderPreference: ['br'], index: false, serveStatic }))
    .get('/manifest.webmanifest', (req, res) => res.type('application/manifest+json').json(WEB_MANIFEST))
    .get('/{*screen}', (req, res, next) => {
      if (/^\/(api|p)(\/|$)/.test(req.path) || path.extname(req.path)) return next();
      res.sendFile(
        `index.${req.acceptsLanguages(LANGUAGES) || 'en'}.html`,
        { root: webRoot, headers: { 'Cache-Control': 'no-cache', Vary: 'Accept-Language' } },
        (error) => error && next(),
      );
    });
}
