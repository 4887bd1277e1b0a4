import { computeTimeRemaining } from '../timeRemaining';

const SERVER_TIME_MS = Date.parse('2027-03-01T12:00:00Z');

describe('computeTimeRemaining', () => {
  it.each([
    ['a 7-day link created seconds ago', '2027-03-08T11:59:55Z', 7, 0],
    ['29 minutes past an hour', '2027-03-04T16:29:00Z', 3, 4],
    ['31 minutes past an hour', '2027-03-04T16:31:00Z', 3, 5],
    ['exactly one hour', '2027-03-01T13:00:00Z', 0, 1],
  ])('rounds %s to the nearest hour', (_description, expiresAt, days, hours) => {
    expect(computeTimeRemaining(expiresAt, SERVER_TIME_MS)).toEqual({
      kind: 'daysAndHours',
      days,
      hours,
    });
  });

  it('does not round 59 minutes up to an hour', () => {
    expect(computeTimeRemaining('2027-03-01T12:59:00Z', SERVER_TIME_MS).kind).toBe('underOneHour');
  });

  it('has no time left at the instant of expiry', () => {
    expect(computeTimeRemaining('2027-03-01T12:00:00Z', SERVER_TIME_MS).kind).toBe('none');
  });
});
