import { FORMAT_LABELS, IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { buildParsedNotebook } from '../drafts/buildParsedNotebook';
import type { NodeDraft } from '../drafts/NodeDraft';
import { readSourceDate } from '../drafts/readSourceDate';
import { assertNodeCount } from '../importLimits';
import { ImportRejectedError } from '../importTypes';
import { parseJson } from '../io/parseJson';
import { parseXmlFile, type XmlAttributes } from '../io/parseXmlFile';
import type { ImportContext, ParsedNotebook } from '../readerTypes';
import type { WarningLog } from '../WarningLog';
import {
  CHECKLIST_ATTRIBUTE,
  EXACT_TEXT_ATTRIBUTE,
  exactTextSchema,
  FOLDER_ATTRIBUTE,
  MODIFIED_ATTRIBUTE,
  NAMESPACE_ATTRIBUTE,
} from './opmlExtension';
import { stripInlineMarkup } from './stripInlineMarkup';

function readKeywordNames(attributes: XmlAttributes): string[] {
  const categories = attributes.category?.split(',') ?? [];
  const names = categories.map((category) => category.trim().replace(/^\//, ''));
  // Workflowy writes _complete and Dynalist writes complete.
  const isCompleted = (attributes._complete ?? attributes.complete) === 'true';
  return isCompleted ? [...names, FORMAT_LABELS.completedKeyword] : names;
}

function readOutline(
  attributes: XmlAttributes,
  isPlainText: boolean,
  warningLog: WarningLog,
): NodeDraft {
  const readText = (value = ''): string => (isPlainText ? value : stripInlineMarkup(value));
  const title = readText(attributes.text ?? attributes.title);
  const { _note: note, description, url, htmlurl, xmlurl } = attributes;
  const exactText = attributes[EXACT_TEXT_ATTRIBUTE];
  return {
    title,
    body: [readText(note), readText(description), url, htmlurl, xmlurl].filter(Boolean).join('\n'),
    kind: attributes[FOLDER_ATTRIBUTE] === 'true' ? 'folder' : 'note',
    isList: attributes[CHECKLIST_ATTRIBUTE] === 'true',
    keywordNames: readKeywordNames(attributes),
    createdAt: readSourceDate(attributes.created, title, warningLog),
    modifiedAt: readSourceDate(attributes[MODIFIED_ATTRIBUTE], title, warningLog),
    ...(exactText !== undefined && exactTextSchema.safeParse(parseJson(exactText)).data),
  };
}

export async function readOpml(context: ImportContext): Promise<ParsedNotebook> {
  const drafts: NodeDraft[] = [];
  const openDrafts: NodeDraft[] = [];
  let isPlainText = false;

  await parseXmlFile(context, {
    onOpenTag: (name, attributes) => {
      if (name === 'opml') isPlainText = NAMESPACE_ATTRIBUTE in attributes;
      if (name !== 'outline') return;
      const draft = readOutline(attributes, isPlainText, context.warningLog);
      draft.parent = openDrafts.at(-1);
      openDrafts.push(draft);
      drafts.push(draft);
      assertNodeCount(drafts.length);
    },
    onCloseTag: (name) => {
      if (name === 'outline') openDrafts.pop();
    },
    // Recovery would silently change the nesting of all later outlines.
    onSyntaxError: () => {
      throw new ImportRejectedError(IMPORT_REJECTIONS.invalidXml);
    },
  });
  return buildParsedNotebook('opml', drafts, context);
}
