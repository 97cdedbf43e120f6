export interface ListLine {
  readonly text: string;
  readonly isChecked: boolean;
}

const CHECKBOX_PREFIX = /^(?:- )?\[([ xX])\](?: |$)/;

export function parseListLine(line: string): ListLine {
  const prefix = CHECKBOX_PREFIX.exec(line);
  if (prefix === null) return { text: line, isChecked: false };
  return { text: line.slice(prefix[0].length), isChecked: prefix[1] !== ' ' };
}

export function formatListLine({ text, isChecked }: ListLine): string {
  return `${isChecked ? '[x]' : '[ ]'} ${text}`;
}

export interface ListProgress {
  readonly checkedCount: number;
  readonly itemCount: number;
}

/** Lines without text are not counted as items. */
export function getListProgress(body: string): ListProgress {
  let checkedCount = 0;
  let itemCount = 0;
  for (const line of body.split('\n')) {
    const { text, isChecked } = parseListLine(line);
    if (text.trim() === '') continue;
    itemCount += 1;
    if (isChecked) checkedCount += 1;
  }
  return { checkedCount, itemCount };
}
