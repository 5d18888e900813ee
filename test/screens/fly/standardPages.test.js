import { METERS } from '../../../src/components/meters/meterTable';
import { STANDARD_PAGES } from '../../../src/config/standardPages';
import { calculateFlyFrame } from '../../../src/domain/layout/flyFrame';
import { calculateOverlapArea, getBottom, getRight } from '../../../src/domain/layout/rects';
import { arrangeLayout } from '../../../src/domain/layout/resolveLayout';
import { buildStandardWidgets } from '../../../src/domain/layout/standardWidgets';
import { findFreeRect } from '../../../src/domain/layout/widgetPlacement';
import { listFlyFrames } from '../../support/flyFrames';

const TOLERANCE = 0.01;

function layOutPage(pageKind, frame) {
  const { widgets, controlRects } = arrangeLayout(
    buildStandardWidgets(pageKind, frame, METERS),
    frame,
  );
  // This button appears only in the larger map that a folded side view leaves.
  const { sideViewButton, ...controls } = controlRects;
  const meters = Object.fromEntries(widgets.map(({ type, rect }) => [type, rect]));
  return { frame, widgets, meters, controls };
}

function listOverlaps(rectsByName) {
  const namedRects = Object.entries(rectsByName);
  return namedRects.flatMap(([firstName, firstRect], index) =>
    namedRects
      .slice(index + 1)
      .filter(([, rect]) => calculateOverlapArea(firstRect, rect) > TOLERANCE)
      .map(([name]) => `${firstName} overlaps ${name}`),
  );
}

describe.each(
  Object.keys(STANDARD_PAGES).flatMap((kind) => [
    [kind, 'portrait'],
    [kind, 'landscape'],
  ]),
)('the %s page in %s, on every screen size,', (pageKind, orientation) => {
  /** Returns what findProblems reports for each frame, prefixed with the frame's size. */
  function collectProblems(findProblems, frames = listFlyFrames(orientation)) {
    return frames.flatMap((frame) =>
      findProblems(layOutPage(pageKind, frame)).map(
        (problem) => `${frame.size.width}x${frame.size.height}: ${problem}`,
      ),
    );
  }

  test('keeps meters, buttons, chips, banners, credits and the position apart', () => {
    expect(
      collectProblems(({ meters, controls }) => listOverlaps({ ...meters, ...controls })),
    ).toEqual([]);
  });

  test('gives each meter its minimum size', () => {
    const isUndersized = ({ type, rect }) =>
      rect.width < METERS[type].minSize.width - TOLERANCE ||
      rect.height < METERS[type].minSize.height - TOLERANCE;

    expect(
      collectProblems(({ widgets }) => widgets.filter(isUndersized).map(({ type }) => type)),
    ).toEqual([]);
  });

  test('has room for a banner with a 52 pt button', () => {
    const problems = collectProblems(({ controls: { banners } }) =>
      banners.width >= 240 && banners.height >= 68 ? [] : [JSON.stringify(banners)],
    );

    expect(problems).toEqual([]);
  });

  test('has room for five buttons in the bar', () => {
    const problems = collectProblems(({ frame: { gap }, controls: { buttonBar } }) =>
      buttonBar.width >= 5 * 52 + 4 * gap ? [] : [JSON.stringify(buttonBar)],
    );

    expect(problems).toEqual([]);
  });

  test('stays inside the safe area', () => {
    const problems = collectProblems(({ frame, meters, controls }) =>
      Object.entries({ ...meters, ...controls })
        .filter(
          ([, rect]) =>
            rect.width * rect.height - calculateOverlapArea(rect, frame.safeArea) > TOLERANCE,
        )
        .map(([name]) => name),
    );

    expect(problems).toEqual([]);
  });

  test('hides nothing with an added meter', () => {
    // The search is slow, so this takes every seventh frame.
    const frames = listFlyFrames(orientation).filter((_, index) => index % 7 === 0);
    const problems = collectProblems(({ frame, widgets }) => {
      const rect = findFreeRect(METERS.clock.minSize, widgets, frame);
      if (rect === null) {
        return [];
      }
      const layout = arrangeLayout([...widgets, { type: 'added', rect }], frame);
      const { sideViewButton, ...controls } = layout.controlRects;
      const { scale, ...meters } = Object.fromEntries(
        layout.widgets.map((widget) => [widget.type, widget.rect]),
      );
      return listOverlaps({ ...meters, ...controls });
    }, frames);

    expect(problems).toEqual([]);
  });

  test('shows the altitude, for air transport with the height above ground', () => {
    const type = pageKind === 'surface' ? 'altitude' : 'flightAltitude';

    expect(collectProblems(({ meters }) => (type in meters ? [] : [type]))).toEqual([]);
  });
});

describe('the Glide page of an airborne phone', () => {
  const portraitFrame = calculateFlyFrame({
    size: { width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
    isLandscape: false,
  });
  const landscapeFrame = calculateFlyFrame({
    size: { width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
    isLandscape: true,
  });

  test('gives the map and the side view half the height in portrait', () => {
    const { meters } = layOutPage('glide', portraitFrame);

    expect(meters.speed.y - getBottom(meters.vario)).toBeGreaterThanOrEqual(844 / 2);
  });

  test('gives them 40% of the screen in landscape, below the status chips', () => {
    const { controls } = layOutPage('glide', landscapeFrame);
    const { safeArea } = landscapeFrame;

    const area =
      (getRight(safeArea) - controls.banners.x) * (getBottom(safeArea) - controls.banners.y);

    expect(area / (844 * 390)).toBeGreaterThanOrEqual(0.4);
  });

  test('places four added meters where no banner or button covers them', () => {
    const widgets = buildStandardWidgets('glide', portraitFrame, METERS);
    for (const type of ['clock', 'battery', 'sunset', 'distance']) {
      widgets.push({
        type,
        rect: findFreeRect(METERS[type].minSize, widgets, portraitFrame),
      });
    }

    const layout = arrangeLayout(widgets, portraitFrame);

    const { sideViewButton, ...controls } = layout.controlRects;
    const meters = Object.fromEntries(
      layout.widgets.filter(({ type }) => type !== 'scale').map(({ type, rect }) => [type, rect]),
    );
    expect(listOverlaps({ ...meters, ...controls })).toEqual([]);
  });
});

const SMALL_PHONE_FRAME = calculateFlyFrame({
  size: { width: 320, height: 568 },
  insets: { top: 20, right: 0, bottom: 0, left: 0 },
  isLandscape: false,
});

test('the Thermal page of a small phone has room for a banner with a row of buttons', () => {
  const { banners } = layOutPage('thermal', SMALL_PHONE_FRAME).controls;

  expect(banners.height).toBeGreaterThanOrEqual(92);
});

test('finds no room for a meter on the Thermal page of a small phone', () => {
  const { widgets } = layOutPage('thermal', SMALL_PHONE_FRAME);

  expect(findFreeRect(METERS.clock.minSize, widgets, SMALL_PHONE_FRAME)).toBeNull();
});
