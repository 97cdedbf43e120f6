import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { CARD_GAP, CORNER_RADII, MIN_TOUCH_SIZE } from '../../theme/layoutTokens';

const GUTTER_WIDTH = 18;
const LINE_CENTER = 4.5;
const LINE_WIDTH = 1.5;
const DOT_GEOMETRY = {
  heading: { size: 9, centerY: MIN_TOUCH_SIZE / 2 },
  card: { size: 6, centerY: 32 },
};

interface GuideLineRowProps {
  kind: 'heading' | 'card';
  hasLineAbove: boolean;
  hasLineBelow: boolean;
  children: ReactNode;
}

/** One row beside the vertical guide line, with its dot. */
export function GuideLineRow({
  kind,
  hasLineAbove,
  hasLineBelow,
  children,
}: GuideLineRowProps): ReactElement {
  const colors = useColorTokens();
  const { size, centerY } = DOT_GEOMETRY[kind];
  const lineTop = hasLineAbove ? 0 : centerY;
  const lineExtent = hasLineBelow ? { bottom: 0 } : { height: centerY - lineTop };
  const dotColor = kind === 'heading' ? colors.tint : colors.decoration;
  return (
    <View style={styles[kind]}>
      <View
        style={[styles.line, lineExtent, { top: lineTop, backgroundColor: colors.separator }]}
      />
      <View
        style={[
          styles.dot,
          {
            width: size,
            height: size,
            top: centerY - size / 2,
            start: LINE_CENTER - size / 2,
            backgroundColor: dotColor,
          },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingStart: GUTTER_WIDTH },
  card: { paddingStart: GUTTER_WIDTH, paddingBottom: CARD_GAP },
  line: { position: 'absolute', start: LINE_CENTER - LINE_WIDTH / 2, width: LINE_WIDTH },
  dot: { position: 'absolute', borderRadius: CORNER_RADII.pill },
});
