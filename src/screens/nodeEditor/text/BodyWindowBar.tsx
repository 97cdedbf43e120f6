import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { TouchTarget } from '../../../components/controls/TouchTarget';
import { AppText } from '../../../components/text/AppText';
import { useColorTokens } from '../../../hooks/useColorTokens';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { CORNER_RADII, ICON_SIZES, SPACING_SCALE } from '../../../theme/layoutTokens';
import { useDraftContent, useEditorSession } from '../useEditorSession';

/** Shown while the input holds only part of a long body. */
export function BodyWindowBar(): ReactElement | null {
  const colors = useColorTokens();
  const { bodyActions } = useEditorSession();
  const { lengthBefore, lengthAfter } = useDraftContent('bodyWindow');
  if (lengthBefore === 0 && lengthAfter === 0) return null;

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.separator }]}>
      <AppText variant="footnote" tone="secondaryLabel" style={styles.message}>
        {EDITOR_STRINGS.partOfLongNote}
      </AppText>
      <TouchTarget
        label={EDITOR_STRINGS.showAllText}
        style={styles.textButton}
        onPress={bodyActions.showWholeBody}
      >
        <AppText variant="heading" tone="linkLabel">
          {EDITOR_STRINGS.showAllText}
        </AppText>
      </TouchTarget>
      <IconButton
        icon={ChevronUp}
        label={EDITOR_STRINGS.earlierText}
        size={ICON_SIZES.toolbar}
        disabled={lengthBefore === 0}
        onPress={bodyActions.showEarlierText}
      />
      <IconButton
        icon={ChevronDown}
        label={EDITOR_STRINGS.laterText}
        size={ICON_SIZES.toolbar}
        disabled={lengthAfter === 0}
        onPress={bodyActions.showLaterText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING_SCALE.sm,
    paddingStart: SPACING_SCALE.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER_RADII.button,
  },
  message: { flex: 1 },
  textButton: { paddingHorizontal: SPACING_SCALE.sm },
});
