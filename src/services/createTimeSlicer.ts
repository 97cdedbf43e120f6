import { OperationCancelledError, type TimeSlicer } from '../domain/timeSlicer';
import type { AppLifecycle } from './AppLifecycle';

const SLICE_DURATION_MS = 4;

// Android suspends timers in the background, so backgrounding resolves the wait.
function waitForNextTask(appLifecycle: AppLifecycle): Promise<void> {
  if (appLifecycle.getState() === 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, 0);
    const unsubscribe = appLifecycle.subscribe(finishWait);

    function finishWait(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

export function createTimeSlicer(appLifecycle: AppLifecycle, signal?: AbortSignal): TimeSlicer {
  let sliceEndsAtMs = performance.now() + SLICE_DURATION_MS;
  return {
    isSliceOver: () => performance.now() >= sliceEndsAtMs || signal?.aborted === true,
    yieldToUi: async () => {
      await waitForNextTask(appLifecycle);
      if (signal?.aborted) throw new OperationCancelledError();
      sliceEndsAtMs = performance.now() + SLICE_DURATION_MS;
    },
  };
}
