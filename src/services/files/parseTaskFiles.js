import { MAX_TASK_POINT_COUNT } from '../../config/limits';
import { parseCupTasks } from '../../formats/cup/parseCupTasks';
import { parseXctsk } from '../../formats/xctsk/parseXctsk';
import { splitFileName } from '../../utils/fileNames';

export function parseXctskFile({ text, fileName }) {
  const route = { ...parseXctsk(text), name: splitFileName(fileName).baseName };
  return [{ type: 'tasks', routes: [route] }];
}

function describeSkippedTask({ name, missingName }) {
  return missingName === null
    ? { key: 'tasks.import.invalidCount', values: { name, limit: MAX_TASK_POINT_COUNT } }
    : { key: 'tasks.import.missingPoint', values: { name, point: missingName } };
}

/** Returns the `parts` for the tasks of a CUP file, and `notes` on those that cannot be used. */
export function readCupTasks(document, fileName) {
  const { baseName } = splitFileName(fileName);
  const tasks = parseCupTasks(document).map((task, index) => ({
    ...task,
    name: task.name ?? `${baseName} ${index + 1}`,
  }));
  const routes = tasks.filter(({ points }) => points !== null);
  return {
    parts: routes.length > 0 ? [{ type: 'tasks', routes }] : [],
    notes: tasks.filter(({ points }) => points === null).map(describeSkippedTask),
  };
}
