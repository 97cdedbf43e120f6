/** Yields at every opportunity, without a timer. */
export const eagerSlicer = { isSliceOver: () => true, yieldToUi: () => Promise.resolve() };
