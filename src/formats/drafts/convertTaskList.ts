import { formatListLine } from '../../domain/listLine';
import { forEachInSlices, type TimeSlicer } from '../../domain/timeSlicer';

const TASK_PREFIX = /^([ \t]*)(?:(?:[-*+]|\d{1,9}[.)])[ \t]+)?\[([ xX])\](?:[ \t]|$)/;

/**
 * Makes a checklist of text in which at least half of the lines are tasks. Other text is returned
 * unchanged, because list mode would put a checkbox on each line of its prose.
 */
export async function convertTaskList(
  text: string,
  slicer: TimeSlicer,
): Promise<{ body: string; isList: boolean }> {
  const lines = text.split('\n');
  let taskCount = 0;
  let proseCount = 0;
  await forEachInSlices(lines, slicer, (line, index) => {
    const match = TASK_PREFIX.exec(line);
    if (match === null) {
      if (line.trim() !== '') proseCount += 1;
      return;
    }
    const [prefix, indentation = '', mark] = match;
    const taskText = indentation + line.slice(prefix.length);
    lines[index] = formatListLine({ text: taskText, isChecked: mark !== ' ' });
    taskCount += 1;
  });
  const isList = taskCount > 0 && taskCount >= proseCount;
  return { body: isList ? lines.join('\n') : text, isList };
}
