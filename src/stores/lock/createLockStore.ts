import { createStore, type StoreApi } from 'zustand';
import { isPasswordLongEnough, MIN_PASSWORD_LENGTH } from '../../domain/lockPolicy';
import type { PasswordCredential } from '../../services/CredentialStore';
import { createTaskQueue } from '../../storage/createTaskQueue';
import { LOCK_STRINGS } from '../../strings/lockStrings';
import type { CoreStores } from '../createCoreStores';
import type { LockoutState } from './createLockoutStore';

/** Notes may be shown in the "unlocked" status only. */
export type LockStatus =
  'loading' | 'unlocked' | 'locked' | 'credentialUnreadable' | 'credentialLost' | 'ownerConfirmed';

export interface LockState {
  readonly status: LockStatus;
  /** True unless the app is known to have no password. */
  readonly hasPassword: boolean;
  /** Hides unlocked content from the moment the app leaves the foreground. */
  readonly isContentCovered: boolean;
  readonly isLockedManually: boolean;
  loadLock: (isFreshInstall: boolean) => Promise<void>;
  lockApp: (reason: 'manual' | 'timeout') => void;
  /** A wrong password counts towards the lockout, during which every password is refused. */
  verifyPassword: (password: string) => Promise<boolean>;
  unlockWithPassword: (password: string) => Promise<boolean>;
  unlockWithBiometrics: () => Promise<void>;
  confirmOwner: () => Promise<boolean>;
  /** The caller verifies the current password first, where one exists. */
  setPassword: (password: string) => Promise<void>;
  removePassword: () => Promise<void>;
}

export function createLockStore(
  { services, settings, writeQueue, systemUi }: CoreStores,
  lockout: StoreApi<LockoutState>,
): StoreApi<LockState> {
  const { credentialStore, deviceAuthenticator, passwordHasher } = services;
  const enqueueAttempt = createTaskQueue();
  let credential: PasswordCredential | null = null;

  // Keyboards differ in whether they compose accented letters.
  function hashPassword(password: string, salt: string): Promise<string> {
    return passwordHasher.hashPassword(password.normalize('NFC'), salt);
  }

  async function readLockStatus(isFreshInstall: boolean): Promise<LockStatus> {
    // The iOS Keychain survives an uninstall, and would keep a reinstalled app locked.
    if (isFreshInstall) await credentialStore.removeCredential();
    credential = await credentialStore.readCredential();
    if (credential === null) {
      return settings.getState().settings.passwordEnabled ? 'credentialLost' : 'unlocked';
    }
    await lockout.getState().loadLockout();
    return 'locked';
  }

  return createStore((set, get) => ({
    status: 'loading',
    hasPassword: true,
    isContentCovered: false,
    isLockedManually: false,

    loadLock: async (isFreshInstall) => {
      // Settings that were unreadable at first can reveal a lost credential on a later load.
      const contradictsSettings =
        !get().hasPassword && settings.getState().settings.passwordEnabled;
      const needsLoad =
        get().status === 'loading' ||
        get().status === 'credentialUnreadable' ||
        contradictsSettings;
      if (!needsLoad) return;
      const status = await readLockStatus(isFreshInstall).catch(
        () => 'credentialUnreadable' as const,
      );
      set({ status, hasPassword: status !== 'unlocked' });
    },

    lockApp: (reason) => {
      if (get().status === 'ownerConfirmed') set({ status: 'credentialLost' });
      if (get().status === 'unlocked' && get().hasPassword) {
        set({ status: 'locked', isLockedManually: reason === 'manual' });
      }
      void writeQueue.flushPendingWrites();
    },

    verifyPassword: (password) =>
      enqueueAttempt(async () => {
        if (credential === null || lockout.getState().remainingSeconds > 0) return false;
        const isCorrect =
          (await hashPassword(password, credential.salt)) === credential.passwordHash;
        if (isCorrect) lockout.getState().resetLockout();
        else await lockout.getState().recordFailedAttempt();
        return isCorrect;
      }),

    unlockWithPassword: async (password) => {
      const isCorrect = await get().verifyPassword(password);
      if (isCorrect) set({ status: 'unlocked' });
      return isCorrect;
    },

    unlockWithBiometrics: async () => {
      const isAllowed =
        get().status === 'locked' &&
        settings.getState().settings.biometricUnlockEnabled &&
        lockout.getState().remainingSeconds === 0;
      if (
        !isAllowed ||
        !(await deviceAuthenticator.confirmWithBiometrics(LOCK_STRINGS.biometricPrompt))
      ) {
        return;
      }
      lockout.getState().resetLockout();
      set({ status: 'unlocked' });
    },

    confirmOwner: async () => {
      if (get().status !== 'credentialLost') return false;
      const isConfirmed =
        !(await deviceAuthenticator.hasScreenLock()) ||
        (await systemUi.openSystemUi(() =>
          deviceAuthenticator.confirmWithScreenLock(LOCK_STRINGS.confirmOwnerPrompt),
        ));
      if (isConfirmed) set({ status: 'ownerConfirmed' });
      return isConfirmed;
    },

    setPassword: async (password) => {
      if (!isPasswordLongEnough(password)) {
        throw new Error(`password is shorter than ${MIN_PASSWORD_LENGTH} characters`);
      }
      const salt = passwordHasher.createSalt();
      const newCredential = { salt, passwordHash: await hashPassword(password, salt) };
      await credentialStore.writeCredential(newCredential);
      credential = newCredential;
      settings.getState().updateSettings({ passwordEnabled: true });
      set({
        hasPassword: true,
        status: get().status === 'ownerConfirmed' ? 'unlocked' : get().status,
      });
      await writeQueue.flushPendingWrites();
    },

    removePassword: async () => {
      // The flag is stored first: without a credential it would report a lost password.
      settings.getState().updateSettings({ passwordEnabled: false });
      try {
        if (!(await writeQueue.flushPendingWrites())) {
          throw new Error('passwordEnabled could not be stored');
        }
        await credentialStore.removeCredential();
      } catch (error) {
        settings.getState().updateSettings({ passwordEnabled: true });
        throw error;
      }
      credential = null;
      settings.getState().updateSettings({ biometricUnlockEnabled: false });
      set({ status: 'unlocked', hasPassword: false, isContentCovered: false });
    },
  }));
}
