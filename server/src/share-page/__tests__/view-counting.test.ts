import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createLink,
  createModel,
  createUser,
  type TestUser,
} from '../../../test/support/factories.js';
import { findSharePaths, getViewCount } from '../../../test/support/share-page.js';
import { sendDuringTransaction } from '../../../test/support/state.js';
import { startTestServer, type TestServer } from '../../../test/support/test-server.js';

const CRAWLER_USER_AGENTS = [
  'WhatsApp/2.23.20.0 A',
  'facebookexternalhit/1.1 (+http://www.facebook.com/externalhit_uatext.php)',
  'Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)',
  'TelegramBot (like TwitterBot)',
  'Twitterbot/1.0',
  'Mozilla/5.0 (compatible; Discordbot/2.0; +https://discordapp.com)',
  'LinkedInBot/1.0 (compatible; Mozilla/5.0; Apache-HttpClient +http://www.linkedin.com)',
  'Mozilla/5.0 (Windows NT 6.1; WOW64) SkypeUriPreview Preview/0.5',
  'Mozilla/5.0 (Macintosh) Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0',
  'Mozilla/5.0 (compatible; Googlebot/2.1; +http://www.google.com/bot.html)',
];
const VIEWER_USER_AGENTS = [
  'curl/8.5.0',
  'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 HeadlessChrome/140.0.0.0 Safari/537.36',
  'Mozilla/5.0 (Linux; Android 12; CUBOT_X50) AppleWebKit/537.36 Chrome/120.0 Mobile Safari/537.36',
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_4 like Mac OS X) Mobile/15E148 [FBAN/FBIOS;FBAV/450.0]',
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_4 like Mac OS X) Mobile/15E148 [Pinterest/iOS]',
];
const CROSS_SITE_FRAME = { 'Sec-Fetch-Dest': 'iframe', 'Sec-Fetch-Site': 'cross-site' };

let server: TestServer;
let user: TestUser;
let modelId: string;
let link: any;
let pagePath: string;

beforeAll(async () => {
  server = await startTestServer();
  user = await createUser(server, 'business');
  modelId = (await createModel(user)).id;
  await server.runJobs();
});
beforeEach(async () => {
  link = await createLink(user, { modelId, viewLimit: 10 });
  pagePath = `/v/${link.slug}`;
});
afterAll(() => server.close());

const createBrowser = () => supertest.agent(server.url);
const countViews = () => getViewCount(server, link.id);

async function setViewCount(viewCount: number) {
  await server.database.query('UPDATE links SET view_count = $2 WHERE id = $1', [
    link.id,
    viewCount,
  ]);
}

async function ageVisits(minutes: number) {
  await server.database.query(
    'UPDATE link_visits SET expires_at = expires_at - make_interval(mins => $2) WHERE link_id = $1',
    [link.id, minutes],
  );
}

describe('crawlers', () => {
  const fetchAsCrawlers = () =>
    Promise.all(
      CRAWLER_USER_AGENTS.map((name) => server.http.get(pagePath).set('User-Agent', name)),
    );

  it('count no view', async () => {
    await fetchAsCrawlers();

    expect(await countViews()).toBe(0);
  });

  it('get Open Graph tags and no model URL', async () => {
    for (const { text } of await fetchAsCrawlers()) {
      expect(text).toContain('<meta property="og:title" content="Oak chair">');
      expect(text).not.toMatch(/\/files\/|\.glb|\.usdz/);
    }
  });
});

it.each(VIEWER_USER_AGENTS)('counts %s as a viewer', async (userAgent) => {
  await server.http.get(pagePath).set('User-Agent', userAgent);

  expect(await countViews()).toBe(1);
});

it('does not count HEAD', async () => {
  await server.http.head(pagePath).expect(200);

  expect(await countViews()).toBe(0);
});

it('counts two browsers with the same address and user agent as 2', async () => {
  await createBrowser().get(pagePath);
  await createBrowser().get(pagePath);

  expect(await countViews()).toBe(2);
});

it.each([
  { minutes: 29, expectedCount: 1 },
  { minutes: 30, expectedCount: 2 },
])(
  'counts $expectedCount for a reload after $minutes minutes',
  async ({ minutes, expectedCount }) => {
    const browser = createBrowser();
    await browser.get(pagePath);
    await ageVisits(minutes);

    await browser.get(pagePath);

    expect(await countViews()).toBe(expectedCount);
  },
);

it('counts a visitor whose cookie is malformed', async () => {
  await server.http.get(pagePath).set('Cookie', "visitor=%00'").expect(200);

  expect(await countViews()).toBe(1);
});

it("adds a view to today's total", async () => {
  await server.http.get(pagePath);
  await server.http.get(pagePath);

  const sql = 'SELECT sum(view_count) AS total FROM link_daily_views WHERE link_id = $1';
  expect(await server.database.queryOne(sql, [link.id])).toEqual({ total: 2 });
});

describe('a cross-site iframe with cookies blocked', () => {
  const loadFrame = (userAgent: string) =>
    server.http.get(pagePath).set({ ...CROSS_SITE_FRAME, 'User-Agent': userAgent });

  it('counts five simultaneous loads as 1', async () => {
    await Promise.all(Array.from({ length: 5 }, () => loadFrame('Safari')));

    expect(await countViews()).toBe(1);
  });

  it('counts two user agents as 2', async () => {
    await loadFrame('Safari');
    await loadFrame('Firefox');

    expect(await countViews()).toBe(2);
  });
});

describe('the view limit', () => {
  it('serves exactly 10 of 100 concurrent visitors, who can each download without a cookie', async () => {
    const pages = await Promise.all(Array.from({ length: 100 }, () => server.http.get(pagePath)));

    const servedPaths = pages.flatMap((page) => findSharePaths(page.text) ?? []);
    const downloads = await Promise.all(servedPaths.map(({ webGlb }) => server.http.get(webGlb)));
    expect(downloads.map(({ status }) => status)).toEqual(Array(10).fill(200));
    expect(pages.filter(({ status }) => status === 410)).toHaveLength(90);
    expect(await countViews()).toBe(10);
  });

  it('refuses a visitor who arrives while another one is taking the last view', async () => {
    await setViewCount(9);
    const lastView = { text: 'SELECT admit_visitor($1, gen_random_uuid())', values: [link.id] };

    const { status } = await sendDuringTransaction(server, lastView, server.http.get(pagePath));

    expect(status).toBe(410);
  });

  it('lets the visitor who took the last view reload', async () => {
    await setViewCount(9);
    const browser = createBrowser();
    await browser.get(pagePath);

    expect((await browser.get(pagePath)).status).toBe(200);
  });

  it('acceptance check 11: the viewer says that a link at its limit is no longer available', async () => {
    await setViewCount(10);

    const { text } = await server.http.get(pagePath).expect(410);

    expect(text).toContain('<h1>This link is no longer available</h1>');
  });
});

describe('opening a link in the app', () => {
  const openLink = (visitorId: string) => server.http.post(`${pagePath}/open`).send({ visitorId });

  it('counts once per visitor', async () => {
    const visitorId = randomUUID();

    for (const id of [visitorId, visitorId, randomUUID()]) await openLink(id);

    expect(await countViews()).toBe(2);
  });

  it('returns the name, the size and signed file URLs', async () => {
    const { body } = await openLink(randomUUID());

    expect(body).toEqual({
      state: 'ready',
      name: 'Oak chair',
      widthCm: 100,
      heightCm: 100,
      depthCm: 100,
      buyUrl: null,
      glbUrl: expect.stringMatching(/\/files\/.+\/compatible\.glb$/),
      usdzUrl: expect.stringMatching(/\/files\/.+\/model\.usdz$/),
      posterUrl: `${link.url}/poster.jpg`,
    });
  });

  it('says why the link has ended', async () => {
    await setViewCount(10);

    expect((await openLink(randomUUID())).body).toEqual({
      state: 'ended',
      reason: 'limit_reached',
    });
  });
});
