import {
  buildWaypointElement,
  createJpegBytes,
  createZipBytes,
  wrapGpx,
  wrapKml,
} from '../../fixtures/geoFiles';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { importPickedFile } from '../../support/files';

const PHOTO_BYTES = createJpegBytes([1, 2, 3]);

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const importSet = (content) => importPickedFile(services, 'bookmarks', content, 'Alps.zip');
const listEntryNames = (count) => Array.from({ length: count }, (_, index) => `${index}.jpg`);

/** A set of one waypoint that links to each of `links`, with a photo under each of entryNames. */
function createSetBytes(links, entryNames = links) {
  return createZipBytes({
    'set.gpx': wrapGpx(buildWaypointElement('Launch', links)),
    ...Object.fromEntries(entryNames.map((name) => [name, PHOTO_BYTES])),
  });
}

async function readStoredState({ bookmarkRepository, platform }) {
  return {
    sets: await bookmarkRepository.listSets(),
    fileUris: platform.fileSystem.listFileUris(),
  };
}

/** The newest set as a user sees it, with the bytes of its photos. */
async function readNewestSet({ bookmarkRepository, photoStore, platform }) {
  const [set] = await bookmarkRepository.listSets();
  const readPhoto = (name) => platform.fileSystem.getFileBytes(photoStore.getPhotoUri(name));
  const bookmarks = (await bookmarkRepository.listBookmarks(set.id)).map(
    ({ name, description, lat, lon, altM, photoNames }) => ({
      name,
      description,
      lat,
      lon,
      altM,
      photos: photoNames.map(readPhoto),
    }),
  );
  return { name: set.name, bookmarks };
}

async function shareSet({ bookmarkExport, fileExport, platform }, setId) {
  const writeFile = (uri, reportProgress) =>
    bookmarkExport.writeSetArchive(setId, uri, reportProgress);
  await fileExport.exportFile({
    target: 'share',
    name: 'Set',
    format: { extension: 'zip', writeFile },
  });
  return platform.sharing.listSentItems()[0].bytes;
}

test('a shared set arrives on another device with the same text and photo bytes', async () => {
  const sender = await createTestServices();
  const photos = [PHOTO_BYTES, createJpegBytes(Array(40_000).fill(7))];
  const photoNames = await Promise.all(
    photos.map((bytes) => sender.photoStore.storePhotoBytes(bytes, 'jpg')),
  );
  const fields = {
    name: 'Юца <"старт"> & 🪂',
    description: 'Line 1\n\n<b>2</b>',
    lat: -0.5,
    lon: 179.9,
    altM: 972,
  };
  const name = 'Кавказ / "2026" 🏔';
  const { setId } = await sender.bookmarkRepository.addToSet({
    name,
    bookmarks: [{ ...fields, photoNames }],
  });

  await services.platform.incomingFiles.openFile({
    name: '1042',
    content: await shareSet(sender, setId),
  });

  expect(await readNewestSet(services)).toEqual({ name, bookmarks: [{ ...fields, photos }] });
});

test('does not share a set with more files than an import accepts', async () => {
  const bookmark = { name: 'A', description: '', lat: 1, lon: 2, photoNames: listEntryNames(10) };
  const { setId } = await services.bookmarkRepository.addToSet({
    name: 'A',
    bookmarks: Array(200).fill(bookmark),
  });

  await expect(shareSet(services, setId)).rejects.toMatchObject({ code: 'tooManyEntries' });
});

test('numbers the name of a set that exists', async () => {
  const bytes = await createSetBytes([]);

  await importSet(bytes);
  await importSet(bytes);
  await importSet(bytes);

  expect((await readStoredState(services)).sets.map(({ name }) => name)).toEqual([
    'Alps (3)',
    'Alps (2)',
    'Alps',
  ]);
});

test('imports the photo of a KMZ placemark', async () => {
  const description = '<description>&lt;img src="files/a.jpg"&gt;</description>';
  const kml = wrapKml(
    `<Placemark>${description}<Point><coordinates>11,47</coordinates></Point></Placemark>`,
  );

  await importSet(await createZipBytes({ 'doc.kml': kml, 'files/a.jpg': PHOTO_BYTES }));

  expect((await readNewestSet(services)).bookmarks).toMatchObject([
    { name: 'Waypoint 1', photos: [PHOTO_BYTES] },
  ]);
});

test('takes an elevation of 0 as unknown', async () => {
  await importSet('Field,,CH,4630.750N,00807.500E,0.0m');

  expect((await readNewestSet(services)).bookmarks[0].altM).toBeNull();
});

test('reports a missing photo, but not a link to the web', async () => {
  const { report } = await importSet(
    await createSetBytes(['a.jpg', 'b.jpg', 'https://example.org/c.jpg'], ['a.jpg']),
  );

  expect(report.details).toEqual([{ key: 'bookmarks.import.missingPhotos', values: { count: 1 } }]);
});

test('does not store an entry that is not an image', async () => {
  await importSet(
    await createZipBytes({
      'set.gpx': wrapGpx(buildWaypointElement('A', ['a.jpg'])),
      'a.jpg': 'text',
    }),
  );

  expect((await readNewestSet(services)).bookmarks[0].photos).toEqual([]);
});

test('leaves out an eleventh photo and reports it', async () => {
  const { report } = await importSet(await createSetBytes(listEntryNames(11)));

  expect((await readStoredState(services)).fileUris).toHaveLength(10);
  expect(report.details).toMatchObject([
    { key: 'bookmarks.import.excessPhotos', values: { count: 1 } },
  ]);
});

test.each(['../../Documents/a.jpg', '/Documents/a.jpg', '..\\..\\a.jpg', 'C:\\a.jpg'])(
  'stores the entry %s under a generated name',
  async (entryName) => {
    await importSet(await createSetBytes([entryName]));

    expect((await readStoredState(services)).fileUris).toEqual([
      expect.stringMatching(/Application%20Support\/photos\/[\da-f-]{36}\.jpg$/),
    ]);
  },
);

/** 151 waypoints that each link to the same photo of just over 1 MB. */
function createInflatingSetBytes() {
  const photoBytes = Buffer.concat([PHOTO_BYTES, Buffer.alloc(2 ** 20), PHOTO_BYTES]);
  const gpx = wrapGpx(buildWaypointElement('A', ['a.jpg']).repeat(151));
  return createZipBytes({ 'set.gpx': gpx, 'a.jpg': photoBytes }, 'DEFLATE');
}

test.each([
  [
    'a truncated zip',
    async () => (await createSetBytes(['a.jpg'])).slice(0, -30),
    'invalidArchive',
  ],
  ['a zip without GPX', () => createZipBytes({ 'a.jpg': PHOTO_BYTES }), 'archiveWithoutDocument'],
  ['a zip of 2,001 entries', () => createSetBytes([], listEntryNames(2000)), 'tooManyEntries'],
  ['a zip above 150 MB', () => Buffer.alloc(150 * 2 ** 20 + 1, 'PK\x03\x04'), 'archiveTooLarge'],
  ['a zip that inflates beyond 150 MB', createInflatingSetBytes, 'archiveTooLarge'],
])('refuses %s and leaves no row or file', async (_, createBytes, code) => {
  const { failure } = await importSet(await createBytes());

  expect(failure.key).toBe(`files.errors.${code}`);
  expect(await readStoredState(services)).toEqual({ sets: [], fileUris: [] });
});

test.each([
  ['the second photo', PHOTO_BYTES.length + 1],
  ['the rows', 2 * PHOTO_BYTES.length],
])('leaves no row or file when the disk is full at %s', async (_, freeByteCount) => {
  services.platform.disk.setFreeBytes(freeByteCount);

  const { failure } = await importSet(await createSetBytes(listEntryNames(2)));

  expect(failure.key).toBe('app.storageFull');
  expect(await readStoredState(services)).toEqual({ sets: [], fileUris: [] });
});

test.each([0, 1, 2, 4, 5, 6])(
  'leaves no row or file after a kill at write %i',
  async (writeCount) => {
    const kill = services.platform.disk.killAfterWrites(writeCount);
    importSet(await createSetBytes(listEntryNames(2)));
    await kill;

    expect(await readStoredState(await restartApp(services))).toEqual({ sets: [], fileUris: [] });
  },
);
