import { parseCupInSteps } from '../../../src/formats/cup/parseCup';
import { parseCupTasks } from '../../../src/formats/cup/parseCupTasks';
import { runSteps } from '../../../src/utils/runSteps';
import { CUP_WITH_TASK } from '../../../dev/sampleData/sampleTasks';

const parseTask = (text) => parseCupTasks(runSteps(parseCupInSteps(text)))[0];

test.each([
  ['a clean file', CUP_WITH_TASK],
  ['a spreadsheet', CUP_WITH_TASK.replaceAll(',', ';').replaceAll('\n', ';;;\r\n')],
  [
    'a task without takeoff and landing',
    CUP_WITH_TASK.replace(/,"Seegrube"(.*)"Gnadenwald"/, ',""$1""'),
  ],
])('reads the points between takeoff and landing from %s', (_, text) => {
  expect(parseTask(text).points).toMatchObject([
    { name: 'Seegrube', radiusM: 1500, role: 'start' },
    { name: 'Rofan', radiusM: 2000 },
    { name: 'Gnadenwald', radiusM: 200 },
  ]);
});

test('reads a finish line as a goal line', () => {
  expect(parseTask(CUP_WITH_TASK)).toMatchObject({ task: { goalType: 'line' }, replacedZones: [] });
});

test.each([
  ['R1=20km,A1=45', 400],
  ['R1=10km,A1=45,R2=500m,A2=180', 500],
])('replaces the sector %s by a cylinder of %d m', (zone, radiusM) => {
  const { replacedZones } = parseTask(CUP_WITH_TASK.replace('R1=2000m,A1=180', zone));

  expect(replacedZones).toEqual([{ name: 'Rofan', shape: 'sector', radiusM }]);
});

test('names a point that the file does not have', () => {
  const task = parseTask(CUP_WITH_TASK.replace(',"Rofan",', ',"Kellerjoch",'));

  expect(task).toEqual({ name: 'Out and back', points: null, missingName: 'Kellerjoch' });
});
