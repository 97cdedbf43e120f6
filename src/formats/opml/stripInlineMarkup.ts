import { HtmlTextConverter } from '../drafts/HtmlTextConverter';

const INLINE_TAG_NAMES = 'a|b|i|u|s|em|strong|code|mark|span|time';
const MARKUP_EVIDENCE = new RegExp(`</(?:${INLINE_TAG_NAMES})>|&(?:amp|lt|gt|quot|nbsp);`, 'i');
const LITERAL_ANGLE_BRACKET = new RegExp(`<(?!/?(?:${INLINE_TAG_NAMES})(?: [^<>]*)?>)`, 'gi');

/**
 * Workflowy writes formatting and links as HTML inside attributes, while other outliners write
 * plain text. Only inline tags are treated as markup, so that "a < b" and "<name>" survive.
 */
export function stripInlineMarkup(text: string): string {
  if (!MARKUP_EVIDENCE.test(text)) return text;
  const converter = new HtmlTextConverter();
  converter.writeHtml(`<pre>${text.replace(LITERAL_ANGLE_BRACKET, '&lt;')}</pre>`);
  return converter.finishText();
}
