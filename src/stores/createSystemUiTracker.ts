// On Android, Share.share resolves before its sheet sends the app to the background.
const LAUNCH_GRACE_MS = 1500;

export interface SystemUiTracker {
  /** Wraps a call that opens the camera, a picker, the share sheet or a permission dialog. */
  openSystemUi: <Result>(task: () => Promise<Result>) => Promise<Result>;
  isSystemUiOpen: () => boolean;
}

export function createSystemUiTracker(): SystemUiTracker {
  let openCount = 0;
  let graceEndsAtMs = -Infinity;
  return {
    isSystemUiOpen: () => openCount > 0 || performance.now() < graceEndsAtMs,
    openSystemUi: async (task) => {
      openCount += 1;
      graceEndsAtMs = performance.now() + LAUNCH_GRACE_MS;
      try {
        return await task();
      } finally {
        openCount -= 1;
      }
    },
  };
}
