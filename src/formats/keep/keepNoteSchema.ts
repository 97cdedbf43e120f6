import { z } from 'zod';

const KEEP_NOTE_KEY = /"(?:userEditedTimestampUsec|isTrashed|textContent|listContent)"\s*:/;

const textSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');
const flagSchema = z.boolean().nullish();
const microsecondsSchema = z.coerce.number().nullish();

export const keepNoteSchema = z
  .object({
    title: textSchema,
    textContent: z.string().nullish(),
    listContent: z.array(z.object({ text: textSchema, isChecked: flagSchema })).nullish(),
    color: textSchema,
    isTrashed: flagSchema,
    isArchived: flagSchema,
    isPinned: flagSchema,
    labels: z.array(z.object({ name: textSchema })).nullish(),
    annotations: z.array(z.object({ title: textSchema, url: textSchema })).nullish(),
    attachments: z.array(z.object({ filePath: z.string() })).nullish(),
    createdTimestampUsec: microsecondsSchema,
    userEditedTimestampUsec: microsecondsSchema,
  })
  // Every field is optional, so without this any object would pass as an empty note.
  .refine(({ userEditedTimestampUsec, isTrashed, textContent, listContent }) =>
    [userEditedTimestampUsec, isTrashed, textContent, listContent].some(
      (value) => value !== undefined,
    ),
  );

export type KeepNote = z.infer<typeof keepNoteSchema>;

export interface KeepFile {
  readonly path: string;
  readonly note: KeepNote;
}

/** Works on a prefix of the JSON too. */
export function isKeepNoteSource(json: string): boolean {
  return KEEP_NOTE_KEY.test(json);
}
