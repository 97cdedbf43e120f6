import { useState, type ReactElement } from 'react';
import { useOverlays } from '../../hooks/useOverlays';
import { TextField } from '../controls/TextField';
import { DialogFrame } from './DialogFrame';

interface NamePromptModalProps {
  title: string;
  message?: string;
  fieldLabel: string;
  initialName?: string;
  maxLength: number;
  tooLongMessage: string;
  confirmLabel: string;
  onConfirm: (name: string) => void;
}

export function NamePromptModal({
  title,
  message,
  fieldLabel,
  initialName = '',
  maxLength,
  tooLongMessage,
  confirmLabel,
  onConfirm,
}: NamePromptModalProps): ReactElement {
  const { closeOverlay } = useOverlays();
  const [input, setInput] = useState(initialName);
  const name = input.trim();
  const isTooLong = name.length > maxLength;
  const isValid = name !== '' && !isTooLong;

  function handleConfirm(): void {
    if (!isValid) return;
    closeOverlay();
    onConfirm(name);
  }

  return (
    <DialogFrame
      title={title}
      message={message}
      confirmButton={{ label: confirmLabel, disabled: !isValid, onPress: handleConfirm }}
      isDismissible={input === initialName}
      onCancel={closeOverlay}
    >
      <TextField
        autoFocus
        isOnSurface
        label={fieldLabel}
        value={input}
        errorMessage={isTooLong ? tooLongMessage : null}
        returnKeyType="done"
        onChangeText={setInput}
        onSubmitEditing={handleConfirm}
      />
    </DialogFrame>
  );
}
