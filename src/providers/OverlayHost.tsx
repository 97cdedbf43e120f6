import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayContext, type OverlayControls } from '../hooks/useOverlays';
import { NoticeToast } from './NoticeToast';
import { OperationOverlay } from './OperationOverlay';

interface OverlayHostProps {
  children: ReactNode;
}

/** Dialogs, sheets and notices render in the React tree, not natively, so locking removes them. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [overlay, setOverlay] = useState<ReactElement | null>(null);
  const controls = useMemo<OverlayControls>(
    () => ({
      openOverlay: (newOverlay) => {
        Keyboard.dismiss();
        setOverlay(newOverlay);
      },
      closeOverlay: () => setOverlay(null),
    }),
    [],
  );

  return (
    <OverlayContext value={controls}>
      <OperationOverlay>
        <View aria-hidden={overlay !== null} collapsable={false} style={styles.content}>
          {children}
        </View>
        {overlay}
      </OperationOverlay>
      <NoticeToast />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
