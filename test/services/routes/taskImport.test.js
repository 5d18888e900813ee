import { buildXctsk, buildXctskCode } from '../../../src/formats/xctsk/buildXctsk';
import { CUP_WITH_TASK, GEO_WPT, SAMPLE_TASK } from '../../../dev/sampleData/sampleTasks';
import { createTestServices } from '../../support/createTestServices';
import { closeReport, importPickedFile, listRouteNames } from '../../support/files';

async function importCup(services, content) {
  services.platform.incomingFiles.setPickedFiles([{ name: 'alps.cup', content }]);
  await services.fileImport.pickAndImportFile('route');
  return closeReport(services).map(({ report }) => report);
}

test('stores an .xctsk file as the same task', async () => {
  const services = await createTestServices();

  const { report } = await importPickedFile(
    services,
    null,
    buildXctsk(SAMPLE_TASK),
    'Task 3.xctsk',
  );

  const { routeId } = report.destination.params;
  expect(await services.routeRepository.getRoute(routeId)).toMatchObject(SAMPLE_TASK);
});

test('gives two codes of one day different names', async () => {
  const services = await createTestServices();

  await services.routeImport.importTaskText(buildXctskCode(SAMPLE_TASK));
  await services.routeImport.importTaskText(buildXctskCode(SAMPLE_TASK));

  const [firstName, secondName] = await listRouteNames(services);
  expect(secondName).toBe(`${firstName} (2)`);
});

test('stores nothing of a damaged task', async () => {
  const services = await createTestServices();

  await importPickedFile(services, 'route', buildXctsk(SAMPLE_TASK).slice(0, -30));

  expect(await listRouteNames(services)).toEqual([]);
});

test('imports a .wpt file as bookmarks, even when a route was asked for', async () => {
  const services = await createTestServices();

  await importPickedFile(services, 'route', GEO_WPT, 'Open.wpt');

  expect(await services.bookmarkRepository.listSets()).toMatchObject([
    { name: 'Open', bookmarkCount: 4 },
  ]);
});

test('imports the task of a CUP file', async () => {
  const services = await createTestServices();

  await importCup(services, CUP_WITH_TASK);

  expect(await listRouteNames(services)).toEqual(['Out and back']);
});

test('names a sector of a CUP task in the report', async () => {
  const services = await createTestServices();

  const reports = await importCup(services, CUP_WITH_TASK.replace('2000m,A1=180', '20km,A1=45'));

  expect(reports[1].details).toEqual([
    { key: 'tasks.import.zones.sector', values: { name: 'Rofan', radius: '400\u00A0m' } },
  ]);
});
