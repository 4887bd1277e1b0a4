import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { resolveServerPath } from '../../server-path.js';
import { parseConfig, SETTING_NAMES } from '../config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/roomwright',
  PUBLIC_URL: 'https://share.example.test/',
  SECRET_KEY: 'x'.repeat(32),
  STORAGE_DIRECTORY: 'storage',
};

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(ENVIRONMENT).PUBLIC_URL).toBe('https://share.example.test');
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it('names every missing setting in one error', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL.*PUBLIC_URL.*SECRET_KEY/s);
});

it.each([
  [{ SECRET_KEY: 'short' }, 'SECRET_KEY'],
  [{ PORT: 'http' }, 'PORT'],
  [{ PUBLIC_URL: 'share.example.test' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://example.test/share' }, 'no path'],
  [{ STORAGE_DIRECTORY: '' }, 'exactly one of STORAGE_DIRECTORY and S3_BUCKET'],
  [{ SMTP_URL: 'smtp://localhost' }, 'Missing: MAIL_FROM'],
])('refuses %j', (overrides, expectedMessage) => {
  expect(() => parseConfig({ ...ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});

it('has every setting documented in docs/deployment.md', async () => {
  const page = await readFile(resolveServerPath('../docs/deployment.md'), 'utf8');

  expect(SETTING_NAMES.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
