import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN } from '../theme/layoutTokens';

/** The page margins for scrolling content, which ends clear of the home indicator. */
export function usePagePadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({ flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN + bottom }),
    [bottom],
  );
}
