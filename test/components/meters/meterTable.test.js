import { METERS } from '../../../src/components/meters/meterTable';
import { buildDefaultWidgets } from '../../../src/domain/layout/defaultWidgets';
import { listFlyFrames } from '../../support/flyFrames';

test.each([
  ['airPortrait', 'portrait'],
  ['airLandscape', 'landscape'],
  ['surfacePortrait', 'portrait'],
  ['surfaceLandscape', 'landscape'],
])('gives each meter of %s at least its minimum size on every screen', (layoutKey, orientation) => {
  const undersizedWidgets = listFlyFrames(orientation)
    .flatMap((frame) => buildDefaultWidgets(layoutKey, frame))
    .filter(({ type, rect }) => {
      const { minSize } = METERS[type];
      return rect.width < minSize.width || rect.height < minSize.height;
    });

  expect(undersizedWidgets).toEqual([]);
});
