import {
  computeExtendedExpiry,
  getCurrentStatus,
  getEndingCause,
  type LinkLimits,
} from '../linkRules';

const SERVER_TIME_MS = Date.parse('2027-03-01T12:00:00Z');

function createLink(overrides: Partial<LinkLimits> = {}): LinkLimits {
  return {
    status: 'active',
    expiresAt: '2027-03-08T12:00:00Z',
    viewCount: 0,
    viewLimit: 50,
    ...overrides,
  };
}

describe('getCurrentStatus', () => {
  it('reports a link that expired after it was fetched', () => {
    const link = createLink({ expiresAt: '2027-03-01T12:00:00Z' });

    expect(getCurrentStatus(link, SERVER_TIME_MS)).toBe('expired');
  });

  it('keeps a revoked link revoked after its expiry', () => {
    const link = createLink({ status: 'revoked', expiresAt: '2027-02-01T12:00:00Z' });

    expect(getCurrentStatus(link, SERVER_TIME_MS)).toBe('revoked');
  });
});

describe('getEndingCause', () => {
  it.each<[string, Partial<LinkLimits>, string | null]>([
    ['a new one-day link', { expiresAt: '2027-03-02T11:59:50Z' }, null],
    ['a link with 23 hours left', { expiresAt: '2027-03-02T11:00:00Z' }, 'time'],
    ['a link with 44 of 50 views', { viewCount: 44 }, null],
    ['a link with 45 of 50 views', { viewCount: 45 }, 'views'],
    ['a paused link with 45 of 50 views', { status: 'paused', viewCount: 45 }, null],
  ])('classifies %s', (_description, overrides, expectedCause) => {
    expect(getEndingCause(createLink(overrides), SERVER_TIME_MS)).toBe(expectedCause);
  });
});

describe('computeExtendedExpiry', () => {
  it.each([
    ['adds to the expiry of a running link', '2027-03-08T12:00:00Z', 7, '2027-03-15T12:00:00Z'],
    ['adds to now for an expired link', '2027-02-01T12:00:00Z', 7, '2027-03-08T12:00:00Z'],
    ['stops at 90 days from now', '2027-03-08T12:00:00Z', 90, '2027-05-30T12:00:00Z'],
  ])('%s', (_description, expiresAt, expiryDays, expected) => {
    expect(computeExtendedExpiry(expiresAt, expiryDays, SERVER_TIME_MS)).toEqual(
      new Date(expected),
    );
  });
});
