const IPHONE_PREFIX =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_4 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko)';

export const USER_AGENTS = {
  iphoneChrome: `${IPHONE_PREFIX} CriOS/123.0 Mobile/15E148 Safari/604.1`,
  iphoneInstagram: `${IPHONE_PREFIX} Mobile/15E148 Instagram 330.0`,
  androidChrome:
    'Mozilla/5.0 (Linux; Android 14; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/123.0 Mobile Safari/537.36',
  desktopChrome:
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/123.0 Safari/537.36',
};
