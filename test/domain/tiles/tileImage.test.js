import { detectImageFormat } from '../../../src/domain/tiles/tileImage';
import { createMapTile } from '../../fakes/tileImages';

const IMAGES = Object.entries({
  png: createMapTile('tile'),
  jpg: Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex'),
  webp: Buffer.from('RIFF\x10\0\0\0WEBPVP8L\x04\0\0\0data', 'latin1'),
});

test.each(IMAGES)('recognizes a whole %s', (format, bytes) => {
  expect(detectImageFormat(bytes)).toBe(format);
});

test.each(IMAGES)('recognizes a padded %s', (format, bytes) => {
  expect(detectImageFormat(Buffer.concat([bytes, Buffer.alloc(100)]))).toBe(format);
});

test.each(IMAGES)('rejects a %s without its last byte', (_, bytes) => {
  expect(detectImageFormat(bytes.subarray(0, -1))).toBeNull();
});

test.each(['', '<!DOCTYPE html>', '{"error":"quota"}'])('rejects the body %j', (text) => {
  expect(detectImageFormat(new TextEncoder().encode(text))).toBeNull();
});
