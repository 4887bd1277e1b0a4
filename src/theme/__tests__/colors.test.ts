import { COLORS } from '../colors';
import { PLAN_COLORS, ROOM_TINTS } from '../planColors';

const SURFACES = ['background', 'surface', 'surfaceRaised', 'glass'];
const TEXT_ROLES = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'info',
  'success',
  'warning',
  'danger',
];
const PAIRS = [
  ...TEXT_ROLES.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...['info', 'success', 'warning', 'danger'].flatMap((tone) =>
    [tone, 'textPrimary', 'textSecondary', 'accentText'].map((text) => [text, `${tone}Surface`]),
  ),
  ['onAccent', 'accent'],
  ['background', 'textPrimary'],
  ['background', 'danger'],
  ['onModelBackdrop', 'modelBackdrop'],
  ['onModelBackdropSecondary', 'modelBackdrop'],
  ['qrForeground', 'qrBackground'],
];

/** Returns the RGB channels of `color`, composited over the opaque `underlay`. */
function getChannels(color, underlay = undefined) {
  if (color.startsWith('#')) return color.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  const base = getChannels(underlay);
  return [red, green, blue].map((channel, index) => channel * alpha + base[index] * (1 - alpha));
}

function computeLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(text, background, underlay) {
  const luminances = [getChannels(text), getChannels(background, underlay)].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'])('%s theme', (scheme) => {
  const colors = COLORS[scheme];

  it.each(PAIRS)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    const contrast = computeContrast(colors[text], colors[background], colors.background);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps tab labels at a contrast of 4.5 while a thumbnail scrolls under the glass', () => {
    const contrast = computeContrast(colors.textSecondary, colors.glass, colors.modelBackdrop);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});

const PLAN_PAIRS = [
  ...[PLAN_COLORS.paper, PLAN_COLORS.footprint, ...ROOM_TINTS].flatMap((background) => [
    [PLAN_COLORS.text, background],
    [PLAN_COLORS.textSecondary, background],
  ]),
  [PLAN_COLORS.onSelection, PLAN_COLORS.selection],
  [PLAN_COLORS.onSelection, PLAN_COLORS.wall],
  [PLAN_COLORS.onSelection, PLAN_COLORS.windowLine],
];

it.each(PLAN_PAIRS)('gives plan text %s on %s a contrast of at least 4.5', (text, background) => {
  expect(computeContrast(text, background, PLAN_COLORS.paper)).toBeGreaterThanOrEqual(4.5);
});

it('keeps overlay text at a contrast of 4.5 over a white camera feed', () => {
  const { textPrimary, overlay } = COLORS.dark;

  expect(computeContrast(textPrimary, overlay, '#FFFFFF')).toBeGreaterThanOrEqual(4.5);
});
