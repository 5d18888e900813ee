const MAIN_ROW = { size: 'main', isAtTop: true, cells: ['vario', 'flightAltitude'] };
const WIDE_MAIN_ROW = { ...MAIN_ROW, tabletCells: ['elevationGraph'] };
const THERMAL_VALUES = ['leaveAltitude', 'dayTop', 'climbLimit'];
const ASSISTANT_CELLS = [{ types: ['thermal'], weight: 2.3 }, 'windProfile'];

/**
 * The rows of each kind of page, top to bottom; `buildStandardWidgets` sizes them for the screen. In
 * portrait a row is below the map unless isAtTop. In landscape the rows form a panel at the left,
 * except one that isBelowMap. There landscapeRows replace them, or wideRows where a wide panel fits.
 *
 * A cell is a meter type, or a column `{ types, weight }` whose weight is its share of the width.
 * A tablet adds tabletCells. A screen that is too short omits the rows with an omissionOrder.
 * A page that hasSmallMap has no map scale, and on a phone no zoom buttons.
 */
export const STANDARD_PAGES = {
  glide: {
    rows: [
      WIDE_MAIN_ROW,
      { size: 'graph', cells: ['sideView'], isBelowMap: true, omissionOrder: 1 },
      { size: 'value', cells: ['speed', 'glide', 'wind'], tabletCells: ['aboveGround'] },
      { size: 'value', cells: [{ types: ['target'], weight: 2.5 }, 'bestLanding'] },
    ],
    landscapeRows: [
      MAIN_ROW,
      { size: 'graph', cells: ['sideView'], isBelowMap: true, omissionOrder: 1 },
      { size: 'value', cells: ['speed', 'glide', 'wind'] },
      { size: 'value', cells: ['target'] },
      { size: 'value', cells: ['bestLanding'], omissionOrder: 2 },
    ],
  },
  thermal: {
    rows: [
      WIDE_MAIN_ROW,
      { size: 'assistant', isAtTop: true, cells: ASSISTANT_CELLS },
      { size: 'value', isAtTop: true, cells: THERMAL_VALUES, tabletCells: ['thermalGain'] },
      { size: 'value', cells: ['target'], omissionOrder: 1 },
    ],
    wideRows: [
      {
        size: 'assistant',
        cells: [
          { types: MAIN_ROW.cells, weight: 1.42 },
          { types: ['thermal'], weight: 2.1 },
          'windProfile',
        ],
      },
      { size: 'value', cells: [...THERMAL_VALUES, 'thermalGain'] },
      { size: 'value', cells: ['target'], isBelowMap: true, omissionOrder: 1 },
    ],
    hasSmallMap: true,
  },
  xc: {
    rows: [
      WIDE_MAIN_ROW,
      { size: 'card', cells: ['xcScore'], tabletCells: ['target'] },
      {
        size: 'value',
        cells: ['nextMove'],
        tabletCells: ['bestLanding'],
        isBelowMap: true,
        omissionOrder: 1,
      },
    ],
  },
  race: {
    rows: [
      WIDE_MAIN_ROW,
      { size: 'card', cells: ['race'], tabletCells: ['sideView'] },
      {
        size: 'value',
        cells: ['raceTarget'],
        tabletCells: ['bestLanding'],
        isBelowMap: true,
        omissionOrder: 1,
      },
    ],
  },
  hike: {
    rows: [
      { ...WIDE_MAIN_ROW, cells: ['ascent', 'flightAltitude'] },
      { size: 'value', cells: ['ascentRate', 'distance', 'sunset'], tabletCells: ['duration'] },
      { size: 'value', cells: ['target'] },
    ],
  },
  surface: {
    rows: [
      { ...WIDE_MAIN_ROW, cells: ['speed', 'altitude'] },
      {
        size: 'value',
        cells: ['distance', 'duration', 'compass'],
        tabletCells: ['maxSpeed', 'clock'],
      },
      { size: 'value', cells: ['target'] },
    ],
  },
};

/** The kinds of the pages that each category of transport starts with. */
export const STANDARD_PAGE_KINDS = {
  air: ['glide', 'thermal', 'xc', 'race', 'hike'],
  surface: ['surface'],
};
