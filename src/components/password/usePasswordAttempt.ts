import { useState } from 'react';
import { useStore } from 'zustand';
import { MAX_FAILED_ATTEMPT_COUNT } from '../../domain/lockPolicy';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStores } from '../../hooks/useAppStores';
import { LOCK_STRINGS } from '../../strings/lockStrings';

interface PasswordAttempt {
  readonly fieldProps: {
    value: string;
    errorMessage: string | null;
    readOnly: boolean;
    onChangeText: (password: string) => void;
  };
  readonly isLockedOut: boolean;
  /** Resolves to whether the typed password is correct. */
  submitPassword: () => Promise<boolean>;
}

/** The state of a field that takes the current password, with its error and the lockout countdown. */
export function usePasswordAttempt(
  checkPassword: (password: string) => Promise<boolean>,
): PasswordAttempt {
  const { services, lockout } = useAppStores();
  const remainingSeconds = useStore(lockout, (state) => state.remainingSeconds);
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isLockedOut = remainingSeconds > 0;
  useAnnouncement(isLockedOut ? LOCK_STRINGS.lockoutAnnouncement : null);

  function reportWrongPassword(): void {
    const remainingCount = MAX_FAILED_ATTEMPT_COUNT - lockout.getState().failedAttemptCount;
    services.haptics.playEffect('error');
    setPassword('');
    setErrorMessage(remainingCount > 0 ? LOCK_STRINGS.formatWrongPassword(remainingCount) : null);
  }

  return {
    isLockedOut,
    fieldProps: {
      value: password,
      errorMessage: isLockedOut ? LOCK_STRINGS.formatLockout(remainingSeconds) : errorMessage,
      readOnly: isLockedOut,
      onChangeText: setPassword,
    },
    submitPassword: async () => {
      if (password === '') {
        setErrorMessage(LOCK_STRINGS.passwordRequired);
        return false;
      }
      try {
        const isCorrect = await checkPassword(password);
        if (isCorrect) setErrorMessage(null);
        else reportWrongPassword();
        return isCorrect;
      } catch {
        setErrorMessage(LOCK_STRINGS.checkFailed);
        return false;
      }
    },
  };
}
