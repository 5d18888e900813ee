import { UNIT_SIZES } from './units';

const convertSpeeds = (speedsKmh) => speedsKmh.map((speedKmh) => speedKmh * UNIT_SIZES.kmh);

/**
 * The trim speed and the glide ratio at that speed of each class. EN A to EN D follow
 * XCSoar's polars; the others are typical of their class. A transport's `isDefault` class
 * applies until the pilot adds a glider.
 */
export const GLIDER_CLASS_TABLE = {
  enA: { transport: 'paraglider', trimSpeedMs: 9.5, glideRatio: 7.3 },
  enB: { transport: 'paraglider', trimSpeedMs: 10.3, glideRatio: 8.6, isDefault: true },
  enC: { transport: 'paraglider', trimSpeedMs: 10.8, glideRatio: 9 },
  enD: { transport: 'paraglider', trimSpeedMs: 11.4, glideRatio: 9.5 },
  competition: { transport: 'paraglider', trimSpeedMs: 11.7, glideRatio: 10.5 },
  miniWing: { transport: 'paraglider', trimSpeedMs: 11.7, glideRatio: 6 },
  singleSurface: { transport: 'hangGlider', trimSpeedMs: 10, glideRatio: 8 },
  kingpost: { transport: 'hangGlider', trimSpeedMs: 12.5, glideRatio: 11, isDefault: true },
  topless: { transport: 'hangGlider', trimSpeedMs: 13.9, glideRatio: 13.5 },
  rigidWing: { transport: 'hangGlider', trimSpeedMs: 14.7, glideRatio: 17 },
  trainer: { transport: 'sailplane', trimSpeedMs: 25, glideRatio: 25 },
  club: { transport: 'sailplane', trimSpeedMs: 27.8, glideRatio: 32, isDefault: true },
  standard: { transport: 'sailplane', trimSpeedMs: 29.2, glideRatio: 39 },
  open: { transport: 'sailplane', trimSpeedMs: 30.6, glideRatio: 46 },
};

/** The range of a typed trim speed and glide ratio, for each transport that glides. */
export const GLIDER_LIMITS = {
  paraglider: { trimSpeedMs: convertSpeeds([25, 70]), glideRatio: [3, 13] },
  hangGlider: { trimSpeedMs: convertSpeeds([25, 90]), glideRatio: [5, 28] },
  sailplane: { trimSpeedMs: convertSpeeds([50, 180]), glideRatio: [12, 70] },
};

export const GLIDING_TRANSPORTS = Object.keys(GLIDER_LIMITS);
