import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyPlaceholder } from '../../components/feedback/EmptyPlaceholder';
import { BrandHeading } from '../../components/layout/BrandHeading';
import { StandalonePage } from '../../components/layout/StandalonePage';
import { PasswordForm } from '../../components/password/PasswordForm';
import { ErrorText } from '../../components/text/ErrorText';
import { useAppStores } from '../../hooks/useAppStores';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { LOCK_STRINGS } from '../../strings/lockStrings';

/** Shows in place of the lock screen when the stored credential is unreadable or lost. */
export function CredentialRecoveryScreen(): ReactElement {
  const { lock, startup } = useAppStores();
  const { status, confirmOwner } = useStore(lock);
  const [isOwnerRejected, setIsOwnerRejected] = useState(false);

  async function requestConfirmation(): Promise<void> {
    const isConfirmed = await confirmOwner().catch(() => false);
    setIsOwnerRejected(!isConfirmed);
  }

  return (
    <StandalonePage>
      {status === 'credentialUnreadable' && (
        <EmptyPlaceholder
          isFailure
          icon={ShieldAlert}
          title={LOCK_STRINGS.unreadableTitle}
          message={LOCK_STRINGS.unreadable}
        >
          <ActionButton
            label={COMMON_STRINGS.tryAgain}
            onPress={() => void startup.getState().loadApp()}
          />
        </EmptyPlaceholder>
      )}
      {status === 'credentialLost' && (
        <EmptyPlaceholder
          icon={KeyRound}
          title={LOCK_STRINGS.lostTitle}
          message={LOCK_STRINGS.lost}
        >
          <ActionButton
            label={LOCK_STRINGS.confirmOwner}
            onPress={() => void requestConfirmation()}
          />
          {isOwnerRejected && <ErrorText message={LOCK_STRINGS.ownerNotConfirmed} />}
        </EmptyPlaceholder>
      )}
      {status === 'ownerConfirmed' && (
        <>
          <BrandHeading title={LOCK_STRINGS.chooseNewPassword} />
          <PasswordForm mode="set" />
        </>
      )}
    </StandalonePage>
  );
}
