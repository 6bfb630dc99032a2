import path from 'node:path';
import compression from 'compression';
import express from 'express';
import { WEB_MANIFEST } from './webManifest.js';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

// The app's own router handles every path that is not a file.
export function webApp(webRoot) {
  const setHeaders = (res, file) =>
    res.setHeader('Cache-Control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
  return express
    .Router()
    .use(compression())
    .use(express.static(webRoot, { setHeaders, index: false }))
    .get('/manifest.webmanifest', (req, res) => res.type('application/manifest+json').json(WEB_MANIFEST))
    .get('/{*screen}', (req, res, next) => {
      if (/^\/(api|p)(\/|$)/.test(req.path) || path.extname(req.path)) return next();
      res.sendFile(
        'index.html',
        { root: webRoot, headers: { 'Cache-Control': 'no-cache' } },
        (error) => error && next(),
      );
    });
}
