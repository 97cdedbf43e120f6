import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { PageScrollView } from './PageScrollView';
import { ScreenFrame } from './ScreenFrame';

interface StandalonePageProps {
  children: ReactNode;
}

/** A narrow, centred page that shows in place of the navigator. */
export function StandalonePage({ children }: StandalonePageProps): ReactElement {
  return (
    <ScreenFrame hasHeader={false}>
      <PageScrollView contentContainerStyle={styles.content}>{children}</PageScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING_SCALE.xl,
  },
});
