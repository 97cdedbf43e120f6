export const MAX_KEYWORD_LENGTH = 40;

export interface Keyword {
  readonly id: string;
  readonly name: string;
}

export interface NodeKeyword {
  readonly nodeId: string;
  readonly keywordId: string;
}

export function normalizeKeywordName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').normalize('NFC');
}

/** Two names with the same key are the same keyword. */
export function getKeywordNameKey(name: string): string {
  return normalizeKeywordName(name).toLowerCase();
}
