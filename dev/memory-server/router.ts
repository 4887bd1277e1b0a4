import { HttpError, type RouteName, type RouteRequest, type Routes } from './route';
import { accountRoutes } from './routes/accountRoutes';
import { authRoutes } from './routes/authRoutes';
import { linkRoutes } from './routes/linkRoutes';
import { modelFileRoutes } from './routes/modelFileRoutes';
import { modelRoutes } from './routes/modelRoutes';
import { shareRoutes } from './routes/shareRoutes';
import { syncRoutes } from './routes/syncRoutes';
import { authenticate } from './sessions';
import { getTimeMs, type ServerState } from './state';

type Handler = (request: RouteRequest) => Response | { status: number; body?: unknown };

const MAX_JSON_BYTE_LENGTH = 1024 ** 2;

const ROUTES: Routes = {
  ...accountRoutes,
  ...authRoutes,
  ...linkRoutes,
  ...modelFileRoutes,
  ...modelRoutes,
  ...shareRoutes,
  ...syncRoutes,
};

// `Routes` has checked each handler against its own operation.
const ROUTE_TABLE = (Object.entries(ROUTES) as [RouteName, Handler][]).map(([name, handler]) => ({
  name,
  handler,
  pattern: new RegExp(`^${name.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
}));

/** Throws for a route that is not implemented, which must not pass for the server's own 404. */
export function matchRoute(url: string, { method = 'GET', headers, body }: RequestInit) {
  const { pathname, searchParams } = new URL(url);
  const requestLine = `${method} ${pathname}`;
  const route = ROUTE_TABLE.find(({ pattern }) => pattern.test(requestLine));
  if (!route) throw new Error(`The in-memory server has no route for ${requestLine}`);

  return {
    name: route.name,
    respond(state: ServerState): Response {
      const bearerToken = new Headers(headers).get('Authorization')?.replace(/^Bearer /, '') ?? '';
      try {
        if (
          typeof body === 'string' &&
          new TextEncoder().encode(body).length > MAX_JSON_BYTE_LENGTH
        )
          throw new HttpError(413, 'payload_too_large');
        const reply = route.handler({
          state,
          bearerToken,
          authenticate: () => authenticate(state, bearerToken),
          params: route.pattern.exec(requestLine)?.groups,
          query: Object.fromEntries(searchParams),
          body: typeof body === 'string' ? JSON.parse(body) : undefined,
          bytes: ArrayBuffer.isView(body)
            ? new Uint8Array(body.buffer, body.byteOffset, body.byteLength)
            : new Uint8Array(),
        });
        return reply instanceof Response
          ? reply
          : createJsonResponse(state, reply.status, reply.body);
      } catch (error) {
        if (error instanceof HttpError) return createErrorResponse(state, error);
        throw error;
      }
    },
  };
}

export function createErrorResponse(
  state: ServerState,
  { status, code, message, limit }: HttpError,
): Response {
  return createJsonResponse(state, status, { code, message, limit });
}

function createJsonResponse(state: ServerState, status: number, body: unknown): Response {
  const headers = {
    'Content-Type': 'application/json',
    Date: new Date(getTimeMs(state)).toUTCString(),
  };
  return new Response(body === undefined ? null : JSON.stringify(body), { status, headers });
}
