import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createLink,
  createModel,
  createUser,
  type TestUser,
} from '../../../test/support/factories.js';
import { createPng } from '../../../test/support/model-files.js';
import { findSharePaths, getViewCount } from '../../../test/support/share-page.js';
import { startTestServer, type TestServer } from '../../../test/support/test-server.js';

let server: TestServer;
let user: TestUser;
let modelId: string;
let link: any;

beforeAll(async () => {
  server = await startTestServer({
    environment: { ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:01, BB:02' },
  });
  user = await createUser(server, 'business');
  modelId = (await createModel(user, { widthCm: 41.03, scale: 2 })).id;
  await server.runJobs();
});
beforeEach(async () => {
  link = await createLink(user, { modelId });
});
afterEach(() => vi.useRealTimers());
afterAll(() => server.close());

const getPage = (slug = link.slug) => server.http.get(`/v/${slug}`);
const getSharePaths = async () => findSharePaths((await getPage()).text)!;

async function updateLink(assignment: string) {
  await server.database.query(`UPDATE links SET ${assignment} WHERE id = $1`, [link.id]);
}

describe('the page', () => {
  it('shows the size with the scale applied', async () => {
    expect((await getPage()).text).toContain('82.1 × 200 × 200 cm');
  });

  it('can be framed by any site', async () => {
    const { headers } = await getPage();

    expect(headers['x-frame-options']).toBeUndefined();
    expect(headers['content-security-policy']).not.toContain('frame-ancestors');
  });

  it('keeps a model name as text', async () => {
    const model = await createModel(user, { name: '</script><img src=x onerror=alert(1)>"' });
    const { slug } = await createLink(user, { modelId: model.id });
    await server.runJobs();

    const { text } = await getPage(slug);

    expect(text).toContain('&lt;/script&gt;&lt;img src=x onerror=alert(1)&gt;&quot;</h1>');
    expect(text).not.toContain('<img src=x');
  });

  it('has a Buy button that leads to buyUrl', async () => {
    const { slug } = await createLink(user, { modelId, buyUrl: 'https://shop.example/?a=1&b=2' });

    expect((await getPage(slug)).text).toMatch(
      /href="https:\/\/shop.example\/\?a=1&amp;b=2".*>Buy</,
    );
  });

  it('has no Buy button without buyUrl', async () => {
    expect((await getPage()).text).not.toContain('>Buy<');
  });

  it.each(['.', ')', '%20', '/', '?utm_source=mail'])(
    'opens with %j after the slug',
    async (suffix) => {
      expect((await getPage(link.slug + suffix)).status).toBe(200);
    },
  );

  it.each(['unknownslug', '%00'])('is a 404 page for the slug %s', async (slug) => {
    const { status, text } = await getPage(slug);

    expect(status).toBe(404);
    expect(text).toContain('part of the address may be missing');
  });

  it('answers HEAD with 202 until the model is prepared', async () => {
    const { slug } = await createLink(user);
    await server.http.head(`/v/${slug}`).expect(202);

    await server.runJobs();

    expect((await server.http.head(`/v/${slug}`)).status).toBe(200);
  });

  it('says that a model is being prepared, and counts no view', async () => {
    const newLink = await createLink(user);

    const { text } = await getPage(newLink.slug).expect(202);

    expect(text).toContain('Preparing the model');
    expect(await getViewCount(server, newLink.id)).toBe(0);
  });

  it.each(['is_paused = true', 'revoked_at = now()', 'expires_at = now()'])(
    'ends with %s, also for a visitor who was counted',
    async (assignment) => {
      const browser = supertest.agent(server.url);
      await browser.get(`/v/${link.slug}`);
      await updateLink(assignment);

      const { text } = await browser.get(`/v/${link.slug}`).expect(410);

      expect(text).toContain('This link is no longer available');
      expect(text).not.toContain('Oak chair');
    },
  );
});

describe('a file URL', () => {
  it('serves the USDZ with the type that Quick Look requires', async () => {
    const response = await server.http.get((await getSharePaths()).usdz);

    expect(response.headers['content-type']).toBe('model/vnd.usdz+zip');
  });

  it.each(['is_paused = true', 'revoked_at = now()'])(
    'stops at once with %s',
    async (assignment) => {
      const { webGlb } = await getSharePaths();

      await updateLink(assignment);

      expect((await server.http.get(webGlb)).status).toBe(404);
    },
  );

  it.each([
    { minutes: 29, status: 200 },
    { minutes: 30, status: 404 },
  ])('answers $status after $minutes minutes', async ({ minutes, status }) => {
    const { webGlb } = await getSharePaths();

    vi.setSystemTime(Date.now() + minutes * 60_000);

    expect((await server.http.get(webGlb)).status).toBe(status);
  });

  it('is refused when its expiry time is edited', async () => {
    const { webGlb } = await getSharePaths();

    expect((await server.http.get(webGlb.replace(/\.(\d{13})\./, '.9$1.'))).status).toBe(404);
  });

  it('is refused for another link', async () => {
    const { webGlb } = await getSharePaths();
    const otherLink = await createLink(user, { modelId });

    expect((await server.http.get(webGlb.replace(link.slug, otherLink.slug))).status).toBe(404);
  });
});

describe('the poster', () => {
  it('is rendered by the server for a model without a thumbnail', async () => {
    const { headers } = await server.http.get(`/v/${link.slug}/poster.jpg`).expect(200);

    expect(headers['content-type']).toBe('image/jpeg');
  });

  it("is the app's thumbnail when there is one", async () => {
    const model = await createModel(user);
    await user.http.put(`/models/${model.id}/thumbnail`).send(createPng()).expect(200);
    const { slug } = await createLink(user, { modelId: model.id });

    expect((await server.http.get(`/v/${slug}/poster.jpg`)).body).toEqual(createPng());
  });

  it('is gone after a revoke', async () => {
    await updateLink('revoked_at = now()');

    expect((await server.http.get(`/v/${link.slug}/poster.jpg`)).status).toBe(404);
  });
});

describe('assets', () => {
  it.each(['br', 'gzip'])('are served with the %s encoding', async (encoding) => {
    const [scriptPath] = /\/viewer\/page-\w+\.js/.exec((await getPage()).text)!;

    const response = await fetch(server.url + scriptPath, {
      headers: { 'Accept-Encoding': encoding },
    });

    expect(response.headers.get('Content-Encoding')).toBe(encoding);
    expect(await response.text()).toContain('model-viewer');
  });

  it('include no file outside the manifest', async () => {
    expect((await server.http.get('/viewer/..%2Fderivation-process.js')).status).toBe(404);
  });
});

it('lists the signing certificates of the Android app', async () => {
  const { body } = await server.http.get('/.well-known/assetlinks.json');

  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.roomwright',
    sha256_cert_fingerprints: ['AA:01', 'BB:02'],
  });
});
