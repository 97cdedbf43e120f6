import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createTimeSlicer } from './createTimeSlicer';

beforeEach(() => jest.useFakeTimers());

test.each([
  [3, false],
  [5, true],
])('after %d ms the slice is over: %s', (elapsedMs, isOver) => {
  const slicer = createTimeSlicer(createFakeDevice().services.appLifecycle);

  jest.advanceTimersByTime(elapsedMs);

  expect(slicer.isSliceOver()).toBe(isOver);
});

test('backgrounding resolves a pending yield without its timer', async () => {
  const device = createFakeDevice();
  const pendingYield = createTimeSlicer(device.services.appLifecycle).yieldToUi();

  device.setLifecycleState('background');

  await expect(pendingYield).resolves.toBeUndefined();
});
