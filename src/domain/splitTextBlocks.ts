import { alignToCodePoint, type TextRange } from './textRange';

const TARGET_BLOCK_LENGTH = 600;
const MAX_BLOCK_LENGTH = 4000;

function getBlockLength(remainingText: string): number {
  const lineBreakOffset = remainingText.indexOf('\n', TARGET_BLOCK_LENGTH);
  if (lineBreakOffset !== -1) return lineBreakOffset;
  if (remainingText.length < MAX_BLOCK_LENGTH) return remainingText.length;
  return remainingText.lastIndexOf(' ') + 1 || MAX_BLOCK_LENGTH;
}

/** Splits text into blocks of bounded length, between lines where possible, so it can be virtualized. */
export function splitTextBlocks(text: string): TextRange[] {
  const blocks: TextRange[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const blockLength = getBlockLength(text.slice(startIndex, startIndex + MAX_BLOCK_LENGTH));
    const endIndex = alignToCodePoint(text, startIndex + blockLength);
    blocks.push({ startIndex, endIndex });
    startIndex = text[endIndex] === '\n' ? endIndex + 1 : endIndex;
  }
  return blocks;
}

export function splitBlockLines(text: string, block: TextRange): TextRange[] {
  const lines: TextRange[] = [];
  let { startIndex } = block;
  for (const line of text.slice(block.startIndex, block.endIndex).split('\n')) {
    lines.push({ startIndex, endIndex: startIndex + line.length });
    startIndex += line.length + 1;
  }
  return lines;
}
