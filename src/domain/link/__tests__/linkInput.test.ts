import fc from 'fast-check';

import { parseBuyUrl, parseViewLimit } from '../linkInput';

describe('parseViewLimit', () => {
  it('reads any whole number as each locale writes it', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH');

    fc.assert(
      fc.property(fc.nat(10_000), locales, (viewLimit, locale) => {
        expect(parseViewLimit(viewLimit.toLocaleString(locale))).toBe(viewLimit);
      }),
      { seed: 1 },
    );
  });

  it.each(['', '12.5', '-20', '1e3', 'fifty'])('rejects "%s"', (text) => {
    expect(parseViewLimit(text)).toBeNull();
  });
});

describe('parseBuyUrl', () => {
  it.each([
    ['shop.example/oak', 'https://shop.example/oak'],
    [' HTTPS://Shop.example/oak ', 'https://shop.example/oak'],
    ['shop.example:8443/oak', 'https://shop.example:8443/oak'],
    ['  ', null],
  ])('reads "%s"', (text, url) => {
    expect(parseBuyUrl(text)).toEqual({ isValid: true, url });
  });

  it.each([
    ['http://shop.example', 'notHttps'],
    ['javascript:alert(1)', 'notHttps'],
    ['oak chair', 'malformed'],
    ['owner@shop.example', 'malformed'],
  ])('rejects "%s" as %s', (text, reason) => {
    expect(parseBuyUrl(text)).toEqual({ isValid: false, reason });
  });

  it('never accepts an address that is not https', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.webUrl()), (text) => {
        const result = parseBuyUrl(text);
        return !result.isValid || result.url === null || result.url.startsWith('https://');
      }),
      { seed: 1 },
    );
  });
});
