import { startTransition, useEffect, useState } from 'react';
import { OperationCancelledError, type TimeSlicer } from '../domain/timeSlicer';
import { useAppStores } from './useAppStores';

export type SlicedComputation<Result> = (
  slicer: TimeSlicer,
  publishPartialResult: (result: Result) => void,
) => Promise<Result>;

/**
 * Runs a memoized computation in slices, again whenever it or the notebook changes, and cancels the
 * previous run. Returns the latest result, which is null before the first.
 */
export function useSlicedResult<Result>(
  computeResult: SlicedComputation<Result> | null,
): Result | null {
  const { tree, createSlicer } = useAppStores();
  const [result, setResult] = useState<Result | null>(null);

  useEffect(() => {
    if (computeResult === null) return;
    let abortController: AbortController | undefined;

    const startComputation = (): void => {
      abortController?.abort();
      abortController = new AbortController();
      const { signal } = abortController;

      function publishResult(newResult: Result): void {
        // A transition lets a keystroke interrupt the rendering of the result.
        if (!signal.aborted) startTransition(() => setResult(newResult));
      }

      computeResult(createSlicer(signal), publishResult).then(publishResult, (error: unknown) => {
        if (!(error instanceof OperationCancelledError)) throw error;
      });
    };

    startComputation();
    const unsubscribe = tree.subscribe(startComputation);
    return () => {
      unsubscribe();
      abortController?.abort();
    };
  }, [computeResult, createSlicer, tree]);

  return result;
}
