import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { ActionButton } from '../../components/controls/ActionButton';
import { BrandHeading } from '../../components/layout/BrandHeading';
import { StandalonePage } from '../../components/layout/StandalonePage';
import { PasswordField } from '../../components/password/PasswordField';
import { usePasswordAttempt } from '../../components/password/usePasswordAttempt';
import { AppText } from '../../components/text/AppText';
import { useAppStores } from '../../hooks/useAppStores';
import { LOCK_STRINGS } from '../../strings/lockStrings';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { useBiometricUnlock } from './useBiometricUnlock';

const SHAKE_DISTANCE = 10;
const SHAKE_STEP = { duration: 50 };

export function LockScreen(): ReactElement {
  const { lock } = useAppStores();
  const { fieldProps, isLockedOut, submitPassword } = usePasswordAttempt(
    lock.getState().unlockWithPassword,
  );
  const biometrics = useBiometricUnlock();
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.value }] }));

  async function unlockApp(): Promise<void> {
    if (await submitPassword()) return;
    shakeOffset.value = withSequence(
      withTiming(-SHAKE_DISTANCE, SHAKE_STEP),
      withRepeat(withTiming(SHAKE_DISTANCE, SHAKE_STEP), 3, true),
      withTiming(0, SHAKE_STEP),
    );
  }

  return (
    <StandalonePage>
      <View style={styles.spaceAbove} />
      <BrandHeading
        title={LOCK_STRINGS.title}
        message={biometrics.hasFailed ? LOCK_STRINGS.biometricsFailed : LOCK_STRINGS.prompt}
      />
      <Animated.View style={[styles.field, shakeStyle]}>
        <PasswordField
          autoFocus={!biometrics.isEnabled}
          label={LOCK_STRINGS.password}
          returnKeyType="go"
          onSubmitEditing={() => void unlockApp()}
          {...fieldProps}
        />
      </Animated.View>
      <ActionButton
        label={LOCK_STRINGS.unlock}
        disabled={isLockedOut}
        onPress={() => void unlockApp()}
      />
      {biometrics.isEnabled && (
        <ActionButton
          appearance="plain"
          icon={Fingerprint}
          label={LOCK_STRINGS.useBiometrics}
          disabled={isLockedOut}
          onPress={biometrics.showPrompt}
        />
      )}
      <View style={styles.spaceBelow} />
      <AppText variant="footnote" tone="secondaryLabel" style={styles.notice}>
        {LOCK_STRINGS.noRecovery}
      </AppText>
    </StandalonePage>
  );
}

const styles = StyleSheet.create({
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 2 },
  field: { marginTop: SPACING_SCALE.md },
  notice: { textAlign: 'center' },
});
