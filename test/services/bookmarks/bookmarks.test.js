import { createTestServices, restartApp } from '../../support/createTestServices';
import { createFix } from '../../support/fixes';

let services;
let platform;
let setId;

beforeEach(async () => {
  services = await createTestServices();
  platform = services.platform;
  ({ setId } = await services.bookmarkRepository.addToSet({ name: 'Launches' }));
});

function pickPhotos(
  contents,
  { draft = services.photoStore.createPhotoDraft(), maxCount = 10 } = {},
) {
  platform.photos.setNextPhotos(contents);
  return draft.addPhotos('library', maxCount);
}

function saveBookmark(fields) {
  const defaults = {
    setId,
    name: 'Seegrube',
    description: '',
    lat: 47.3,
    lon: 11.4,
    photoNames: [],
  };
  return services.bookmarks.saveBookmark({ ...defaults, ...fields });
}

/** The text of every file of the app, temporary ones included. */
function listFileContents() {
  const { listFileUris, getFileBytes } = platform.fileSystem;
  return listFileUris()
    .map((uri) => new TextDecoder().decode(getFileBytes(uri)))
    .sort();
}

describe('sets', () => {
  test('lists a set with its count and its first photo as the cover', async () => {
    const { photoNames } = await pickPhotos(['a', 'b']);
    await saveBookmark();
    await saveBookmark({ photoNames });

    expect(await services.bookmarkRepository.listSets()).toMatchObject([
      { name: 'Launches', bookmarkCount: 2, coverPhotoName: photoNames[0] },
    ]);
  });

  test('takes a hidden set off the map', async () => {
    await saveBookmark();

    await services.bookmarkRepository.setSetVisibility(setId, false);

    expect(
      await services.bookmarkRepository.listBookmarksInView([-180, -90, 180, 90], 500),
    ).toEqual([]);
  });

  test.each([
    ['Fields', 'Fields (2)'],
    ['Launches', 'Launches'],
  ])('renaming to %s gives %s', async (name, expected) => {
    await services.bookmarkRepository.addToSet({ name: 'Fields' });

    await services.bookmarkRepository.renameSet(setId, name);

    expect((await services.bookmarkRepository.getSet(setId)).name).toBe(expected);
  });
});

test.each([
  ['keeps', 47.3, 900],
  ['forgets', 47.31, null],
])('%s the imported elevation when saved at latitude %d', async (_, lat, expected) => {
  const bookmarks = [
    { name: 'A', description: '', lat: 47.3, lon: 11.4, altM: 900, photoNames: [] },
  ];
  const { bookmarkIds } = await services.bookmarkRepository.addToSet({ name: 'Fields', bookmarks });

  await saveBookmark({ bookmarkId: bookmarkIds[0], lat });

  expect((await services.bookmarkRepository.getBookmark(bookmarkIds[0])).altM).toBe(expected);
});

describe('Go to', () => {
  let bookmarkId;

  beforeEach(async () => {
    bookmarkId = await saveBookmark();
    await services.goTo.setDestination({
      ...(await services.bookmarkRepository.getBookmark(bookmarkId)),
      bookmarkId,
    });
  });

  test('follows its bookmark to a new position', async () => {
    await saveBookmark({ bookmarkId, lat: 47.5 });

    expect(services.goTo.store.getState().destination.lat).toBe(47.5);
  });

  test('stays when another bookmark at the same position is deleted', async () => {
    await services.bookmarks.deleteBookmark(await saveBookmark());

    expect(services.goTo.store.getState().destination.bookmarkId).toBe(bookmarkId);
  });

  test('ends when its bookmark is deleted', async () => {
    await services.bookmarks.deleteBookmark(bookmarkId);

    expect(services.goTo.store.getState().destination).toBeNull();
  });
});

describe('bookmarking the current position', () => {
  test('stores the fix without its altitude', async () => {
    await platform.location.emitFix(createFix({ gpsAltM: 2500 }));

    const bookmarkId = await services.bookmarks.bookmarkCurrentPosition();

    expect(await services.bookmarkRepository.getBookmark(bookmarkId)).toMatchObject({
      setName: 'My places',
      lat: 47.305,
      lon: 11.377,
      altM: null,
    });
  });

  test('reuses its set and shows it again', async () => {
    await platform.location.emitFix(createFix());
    await services.bookmarks.bookmarkCurrentPosition();
    const [{ id }] = await services.bookmarkRepository.listSets();
    await services.bookmarkRepository.setSetVisibility(id, false);

    await services.bookmarks.bookmarkCurrentPosition();

    expect(await services.bookmarkRepository.getSet(id)).toMatchObject({
      bookmarkCount: 2,
      isVisible: true,
    });
  });

  test('does not use a stale fix', async () => {
    await platform.location.emitFix(createFix());
    platform.clock.advanceTime(10_000);

    expect(await services.bookmarks.bookmarkCurrentPosition()).toBeNull();
  });
});

describe('photos', () => {
  test('stores only the downscaled copy', async () => {
    platform.photos.setPhotoConverter(async (_, { maxSidePixels }) =>
      new TextEncoder().encode(`${maxSidePixels} px`),
    );

    await pickPhotos(['original']);

    expect(listFileContents()).toEqual(['1600 px']);
  });

  test('reports a denied camera', async () => {
    platform.photos.setCameraAccess(false);

    const result = await services.photoStore.createPhotoDraft().addPhotos('camera', 10);

    expect(result).toEqual({ photoNames: [], problem: 'cameraDenied' });
  });

  test('leaves out the picked photos beyond the limit and says so', async () => {
    const { problem } = await pickPhotos(['a', 'b'], { maxCount: 1 });

    expect([problem, listFileContents()]).toEqual(['limitExceeded', ['a']]);
  });

  test('refuses to save an eleventh photo', async () => {
    await expect(saveBookmark({ photoNames: Array(11).fill('a.jpg') })).rejects.toThrow(RangeError);
  });
});

describe('leaves no orphaned file', () => {
  test('when the form is cancelled while a photo is being added', async () => {
    const draft = services.photoStore.createPhotoDraft();
    pickPhotos(['a'], { draft });

    await draft.releasePhotos();

    expect(listFileContents()).toEqual([]);
  });

  test('when the form is saved with one of two added photos', async () => {
    const draft = services.photoStore.createPhotoDraft();
    const { photoNames } = await pickPhotos(['a', 'b'], { draft });

    await saveBookmark({ photoNames: [photoNames[1]] });
    await draft.releasePhotos();

    expect(listFileContents()).toEqual(['b']);
  });

  test('when a saved photo is removed', async () => {
    const { photoNames } = await pickPhotos(['a', 'b']);
    const bookmarkId = await saveBookmark({ photoNames });

    await saveBookmark({ bookmarkId, photoNames: [photoNames[0]] });

    expect(listFileContents()).toEqual(['a']);
  });

  test('when a bookmark is deleted', async () => {
    await saveBookmark(await pickPhotos(['a']));
    const bookmarkId = await saveBookmark(await pickPhotos(['b']));

    await services.bookmarks.deleteBookmark(bookmarkId);

    expect(listFileContents()).toEqual(['a']);
  });

  test('when a set is deleted', async () => {
    await saveBookmark(await pickPhotos(['a']));

    await services.bookmarks.deleteSet(setId);

    expect(listFileContents()).toEqual([]);
  });

  test('when the disk fills up at the second photo', async () => {
    platform.disk.setFreeBytes(8);

    await expect(pickPhotos(['first', 'second'])).rejects.toThrow('ENOSPC');

    expect(listFileContents()).toEqual([]);
  });

  test.each([0, 1, 2, 3, 4])('after a kill at write %i of a new bookmark', async (writeCount) => {
    await saveBookmark(await pickPhotos(['saved']));
    const kill = platform.disk.killAfterWrites(writeCount);
    pickPhotos(['unsaved']).then(saveBookmark);
    await kill;

    await restartApp(services);

    expect(listFileContents()).toEqual(['saved']);
  });

  test('after a kill between deleting the rows and the files', async () => {
    await saveBookmark(await pickPhotos(['a']));
    await services.bookmarkRepository.deleteSet(setId);

    await restartApp(services);

    expect(listFileContents()).toEqual([]);
  });
});
