import { parse, type ParsedUrlQuery } from 'node:querystring';

/** An empty parameter counts as absent, as in `?cursor=` from a loop's first iteration. */
export function parseQuery(queryString: string): ParsedUrlQuery {
  return Object.fromEntries(Object.entries(parse(queryString)).filter(([, value]) => value !== ''));
}
