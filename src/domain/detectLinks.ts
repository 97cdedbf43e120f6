import { LinkifyIt } from 'linkify-it';
import { detectPhoneNumbers, getDialString, maskRanges } from './detectPhoneNumbers';
import type { TextRange } from './textRange';

export interface DetectedLink extends TextRange {
  readonly kind: 'phone' | 'email' | 'url';
  /** Its scheme is tel, mailto, http or https. */
  readonly url: string;
}

const MAX_URL_LENGTH = 10_000;
// linkify-it requires a separator before a URL, which Chinese and Japanese text does not have.
const CJK_CHARACTER_BEFORE_URL = /[\u3040-\u30FF\u3400-\u9FFF](?=https?:\/\/|www\.)/gi;
// linkify-it compiles its large patterns at its first call, which most notes never need.
const ADDRESS_MARKER = /@|\/\/|www\./i;

const linkifier = new LinkifyIt({ maxLength: MAX_URL_LENGTH }).add('www.', {
  validate: (text, index, self) => {
    const prefix = '//www.';
    const urlLength = self.testSchemaAt(
      prefix + text.slice(index, index + MAX_URL_LENGTH),
      'https:',
      0,
    );
    return Math.max(0, urlLength - prefix.length);
  },
});

// Percent-encoding keeps characters such as "?" in an address from adding mail headers.
function formatMailtoUrl(address: string): string {
  return `mailto:${address.replace(/^mailto:/i, '').replace(/[%?&#/=]/g, encodeURIComponent)}`;
}

function getLinkTarget(
  schema: string,
  matchedText: string,
): Pick<DetectedLink, 'kind' | 'url'> | null {
  switch (schema) {
    case 'mailto:':
      return { kind: 'email', url: formatMailtoUrl(matchedText) };
    case 'www.':
      return { kind: 'url', url: `https://${matchedText}` };
    case 'http:':
    case 'https:':
      // Android matches schemes case-sensitively.
      return { kind: 'url', url: schema + matchedText.slice(schema.length) };
    default:
      return null;
  }
}

/** The links in text, in ascending order and without overlaps. */
export function detectLinks(text: string): DetectedLink[] {
  const links: DetectedLink[] = [];
  const addressRanges: TextRange[] = [];
  const matches = ADDRESS_MARKER.test(text)
    ? linkifier.match(text.replace(CJK_CHARACTER_BEFORE_URL, ' '))
    : null;
  for (const match of matches ?? []) {
    const range = { startIndex: match.index, endIndex: match.lastIndex };
    const target = getLinkTarget(match.schema, match.raw);
    addressRanges.push(range);
    if (target !== null) links.push({ ...target, ...range });
  }
  for (const range of detectPhoneNumbers(maskRanges(text, addressRanges))) {
    const dialString = getDialString(text.slice(range.startIndex, range.endIndex));
    links.push({ kind: 'phone', url: `tel:${dialString}`, ...range });
  }
  return links.sort((left, right) => left.startIndex - right.startIndex);
}
