const ISO_8601 =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?)?$/i;

/** Returns the Date.toISOString() form, or null for NaN and for a year outside 0 to 9999. */
export function formatTimestamp(epochMs: number): string | null {
  const date = new Date(epochMs);
  const year = date.getUTCFullYear();
  return year >= 0 && year <= 9999 ? date.toISOString() : null;
}

/** Normalizes ISO 8601, basic or extended. A time without an offset is read as UTC. */
export function parseTimestamp(text: string): string | null {
  const match = ISO_8601.exec(text.trim());
  if (match === null) return null;
  const date = `${match[1]}-${match[2]}-${match[3]}`;
  const time = `${match[4] ?? '00'}:${match[5] ?? '00'}:${match[6] ?? '00'}`;
  const milliseconds = (match[7] ?? '').padEnd(3, '0').slice(0, 3);
  const offset = `${match[8] ?? '+00'}:${match[9] ?? '00'}`;
  return formatTimestamp(Date.parse(`${date}T${time}.${milliseconds}${offset}`));
}
