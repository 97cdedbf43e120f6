import { createAppStores } from '../../../src/stores/createAppStores';
import { MAINTENANCE_DELAY_MS, startMaintenance } from '../../../src/stores/startMaintenance';
import { prepareDevice } from '../prepareDevice';

const MS_PER_HOUR = 3_600_000;

/** Call it at the top of a test file that launches stores. */
export function installFakeClock() {
  beforeEach(() =>
    jest.useFakeTimers({ now: new Date(2026, 6, 1, 12), doNotFake: ['nextTick', 'setImmediate'] }),
  );
  afterEach(() => jest.clearAllTimers());
}

/** Changes the date without running timers. */
export function shiftClock(hourCount) {
  jest.setSystemTime(Date.now() + hourCount * MS_PER_HOUR);
}

/** Loads the stores, without UI, on a fake device. It takes the options of prepareDevice. */
export async function launchStores(options) {
  const device = await prepareDevice(options);
  const stores = createAppStores(device.services);
  await stores.startup.getState().loadApp();
  return { ...stores, device };
}

/** Also waits for the image cleanup that follows a commit. */
export async function flushWrites(app) {
  await app.writeQueue.flushPendingWrites();
  await new Promise(setImmediate);
}

export async function restartStores(app) {
  await flushWrites(app);
  return launchStores({ disk: app.device.disk });
}

export async function runMaintenance(app) {
  startMaintenance(app);
  await jest.advanceTimersByTimeAsync(MAINTENANCE_DELAY_MS);
  await flushWrites(app);
}

/** Runs the zero-delay timers on which sliced work yields, until the promise resolves. */
export async function runToCompletion(promise) {
  let isPending = true;
  const result = promise.finally(() => (isPending = false));
  while (isPending) await jest.advanceTimersByTimeAsync(1);
  return result;
}
