export const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
export const METERS_PER_NAUTICAL_MILE = 1852;

export const MILLIS_PER_SECOND = 1000;
export const MILLIS_PER_MINUTE = 60_000;
export const MILLIS_PER_HOUR = 3_600_000;
export const MILLIS_PER_DAY = 86_400_000;

/** The size of each display unit in SI units: meters, or meters per second. */
export const UNIT_SIZES = {
  m: 1,
  km: 1000,
  ft: METERS_PER_FOOT,
  mi: METERS_PER_MILE,
  nm: METERS_PER_NAUTICAL_MILE,
  ms: 1,
  kmh: 1000 / 3600,
  mph: METERS_PER_MILE / 3600,
  kn: METERS_PER_NAUTICAL_MILE / 3600,
  fpm: METERS_PER_FOOT / 60,
};

export const UNIT_SYSTEMS = {
  metric: { altitude: 'm', speed: 'kmh', vario: 'ms', shortDistance: 'm', distance: 'km' },
  imperial: { altitude: 'ft', speed: 'mph', vario: 'fpm', shortDistance: 'ft', distance: 'mi' },
  nautical: { altitude: 'ft', speed: 'kn', vario: 'kn', shortDistance: null, distance: 'nm' },
};
