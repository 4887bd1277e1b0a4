/**
 * Link-preview and search crawlers. Generic bot lists also match headless browsers, curl and HTTP
 * libraries, which count as viewers. The in-app browsers of the same apps must not match either.
 */
const CRAWLER_PATTERN = new RegExp(
  [
    // Googlebot/2.1, Twitterbot/1.0, Slackbot-LinkExpanding, but not a phone made by Cubot.
    '(?<!cu)bot(?:[/;)_-]|$| \\(| \\d)',
    'crawler',
    'spider',
    'preview',
    'facebookexternalhit',
    'facebookcatalog',
    'meta-external',
    '^WhatsApp\\b',
    '^Slack',
    '^Viber',
    '^Pinterest/',
    'kakaotalk-scrap',
    'line-poker',
    'Google-(?:PageRenderer|InspectionTool|Read-Aloud|Safety)',
    'GoogleOther',
    'GoogleMessages',
    'Mastodon/',
    'Cardyb',
    'Synapse \\(',
    'Embedly',
    'Iframely',
    'vkShare',
    'Slurp',
    'Yeti/',
  ].join('|'),
  'i',
);

export function isCrawler(userAgent: string): boolean {
  return CRAWLER_PATTERN.test(userAgent);
}
