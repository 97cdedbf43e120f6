import { parseListLine } from '../listLine';
import { getExcerpt } from '../nodePreview';
import { alignToCodePoint, type TextRange } from '../textRange';
import { createRangeUnfolder, findMatchRanges } from './findMatchRanges';
import { getFoldedBody, type SearchEntry } from './searchEntry';

const LENGTH_BEFORE_MATCH = 28;
const LENGTH_AFTER_MATCH = 110;

export interface Snippet {
  readonly text: string;
  readonly matchRanges: readonly TextRange[];
}

function findFirstBodyMatch(entry: SearchEntry, terms: readonly string[]): TextRange | null {
  // A term that the title lacks is the one that explains why this node matches.
  const bodyOnlyTerms = terms.filter((term) => !entry.foldedTitle.includes(term));
  const isTitleFromBody = entry.node.title.trim() === '';
  let firstMatch: TextRange | null = null;
  for (const term of bodyOnlyTerms.length > 0 || isTitleFromBody ? bodyOnlyTerms : terms) {
    const startIndex = getFoldedBody(entry).indexOf(term);
    if (startIndex !== -1 && (firstMatch === null || startIndex < firstMatch.startIndex)) {
      firstMatch = { startIndex, endIndex: startIndex + term.length };
    }
  }
  return firstMatch === null ? null : createRangeUnfolder(entry.node.body)(firstMatch);
}

function findSnippetStart(body: string, matchIndex: number): number {
  if (matchIndex <= LENGTH_BEFORE_MATCH) return 0;
  const earliestIndex = alignToCodePoint(body, matchIndex - LENGTH_BEFORE_MATCH);
  const context = body.slice(earliestIndex, matchIndex);
  const lineBreakOffset = context.indexOf('\n');
  // The space inside "[ ]" is not a word boundary.
  const boundaryOffset = lineBreakOffset === -1 ? context.search(/ (?!\])/) : lineBreakOffset;
  return earliestIndex + boundaryOffset + 1;
}

function getTextAroundMatch({ node }: SearchEntry, match: TextRange): string {
  const startIndex = findSnippetStart(node.body, match.startIndex);
  const endIndex = alignToCodePoint(node.body, match.endIndex + LENGTH_AFTER_MATCH);
  const text = node.body
    .slice(startIndex, endIndex)
    .split('\n')
    .map((line) => (node.isList ? parseListLine(line).text : line).trim())
    .filter((line) => line !== '')
    .join(node.isList ? ', ' : ' ');
  return `${startIndex > 0 ? '…' : ''}${text}${endIndex < node.body.length ? '…' : ''}`;
}

/** One line of the body around its first match, or the usual excerpt when the body has none. */
export function buildSnippet(entry: SearchEntry, terms: readonly string[]): Snippet {
  const match = findFirstBodyMatch(entry, terms);
  const text = match === null ? getExcerpt(entry.node) : getTextAroundMatch(entry, match);
  return { text, matchRanges: findMatchRanges(text, terms) };
}
