import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ProgressBar } from '../components/feedback/ProgressBar';
import { DialogFrame } from '../components/overlays/DialogFrame';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useAppStores } from '../hooks/useAppStores';
import { useColorTokens } from '../hooks/useColorTokens';

// Most operations finish sooner, and a dialog would only flash.
const DIALOG_DELAY_MS = 400;

interface OperationOverlayProps {
  children: ReactNode;
}

/** Blocks input while an operation runs, and shows its progress if it takes long. */
export function OperationOverlay({ children }: OperationOverlayProps): ReactElement {
  const colors = useColorTokens();
  const operation = useStore(useAppStores().operations, (state) => state.operation);
  const isRunning = operation !== null;
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  useAndroidBack(() => setIsDialogVisible(true), isRunning);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setIsDialogVisible(true), DIALOG_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsDialogVisible(false);
    };
  }, [isRunning]);

  return (
    <>
      <View aria-hidden={isDialogVisible} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {isRunning && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {isRunning && isDialogVisible && (
        <DialogFrame
          title={operation.title}
          isDismissible={false}
          onCancel={operation.cancelOperation}
        >
          {operation.percent === null ? (
            <ActivityIndicator color={colors.tint} />
          ) : (
            <ProgressBar percent={operation.percent} text={`${operation.percent}%`} />
          )}
        </DialogFrame>
      )}
    </>
  );
}
