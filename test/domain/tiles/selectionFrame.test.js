import {
  convertFrameToBbox,
  moveFrame,
  resizeFrame,
} from '../../../src/domain/tiles/selectionFrame';

const MAP_SIZE = { width: 512, height: 512 };
const LIMITS = { left: 0, top: 0, right: 400, bottom: 400 };
const FRAME = { left: 128, top: 128, right: 384, bottom: 256 };

test('converts a frame on the whole world to degrees', () => {
  const bbox = convertFrameToBbox(FRAME, { centerCoordinate: [0, 0], zoomLevel: 0 }, MAP_SIZE);

  expect(bbox).toEqual([-90, 0, 90, expect.closeTo(66.5133, 4)]);
});

test('continues a frame across 180° to the east', () => {
  const [west, , east] = convertFrameToBbox(
    FRAME,
    { centerCoordinate: [-180, 0], zoomLevel: 2 },
    MAP_SIZE,
  );

  expect([west, east]).toEqual([157.5, 202.5]);
});

test('moves only the edges of the dragged corner', () => {
  expect(resizeFrame(FRAME, ['left', 'top'], { x: -10, y: 20 }, LIMITS)).toEqual({
    ...FRAME,
    left: 118,
    top: 148,
  });
});

test('stops a corner before the opposite edge and at the limits', () => {
  expect(resizeFrame(FRAME, ['right', 'bottom'], { x: -999, y: 999 }, LIMITS)).toEqual({
    ...FRAME,
    right: 184,
    bottom: 400,
  });
});

test('keeps the size of a frame that is moved against the limits', () => {
  expect(moveFrame(FRAME, { x: 999, y: -999 }, LIMITS)).toEqual({
    left: 144,
    top: 0,
    right: 400,
    bottom: 128,
  });
});
