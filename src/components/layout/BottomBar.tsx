import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColorTokens } from '../../hooks/useColorTokens';
import { CONTENT_COLUMN, PAGE_MARGIN, SPACING_SCALE } from '../../theme/layoutTokens';

interface BottomBarProps {
  /** "toolbar" is a row of icon buttons on a surface; "actions" is a column of wide buttons. */
  layout: 'toolbar' | 'actions';
  children: ReactNode;
}

export function BottomBar({ layout, children }: BottomBarProps): ReactElement {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.separator,
    borderTopWidth: StyleSheet.hairlineWidth,
  };
  return (
    <View
      style={[
        layout === 'toolbar' && surfaceStyle,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[CONTENT_COLUMN, styles[layout]]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-around', padding: SPACING_SCALE.xs },
  actions: { gap: SPACING_SCALE.sm, padding: PAGE_MARGIN, paddingTop: SPACING_SCALE.sm },
});
