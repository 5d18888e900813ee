import { createTestServices } from '../../support/createTestServices';

const ALPS_BBOX = [10, 46, 12, 48];

async function listNamesInView(bookmarks, bbox, maxCount = 500) {
  const { bookmarkRepository } = await createTestServices();
  await bookmarkRepository.addToSet({
    name: 'Sites',
    bookmarks: bookmarks.map((bookmark) => ({ ...bookmark, description: '', photoNames: [] })),
  });
  return (await bookmarkRepository.listBookmarksInView(bbox, maxCount)).map(({ name }) => name);
}

function createCluster(count) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Cluster ${index}`,
    lat: 47 + index / 1e6,
    lon: 11,
  }));
}

test('omits a bookmark outside the view', async () => {
  const bookmarks = [
    { name: 'Inside', lat: 47, lon: 11 },
    { name: 'Outside', lat: 47, lon: 13 },
  ];

  expect(await listNamesInView(bookmarks, ALPS_BBOX)).toEqual(['Inside']);
});

test('finds a bookmark across the antimeridian', async () => {
  const bookmarks = [{ name: 'Taveuni', lat: -16.8, lon: -179.9 }];

  expect(await listNamesInView(bookmarks, [179, -17, 181, -16])).toEqual(['Taveuni']);
});

test('limits a crowded view to maxCount', async () => {
  expect(await listNamesInView(createCluster(600), ALPS_BBOX)).toHaveLength(500);
});

test('keeps an isolated bookmark when it thins a cluster', async () => {
  const bookmarks = [...createCluster(600), { name: 'Isolated', lat: 47.9, lon: 11.9 }];

  expect(await listNamesInView(bookmarks, ALPS_BBOX)).toContain('Isolated');
});
