import { createFakeDisk } from '../../../dev/fakes/FakeDisk';

/** A beforeOperation hook that fails each operation whose "<name> <target>" matches pattern. */
export function failOperations(pattern) {
  return (operationName, target) => {
    if (pattern.test(`${operationName} ${target}`)) throw new Error(`${operationName} failed`);
  };
}

export const FAILURE_MODES = ['a single failure', 'a lasting failure', 'process death'];

/**
 * Runs runAction once for each of its storage operations, on a new app, with the failure at that
 * operation. Returns each run's app and the disk that the next launch would find.
 */
export async function injectFailures(failureMode, createApp, runAction) {
  const runs = [];
  for (let failureIndex = 0; ; failureIndex += 1) {
    const app = await createApp();
    const { conditions } = app.device;
    let { disk } = app.device;
    let operationIndex = -1;
    conditions.beforeOperation = (operationName) => {
      operationIndex += 1;
      const hasFailed =
        failureMode === 'a lasting failure'
          ? operationIndex >= failureIndex
          : operationIndex === failureIndex;
      if (!hasFailed) return;
      if (failureMode === 'process death') disk = createFakeDisk(disk);
      else throw new Error(`${operationName} failed at operationIndex ${operationIndex}`);
    };
    await runAction(app);
    conditions.beforeOperation = () => undefined;
    if (operationIndex === -1) throw new Error('runAction performed no storage operation');
    if (operationIndex < failureIndex) return runs;
    runs.push({ app, disk: createFakeDisk(disk) });
  }
}
