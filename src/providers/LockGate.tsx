import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LoadingIndicator } from '../components/feedback/LoadingIndicator';
import { BrandHeading } from '../components/layout/BrandHeading';
import { useAppStores } from '../hooks/useAppStores';
import { useColorTokens } from '../hooks/useColorTokens';
import { CredentialRecoveryScreen } from '../screens/lock/CredentialRecoveryScreen';
import { LockScreen } from '../screens/lock/LockScreen';
import { COMMON_STRINGS } from '../strings/commonStrings';
import { LOCK_STRINGS } from '../strings/lockStrings';

interface LockGateProps {
  canConfirmOwner: boolean;
  children: ReactNode;
}

/** Mounts its children only while the app is unlocked. */
export function LockGate({ canConfirmOwner, children }: LockGateProps): ReactElement {
  const { services, lock, notices } = useAppStores();
  const { status, hasPassword, isContentCovered } = useStore(lock);
  const colors = useColorTokens();
  const isLoading = status === 'loading';

  useEffect(() => {
    if (isLoading) return;
    services.screenPrivacy.setProtectionEnabled(hasPassword).catch(() => {
      if (hasPassword) notices.getState().showError(LOCK_STRINGS.screenPrivacyFailed);
    });
  }, [services, notices, isLoading, hasPassword]);

  if (isLoading) return <LoadingIndicator />;
  if (status === 'locked') return <LockScreen />;
  if (status !== 'unlocked') return <CredentialRecoveryScreen canConfirmOwner={canConfirmOwner} />;
  return (
    <>
      <View aria-hidden={isContentCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isContentCovered && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.cover,
            { backgroundColor: colors.screenBackground },
          ]}
        >
          <BrandHeading title={COMMON_STRINGS.appName} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  cover: { justifyContent: 'center' },
});
