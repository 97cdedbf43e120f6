// Creating a collator is expensive on Android, so one is shared.
const COLLATOR = new Intl.Collator(undefined, { numeric: true });

export function compareByLocale(left: string, right: string): number {
  return COLLATOR.compare(left, right);
}

export function compareByCodeUnit(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
