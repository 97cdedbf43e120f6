import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { DetectedLink } from '../../domain/detectLinks';
import { clipRanges, type TextRange } from '../../domain/textRange';
import { useColorTokens } from '../../hooks/useColorTokens';
import { MATCH_COLORS } from '../../theme/colorTokens';
import { AppText, type AppTextProps } from './AppText';

export interface MatchRange extends TextRange {
  readonly isCurrent?: boolean;
}

export interface MarkedTextProps extends AppTextProps {
  text: string;
  matchRanges?: readonly MatchRange[];
  links?: readonly DetectedLink[];
  onLinkPress?: (link: DetectedLink) => void;
}

/** Splits text at sorted ranges, and replaces each range with the result of renderRange. */
function renderRanges<Range extends TextRange>(
  textLength: number,
  ranges: readonly Range[],
  renderRange: (range: Range) => ReactNode,
  renderGap: (gap: TextRange) => ReactNode,
): ReactNode[] {
  const parts: ReactNode[] = [];
  let startIndex = 0;
  for (const range of ranges) {
    parts.push(renderGap({ startIndex, endIndex: range.startIndex }), renderRange(range));
    startIndex = range.endIndex;
  }
  parts.push(renderGap({ startIndex, endIndex: textLength }));
  return parts;
}

/** Text with highlighted search matches and tappable links. */
export function MarkedText({
  text,
  matchRanges = [],
  links = [],
  onLinkPress,
  ...textProps
}: MarkedTextProps): ReactElement {
  const colors = useColorTokens();

  function renderHighlights(window: TextRange): ReactNode[] {
    const windowText = text.slice(window.startIndex, window.endIndex);
    const sliceText = (range: TextRange): string =>
      windowText.slice(range.startIndex, range.endIndex);
    const renderMatch = (match: MatchRange): ReactElement => (
      <Text key={match.startIndex} style={[styles.match, match.isCurrent && styles.currentMatch]}>
        {sliceText(match)}
      </Text>
    );
    return renderRanges(windowText.length, clipRanges(matchRanges, window), renderMatch, sliceText);
  }

  function renderLink(link: DetectedLink): ReactElement {
    return (
      <Text
        key={link.startIndex}
        role="link"
        style={[styles.link, { color: colors.linkLabel }]}
        onPress={() => onLinkPress?.(link)}
      >
        {renderHighlights(link)}
      </Text>
    );
  }

  return (
    <AppText {...textProps}>
      {renderRanges(text.length, links, renderLink, renderHighlights)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  match: { color: MATCH_COLORS.label, backgroundColor: MATCH_COLORS.background },
  currentMatch: { backgroundColor: MATCH_COLORS.currentBackground },
});
