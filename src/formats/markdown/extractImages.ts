import type { AttachmentIndex } from '../archive/AttachmentIndex';
import { getExtension } from '../archive/entryPath';
import { stageBase64Image } from '../drafts/stageBase64Image';
import { getDataUriImage, isImageType } from '../imageTypes';
import type { ImportContext } from '../readerTypes';

// Each repetition is bounded or stops at the next opening delimiter, so matching is linear.
const CODE = /```[^]*?(?:```|$)|`[^`\n]*`/;
const WIKI_EMBED = /!\[\[([^[\]|\n]+)(?:\|[^[\]\n]*)?\]\]/;
const INLINE_IMAGE = /!\[([^[\]\n]*)\]\(([^()\n]*(?:\([^()\n]*\)[^()\n]*){0,4})\)/;
const HTML_IMAGE = /<img\s(?=[^<>]*>)[^<>]*?\bsrc=["']([^"'<>]+)["'][^<>]*>/;
const LINK_DEFINITION = /\n\[[^[\]\n]+\]: ([^\n]+)/;
const IMAGE_REFERENCE = new RegExp(
  [CODE, WIKI_EMBED, INLINE_IMAGE, HTML_IMAGE, LINK_DEFINITION]
    .map(({ source }) => source)
    .join('|'),
  'g',
);
const REMOTE_TARGET = /^(?:https?:)?\/\//i;

/** Removes the optional title, the angle brackets and the percent-encoding. */
function parseDestination(destination: string): string {
  const target = destination
    .trim()
    .replace(/ (?:"[^"]*"|'[^']*')$/, '')
    .trim()
    .replace(/^<|>$/g, '');
  try {
    return decodeURIComponent(target);
  } catch {
    // A literal percent sign, as in "100%.png".
    return target;
  }
}

/** Replaces each reference to an available image with its alt text. Other references remain. */
export async function extractImages(
  notePath: string,
  source: string,
  attachments: AttachmentIndex,
  context: ImportContext,
): Promise<{ text: string; imagePaths: string[] }> {
  async function resolveImage(target: string): Promise<string | null> {
    const base64 = getDataUriImage(target);
    if (base64 !== null) return stageBase64Image(base64, notePath, context);
    const isLocalImage = isImageType(getExtension(target)) && !REMOTE_TARGET.test(target);
    return isLocalImage ? attachments.claimImage(notePath, target) : null;
  }

  const imagePaths: string[] = [];
  const parts: string[] = [];
  let copiedLength = 0;
  for (const match of source.matchAll(IMAGE_REFERENCE)) {
    if (context.slicer.isSliceOver()) await context.slicer.yieldToUi();
    const [reference, wikiTarget, altText = '', inlineTarget, htmlTarget, definedTarget] = match;
    const target =
      wikiTarget ?? parseDestination(inlineTarget ?? htmlTarget ?? definedTarget ?? '');
    const imagePath = await resolveImage(target);
    if (imagePath === null) continue;
    imagePaths.push(imagePath);
    parts.push(source.slice(copiedLength, match.index), altText);
    copiedLength = match.index + reference.length;
  }
  return { text: parts.join('') + source.slice(copiedLength), imagePaths };
}
