import { MAX_ENCODED_IMAGE_LENGTH } from '../importLimits';
import { parseXmlFile } from '../io/parseXmlFile';
import type { ImportContext } from '../readerTypes';
import type { EnexElement } from './EnexElement';

export interface EnexVisitor {
  /** Called for each resource of a note before that note, so that one is in memory at a time. */
  readonly visitResource: (resource: EnexElement, note: EnexElement) => Promise<void>;
  /** `note` has no resource elements among its children. */
  readonly visitNote: (note: EnexElement) => Promise<void>;
}

const NOTE_DEPTH = 1;

/** Streams the file and builds the element tree of one note at a time. */
export async function forEachEnexNote(context: ImportContext, visitor: EnexVisitor): Promise<void> {
  const openElements: EnexElement[] = [];
  const pendingVisits: (() => Promise<void>)[] = [];

  await parseXmlFile(context, {
    onOpenTag: (name) => {
      openElements.push({ name, text: '', children: [], hasSyntaxError: false });
    },
    onText: (text) => {
      const element = openElements.at(-1);
      // Text past the limit is not accumulated; its reader rejects the element by its length.
      if (element && element.text.length <= MAX_ENCODED_IMAGE_LENGTH) element.text += text;
    },
    onCloseTag: (name) => {
      const element = openElements.pop();
      const parent = openElements.at(-1);
      if (element === undefined || parent === undefined) return;
      if (name === 'note') {
        pendingVisits.push(() => visitor.visitNote(element));
      } else if (name === 'resource') {
        pendingVisits.push(() => visitor.visitResource(element, parent));
      } else {
        parent.children.push(element);
      }
    },
    onSyntaxError: () => {
      const note = openElements[NOTE_DEPTH];
      if (note !== undefined) note.hasSyntaxError = true;
    },
    onChunkEnd: async () => {
      for (const runVisit of pendingVisits.splice(0)) {
        await runVisit();
        if (context.slicer.isSliceOver()) await context.slicer.yieldToUi();
      }
    },
  });
}
