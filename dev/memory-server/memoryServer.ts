import { HttpError, requireFound, type RouteName, type Schemas } from './route';
import { createErrorResponse, matchRoute } from './router';
import {
  createServerState,
  findPasswordAccount,
  SERVER_URL,
  type AccountRecord,
  type LinkRecord,
} from './state';

/** `network` fails before the server acts. `lost_response` fails after it has acted. */
type Failure = 401 | 403 | 500 | 503 | 'network' | 'lost_response';

interface Fault {
  route: RouteName | 'any';
  failure: Failure;
  remainingCount: number;
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;

/** The API as a `fetch` function over in-memory state, with controls for tests. */
export function createMemoryServer() {
  const state = createServerState();
  const faults = new Set<Fault>();
  const holds = new Map<RouteName | 'any', Promise<void>>();
  const requests: RouteName[] = [];
  let delayMs = 0;

  function takeFailure(route: RouteName): Failure | undefined {
    const fault = [...faults].find(
      (candidate) => candidate.route === route || candidate.route === 'any',
    );
    if (fault && --fault.remainingCount === 0) faults.delete(fault);
    return fault?.failure;
  }

  async function fetch(url: string, init: RequestInit = {}): Promise<Response> {
    const route = matchRoute(url, init);
    requests.push(route.name);
    if (delayMs > 0)
      await waitUnlessAborted(new Promise((resolve) => setTimeout(resolve, delayMs)), init.signal);
    await waitUnlessAborted(
      holds.get(route.name) ?? holds.get('any') ?? Promise.resolve(),
      init.signal,
    );

    const failure = takeFailure(route.name);
    if (typeof failure === 'number')
      return createErrorResponse(state, createHttpError(failure, route.name));
    if (failure === undefined) return route.respond(state);
    if (failure === 'lost_response') route.respond(state);
    throw new TypeError('Network request failed');
  }

  return {
    url: SERVER_URL,
    fetch,
    /** The route of every request so far, in order of arrival. */
    requests,

    /** Fails the next `count` requests to `route`. Returns the function that ends the fault. */
    failRequests(route: Fault['route'], failure: Failure, count = Infinity): () => void {
      const fault = { route, failure, remainingCount: count };
      faults.add(fault);
      return () => faults.delete(fault);
    },

    /** Keeps requests to `route` waiting. Returns the function that lets them continue. */
    holdRequests(route: Fault['route']): () => void {
      let releaseRequests: () => void;
      holds.set(route, new Promise((resolve) => (releaseRequests = resolve)));
      return () => {
        holds.delete(route);
        releaseRequests();
      };
    },

    setDelay(milliseconds: number): void {
      delayMs = milliseconds;
    },

    advanceClock(milliseconds: number): void {
      state.clockOffsetMs += milliseconds;
    },

    expireAccessTokens(): void {
      for (const session of state.sessions.values())
        session.minAccessGeneration = session.generation + 1;
    },

    revokeSessions(): void {
      for (const session of state.sessions.values()) session.isRevoked = true;
    },

    /** Returns the stored account itself, for a test to read or change. */
    getAccount: (email: string): AccountRecord => requireFound(findPasswordAccount(state, email)),

    updateLink(linkId: string, changes: Partial<LinkRecord>): void {
      const links = [...state.accounts.values()].flatMap((account) => account.links);
      Object.assign(requireFound(links.find(({ id }) => id === linkId)), changes);
    },

    setShareState(
      modelId: string,
      shareState: Pick<Schemas['Model'], 'shareState' | 'shareFailureCode'>,
    ): void {
      const owner = [...state.accounts.values()].find(({ models }) => models.has(modelId));
      Object.assign(requireFound(owner?.models.get(modelId)).value, shareState);
    },
  };
}

function createHttpError(status: Extract<Failure, number>, route: RouteName): HttpError {
  if (status === 401) return new HttpError(status, 'unauthorized');
  if (status === 403)
    return new HttpError(
      status,
      'plan_limit',
      route.includes('/links') ? 'active_links' : 'cloud_models',
    );
  return new HttpError(status, status === 500 ? 'internal_error' : 'unavailable');
}

function waitUnlessAborted(
  wait: Promise<unknown>,
  signal: AbortSignal | null | undefined,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const abort = () => {
      reject(new Error('The request was aborted'));
    };
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    void wait.then(() => {
      signal?.removeEventListener('abort', abort);
      resolve();
    });
  });
}
