import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColorTokens } from '../../hooks/useColorTokens';
import { CONTENT_COLUMN } from '../../theme/layoutTokens';
import { StorageBanner } from '../feedback/StorageBanner';
import { KeyboardSpacer } from './KeyboardSpacer';

interface ScreenFrameProps {
  children: ReactNode;
  /** Spans the full width and stays above the keyboard. */
  footer?: ReactNode;
  /** False outside the navigator, where no header keeps the content clear of the status bar. */
  hasHeader?: boolean;
}

export function ScreenFrame({
  children,
  footer,
  hasHeader = true,
}: ScreenFrameProps): ReactElement {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.screenBackground, paddingTop: hasHeader ? 0 : insets.top },
      ]}
    >
      <View style={[styles.content, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        <StorageBanner />
        {children}
      </View>
      {footer}
      <KeyboardSpacer />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...CONTENT_COLUMN, flex: 1 },
});
