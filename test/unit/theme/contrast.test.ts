import { getStream, STREAM_IDS } from '@/shared/domain/streams';
import { colours, printColours } from '@/shared/theme';

const AA_TEXT = 4.5;
const AA_GRAPHIC = 3;
const SURFACES = ['ground', 'card', 'raised'];
const WASHES = ['accent-wash', 'warning-wash', 'danger-wash'];
const TONES = ['ink', 'muted', 'accent', 'warning', 'danger'];

const rgb = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((channels) => luminance(channels) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const tooFaint = (names, background, minimum) =>
  names.filter((name) => !(contrast(rgb(colours[name]), background) >= minimum));

test('contrast is measured as WCAG does', () => {
  expect(contrast(rgb('#000000'), rgb('#FFFFFF'))).toBeCloseTo(21);
  expect(contrast(rgb('#FFFFFF'), rgb('#767676'))).toBeCloseTo(4.54);
});

test.each([...SURFACES, ...WASHES, 'line'])('every text tone is readable on %s', (surface) => {
  expect(tooFaint(TONES, rgb(colours[surface]), AA_TEXT)).toEqual([]);
});

test('the outline of a field stands out from every surface', () => {
  expect(tooFaint(SURFACES, rgb(colours.outline), AA_GRAPHIC)).toEqual([]);
});

test('a printed code is readable on its paper', () => {
  expect(contrast(rgb(printColours.ink), rgb(printColours.paper))).toBeGreaterThan(AA_TEXT);
});

test.each(STREAM_IDS)('the chip and the answer card of %s are readable', (id) => {
  const colour = rgb(getStream(id).colour);
  // An answer card is lit from one corner with a fifth of the stream's colour.
  const litCorner = rgb(colours.card).map((value, channel) => 0.8 * value + 0.2 * colour[channel]);

  expect(tooFaint(SURFACES, colour, AA_TEXT)).toEqual([]);
  expect(tooFaint(['ink', 'muted', 'accent'], litCorner, AA_TEXT)).toEqual([]);
  expect(contrast(colour, litCorner)).toBeGreaterThanOrEqual(AA_TEXT);
});

test('no two streams share a colour or an icon', () => {
  const looks = STREAM_IDS.map(getStream).flatMap(({ colour, icon }) => [colour, icon]);

  expect(new Set(looks).size).toBe(looks.length);
});
