import { fills, themes, TONES } from '@/constants/theme';

// The definitions of relative luminance and contrast ratio in WCAG 2.2.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((channel) => {
    const share = parseInt(channel, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const levels = [first, second].map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const TEXT_PAIRS = Object.values(fills).flatMap(({ background, ink }) =>
  (ink ? [ink] : TONES).map((text) => [text, background]),
);
const CONTROL_PAIRS = ['page', 'card', 'surface', 'tint'].flatMap((background) =>
  ['edge', 'action', 'danger'].map((mark) => [mark, background]),
);

function pairsBelow(minimum, pairs, colors) {
  return pairs
    .map(([front, back]) => ({ front, back, ratio: contrast(colors[front], colors[back]) }))
    .filter(({ ratio }) => !(ratio >= minimum));
}

test('the contrast formula gives the known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['contrast', 7],
])('in the %s theme, all text reaches %d:1 and every control edge 3:1', (name, minimum) => {
  expect(pairsBelow(minimum, TEXT_PAIRS, themes[name])).toEqual([]);
  expect(pairsBelow(3, CONTROL_PAIRS, themes[name])).toEqual([]);
});
