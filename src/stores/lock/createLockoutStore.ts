import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { LOCKOUT_DURATION_MS, MAX_FAILED_ATTEMPT_COUNT } from '../../domain/lockPolicy';
import { createStoredValue } from '../../storage/createStoredValue';
import type { CoreStores } from '../createCoreStores';

const lockoutSchema = z.object({
  failedAttemptCount: z.int(),
  lockoutEndsAtMs: z.number().nullable(),
});

export interface LockoutState {
  readonly failedAttemptCount: number;
  /** Above zero while password input is disabled. */
  readonly remainingSeconds: number;
  loadLockout: () => Promise<void>;
  recordFailedAttempt: () => Promise<void>;
  resetLockout: () => void;
}

export function createLockoutStore({ services, writeQueue }: CoreStores): StoreApi<LockoutState> {
  const storedLockout = createStoredValue(
    services.keyValueStore,
    writeQueue,
    'lockout',
    lockoutSchema,
  );
  let countdownTimer: ReturnType<typeof setInterval> | undefined;

  return createStore((set, get) => {
    // The countdown uses the monotonic clock, so changing the time does not shorten it.
    function startCountdown(durationMs: number): void {
      const endsAtMs = performance.now() + durationMs;
      set({
        failedAttemptCount: MAX_FAILED_ATTEMPT_COUNT,
        remainingSeconds: Math.ceil(durationMs / 1000),
      });
      clearInterval(countdownTimer);
      countdownTimer = setInterval(() => {
        const remainingSeconds = Math.round((endsAtMs - performance.now()) / 1000);
        if (remainingSeconds > 0) set({ remainingSeconds });
        else get().resetLockout();
      }, 1000);
    }

    return {
      failedAttemptCount: 0,
      remainingSeconds: 0,

      loadLockout: async () => {
        try {
          const lockout = await storedLockout.readValue();
          if (lockout === null) return;
          if (lockout.lockoutEndsAtMs === null) {
            set({ failedAttemptCount: lockout.failedAttemptCount });
          } else if (lockout.lockoutEndsAtMs > Date.now()) {
            startCountdown(Math.min(lockout.lockoutEndsAtMs - Date.now(), LOCKOUT_DURATION_MS));
          }
        } catch {
          // An unreadable counter must neither grant attempts nor block the owner permanently.
          startCountdown(LOCKOUT_DURATION_MS);
        }
      },

      recordFailedAttempt: async () => {
        const failedAttemptCount = get().failedAttemptCount + 1;
        const isLockedOut = failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT;
        // Stored before the result shows, so that closing the app does not discard the attempt.
        storedLockout.saveValue({
          failedAttemptCount,
          lockoutEndsAtMs: isLockedOut ? Date.now() + LOCKOUT_DURATION_MS : null,
        });
        await writeQueue.flushPendingWrites();
        if (isLockedOut) startCountdown(LOCKOUT_DURATION_MS);
        else set({ failedAttemptCount });
      },

      resetLockout: () => {
        clearInterval(countdownTimer);
        if (get().failedAttemptCount > 0) storedLockout.saveValue(null);
        set({ failedAttemptCount: 0, remainingSeconds: 0 });
      },
    };
  });
}
