import type { StoreApi } from 'zustand';
import { getLockTimeoutMs, hasLockTimeoutPassed, type ClockReading } from '../../domain/lockPolicy';
import type { CoreStores } from '../createCoreStores';
import type { LockState } from './createLockStore';

function readClocks(): ClockReading {
  return { wallTimeMs: Date.now(), monotonicTimeMs: performance.now() };
}

/** Covers the content outside the foreground, and locks on return once the timeout has passed. */
export function startAutoLock(
  { services, settings, systemUi }: CoreStores,
  lock: StoreApi<LockState>,
): void {
  let backgroundPeriod: { start: ClockReading; timeoutMs: number } | null = null;

  services.appLifecycle.subscribe((state) => {
    if (state === 'background') {
      const timeoutMs = getLockTimeoutMs(
        settings.getState().settings.lockTimeoutSec,
        systemUi.isSystemUiOpen(),
      );
      backgroundPeriod ??= { start: readClocks(), timeoutMs };
    }
    // Locking precedes uncovering, so no frame shows the content in between.
    if (
      backgroundPeriod !== null &&
      hasLockTimeoutPassed(backgroundPeriod.start, readClocks(), backgroundPeriod.timeoutMs)
    ) {
      lock.getState().lockApp('timeout');
    }
    if (state === 'active') backgroundPeriod = null;
    lock.setState({ isContentCovered: state !== 'active' && lock.getState().hasPassword });
  });
}
