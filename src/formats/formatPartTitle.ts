import { truncateText } from '../domain/textRange';
import { MAX_TITLE_LENGTH } from '../domain/treeNode';
import { FORMAT_LABELS } from '../strings/formatStrings';

/** The title of a node that holds further text or a further image of a note: "Trip (2)". */
export function formatPartTitle(title: string, partNumber: number): string {
  const suffix = FORMAT_LABELS.formatPartSuffix(partNumber);
  return truncateText(title || FORMAT_LABELS.untitled, MAX_TITLE_LENGTH - suffix.length) + suffix;
}
