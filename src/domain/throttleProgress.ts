import type { ProgressListener } from './timeSlicer';

/** Passes on one fraction for each whole percent gained, since every call may cause a render. */
export function throttleProgress(onProgress: ProgressListener): ProgressListener {
  let reportedPercent = 0;
  return (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    onProgress(fraction);
  };
}
