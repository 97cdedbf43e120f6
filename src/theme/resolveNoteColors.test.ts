import fc from 'fast-check';
import { DEFAULT_BG_COLOR, DEFAULT_TEXT_COLOR } from '../domain/treeNode';
import { COLOR_TOKENS } from './colorTokens';
import { HUES } from './hues';
import { getContrastRatio, resolveNoteColors } from './resolveNoteColors';

const TEXT_PRESETS = [DEFAULT_TEXT_COLOR, ...Object.values(HUES).map((hue) => hue.text.light)];
const BACKGROUND_PRESETS = [
  DEFAULT_BG_COLOR,
  ...Object.values(HUES).map((hue) => hue.background.light),
];

function getLowestTextContrast({ label, secondaryLabel, linkLabel, surface, screenBackground }) {
  const ratios = [label, secondaryLabel, linkLabel].flatMap((color) => [
    getContrastRatio(color, surface),
    getContrastRatio(color, screenBackground),
  ]);
  return Math.min(...ratios);
}

describe.each(['light', 'dark'])('%s theme', (scheme) => {
  test('the default colours resolve to the theme tokens', () => {
    expect(
      resolveNoteColors({ textColor: DEFAULT_TEXT_COLOR, bgColor: DEFAULT_BG_COLOR }, scheme),
    ).toEqual(COLOR_TOKENS[scheme]);
  });

  test.each(BACKGROUND_PRESETS)(
    'every text preset on %s has a contrast of at least 4.5',
    (bgColor) => {
      const contrasts = TEXT_PRESETS.map((textColor) =>
        getLowestTextContrast(resolveNoteColors({ textColor, bgColor }, scheme)),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('automatic text has a contrast of at least 4.5 on any background', () => {
    const hexColors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

    fc.assert(
      fc.property(hexColors, (bgColor) => {
        expect(
          getLowestTextContrast(
            resolveNoteColors({ textColor: DEFAULT_TEXT_COLOR, bgColor }, scheme),
          ),
        ).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('custom colours are shown exactly', () => {
    expect(resolveNoteColors({ textColor: '#808080', bgColor: '#888888' }, scheme)).toMatchObject({
      label: '#808080',
      surface: '#888888',
    });
  });
});

test('a preset background takes its dark variant in the dark theme', () => {
  const tokens = resolveNoteColors(
    { textColor: DEFAULT_TEXT_COLOR, bgColor: HUES.amber.background.light },
    'dark',
  );

  expect(tokens.surface).toBe(HUES.amber.background.dark);
});

test('a preset background stays light in the dark theme under dark custom text', () => {
  const tokens = resolveNoteColors(
    { textColor: '#102040', bgColor: HUES.amber.background.light },
    'dark',
  );

  expect(tokens).toMatchObject({ surface: HUES.amber.background.light, scheme: 'light' });
});
