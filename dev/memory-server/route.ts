import type { components, paths } from '@/services/api/schema.generated';

import type { AccountRecord, ServerState } from './state';

export type Schemas = components['schemas'];

/** Clients get the URLs of share files from a response, so the OpenAPI file omits their route. */
interface Paths extends paths {
  '/v/{slug}/files/{fileName}': Record<Exclude<Method, 'get'>, undefined> & {
    get: { parameters: { path: { slug: string; fileName: string } }; responses: object };
  };
}

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A method and path of the OpenAPI file, such as `PATCH /links/{id}`. */
export type RouteName = {
  [Path in keyof Paths]: {
    [Name in Method]: Paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never;
  }[Method];
}[keyof Paths];

type Operation<Name> = Name extends `${infer Verb} ${infer Path extends keyof Paths}`
  ? Paths[Path][Lowercase<Verb> & Method]
  : never;

type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export interface RouteRequest<Body = unknown, Params = unknown, Query = unknown> {
  state: ServerState;
  bearerToken: string;
  /** Returns the account of the Bearer token, or throws a 401. */
  authenticate: () => AccountRecord;
  params: Params;
  query: Query;
  body: Body;
  bytes: Uint8Array<ArrayBuffer>;
}

type RequestOf<Op> = Op extends {
  requestBody?: infer Message;
  parameters: { path?: infer Params; query?: infer Query };
}
  ? RouteRequest<JsonOf<Message>, Params, NonNullable<Query>>
  : never;

type ReplyOf<Op> = Op extends { responses: infer Responses }
  ? {
      [Status in keyof Responses & number]: JsonOf<Responses[Status]> extends undefined
        ? { status: Status }
        : { status: Status; body: JsonOf<Responses[Status]> };
    }[keyof Responses & number]
  : never;

/** Handlers whose requests and JSON replies are checked against the OpenAPI file. */
export type Routes = {
  [Name in RouteName]?: (
    request: RequestOf<Operation<Name>>,
  ) => ReplyOf<Operation<Name>> | Response;
};

/** Ends a handler with an error response. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorResponse']['code'],
    readonly limit?: Schemas['ErrorResponse']['limit'],
  ) {
    super(`The in-memory server refused the request with ${code}`);
  }
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new HttpError(404, 'not_found');
  return value;
}

export const PAGE_SIZE = 50;

export function createPage<Item>(items: Item[], cursor = '0') {
  const end = Number(cursor) + PAGE_SIZE;
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : null,
  };
}
