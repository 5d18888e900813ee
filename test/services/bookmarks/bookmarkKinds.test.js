import { createBookmarkSearch } from '../../../src/domain/bookmarks/bookmarkList';
import { joinUri } from '../../../src/utils/joinUri';
import { createTestServices } from '../../support/createTestServices';
import { importPickedFile } from '../../support/files';

const CUP_TEXT = [
  'name,code,country,lat,lon,elev,style',
  'Seegrube,D01,AT,4718.300N,01122.620E,1900m,20',
  'Meadow,007,AT,4717.000N,01124.000E,600m,21',
  'Airfield,,AT,4715.600N,01120.600E,580m,5',
  'Summit,B<1>,AT,4720.000N,01123.000E,2300m,7',
].join('\n');

let services;

beforeEach(async () => {
  services = await createTestServices();
  await importPickedFile(services, 'bookmarks', CUP_TEXT, 'Innsbruck.cup');
});

async function readNewestSet() {
  const [{ id }] = await services.bookmarkRepository.listSets();
  return { id, bookmarks: await services.bookmarkRepository.listBookmarks(id) };
}

async function listKinds() {
  return (await readNewestSet()).bookmarks.map(({ kind }) => kind);
}

test('the style of a CUP waypoint sets its kind', async () => {
  expect(await listKinds()).toEqual(['launch', 'landing', 'landing', 'other']);
});

test('kinds and codes survive sharing', async () => {
  const { fileSystem } = services.platform;
  const fileUri = joinUri(fileSystem.cacheDirectoryUri, 'set.zip');
  await services.bookmarkExport.writeSetArchive((await readNewestSet()).id, fileUri, () => {});
  const bytes = await fileSystem.readBytes(fileUri);
  services = await createTestServices();

  await importPickedFile(services, 'bookmarks', bytes, 'set.zip');

  expect((await readNewestSet()).bookmarks).toMatchObject([
    { kind: 'launch', code: 'D01' },
    { kind: 'landing', code: '007' },
    { kind: 'landing', code: null },
    { kind: 'other', code: 'B<1>' },
  ]);
});

test('search finds a bookmark by its code', async () => {
  const searchBookmarks = createBookmarkSearch((await readNewestSet()).bookmarks);

  expect(searchBookmarks('d01')).toMatchObject([{ name: 'Seegrube' }]);
});

test('a set can be given one kind', async () => {
  await services.bookmarks.setKindOfSet((await readNewestSet()).id, 'thermal');

  expect(await listKinds()).toEqual(['thermal', 'thermal', 'thermal', 'thermal']);
});

test('undoing that restores each kind', async () => {
  const restoreKinds = await services.bookmarks.setKindOfSet((await readNewestSet()).id, 'thermal');

  await restoreKinds();

  expect(await listKinds()).toEqual(['launch', 'landing', 'landing', 'other']);
});
