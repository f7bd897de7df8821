import { colord } from 'colord';
import fc from 'fast-check';
import { createColors, TONE_COLORS } from './colors';

const brandColors = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

const TEXT_PAIRS = [
  ...['text', 'muted', 'primary', 'danger'].flatMap(foreground =>
    ['background', 'surface', 'field'].map(background => [foreground, background]),
  ),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
];

describe.each([
  ['light', false],
  ['dark', true],
])('the %s theme', (_name, isDark) => {
  it('keeps a text contrast of 4.5 for any brand colour', () => {
    const examples = ['#ffff00', '#000000', '#ffffff', '#0000ff'].map(color => [color]);
    fc.assert(
      fc.property(brandColors, brandColor => {
        const colors = createColors(brandColor, isDark);
        expect(
          TEXT_PAIRS.filter(
            ([foreground, background]) =>
              colord(colors[foreground]).contrast(colors[background]) < 4.5,
          ),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 1000, examples },
    );
  });
});

it('keeps a brand colour that is already legible', () => {
  expect(createColors('#1B7A43', false).primary).toBe('#1B7A43');
});
