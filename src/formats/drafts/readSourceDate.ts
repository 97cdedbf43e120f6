import { formatTimestamp, parseTimestamp } from '../parseTimestamp';
import type { WarningLog } from '../WarningLog';

// Date.parse also accepts ambiguous forms such as 01/02/2024, differently in each engine.
const RFC_822 = /^(?:\w{3}, )?\d\d? \w{3} \d{4} \d\d:\d\d(?::\d\d)? (?:[A-Z]{1,3}|[+-]\d{4})$/;

/** Reads an optional ISO 8601 or RFC 822 date of the note `title`, and reports any other value. */
export function readSourceDate(
  source: string | undefined,
  title: string,
  warningLog: WarningLog,
): string | null {
  const text = source?.trim() ?? '';
  if (text === '') return null;
  const timestamp = RFC_822.test(text) ? formatTimestamp(Date.parse(text)) : parseTimestamp(text);
  if (timestamp === null) warningLog.addWarning('invalidDate', title);
  return timestamp;
}
