/** Orders by UTF-16 code unit, which is the same on every device and needs no call into Intl. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
