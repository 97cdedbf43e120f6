import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { OperationCancelledError } from '../domain/timeSlicer';
import { createTimeSlicer } from './createTimeSlicer';

beforeEach(() => jest.useFakeTimers());

test.each([
  [3, false],
  [5, true],
])('after %d ms the slice is over: %s', (elapsedMs, isOver) => {
  const slicer = createTimeSlicer(createFakeDevice().services.taskScheduler);

  jest.advanceTimersByTime(elapsedMs);

  expect(slicer.isSliceOver()).toBe(isOver);
});

test('a yield rejects when the signal is aborted during it', async () => {
  const abortController = new AbortController();
  const taskScheduler = { waitForIdle: async () => abortController.abort() };

  const pendingYield = createTimeSlicer(taskScheduler, abortController.signal).yieldToUi();

  await expect(pendingYield).rejects.toThrow(OperationCancelledError);
});
