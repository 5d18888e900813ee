import { range } from 'd3-array';
import jsQR from 'jsqr';
import { buildQrPathInSteps, buildQrText } from '../../../src/formats/xctsk/qrCode';
import { runSteps } from '../../../src/utils/runSteps';
import { createTask } from '../../support/tasks';

const PIXELS_PER_MODULE = 3;

const createZigzagTask = (pointCount) =>
  createTask(range(pointCount).map((index) => [2000 * index, 9000 * (index % 2), 400]));

/** Draws the rectangles of the path on white, and returns what jsQR reads. */
function decodePath({ path, moduleCount }) {
  const size = moduleCount * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(4 * size * size).fill(255);
  for (const match of path.matchAll(/M(\d+) (\d+)v1h-(\d+)v-1z/g)) {
    const [right, top, width] = match.slice(1).map((text) => Number(text) * PIXELS_PER_MODULE);
    for (const y of range(top, top + PIXELS_PER_MODULE)) {
      pixels.fill(0, 4 * (y * size + right - width), 4 * (y * size + right));
    }
  }
  return jsQR(pixels, size, size).data;
}

test.each([5, 75])('the code of a task of %d points decodes to its text', (pointCount) => {
  const text = buildQrText(createZigzagTask(pointCount));

  expect(decodePath(runSteps(buildQrPathInSteps(text)))).toBe(text);
});

test.each([100, 200])('no code holds %d points', (pointCount) => {
  expect(buildQrText(createZigzagTask(pointCount))).toBeNull();
});
