export const MIN_PASSWORD_LENGTH = 4;
export const MAX_FAILED_ATTEMPT_COUNT = 5;
export const LOCKOUT_DURATION_MS = 30_000;
export const LOCK_TIMEOUTS_SEC = [0, 30, 60, 300, 900, 3600] as const;

// Android reports the camera, pickers and the share sheet as the app going to the background.
const MIN_SYSTEM_UI_TIMEOUT_MS = 120_000;

export interface ClockReading {
  /** Can be set back by the user. */
  readonly wallTimeMs: number;
  /** Stops while the device sleeps. */
  readonly monotonicTimeMs: number;
}

export function isPasswordLongEnough(password: string): boolean {
  return [...password].length >= MIN_PASSWORD_LENGTH;
}

export function getLockTimeoutMs(lockTimeoutSec: number, isSystemUiOpen: boolean): number {
  return Math.max(lockTimeoutSec * 1000, isSystemUiOpen ? MIN_SYSTEM_UI_TIMEOUT_MS : 0);
}

// The two clocks are read at slightly different moments, and network time adjusts the wall clock.
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

/** True when either clock has passed the timeout, or when the wall clock was set back. */
export function hasLockTimeoutPassed(
  start: ClockReading,
  end: ClockReading,
  timeoutMs: number,
): boolean {
  const wallElapsedMs = end.wallTimeMs - start.wallTimeMs;
  const monotonicElapsedMs = end.monotonicTimeMs - start.monotonicTimeMs;
  const wasClockSetBack =
    wallElapsedMs < 0 || wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMs;
}
