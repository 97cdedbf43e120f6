import { isMap, isScalar, isSeq, parseDocument } from 'yaml';
import { stringifyPrintableJson } from '../io/stringifyPrintableJson';

/** The `generator` value of a file that this app wrote, whose text is read back verbatim. */
export const GENERATOR_NAME = 'Fernfold';

const COMMON_KEYS = ['title', 'created', 'updated', 'modified'] as const;
/** Other apps use these names for other purposes, so they are read only from this app's files. */
const OWN_KEYS = ['generator', 'kind', 'order', 'checklist', 'image', 'parent'] as const;

type ScalarKey = (typeof COMMON_KEYS)[number] | (typeof OWN_KEYS)[number];

export type FrontMatter = Partial<Record<ScalarKey, string>> & { tags?: readonly string[] };

const FRONT_MATTER_BLOCK = /^\s*---[ \t]*\n([^]*?\n)??(?:---|\.\.\.)[ \t]*(?:\n|$)/;
/** YAML is parsed in one step, so a longer block is left in the text. */
const MAX_FRONT_MATTER_LENGTH = 64 * 1024;

function readScalar(node: unknown): string | undefined {
  return isScalar(node) && typeof node.value === 'string' ? node.value : undefined;
}

/** Accepts a sequence, or one string separated by commas or else by spaces. */
function readTags(node: unknown): string[] | undefined {
  const text = readScalar(node);
  if (text !== undefined) {
    return text.split(text.includes(',') ? ',' : ' ').map((tag) => tag.trim());
  }
  if (!isSeq(node)) return undefined;
  const tags = node.items.map(readScalar);
  return tags.every((tag) => tag !== undefined) ? tags : undefined;
}

/**
 * Splits the front matter from the text. Properties that no node field can hold stay at the start
 * of the text, and so does a block that is not a YAML mapping.
 */
export function parseFrontMatter(source: string): { frontMatter: FrontMatter; text: string } {
  const frontMatter: FrontMatter = {};
  const block = FRONT_MATTER_BLOCK.exec(source.slice(0, MAX_FRONT_MATTER_LENGTH));
  if (block === null) return { frontMatter, text: source };
  const yamlSource = block[1] ?? '';
  // The failsafe schema reads every scalar as a string, so the title 1.10 stays "1.10".
  const document = parseDocument(yamlSource, { schema: 'failsafe', uniqueKeys: false });
  if (document.errors.length > 0 || !isMap(document.contents)) return { frontMatter, text: source };

  const isOwnFile = document.get('generator') === GENERATOR_NAME;
  const scalarKeys: readonly ScalarKey[] = isOwnFile ? [...COMMON_KEYS, ...OWN_KEYS] : COMMON_KEYS;
  const unreadParts: string[] = [];
  let unreadIndex = 0;
  for (const { key: keyNode, value: valueNode } of document.contents.items) {
    const name = readScalar(keyNode)?.toLowerCase();
    const scalarKey = scalarKeys.find((key) => key === name);
    const scalar = readScalar(valueNode);
    const tags = name === 'tags' || name === 'keywords' ? readTags(valueNode) : undefined;
    if (tags !== undefined) frontMatter.tags = (frontMatter.tags ?? []).concat(tags);
    else if (scalarKey !== undefined && scalar !== undefined) frontMatter[scalarKey] = scalar;
    else continue;
    unreadParts.push(yamlSource.slice(unreadIndex, keyNode.range[0]));
    unreadIndex = (valueNode ?? keyNode).range[1];
  }
  unreadParts.push(yamlSource.slice(unreadIndex));

  const unreadSource = unreadParts
    .map((part) => part.trim())
    .filter(Boolean)
    .join('\n');
  const text = source.slice(block[0].length);
  return { frontMatter, text: unreadSource === '' ? text : `${unreadSource}\n${text}` };
}

/** Values are written as JSON, which is valid YAML and never changes a string's type. */
export function formatFrontMatter(properties: Partial<Record<keyof FrontMatter, unknown>>): string {
  const lines = Object.entries(properties)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}: ${stringifyPrintableJson(value)}\n`);
  return `---\n${lines.join('')}---\n`;
}
