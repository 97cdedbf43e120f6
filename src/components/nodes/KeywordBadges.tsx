import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useNodeKeywords } from '../../hooks/useKeywords';
import { getKeywordHue } from '../../theme/hues';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';

const MAX_BADGE_COUNT = 3;

interface KeywordBadgesProps {
  nodeId: string;
}

export function KeywordBadges({ nodeId }: KeywordBadgesProps): ReactElement | null {
  const { scheme } = useColorTokens();
  const keywords = useNodeKeywords(nodeId);
  if (keywords.length === 0) return null;
  return (
    <View style={styles.row}>
      {keywords.slice(0, MAX_BADGE_COUNT).map(({ id, name }) => {
        const hue = getKeywordHue(id);
        return (
          <AppText
            key={id}
            variant="badge"
            numberOfLines={1}
            style={[
              styles.badge,
              { color: hue.text[scheme], backgroundColor: hue.background[scheme] },
            ]}
          >
            {name}
          </AppText>
        );
      })}
      {keywords.length > MAX_BADGE_COUNT && (
        <AppText variant="badge" tone="secondaryLabel">
          +{keywords.length - MAX_BADGE_COUNT}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
    marginTop: 6,
  },
  badge: {
    maxWidth: '45%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
  },
});
