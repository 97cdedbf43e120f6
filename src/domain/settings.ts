import { z } from 'zod';
import { CHILD_SORTS, DEFAULT_BG_COLOR, DEFAULT_TEXT_COLOR, HEX_COLOR_PATTERN } from './treeNode';

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export const SHARE_SEPARATORS = ['blankLine', 'dashes'] as const;
export const FONT_SIZES = [14, 16, 18, 20, 24] as const;
export const DEFAULT_FONT_SIZE = 16;
export const MAX_BACKUPS_KEPT = 20;

const hexColorSchema = z.string().regex(HEX_COLOR_PATTERN);

const shareOptionsSchema = z.object({
  includeSubnotes: z.boolean().default(true),
  includeTitles: z.boolean().default(true),
  indentByDepth: z.boolean().default(true),
  includeCheckmarks: z.boolean().default(true),
  separator: z.enum(SHARE_SEPARATORS).default('blankLine'),
});

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).default('system'),
  fontSize: z.int().positive().default(DEFAULT_FONT_SIZE),
  defaultTextColor: hexColorSchema.default(DEFAULT_TEXT_COLOR),
  defaultBgColor: hexColorSchema.default(DEFAULT_BG_COLOR),
  // The root has no node that could hold its childSort.
  rootChildSort: z.enum(CHILD_SORTS).default('manual'),
  // Only detects a credential that the system lost. A stored credential locks the app regardless.
  passwordEnabled: z.boolean().default(false),
  biometricUnlockEnabled: z.boolean().default(false),
  lockTimeoutSec: z.int().nonnegative().default(60),
  backupEveryHours: z.int().positive().default(24),
  backupsKept: z.int().min(1).max(MAX_BACKUPS_KEPT).default(5),
  shareOptions: shareOptionsSchema.prefault({}),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ShareOptions = Settings['shareOptions'];
export type ThemePreference = Settings['theme'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
