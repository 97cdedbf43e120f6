import { useCallback, useEffect, useState } from 'react';
import { useAppStores } from '../../hooks/useAppStores';
import { useSetting } from '../../hooks/useSetting';

interface BiometricUnlock {
  readonly isEnabled: boolean;
  /** The system call failed, as opposed to the user cancelling it. */
  readonly hasFailed: boolean;
  showPrompt: () => void;
}

/** Prompts once when the user arrives at the locked app, but not right after "Lock now". */
export function useBiometricUnlock(): BiometricUnlock {
  const { services, lock } = useAppStores();
  const [isEnabled] = useSetting('biometricUnlockEnabled');
  const [hasFailed, setHasFailed] = useState(false);

  const showPrompt = useCallback(() => {
    lock
      .getState()
      .unlockWithBiometrics()
      .catch(() => setHasFailed(true));
  }, [lock]);

  useEffect(() => {
    if (!isEnabled || lock.getState().isLockedManually) return;
    if (services.appLifecycle.getState() === 'active') {
      showPrompt();
      return;
    }
    const unsubscribe = services.appLifecycle.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      showPrompt();
    });
    return unsubscribe;
  }, [isEnabled, lock, services, showPrompt]);

  return { isEnabled, hasFailed, showPrompt };
}
