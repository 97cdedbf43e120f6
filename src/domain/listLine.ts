export interface ListLine {
  readonly text: string;
  readonly isChecked: boolean;
}

const CHECKBOX_PREFIX = /^(?:- )?\[([ xX])\](?: |$)/;
const ALL_CHECKBOX_PREFIXES = new RegExp(CHECKBOX_PREFIX.source, 'gm');

export function parseListLine(line: string): ListLine {
  const prefix = CHECKBOX_PREFIX.exec(line);
  if (prefix === null) return { text: line, isChecked: false };
  return { text: line.slice(prefix[0].length), isChecked: prefix[1] !== ' ' };
}

/** Replaces each checkbox prefix with spaces, which keeps the index of every other character. */
export function maskCheckboxPrefixes(body: string): string {
  return body.replace(ALL_CHECKBOX_PREFIXES, (prefix) => ' '.repeat(prefix.length));
}

export function formatListLine({ text, isChecked }: ListLine): string {
  return `${isChecked ? '[x]' : '[ ]'} ${text}`;
}

export interface ListProgress {
  readonly checkedCount: number;
  readonly itemCount: number;
}

/** Lines without text are not counted as items. */
export function countListItems(lines: readonly ListLine[]): ListProgress {
  const items = lines.filter((line) => line.text.trim() !== '');
  return { checkedCount: items.filter((item) => item.isChecked).length, itemCount: items.length };
}

export function getListProgress(body: string): ListProgress {
  return countListItems(body.split('\n').map(parseListLine));
}
