import { normalizeBearing } from '../domain/geo/angles';

// Clockwise from straight ahead.
const DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
];
const SECTOR_DEG = 360 / DIRECTIONS.length;

/** Returns `{ title, message }` for the last field in reach, as seen along courseDeg. */
export function describeLastExit({ name, bearingDeg, distanceM }, courseDeg, { formatter, t }) {
  const sector = Math.round(normalizeBearing(bearingDeg - courseDeg) / SECTOR_DEG);
  return {
    // A small screen shows only the title.
    title: t('glide.lastExit.title', {
      direction: t(`glide.lastExit.directions.${DIRECTIONS[sector % DIRECTIONS.length]}`),
    }),
    message: t('glide.lastExit.message', {
      name,
      distance: formatter.formatDistance(distanceM).text,
    }),
  };
}
