import { openFromOtherApp } from '../e2e/support/fileActions';
import { buildRouteElement, buildTrackElement, ROUTE_GPX, wrapGpx } from '../fixtures/geoFiles';
import { test } from './support/fixtures';

const TASKS_GPX = wrapGpx(
  buildRouteElement('Karwendel loop') +
    buildRouteElement('Achensee and back', 47.7) +
    buildRouteElement('Inn valley', 47.3),
);

test('import dialogs', async ({ app, page, t, captureScreen }) => {
  const tapButton = (key) =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t(key) })
      .tap();
  await app.openApp();
  await app.openTab('Routes');

  await openFromOtherApp(app, { name: 'Club tasks 2026.gpx', content: TASKS_GPX });
  await captureScreen('files-import-items');
  await page.getByRole('button', { name: 'Karwendel loop' }).tap();
  await captureScreen('files-import-report');
  await tapButton('common.done');

  const damagedTrack = buildTrackElement(400)
    .replace('lat="47"', 'lat=""')
    .replace('Zigzag', 'K\uFFFDssen');
  await openFromOtherApp(app, { name: '2026-05-20 track.gpx', content: wrapGpx(damagedTrack) });
  await captureScreen('files-import-kind');
  await tapButton('files.choice.kinds.route.subtitle');
  await captureScreen('files-import-notes');
  await tapButton('common.done');

  await openFromOtherApp(app, { name: 'Briefing.pdf', content: '%PDF-1.7' });
  await captureScreen('files-import-failed');
  await tapButton('common.ok');

  await app.evaluateInPreview(({ platform, services }, content) => {
    platform.incomingFiles.setPickedFiles([
      { name: 'loop.gpx', content },
      { name: 'task-3.gpx', content: content.slice(0, 80) },
      { name: 'Fields.cup', content: 'Fiesch,,CH,4630.750N,00807.500E\nUlrichen,,CH,46N,8E' },
    ]);
    return services.fileImport.pickAndImportFile('route');
  }, ROUTE_GPX);
  await captureScreen('files-import-batch');

  await app.evaluateInPreview(({ services }) =>
    services.importDialogs.showProgress({
      fileName: 'Karwendel.mbtiles',
      fileNumber: 2,
      fileCount: 5,
      fraction: 0.6,
    }),
  );
  await captureScreen('files-import-progress');
});

test('the shared directory on Android', async ({ app, page, t, captureScreen }) => {
  const settingsRow = page.getByRole('button', { name: t('settings.title') });
  const directoryRow = page.getByRole('button', { name: t('files.sharedDirectory.title') });
  await app.openApp();
  await app.evaluateInPreview(({ platform }) =>
    platform.sharedStorage.emulateAndroid({ name: 'Flying', uri: 'content://storage/Flying/' }),
  );
  await app.openTab('More');
  await settingsRow.tap();
  await directoryRow.scrollIntoViewIfNeeded();
  await captureScreen('files-directory-not-chosen');
  await directoryRow.tap();
  await captureScreen('files-directory-chosen');

  await page.getByRole('button', { name: t('common.back'), exact: true }).tap();
  await app.evaluateInPreview(({ platform }) => platform.sharedStorage.revokeAccess());
  await settingsRow.tap();
  await directoryRow.scrollIntoViewIfNeeded();
  await captureScreen('files-directory-unavailable');
});

test('a question about a shared file, and damaged files', async ({
  app,
  page,
  t,
  captureScreen,
}) => {
  await app.openApp();
  await app.openTab('Routes');

  await app.evaluateInPreview(
    ({ platform: { fileSystem }, services }, content) => {
      fileSystem.putFile(`${fileSystem.documentDirectoryUri}track.gpx`, content);
      services.fileImport.scanSharedDirectory();
    },
    wrapGpx(buildTrackElement(5)),
  );
  await captureScreen('files-import-shared-question');
  await page.getByRole('button', { name: t('files.choice.skip') }).tap();

  await app.evaluateInPreview(({ platform, services }, content) => {
    platform.incomingFiles.setPickedFiles([
      { name: 'task-3.gpx', content: content.replace('</rte>', '</trk>') },
      { name: 'Zones.kml', content: '<kml><Placemark><Polygon/></Placemark></kml>' },
      { name: 'Fields.cup', content: 'Kössen,,AT,4738.850N,01225.700E,1.460m' },
    ]);
    return services.fileImport.pickAndImportFile('route');
  }, ROUTE_GPX);
  await captureScreen('files-import-damaged');
});
