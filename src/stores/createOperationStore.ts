import { createStore, type StoreApi } from 'zustand';
import { throttleProgress } from '../domain/throttleProgress';
import {
  OperationCancelledError,
  type ProgressListener,
  type TimeSlicer,
} from '../domain/timeSlicer';
import { ImportRejectedError } from '../formats/importTypes';
import type { AppServices } from '../services/AppServices';
import { createTimeSlicer } from '../services/createTimeSlicer';
import { createTaskQueue } from '../storage/createTaskQueue';
import { isStorageFull } from '../storage/isStorageFull';
import { COMMON_STRINGS } from '../strings/commonStrings';
import type { NoticeState } from './createNoticeStore';

export interface OperationControls {
  readonly slicer: TimeSlicer;
  readonly onProgress: ProgressListener;
}

interface OperationLabels {
  readonly title: string;
  readonly failureMessage: string;
}

export interface RunningOperation {
  readonly title: string;
  /** Null until the operation reports progress. */
  readonly percent: number | null;
  readonly cancelOperation: () => void;
}

export interface OperationState {
  readonly operation: RunningOperation | null;
  /**
   * Runs work that the user waits for, one task at a time, with progress and Cancel. It shows a
   * failure itself, and resolves to null after a failure or a cancellation.
   */
  runOperation: <Result>(
    labels: OperationLabels,
    task: (controls: OperationControls) => Promise<Result>,
  ) => Promise<Result | null>;
}

/** Controls for one step, whose progress fills the range between two fractions of the whole. */
export function getStepControls(
  { slicer, onProgress }: OperationControls,
  startFraction: number,
  endFraction: number,
): OperationControls {
  return {
    slicer,
    onProgress: (fraction) => onProgress(startFraction + fraction * (endFraction - startFraction)),
  };
}

export function createOperationStore(
  services: AppServices,
  notices: StoreApi<NoticeState>,
): StoreApi<OperationState> {
  const enqueueTask = createTaskQueue();

  function getFailureMessage(error: unknown, labels: OperationLabels): string {
    if (error instanceof ImportRejectedError) return error.message;
    return isStorageFull(services.documentFiles)
      ? COMMON_STRINGS.storageFull
      : labels.failureMessage;
  }

  return createStore((set) => ({
    operation: null,
    runOperation: (labels, task) =>
      enqueueTask(async () => {
        const abortController = new AbortController();
        const operation = {
          title: labels.title,
          percent: null,
          cancelOperation: (): void => abortController.abort(),
        };
        set({ operation });
        try {
          return await task({
            slicer: createTimeSlicer(services.taskScheduler, abortController.signal),
            onProgress: throttleProgress((fraction) =>
              set({ operation: { ...operation, percent: Math.floor(fraction * 100) } }),
            ),
          });
        } catch (error) {
          if (!(error instanceof OperationCancelledError)) {
            notices.getState().showError(getFailureMessage(error, labels));
          }
          return null;
        } finally {
          set({ operation: null });
        }
      }),
  }));
}
