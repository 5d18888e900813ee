import { calculateFlyFrame } from '../../src/domain/layout/flyFrame';
import { serializeWidget } from '../../src/domain/layout/widgetLayout';
import { expect, test } from './support/fixtures';
import { fastForward, storeInventedAirspace } from './support/flightActions';

const METER_TYPES = [
  ...['vario', 'altitude', 'baroAltitude', 'aboveGround', 'elevationGraph', 'speed', 'speedometer'],
  ...['maxSpeed', 'compass', 'scale', 'distance', 'duration', 'clock'],
  ...['target', 'targetDistance', 'targetTime', 'nearestAirspace', 'climbLimit'],
  ...['thermal', 'wind', 'averageClimb', 'thermalGain', 'glide', 'requiredGlide', 'arrivalHeight'],
  ...['flightAltitude', 'dayTop', 'ascent', 'ascentRate', 'sunset', 'battery'],
  ...['leaveAltitude', 'windProfile', 'bestLanding', 'sideView'],
];
const SIZE = { width: 2200, height: 1440 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
// A meter may shorten an airspace's name, or a point's name, which follows its number.
const NAME_PATTERN = /^(TMA |\d+ · )/;
const COLUMN_COUNT = 4;
const CELL_SIZE = { width: 528, height: 132 };

/** A layout with each meter twice: at its minimum size, which a size of 0 yields, and at a phone's width. */
function buildSheetLayout() {
  const { meterArea } = calculateFlyFrame({ size: SIZE, insets: NO_INSETS, isLandscape: true });
  return METER_TYPES.flatMap((type, index) => {
    const x = meterArea.x + (index % COLUMN_COUNT) * CELL_SIZE.width;
    const y = 56 + Math.floor(index / COLUMN_COUNT) * CELL_SIZE.height;
    return [
      { id: `${type}-minimum`, type, rect: { x, y, width: 0, height: 0 } },
      { id: `${type}-full`, type, rect: { x: x + 148, y, width: 366, height: 124 } },
    ].map((widget) => serializeWidget(widget, meterArea));
  });
}

function listClippedTexts(page) {
  return page
    .locator('[role=group] [dir=auto]', { hasNotText: NAME_PATTERN })
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.textContent),
    );
}

test.use({ viewport: SIZE, insets: NO_INSETS });

for (const [units, sunlightMeters] of [
  ['metric', false],
  ['imperial', true],
  ['nautical', false],
]) {
  test(
    `every meter at minimum and full size in ${units} units`,
    { tag: '@fixed-size' },
    async ({ app, page, t, captureScreen }) => {
      const values = { airLandscape: buildSheetLayout() };
      await app.openApp({
        settings: { units, sunlightMeters, fullscreen: true, thermalZoom: false },
        sampleData: ['maps', 'routes'],
        storedItems: { widgetLayouts: JSON.stringify({ version: 1, values }) },
        conditions: { hasMapToken: false },
      });
      await captureScreen(`fly-meters-${units}-no-data`);
      expect.soft(await listClippedTexts(page)).toEqual([]);

      await storeInventedAirspace(app);
      await page.getByRole('button', { name: t('recording.record') }).tap();
      await fastForward(app, 300);
      await captureScreen(`fly-meters-${units}`);
      expect(await listClippedTexts(page)).toEqual([]);
    },
  );
}
