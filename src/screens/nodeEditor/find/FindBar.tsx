import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { SearchField } from '../../../components/controls/SearchField';
import { AppText } from '../../../components/text/AppText';
import { ColorTokensContext, useColorTokens } from '../../../hooks/useColorTokens';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { COLOR_TOKENS } from '../../../theme/colorTokens';
import { CORNER_RADII, SPACING_SCALE } from '../../../theme/layoutTokens';
import { MAX_MATCH_COUNT, type FindProps, type FindState } from './useFindInNote';

interface FindBarProps extends FindProps {
  findState: FindState;
}

export function FindBar({
  findQuery,
  onFindQueryChange,
  findState: { matchRanges, currentIndex, stepToMatch },
}: FindBarProps): ReactElement | null {
  const colors = COLOR_TOKENS[useColorTokens().scheme];
  const insets = useSafeAreaInsets();
  if (findQuery === null) return null;

  const matchCount = matchRanges.length;
  const counter = (
    <AppText
      aria-live="polite"
      variant="caption"
      tone="secondaryLabel"
      maxFontSizeMultiplier={1.2}
      style={styles.counter}
    >
      {EDITOR_STRINGS.formatMatchCounter(currentIndex, matchCount)}
      {matchCount === MAX_MATCH_COUNT && '+'}
    </AppText>
  );
  return (
    <ColorTokensContext value={colors}>
      <View
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.separator,
            marginBottom: insets.bottom + SPACING_SCALE.sm,
          },
        ]}
      >
        <View style={styles.field}>
          <SearchField
            isOnSurface
            icon={undefined}
            autoFocus={findQuery === ''}
            label={EDITOR_STRINGS.findInNote}
            value={findQuery}
            accessory={findQuery.trim() !== '' && counter}
            onChangeText={onFindQueryChange}
          />
        </View>
        <IconButton
          icon={ChevronUp}
          label={EDITOR_STRINGS.previousMatch}
          disabled={matchCount === 0}
          onPress={() => stepToMatch(-1)}
        />
        <IconButton
          icon={ChevronDown}
          label={EDITOR_STRINGS.nextMatch}
          disabled={matchCount === 0}
          onPress={() => stepToMatch(1)}
        />
        <IconButton
          icon={X}
          label={EDITOR_STRINGS.closeFind}
          onPress={() => onFindQueryChange(null)}
        />
      </View>
    </ColorTokensContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SPACING_SCALE.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER_RADII.button,
  },
  field: { flex: 1, padding: SPACING_SCALE.xs },
  counter: { paddingEnd: SPACING_SCALE.sm },
});
