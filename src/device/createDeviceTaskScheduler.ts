import { Platform } from 'react-native';
import type { TaskScheduler } from '../services/TaskScheduler';

export const WAITS_PER_TIMER = 25;

/**
 * Uses idle callbacks, because React Native fires a timer only at the next frame, and on Android
 * not at all in the background.
 */
export function createDeviceTaskScheduler(): TaskScheduler {
  let waitCount = 0;
  let pendingTimer = Promise.resolve();

  return {
    waitForIdle: async () => {
      waitCount += 1;
      // Consecutive idle callbacks share one pass of the iOS run loop, whose autorelease pool holds
      // the buffers of file reads. The pass ends when every caller waits for the same timer.
      if (Platform.OS === 'ios' && waitCount % WAITS_PER_TIMER === 0) {
        pendingTimer = new Promise((resolve) => setTimeout(resolve, 0));
      }
      await pendingTimer;
      await new Promise((resolve) => requestIdleCallback(resolve));
    },
  };
}
