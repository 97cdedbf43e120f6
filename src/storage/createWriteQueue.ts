import type { AppLifecycle } from '../services/AppLifecycle';
import { createTaskQueue } from './createTaskQueue';

const WRITE_DEBOUNCE_MS = 250;
export const WRITE_RETRY_DELAY_MS = 5000;

/** Stores its owner's current state. It must be safe to repeat. */
type WriteTask = () => Promise<void>;

export interface WriteQueue {
  /** Scheduling the same function again before it runs has no further effect. */
  scheduleWrite: (task: WriteTask) => void;
  /** Resolves to whether every write succeeded. Failed writes stay scheduled. */
  flushPendingWrites: () => Promise<boolean>;
}

export function createWriteQueue(
  appLifecycle: AppLifecycle,
  onWritesFinished: (hasSucceeded: boolean) => void,
): WriteQueue {
  const enqueueTask = createTaskQueue();
  const pendingTasks = new Set<WriteTask>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(delayMs: number): void {
    timer ??= setTimeout(() => void flushPendingWrites(), delayMs);
  }

  async function runPendingTasks(): Promise<boolean> {
    if (pendingTasks.size === 0) return true;
    let hasSucceeded = true;
    for (const task of [...pendingTasks]) {
      pendingTasks.delete(task);
      try {
        await task();
      } catch {
        pendingTasks.add(task);
        hasSucceeded = false;
      }
    }
    if (!hasSucceeded) startTimer(WRITE_RETRY_DELAY_MS);
    onWritesFinished(hasSucceeded);
    return hasSucceeded;
  }

  function flushPendingWrites(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    return enqueueTask(runPendingTasks);
  }

  // Android suspends timers in the background, where the process can end without notice.
  appLifecycle.subscribe(() => void flushPendingWrites());

  return {
    flushPendingWrites,
    scheduleWrite: (task) => {
      pendingTasks.add(task);
      if (appLifecycle.getState() === 'active') startTimer(WRITE_DEBOUNCE_MS);
      else void flushPendingWrites();
    },
  };
}
