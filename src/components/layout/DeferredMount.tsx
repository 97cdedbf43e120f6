import { useDeferredValue, type ReactNode } from 'react';

interface DeferredMountProps {
  isImmediate?: boolean;
  children: ReactNode;
}

/**
 * Renders its children in slices after the first frame. Navigation renders a new screen in one
 * blocking step, so a list in that step would delay the start of the transition.
 */
export function DeferredMount({ isImmediate = false, children }: DeferredMountProps): ReactNode {
  const isMounted = useDeferredValue(true, isImmediate);
  return isMounted && children;
}
