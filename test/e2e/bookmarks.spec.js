import { createBookmarkActions, createPhotoFile } from './support/bookmarkActions';
import { createAppDriver } from './support/createAppDriver';
import { chooseFilesWith, downloadFileWith } from './support/fileActions';
import { expect, test } from './support/fixtures';
import { watchPage } from './support/watchPage';

const PHOTO_FILES = [
  createPhotoFile('launch.png', [200, 60, 40], 2000, 1000),
  createPhotoFile('field.png', [40, 160, 60]),
];
const LANDING_FIELD = { lat: 47.288, lon: 11.392 };

/** A second phone: its own browser context, with its own storage. */
async function openSecondApp({ browser, baseURL, t }) {
  const page = await (await browser.newContext()).newPage();
  const pageWatcher = watchPage(page);
  pageWatcher.allowOrigin(baseURL);
  await page.routeWebSocket(/./, () => {});
  const app = await createAppDriver({ page, pageWatcher, defaultOptions: { language: 'en' } });
  await app.openApp();
  return { app, page, t };
}

/** Resolves with every set and its bookmarks, each photo as its bytes. */
function readSets(app) {
  return app.evaluateInPreview(
    async ({ services: { bookmarkRepository, photoStore }, platform }) => {
      const readPhoto = (name) =>
        platform.fileSystem.getFileBytes(photoStore.getPhotoUri(name)).join();
      const readSet = async ({ id, name: setName }) => ({
        setName,
        bookmarks: (await bookmarkRepository.listBookmarks(id)).map(
          ({ name, description, lat, lon, photoNames }) => ({
            name,
            description,
            lat,
            lon,
            photos: photoNames.map(readPhoto),
          }),
        ),
      });
      return Promise.all((await bookmarkRepository.listSets()).map(readSet));
    },
  );
}

function countFiles(app) {
  return app.evaluateInPreview(({ platform }) => platform.fileSystem.listFileUris().length);
}

function countDrawnBookmarks(app) {
  return app.evaluateInPreview(
    async ({ map }) => (await map?.getSource('bookmarks')?.getData())?.features.length ?? 0,
  );
}

function getTargetName(app) {
  return app.evaluateInPreview(
    ({ services }) => services.live.store.getState().navigation.target?.name ?? null,
  );
}

test(
  'a set with 2 photos arrives unchanged on another device',
  { tag: '@acceptance' },
  async ({ app, page, t, browser, baseURL }) => {
    const setName = 'Кавказ <2026> & 🏔';
    const bookmarkName = 'Юца "южный" </name> 🪂';
    const sender = createBookmarkActions({ app, page, t });
    await app.openApp();
    await sender.openBookmarks();
    await sender.getButton('bookmarks.sets.createFirst').tap();
    await sender.getField('common.name').fill(setName);
    await sender.getButton('common.save').tap();
    await sender.getButton('bookmarks.list.addFirst').tap();
    await sender.getField('common.name').fill(bookmarkName);
    await sender.getField('bookmarks.form.description').fill('Ветер < 6 м/с\n]]> &amp;');
    await sender.getField('routes.coordinates.lat.label').fill('43.9612, 43.0123');
    await chooseFilesWith(sender.getButton('bookmarks.photos.sources.library'), PHOTO_FILES);
    await expect(page.getByText('Photos · 2 of 10')).toBeVisible();
    await sender.getButton('common.save').tap();
    await sender.getButton('common.moreActions').tap();
    await sender.getButton('bookmarks.share.title').tap();
    const sharedFile = await downloadFileWith(sender.getButton('common.share'));

    const secondApp = await openSecondApp({ browser, baseURL, t });
    const receiver = createBookmarkActions(secondApp);
    await receiver.openBookmarks();
    await chooseFilesWith(receiver.getButton('bookmarks.sets.importFirst'), [sharedFile]);
    await receiver.getButton('files.report.show').tap();
    await receiver.getRow(bookmarkName).tap();

    const firstPhoto = receiver.getRow('Photo 1 of 2').locator('img');
    await expect(firstPhoto).toHaveJSProperty('naturalWidth', 1600);
    const receivedSets = await readSets(secondApp.app);
    expect(receivedSets).toMatchObject([
      { setName, bookmarks: [{ name: bookmarkName, lat: 43.9612, lon: 43.0123 }] },
    ]);
    expect(receivedSets).toEqual(await readSets(app));
    await secondApp.page.context().close();
  },
);

test('discarding a form deletes its new photo', async ({ app, page, t }) => {
  const { getButton, openBookmarks } = createBookmarkActions({ app, page, t });
  await app.openApp({ sampleData: ['bookmarks'] });
  const initialFileCount = await countFiles(app);
  await openBookmarks('House thermals', 'New bookmark');
  await getButton('bookmarks.photos.sources.camera').tap();
  await page.getByText('Photos · 1 of 10').waitFor();

  await getButton('common.back').tap();
  await getButton('common.discard').tap();

  await expect.poll(() => countFiles(app)).toBe(initialFileCount);
});

test('an edited bookmark shows its new name and position', async ({ app, page, t }) => {
  const { getButton, getField, openBookmarks } = createBookmarkActions({ app, page, t });
  await app.openApp({ sampleData: ['bookmarks'] });
  await openBookmarks('House thermals', 'Quarry');
  await getButton('common.edit').tap();

  await getField('common.name').fill('Old quarry');
  await getButton('bookmarks.position.pick').tap();
  await page.getByRole('dialog').locator('canvas').waitFor();
  await app.waitForMap();
  await app.touch.tapTarget(await app.getMapPoint({ lat: 47.3555, lon: 11.4955 }));
  await page.getByRole('dialog').filter({ hasText: '47.355' }).waitFor();
  await getButton('bookmarks.position.confirm').tap();
  await getButton('common.save').tap();

  await expect(page.getByRole('heading', { name: 'Old quarry' })).toBeVisible();
  await expect(page.getByText(/47\.355\d+°.N, 11\.495\d+°.E/).last()).toBeVisible();
});

test('a swipe in the photo viewer shows the next photo', async ({ app, page, t }) => {
  await app.openApp({ sampleData: ['bookmarks'] });
  await createBookmarkActions({ app, page, t }).openBookmarks(
    'Karwendel launches',
    'Seegrube',
    'Photo 1 of 3',
  );
  await page.getByRole('img', { name: 'Photo 1 of 3' }).waitFor();

  await app.touch.dragFinger({ x: 320, y: 400 }, { x: 60, y: 400 });

  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeVisible();
});

test('hiding a set takes its bookmarks off the Fly map', async ({ app, page, t }) => {
  const { getButton, openBookmarks } = createBookmarkActions({ app, page, t });
  await app.openApp({ sampleData: ['bookmarks'] });
  await openBookmarks();

  await page.getByRole('switch', { name: 'Karwendel launches' }).tap();
  await getButton('common.back').tap();
  await app.openTab('Fly');

  // The hidden set has four of the nine sample bookmarks.
  await expect.poll(() => countDrawnBookmarks(app)).toBe(5);
});

test.describe('a bookmark tapped on Fly', () => {
  test.beforeEach(async ({ app, page, t }) => {
    await app.openApp({ sampleData: ['bookmarks'], scenario: 'standing' });
    await app.advanceSimulation(3);
    await app.waitForMap();
    await app.touch.tapTarget(await app.getMapPoint(LANDING_FIELD));
    await page.getByRole('button', { name: t('bookmarks.goTo'), exact: true }).tap();
  });

  test('becomes the target after Go to', async ({ app }) => {
    await expect.poll(() => getTargetName(app)).toBe('Club landing field');
  });

  test('offers to cancel its Go to', async ({ app, page, t }) => {
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await app.touch.tapTarget(await app.getMapPoint(LANDING_FIELD));

    await createBookmarkActions({ app, page, t }).getButton('bookmarks.cancelGoTo').tap();

    await expect.poll(() => getTargetName(app)).toBeNull();
  });
});

test('one action on Fly bookmarks the current position', async ({ app, page, t }) => {
  const { getButton, getRow } = createBookmarkActions({ app, page, t });
  await app.openApp();
  await app.advanceSimulation(3);

  await getButton('fly.menu.title').tap();
  await getRow('Bookmark here').tap();

  await expect(page.getByText('Position bookmarked')).toBeVisible();
  await expect.poll(() => countDrawnBookmarks(app)).toBe(1);
});

test.describe('a set of 5,000 bookmarks', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.advanceSimulation(3);
    await app.evaluateInPreview(({ services }) => {
      const bookmarks = Array.from({ length: 5000 }, (_, index) => ({
        name: `Field ${index}`,
        description: '',
        lat: 46.5 + (index % 100) / 50,
        lon: 10 + index / 2000,
        photoNames: [],
      }));
      return services.bookmarkRepository.addToSet({ name: 'All fields', bookmarks });
    });
  });

  test('mounts eight labels on the map', async ({ page }) => {
    await expect(page.getByText(/^Field \d+$/)).toHaveCount(8);
  });

  test('mounts fewer than 50 rows in its list', async ({ app, page, t }) => {
    await createBookmarkActions({ app, page, t }).openBookmarks('All fields');

    await expect(page.getByText('Nearest first · 5,000')).toBeVisible();
    expect(await page.getByRole('button', { name: /^Field \d+/ }).count()).toBeLessThan(50);
  });
});
