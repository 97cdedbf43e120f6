// A list line may already start with "- ". Adding and removing exactly one keeps that reversible.
const LIST_LINE_START = /^(?=(?:- )*\[[ xX]\])/gm;
const TASK_BULLET = /^- (?=(?:- )*\[[ xX]\])/gm;

function formatImageEmbed(imageName: string | undefined): string {
  if (imageName === undefined) return '';
  const target = encodeURIComponent(imageName).replaceAll('(', '%28').replaceAll(')', '%29');
  return `![](${target})\n\n`;
}

/** The Markdown of an exported note: its image, then its body with list lines as tasks. */
export function formatExportedBody(body: string, isList: boolean, imageName?: string): string {
  return formatImageEmbed(imageName) + (isList ? body.replace(LIST_LINE_START, '- ') : body);
}

/** The inverse of formatExportedBody. */
export function parseExportedBody(text: string, isList: boolean, hasImage: boolean): string {
  const body = hasImage ? text.replace(/^!\[\]\([^)\s]+\)\n{0,2}/, '') : text;
  return isList ? body.replace(TASK_BULLET, '') : body;
}
