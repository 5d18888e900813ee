import { buildDefaultWidgets } from '../../../src/domain/layout/defaultWidgets';
import { calculateControlRects } from '../../../src/domain/layout/flyFrame';
import { calculateOverlapArea } from '../../../src/domain/layout/rects';
import { listFlyFrames } from '../../support/flyFrames';

const AREA_TOLERANCE = 0.01;

function listOverlaps(namedRects) {
  return namedRects.flatMap(([firstName, firstRect], index) =>
    namedRects
      .slice(index + 1)
      .filter(([, rect]) => calculateOverlapArea(firstRect, rect) > AREA_TOLERANCE)
      .map(([name]) => `${firstName} overlaps ${name}`),
  );
}

describe.each([
  ['airPortrait', 'portrait'],
  ['airLandscape', 'landscape'],
  ['surfacePortrait', 'portrait'],
  ['surfaceLandscape', 'landscape'],
])('the default layout %s on every screen size', (layoutKey, orientation) => {
  /** Returns what findProblems reports for each frame, prefixed with the frame's size. */
  function collectProblems(findProblems) {
    return listFlyFrames(orientation).flatMap((frame) => {
      const widgets = buildDefaultWidgets(layoutKey, frame);
      const meters = Object.fromEntries(widgets.map(({ type, rect }) => [type, rect]));
      const controls = calculateControlRects(frame, widgets);
      return findProblems({ frame, meters, controls }).map(
        (problem) => `${frame.size.width}x${frame.size.height}: ${problem}`,
      );
    });
  }

  test('covers no meter, button, status chip, map credit or the position', () => {
    const problems = collectProblems(({ meters, controls: { banners, ...controls } }) =>
      listOverlaps(Object.entries({ ...meters, ...controls })),
    );

    expect(problems).toEqual([]);
  });

  test('has a banner area that is clear of the controls and of every permanent meter', () => {
    const problems = collectProblems(({ meters: { thermal, ...permanentMeters }, controls }) =>
      listOverlaps(Object.entries({ ...permanentMeters, ...controls })),
    );

    expect(problems).toEqual([]);
  });

  test('keeps every meter clear of a banner with one button', () => {
    const problems = collectProblems(({ meters, controls: { banners } }) =>
      listOverlaps(Object.entries({ ...meters, banner: { ...banners, height: 68 } })),
    );

    expect(problems).toEqual([]);
  });

  test('has room for a banner with a 52 pt button', () => {
    const problems = collectProblems(({ controls: { banners } }) =>
      banners.width >= 240 && banners.height >= 68 ? [] : [JSON.stringify(banners)],
    );

    expect(problems).toEqual([]);
  });

  test('has room for the compass and zoom buttons, and five buttons in the bar', () => {
    const problems = collectProblems(({ frame: { gap }, controls: { buttonColumn, buttonBar } }) =>
      buttonColumn.height >= 3 * 52 + 2 * gap && buttonBar.width >= 5 * 52 + 4 * gap
        ? []
        : [JSON.stringify({ buttonColumn, buttonBar })],
    );

    expect(problems).toEqual([]);
  });

  test('stays inside the safe area', () => {
    const problems = collectProblems(({ frame, meters, controls }) =>
      Object.entries({ ...meters, ...controls })
        .filter(([, rect]) => {
          const insideArea = calculateOverlapArea(rect, frame.safeArea);
          return rect.width * rect.height - insideArea > AREA_TOLERANCE;
        })
        .map(([name]) => name),
    );

    expect(problems).toEqual([]);
  });
});
