import type { ReactElement } from 'react';
import { useOverlays } from '../../hooks/useOverlays';
import { DialogFrame } from './DialogFrame';

interface ConfirmationModalProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmationModal({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
}: ConfirmationModalProps): ReactElement {
  const { closeOverlay } = useOverlays();

  function handleConfirm(): void {
    closeOverlay();
    onConfirm();
  }

  return (
    <DialogFrame
      title={title}
      message={message}
      confirmButton={{
        label: confirmLabel,
        appearance: isDestructive ? 'danger' : 'filled',
        onPress: handleConfirm,
      }}
      onCancel={closeOverlay}
    />
  );
}
