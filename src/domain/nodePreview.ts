import { parseListLine, type ListLine } from './listLine';
import { truncateText } from './textRange';
import { MAX_TITLE_LENGTH, type TreeNode } from './treeNode';

const SCANNED_BODY_LENGTH = 1000;
const EXCERPT_LENGTH = 240;

type PreviewSource = Pick<TreeNode, 'title' | 'body' | 'isList'>;

function getLeadingLines(body: string): ListLine[] {
  return truncateText(body.trimStart(), SCANNED_BODY_LENGTH)
    .split('\n')
    .map((line) => parseListLine(line.trim()))
    .filter((line) => line.text !== '');
}

/** The title, or the first line of an untitled node. Empty when the node has no text. */
export function getDisplayTitle({ title, body }: PreviewSource): string {
  return title.trim() || truncateText(getLeadingLines(body)[0]?.text ?? '', MAX_TITLE_LENGTH);
}

/** The start of the body on one line, without a line that serves as the title. */
export function getExcerpt({ title, body, isList }: PreviewSource): string {
  const lines = getLeadingLines(body).slice(title.trim() === '' ? 1 : 0);
  const uncheckedLines = lines.filter((line) => !line.isChecked);
  const shownLines = isList && uncheckedLines.length > 0 ? uncheckedLines : lines;
  return truncateText(
    shownLines.map((line) => line.text).join(isList ? ', ' : ' '),
    EXCERPT_LENGTH,
  );
}
