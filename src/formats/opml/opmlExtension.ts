import { z } from 'zod';

/** On the root element. It marks a file of this app, whose text is plain and never HTML. */
export const NAMESPACE_ATTRIBUTE = 'xmlns:fernfold';
export const NAMESPACE_URI = 'urn:fernfold:opml:1';

export const FOLDER_ATTRIBUTE = 'fernfold:folder';
export const CHECKLIST_ATTRIBUTE = 'fernfold:checklist';
export const MODIFIED_ATTRIBUTE = 'fernfold:modified';

/** JSON, written only when the standard attributes cannot represent a node's text exactly. */
export const EXACT_TEXT_ATTRIBUTE = 'fernfold:exact';

export const exactTextSchema = z.object({
  title: z.string().optional(),
  body: z.string().optional(),
  keywordNames: z.array(z.string()).optional(),
});

export type ExactText = z.infer<typeof exactTextSchema>;
