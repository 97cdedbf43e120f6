import { appendToGroup } from '../../domain/appendToGroup';
import { compareByCodeUnit } from '../../domain/compareText';
import { FORMAT_LABELS } from '../../strings/formatStrings';
import { HtmlTextConverter, type ElementListener } from '../drafts/HtmlTextConverter';
import { forEachChunk } from '../io/forEachChunk';
import { parseTimestamp } from '../parseTimestamp';
import type { ImportContext } from '../readerTypes';
import { findChildren, findText, type EnexElement } from './EnexElement';

const CHECKED_STYLE = /--en-checked:\s*(true|false)/;
const TASK_GROUP_STYLE = /--en-task-group:\s*true/;
const GROUP_ID_STYLE = /--en-id:\s*([\w-]+)/;
// Evernote keeps editor settings in a hidden element at the start of a note.
const SETTINGS_STYLE = /--en-chs:/;

export interface NoteContent {
  readonly text: string;
  /** The src of each img element. */
  readonly imageUris: readonly string[];
  /** The number of distinct resources that the content refers to. */
  readonly mediaCount: number;
}

/** Evernote stores a due date as an instant, which falls on the intended day only in timeZone. */
function formatDueDate(dueAt: string, timeZone: string): string {
  const options = { day: 'numeric', month: 'short', year: 'numeric', timeZone } as const;
  try {
    return new Date(dueAt).toLocaleDateString('en-GB', options);
  } catch {
    // timeZone is absent or unknown.
    return dueAt;
  }
}

function writeTasks(tasks: EnexElement[], converter: HtmlTextConverter): void {
  tasks.sort((first, second) =>
    compareByCodeUnit(findText(first, 'sortweight'), findText(second, 'sortweight')),
  );
  for (const task of tasks) {
    let text = findText(task, 'title').replace(/\s+/g, ' ');
    const dueAt = parseTimestamp(findText(task, 'duedate'));
    if (dueAt !== null) {
      text += FORMAT_LABELS.formatDueDateSuffix(formatDueDate(dueAt, findText(task, 'timezone')));
    }
    converter.addTaskLine(findText(task, 'taskstatus') === 'completed', text);
  }
}

/**
 * Converts a note's ENML to plain text. Checklists have three encodings: en-todo elements, list
 * items with an --en-checked style, and task elements that stand in the content as a placeholder.
 */
export async function convertNoteContent(
  note: EnexElement,
  { slicer, warningLog }: ImportContext,
): Promise<NoteContent> {
  const tasksByGroupId = new Map<string, EnexElement[]>();
  for (const task of findChildren(note, 'task')) {
    appendToGroup(tasksByGroupId, findText(task, 'taskgroupnotelevelid'), task);
  }
  const imageUris: string[] = [];
  const mediaHashes = new Set<string | undefined>();
  let hasEncryptedText = false;

  const handleElement: ElementListener = (name, { style = '', checked, hash, src }) => {
    const checkedStyle = CHECKED_STYLE.exec(style);
    if (name === 'li' && checkedStyle !== null) converter.addCheckbox(checkedStyle[1] === 'true');
    if (name === 'en-todo') converter.addCheckbox(checked === 'true');
    if (name === 'en-media') mediaHashes.add(hash);
    if (name === 'img' && src !== undefined) imageUris.push(src);
    if (name === 'en-crypt') {
      hasEncryptedText = true;
      return 'skip';
    }
    if (TASK_GROUP_STYLE.test(style)) {
      const groupId = GROUP_ID_STYLE.exec(style)?.[1] ?? '';
      writeTasks(tasksByGroupId.get(groupId) ?? [], converter);
      tasksByGroupId.delete(groupId);
      return 'skip';
    }
    return SETTINGS_STYLE.test(style) ? 'skip' : 'convert';
  };

  const converter = new HtmlTextConverter(handleElement);
  const enml = findText(note, 'content');
  await forEachChunk(enml.length, slicer, (start, end) =>
    converter.writeHtml(enml.slice(start, end)),
  );
  for (const tasks of tasksByGroupId.values()) writeTasks(tasks, converter);
  if (hasEncryptedText) warningLog.addWarning('encryptedText', findText(note, 'title'));
  return { text: converter.finishText(), imageUris, mediaCount: mediaHashes.size };
}
