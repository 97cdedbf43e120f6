import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColorTokens } from '../../hooks/useColorTokens';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { CORNER_RADII, SPACING_SCALE } from '../../theme/layoutTokens';
import { ActionButton } from '../controls/ActionButton';
import { CenteredHeading } from '../text/CenteredHeading';
import { OverlayLayer } from './OverlayLayer';

interface DialogFrameProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmButton?: {
    label: string;
    appearance?: 'filled' | 'danger';
    disabled?: boolean;
    onPress: () => void;
  };
  onCancel: () => void;
  /** When false, only the Cancel button closes the dialog, so a stray tap discards no work. */
  isDismissible?: boolean;
}

export function DialogFrame({
  title,
  message,
  children,
  confirmButton,
  onCancel,
  isDismissible = true,
}: DialogFrameProps): ReactElement {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  function handleDismiss(): void {
    if (isDismissible) onCancel();
  }

  return (
    <OverlayLayer
      contentStyle={[styles.layer, { marginBottom: insets.bottom }]}
      onDismiss={handleDismiss}
    >
      <View
        role="dialog"
        aria-label={title}
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.separator }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={styles.content}
        >
          <CenteredHeading title={title} message={message} />
          {children}
          <View style={styles.buttons}>
            <ActionButton
              appearance="tinted"
              label={COMMON_STRINGS.cancel}
              style={styles.button}
              onPress={onCancel}
            />
            {confirmButton && <ActionButton style={styles.button} {...confirmButton} />}
          </View>
        </ScrollView>
      </View>
    </OverlayLayer>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', padding: SPACING_SCALE.lg },
  dialog: {
    width: '100%',
    maxWidth: 340,
    flexShrink: 1,
    borderRadius: CORNER_RADII.dialog,
    borderWidth: StyleSheet.hairlineWidth,
  },
  content: { gap: SPACING_SCALE.lg, padding: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING_SCALE.sm },
  button: { flexGrow: 1, minWidth: '46%' },
});
