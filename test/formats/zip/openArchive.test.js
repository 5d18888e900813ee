import { assertTextSize } from '../../../src/formats/sizeLimits';
import { createLinkResolver } from '../../../src/formats/zip/createLinkResolver';
import { openArchive } from '../../../src/formats/zip/openArchive';
import { createZipBytes, ROUTE_GPX } from '../../fixtures/geoFiles';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

test('stops inflating a text at 16 MB although its header declares 10 bytes', async () => {
  const bytes = Buffer.from(
    await createZipBytes({ 'doc.kml': new Uint8Array(17 * 2 ** 20) }, 'DEFLATE'),
  );
  bytes.writeUInt32LE(10, bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);
  const archive = await openArchive(bytes);

  await expect(archive.readBytes('doc.kml', assertTextSize)).rejects.toMatchObject({
    code: 'textTooLarge',
  });
});

test('refuses an entry in which one digit has changed', async () => {
  const bytes = Buffer.from(await createZipBytes({ 'route.gpx': ROUTE_GPX }));
  bytes.write('48.46', bytes.indexOf('47.46'));
  const archive = await openArchive(bytes);

  await expect(archive.readBytes('route.gpx')).rejects.toMatchObject({ code: 'invalidArchive' });
});

test('reads an entry that is followed by a nested archive', async () => {
  const nestedBytes = await createZipBytes({ 'notes.txt': 'Notes' });
  const bytes = await createZipBytes({ 'route.gpx': ROUTE_GPX, 'nested.zip': nestedBytes });
  const archive = await openArchive(bytes);

  expect(new TextDecoder().decode(await archive.readBytes('route.gpx'))).toBe(ROUTE_GPX);
});

test('omits the resource files that macOS adds', async () => {
  const archive = await openArchive(await createZipBytes({ 'a.gpx': '', '__MACOSX/._a.gpx': '' }));

  expect(archive.entryNames).toEqual(['a.gpx']);
});

test.each([
  ['photos/a.jpg', ['Set/photos/a.jpg'], 'Set/photos/a.jpg'],
  ['.\\Photos\\A.JPG', ['photos/a.jpg'], 'photos/a.jpg'],
  ['my%20field.jpg', ['my field.jpg'], 'my field.jpg'],
  ['100%.jpg', ['other.jpg'], null],
  ['a.jpg', ['north/a.jpg', 'south/a.jpg'], null],
])('resolves the link %s among %j to %s', (link, entryNames, expected) => {
  expect(createLinkResolver(entryNames)(link)).toBe(expected);
});
