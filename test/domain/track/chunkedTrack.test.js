import { range } from 'd3-array';
import {
  appendToTrack,
  buildChunkedTrack,
  EMPTY_TRACK,
} from '../../../src/domain/track/chunkedTrack';

const POINTS = range(1000).map((t) => ({ t }));

test('the 301st point starts a new live segment at the last finished point', () => {
  const track = POINTS.slice(0, 301).reduce(appendToTrack, EMPTY_TRACK);

  expect(track.livePoints).toEqual([{ t: 299 }, { t: 300 }]);
});

test('a point inside a live segment keeps the same chunks', () => {
  const track = buildChunkedTrack(POINTS);

  expect(appendToTrack(track, { t: 1000 }).chunks).toBe(track.chunks);
});

test('a stored track is chunked like a live one', () => {
  expect(buildChunkedTrack(POINTS)).toEqual(POINTS.reduce(appendToTrack, EMPTY_TRACK));
});
