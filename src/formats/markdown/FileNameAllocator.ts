import { truncateText } from '../../domain/textRange';
import { FORMAT_LABELS } from '../../strings/formatStrings';

/** The stem of the file that holds a folder's own fields inside its directory. */
export const FOLDER_FILE_STEM = '_folder';

/** At up to 3 UTF-8 bytes for each code unit, a name stays under the usual limit of 255 bytes. */
const MAX_STEM_LENGTH = 60;
/** Tests one code point: reserved punctuation, controls, direction overrides, lone surrogates. */
const UNSAFE_CHARACTER =
  /^(?:[\s<>:"/\\|?*\u202a-\u202e\u2066-\u2069]|[^ -~\u00a0-\ud7ff\ue000-\ufffd])$/;
/** Windows device names, and the directory that zip readers ignore. */
const RESERVED_NAME =
  /^(?:con|prn|aux|nul|conin\$|conout\$|(?:com|lpt)[\d¹²³]|__macosx) *(?:\.|$)/i;

function createSafeStem(title: string): string {
  const characters = Array.from(title, (character) =>
    UNSAFE_CHARACTER.test(character) ? ' ' : character,
  );
  const safeTitle = characters.join('').replace(/ +/g, ' ').normalize('NFC');
  // A leading dot hides a file, and Windows drops trailing dots and spaces.
  const stem = truncateText(safeTitle.replace(/^[. ]+/, ''), MAX_STEM_LENGTH).replace(/[. ]+$/, '');
  if (stem === '') return FORMAT_LABELS.untitled;
  return RESERVED_NAME.test(stem) ? `_${stem}` : stem;
}

/** Stems collide regardless of case and extensions, since a directory may be named "a.md". */
function getCollisionKey(stem: string): string {
  return stem
    .toLowerCase()
    .toUpperCase()
    .replace(/(?:\.MD|\.JPG)+$/, '');
}

/** Turns titles into file name stems that are valid on every system and distinct in one directory. */
export class FileNameAllocator {
  /** For each key in use, the last number that was appended to make it distinct. */
  private readonly lastNumbers = new Map([[getCollisionKey(FOLDER_FILE_STEM), 1]]);

  allocateStem(title: string): string {
    const baseStem = createSafeStem(title);
    const baseKey = getCollisionKey(baseStem);
    let number = this.lastNumbers.get(baseKey) ?? 1;
    let stem = baseStem;
    while (this.lastNumbers.has(getCollisionKey(stem))) {
      number += 1;
      stem = baseStem + FORMAT_LABELS.formatPartSuffix(number);
    }
    this.lastNumbers.set(getCollisionKey(stem), 1);
    this.lastNumbers.set(baseKey, number);
    return stem;
  }
}
