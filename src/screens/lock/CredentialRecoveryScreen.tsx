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
import { formatAppLink } from '../../domain/appLink';
import { useAppStores } from '../../hooks/useAppStores';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { EDITOR_STRINGS } from '../../strings/editorStrings';
import { LOCK_STRINGS } from '../../strings/lockStrings';
import { WIDGET_STRINGS } from '../../strings/widgetStrings';

interface CredentialRecoveryScreenProps {
  /**
   * When false, the screen opens the app instead. Up to Android 10 the screen-lock prompt is an
   * activity, and the widget configuration activity finishes behind it without receiving its result.
   */
  canConfirmOwner: boolean;
}

/** Shows in place of the lock screen when the stored credential is unreadable or lost. */
export function CredentialRecoveryScreen({
  canConfirmOwner,
}: CredentialRecoveryScreenProps): ReactElement {
  const { services, lock, startup } = useAppStores();
  const { status, confirmOwner } = useStore(lock);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function requestConfirmation(): Promise<void> {
    const isConfirmed = await confirmOwner().catch(() => false);
    setErrorMessage(isConfirmed ? null : LOCK_STRINGS.ownerNotConfirmed);
  }

  function openApp(): void {
    services.linkOpener
      .openUrl(formatAppLink({ type: 'list' }))
      .catch(() => setErrorMessage(EDITOR_STRINGS.linkFailed));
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
          {canConfirmOwner ? (
            <ActionButton
              label={LOCK_STRINGS.confirmOwner}
              onPress={() => void requestConfirmation()}
            />
          ) : (
            <ActionButton label={WIDGET_STRINGS.shortOpenHint} onPress={openApp} />
          )}
          {errorMessage !== null && <ErrorText message={errorMessage} />}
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
