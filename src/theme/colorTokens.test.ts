import { colord } from 'colord';
import { COLOR_TOKENS, getTranslucentFill, MATCH_COLORS } from './colorTokens';
import { HUE_NAMES, HUES } from './hues';
import { getContrastRatio, MIN_TEXT_CONTRAST } from './resolveNoteColors';

const TEXT_TOKENS = ['label', 'secondaryLabel', 'linkLabel', 'dangerLabel'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((textToken) => [
    [textToken, 'screenBackground'],
    [textToken, 'surface'],
  ]),
  ['label', 'controlFill'],
  ['label', 'controlThumb'],
  ['secondaryLabel', 'controlFill'],
  ['linkLabel', 'controlFill'],
  ['buttonLabel', 'buttonFill'],
  ['buttonLabel', 'dangerFill'],
];

function compositeColor(translucentColor, background) {
  const top = colord(translucentColor).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = (channel) => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  const tokens = COLOR_TOKENS[scheme];

  test.each(TOKEN_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (textToken, backgroundToken) => {
      expect(getContrastRatio(tokens[textToken], tokens[backgroundToken])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(['screenBackground', 'surface'])(
    'a tinted button on %s has a contrast of at least 4.5',
    (backgroundToken) => {
      const fill = compositeColor(getTranslucentFill(tokens.tint), tokens[backgroundToken]);

      expect(getContrastRatio(tokens.linkLabel, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(HUE_NAMES)('a %s chip has a contrast of at least 4.5', (hueName) => {
    const { text, background } = HUES[hueName];

    expect(getContrastRatio(text[scheme], background[scheme])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(['background', 'currentBackground'])(
  'a search match on its %s has a contrast of at least 4.5',
  (name) => {
    expect(getContrastRatio(MATCH_COLORS.label, MATCH_COLORS[name])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
