// A browser gets the app in two files: what it takes to sign in and see Home, and then the rest.
// Expo Router's async routes would put all that any two screens share into the first download.
import { createElement } from 'react';
import { ScreenOnItsWay } from '@/features/startup/ScreenOnItsWay';
import routeNames from '@/generated/routeNames.json';
import { importPart } from '@/platform/importPart';
import { restComesFrom, useRest } from '@/platform/rest';

const first = require.context(
  '../app',
  true,
  /(\/_layout|\(startup\)\/.+|\(auth\)\/(sign-in|sign-up|forgot-password)|\(tabs\)\/(index|more))\.jsx$/,
);

restComesFrom(() => importPart(() => import('./rest')));

const later = (name) =>
  function LaterScreen(props) {
    const rest = useRest();
    return rest ? createElement(rest.routes(name).default, props) : <ScreenOnItsWay />;
  };

const firstNames = new Set(first.keys());

export const routes = Object.assign((name) => (firstNames.has(name) ? first(name) : { default: later(name) }), {
  keys: () => routeNames,
});
