import { URL } from 'node:url';

import { authenticateUser } from './accounts.js';
import { HttpError } from './HttpError.js';
import { accountRoutes } from './routes/accountRoutes.js';
import { garageRoutes } from './routes/garageRoutes.js';
import { photoRoutes } from './routes/photoRoutes.js';
import { recordRoutes } from './routes/recordRoutes.js';
import { teamRoutes } from './routes/teamRoutes.js';

const ROUTES = Object.entries({
  ...accountRoutes,
  ...garageRoutes,
  ...teamRoutes,
  ...recordRoutes,
  ...photoRoutes,
}).map(([route, handleRoute]) => ({
  pattern: new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  handleRoute,
}));

/** Resolves to `{ status, body? | bytes? | stream? }`. `request.headers` has lower-case names. */
export async function handleRequest(state, { method, url, ...request }) {
  const { pathname, searchParams } = new URL(url, 'memory://api');
  const requestLine = `${method.toUpperCase()} ${pathname}`;
  try {
    const route = ROUTES.find(({ pattern }) => pattern.test(requestLine));
    if (!route) throw new HttpError(404, 'route_not_found');
    const response = await route.handleRoute({
      ...request,
      state,
      user: pathname.startsWith('/auth/') ? null : authenticateUser(state, request.headers),
      params: { ...route.pattern.exec(requestLine).groups },
      query: Object.fromEntries(searchParams),
    });
    return { status: 200, ...response };
  } catch (error) {
    if (error instanceof HttpError) return error.response;
    throw error;
  }
}
