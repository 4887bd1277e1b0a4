import { readFile } from 'node:fs/promises';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { resolveServerPath } from '../src/server-path.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

describe('the API reference', () => {
  it('equals openapi.json; run `npm run openapi` after changing a route', async () => {
    const { body } = await server.http.get('/openapi.json').expect(200);

    expect(body).toEqual(JSON.parse(await readFile(resolveServerPath('openapi.json'), 'utf8')));
  });

  it('loads every script and style from this server', async () => {
    const { text } = await server.http.get('/docs').expect(200);

    const urls = [...text.matchAll(/<(?:script|link)[^>]* (?:src|href)=["'](.+?)["']/g)].map(
      (match) => new URL(match[1]!, `${server.url}/docs`),
    );

    expect(new Set(urls.map((url) => url.origin))).toEqual(new Set([server.url]));
    for (const url of urls) await server.http.get(url.pathname).expect(200);
  });
});
