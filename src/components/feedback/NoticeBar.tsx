import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ColorTokensContext } from '../../hooks/useColorTokens';
import type { Notice } from '../../stores/createNoticeStore';
import { DARK_COLOR_TOKENS } from '../../theme/colorTokens';
import { CORNER_RADII, FLOATING_SHADOW, ICON_SIZES, SPACING_SCALE } from '../../theme/layoutTokens';
import { ActionButton } from '../controls/ActionButton';
import { AppText } from '../text/AppText';

interface NoticeBarProps {
  notice: Notice;
  onDismiss: () => void;
}

/** Dark in both themes. */
export function NoticeBar({
  notice: { kind, message, action },
  onDismiss,
}: NoticeBarProps): ReactElement {
  const Icon = kind === 'error' ? CircleAlert : CircleCheck;
  useAnnouncement(message);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <ColorTokensContext value={DARK_COLOR_TOKENS}>
      <View role="alert" style={[styles.bar, action === undefined && styles.passiveBar]}>
        <Icon
          size={ICON_SIZES.field}
          color={kind === 'error' ? DARK_COLOR_TOKENS.dangerLabel : DARK_COLOR_TOKENS.label}
        />
        <AppText variant="message" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <ActionButton
            appearance="plain"
            label={action.label}

            // The toast's pan responder claims a touch that moves 2 pt, even when it is not swipeable.
            cancelable={false}
            onPress={runAction}
          />
        )}
      </View>
    </ColorTokensContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingStart: SPACING_SCALE.lg,
    borderRadius: CORNER_RADII.card,
    backgroundColor: DARK_COLOR_TOKENS.controlFill,
    boxShadow: FLOATING_SHADOW,
  },
  passiveBar: { paddingEnd: SPACING_SCALE.lg, pointerEvents: 'none' },
  message: { flex: 1, minWidth: '50%', paddingStart: SPACING_SCALE.md, paddingVertical: 14 },
});
