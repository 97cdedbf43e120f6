/** Turns a synchronous result or exception into a promise, as a native call would. */
export function callAsynchronously<Result>(computeResult: () => Result): Promise<Result> {
  return Promise.resolve().then(computeResult);
}
