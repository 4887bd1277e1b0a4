const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([.,'’\s]\d{3})+)$/;
const URL_SCHEME_PATTERN = /^[a-z][a-z\d+-]*:(?!\d)/i;
const MAX_BUY_URL_LENGTH = 2_000;

/** Reads `2000`, `2,000`, `2.000` and `2 000`. Returns null for anything but a whole number. */
export function parseViewLimit(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  if (!WHOLE_NUMBER_PATTERN.test(normalizedText)) return null;
  return Number(normalizedText.replace(/\D/g, ''));
}

type BuyUrlResult =
  { isValid: true; url: string | null } | { isValid: false; reason: 'notHttps' | 'malformed' };

/** Reads a shop address. Blank text means no address, and text without a scheme gets `https://`. */
export function parseBuyUrl(text: string): BuyUrlResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { isValid: true, url: null };

  const url = parseUrl(
    URL_SCHEME_PATTERN.test(trimmedText) ? trimmedText : `https://${trimmedText}`,
  );
  if (!url) return { isValid: false, reason: 'malformed' };
  if (url.protocol !== 'https:') return { isValid: false, reason: 'notHttps' };

  const hasCredentials = url.username !== '' || url.password !== '';
  if (hasCredentials || !url.hostname.includes('.') || url.href.length > MAX_BUY_URL_LENGTH) {
    return { isValid: false, reason: 'malformed' };
  }
  return { isValid: true, url: url.href };
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}
