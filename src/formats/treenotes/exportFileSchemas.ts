import { colord } from 'colord';
import { z } from 'zod';
import {
  CHILD_SORTS,
  DEFAULT_BG_COLOR,
  DEFAULT_TEXT_COLOR,
  HEX_COLOR_PATTERN,
  LIST_SORTS,
  NODE_KINDS,
} from '../../domain/treeNode';
import { parseTimestamp } from '../parseTimestamp';

export const EXPORT_FORMAT = 'treenotes';
export const EXPORT_VERSION = 1;
export const RECORD_SECTIONS = ['nodes', 'keywords', 'nodeKeywords'] as const;

const MAX_ID_LENGTH = 128;

function parseColor(text: string): string | null {
  if (HEX_COLOR_PATTERN.test(text)) return text.toUpperCase();
  const color = colord(text);
  return color.isValid() ? color.alpha(1).toHex().toUpperCase() : null;
}

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const colorSchema = z.string().transform(parseColor).pipe(z.string());
export const timestampSchema = z.string().transform(parseTimestamp).pipe(z.string());

export const nodeSchema = z.object({
  id: idSchema,
  parentId: idSchema.nullable().default(null),
  kind: z.enum(NODE_KINDS),
  title: z.string(),
  body: z.string(),
  position: z.number(),
  textColor: colorSchema.default(DEFAULT_TEXT_COLOR),
  bgColor: colorSchema.default(DEFAULT_BG_COLOR),
  iconId: idSchema.nullable().default(null),
  iconColor: colorSchema.nullable().default(null),
  imagePath: z.string().nullable().default(null),
  isList: z.boolean().default(false),
  listSort: z.enum(LIST_SORTS).default('manual'),
  showModified: z.boolean().default(true),
  createdAt: timestampSchema,
  modifiedAt: timestampSchema,
  childSort: z.enum(CHILD_SORTS).optional(),
});

export const keywordSchema = z.object({ id: idSchema, name: z.string() });
export const nodeKeywordSchema = z.object({ nodeId: z.string(), keywordId: z.string() });
