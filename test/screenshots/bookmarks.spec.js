import { createBookmarkActions, createPhotoFile } from '../e2e/support/bookmarkActions';
import { chooseFilesWith } from '../e2e/support/fileActions';
import { expect, test } from './support/fixtures';

test('first set and bookmark form', async ({ app, page, t, captureScreen }) => {
  const { getButton, getField, openBookmarks } = createBookmarkActions({ app, page, t });
  const scrollToCenter = (locator) =>
    locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const cameraButton = getButton('bookmarks.photos.sources.camera');
  await app.openApp();
  await openBookmarks();
  await captureScreen('bookmarks-sets-empty');
  await getButton('bookmarks.sets.createFirst').tap();
  await getField('common.name').fill('Stubai');
  await captureScreen('bookmarks-set-name');
  await getButton('common.save').tap();
  await captureScreen('bookmarks-set-empty');

  await getButton('bookmarks.list.addFirst').tap();
  await captureScreen('bookmarks-form-new');
  await scrollToCenter(getButton('bookmarks.position.pick'));
  await captureScreen('bookmarks-form-no-fix');
  await app.advanceSimulation(3);
  await getButton('bookmarks.position.pick').tap();
  await captureScreen('bookmarks-map-pick-empty');
  await app.touch.tapTarget(await app.getMapPoint({ lat: 47.315, lon: 11.39 }));
  await captureScreen('bookmarks-map-pick');
  await getButton('bookmarks.position.confirm').tap();

  await getField('common.name').fill('Elfer');
  await getField('bookmarks.form.description').fill(
    'North launch, 5 minutes above the top station.',
  );
  await cameraButton.tap();
  await expect(getButton('bookmarks.photos.remove', { number: 1 })).toBeVisible();
  await cameraButton.tap();
  await expect(getButton('bookmarks.photos.remove', { number: 2 })).toBeVisible();
  await captureScreen('bookmarks-form-filled');

  await app.evaluateInPreview(({ platform }) => platform.photos.setCameraAccess(false));
  await cameraButton.tap();
  await scrollToCenter(page.getByText(t('bookmarks.photos.cameraDenied')));
  await captureScreen('bookmarks-form-camera-denied');

  const files = Array.from({ length: 9 }, (_, index) =>
    createPhotoFile(`${index}.png`, [60, 90 + index * 10, 140]),
  );
  await chooseFilesWith(getButton('bookmarks.photos.sources.library'), files);
  await scrollToCenter(getButton('bookmarks.photos.remove', { number: 10 }));
  await captureScreen('bookmarks-form-photo-limit');
  await getButton('common.back').tap();
  await captureScreen('bookmarks-form-discard');
});

test('sets and their sharing', async ({ app, page, t, captureScreen }) => {
  const { getButton, getRow, openBookmarks } = createBookmarkActions({ app, page, t });
  await app.openApp({ sampleData: ['bookmarks'] });
  await app.advanceSimulation(3);
  await openBookmarks();
  await page.getByRole('switch', { name: 'House thermals' }).tap();
  await captureScreen('bookmarks-sets');
  await getRow('Karwendel launches').tap();
  await captureScreen('bookmarks-set');
  await page.getByPlaceholder(t('bookmarks.list.search')).fill('lake');
  await captureScreen('bookmarks-set-no-match');
  await page.getByPlaceholder(t('bookmarks.list.search')).fill('');

  await getButton('common.moreActions').tap();
  await captureScreen('bookmarks-set-menu');
  await getButton('common.delete').tap();
  await captureScreen('bookmarks-set-delete');
  await getButton('common.cancel').tap();

  await getButton('common.moreActions').tap();
  await getButton('bookmarks.share.title').tap();
  await captureScreen('files-export');
  await app.evaluateInPreview(({ platform }) => platform.disk.setFull(true));
  await getButton('files.export.save').tap();
  await captureScreen('files-export-failed');
  await app.evaluateInPreview(({ platform }) => platform.disk.setFull(false));
  await getButton('files.export.save').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('files-export-saved');

  await getButton('common.moreActions').tap();
  await getButton('bookmarks.share.title').tap();
  await app.evaluateInPreview(({ services }) => {
    services.messages.dismissMessage();
    services.bookmarkExport.writeSetArchive = (_setId, _uri, reportProgress) =>
      new Promise(() => reportProgress(0.6));
  });
  await getButton('common.share').tap();
  await captureScreen('files-export-progress');
});

test('one bookmark', async ({ app, page, t, captureScreen }) => {
  const { getButton, getRow } = createBookmarkActions({ app, page, t });
  await app.openApp({ sampleData: ['maps', 'bookmarks'], scenario: 'standing' });
  await app.advanceSimulation(3);
  await captureScreen('bookmarks-fly');
  await app.touch.tapTarget(await app.getMapPoint({ lat: 47.306, lon: 11.379 }));
  await captureScreen('bookmarks-fly-sheet');

  await getButton('bookmarks.details').tap();
  await captureScreen('bookmarks-detail');
  await getButton('bookmarks.photos.position', { number: 1, total: 3 }).tap();
  await getButton('bookmarks.photos.next').tap();
  await captureScreen('bookmarks-photo-viewer');
  await getButton('common.close').tap();
  await getButton('bookmarks.delete').tap();
  await captureScreen('bookmarks-detail-delete');
  await getButton('common.cancel').tap();

  await getButton('common.edit').tap();
  await captureScreen('bookmarks-form-edit');
  await getRow('Karwendel launches').tap();
  await captureScreen('bookmarks-form-set');
});
