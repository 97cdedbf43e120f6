export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
