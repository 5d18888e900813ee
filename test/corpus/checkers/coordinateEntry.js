import assert from 'node:assert/strict';
import { parseLatitude, parseLongitude } from '../../../src/formats/coordinates/parseCoordinate';
import { assertCoordinate } from '../assertions';

export function acceptsEntry({ file }) {
  return file.includes('/coordinate-entry-');
}

export function checkEntry({ text, expected }) {
  const entries = JSON.parse(text);
  assert.equal(entries.length, expected.coordinates.length);
  entries.forEach(({ lat, lon }, index) => {
    const position = { lat: parseLatitude(lat), lon: parseLongitude(lon) };
    assertCoordinate(`entry ${index}`, position, expected.coordinates[index]);
  });
}
