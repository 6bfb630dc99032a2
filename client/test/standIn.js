import { AxiosError } from 'axios';
import { MODULES } from '#domain/permissions.js';
import { transport } from '@/api/http';
import { phone } from './phone';

export const OWNER = {
  id: 'user-1',
  email: 'owner@example.com',
  displayName: 'Sample Owner',
  language: 'en',
  kind: 'staff',
  workspace: {
    id: 'w-1',
    name: 'Sample Workshop',
    currency: 'USD',
    timeZone: 'UTC',
    defaultLanguage: 'en',
    enabledModules: MODULES,
  },
  role: { id: 'role-1', name: 'Owner', isOwner: true, permissions: {} },
};

export const page = (items, nextCursor = null) => ({ items, nextCursor });

// Thrown by a route, to answer with an error or to drop the connection.
export const refusal = (status, code, more) => ({
  status,
  data: { error: { code, message: `Refused: ${code}`, ...more } },
});
export const NO_ANSWER = {};

// An in-memory server behind the app's own HTTP client. `routes` maps "GET /path" to a body, or to a function of the
// request. Any other GET answers 404.
export function startStandIn(routes = {}) {
  const server = {
    requests: [],
    // Headers to answer with, by route.
    headers: {},
    sent: (route) => server.requests.filter((request) => request.route === route),
    settings: {
      minVersion: '1.0.0',
      maintenance: false,
      maintenanceMessage: '',
      storeUrl: 'https://store.example/app',
      signUpOpen: true,
    },
    routes: {
      'GET /health': {},
      'GET /settings': () => ({ ...server.settings }),
      'GET /me': OWNER,
      'GET /dashboard': { revenueThisMonth: 123_400, unpaidTotal: 2200, lowStockCount: 0, openTickets: 0 },
      'POST /auth/logout': {},
      ...routes,
    },
  };

  transport.defaults.adapter = async (config) => {
    const { method, url, params, headers, data, baseURL } = config;
    const request = {
      route: `${method.toUpperCase()} ${url}`,
      baseURL,
      params,
      headers,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    try {
      if (!phone.isConnected) throw NO_ANSWER;
      server.requests.push(request);
      const answer = server.routes[request.route];
      if (!answer) throw refusal(404, 'notFound');
      return {
        status: 200,
        headers: server.headers[request.route] ?? {},
        config,
        data: await (typeof answer === 'function' ? answer(request) : answer),
      };
    } catch (failure) {
      throw new AxiosError('The request failed', undefined, config, null, failure.status ? failure : undefined);
    }
  };
  return server;
}
