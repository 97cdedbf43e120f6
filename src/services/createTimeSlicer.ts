import { OperationCancelledError, type TimeSlicer } from '../domain/timeSlicer';
import type { TaskScheduler } from './TaskScheduler';

const SLICE_DURATION_MS = 4;

export function createTimeSlicer(taskScheduler: TaskScheduler, signal?: AbortSignal): TimeSlicer {
  let sliceEndsAtMs = performance.now() + SLICE_DURATION_MS;
  return {
    isSliceOver: () => performance.now() >= sliceEndsAtMs || signal?.aborted === true,
    yieldToUi: async () => {
      await taskScheduler.waitForIdle();
      if (signal?.aborted) throw new OperationCancelledError();
      sliceEndsAtMs = performance.now() + SLICE_DURATION_MS;
    },
  };
}
