/** What follows a link's text in plain text: its address, unless the text already shows it. */
export function formatLinkSuffix(linkText: string, href: string): string {
  const address = href.trim().replace(/^(?:tel|mailto):/i, '');
  const isShown = linkText.includes(address.replace(/\/$/, ''));
  return isShown || address.startsWith('#') ? '' : ` (${address})`;
}
