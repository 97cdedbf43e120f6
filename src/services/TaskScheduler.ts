export interface TaskScheduler {
  /** Resolves once pending events and renders have run, in the background too. */
  waitForIdle: () => Promise<void>;
}
