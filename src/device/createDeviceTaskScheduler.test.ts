import { Platform } from 'react-native';
import { createDeviceTaskScheduler, WAITS_PER_TIMER } from './createDeviceTaskScheduler';

/** Starts consecutive waits, and returns a function that counts those that have finished. */
function startWaits(waitCount) {
  const scheduler = createDeviceTaskScheduler();
  let finishedCount = 0;
  void (async () => {
    for (; finishedCount < waitCount; finishedCount += 1) await scheduler.waitForIdle();
  })();
  return async () => {
    await new Promise(process.nextTick);
    await new Promise(process.nextTick);
    return finishedCount;
  };
}

beforeEach(() => {
  globalThis.requestIdleCallback = jest.fn((callback) => callback());
});

test('a wait lasts until the idle callback runs', async () => {
  requestIdleCallback.mockImplementation(() => undefined);

  const countFinishedWaits = startWaits(1);

  expect(await countFinishedWaits()).toBe(0);
});

test('only iOS stops for a timer', async () => {
  const countFinishedWaits = startWaits(100);

  expect(await countFinishedWaits()).toBe(Platform.OS === 'ios' ? WAITS_PER_TIMER - 1 : 100);
});

test('all waits finish while timers run', async () => {
  const countFinishedWaits = startWaits(100);

  await jest.runAllTimersAsync();

  expect(await countFinishedWaits()).toBe(100);
});
