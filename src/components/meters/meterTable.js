import { AIRSPACE_METERS } from './airspaceMeters';
import { FLIGHT_METERS } from './flightMeters';
import { GLIDE_METERS } from './glideMeters';
import { LANDING_METERS } from './landingMeters';
import { RACE_METERS } from './raceMeters';
import { SOARING_METERS } from './soaringMeters';
import { TARGET_METERS } from './targetMeters';
import { THERMAL_METERS } from './thermalMeters';
import { TRIP_METERS } from './tripMeters';
import { XC_METERS } from './xcMeters';

/**
 * Every meter, by type. An entry has:
 * - `labelKey`, and `nameKey` if the picker needs a longer name;
 * - `group` in the picker: 'altitude', 'speed', 'soaring', 'navigation' or 'trip';
 * - `selectValues(readings, { formatter, t, compassMode })`, which returns the Renderer's props. They
 *   should be primitives, rounded as displayed, so that the meter renders only when it changes visibly;
 * - `Renderer`, which also receives `label`, `width` and `height`;
 * - `minSize`, in points;
 * - `needsGlider`, if it is hidden for transport that does not glide;
 * - `sheetName`, if a tap on the Fly screen opens that sheet, or else
 *   `handlePress({ services, onOpenSheet, formatter, t })`.
 */
export const METERS = {
  ...FLIGHT_METERS,
  ...TARGET_METERS,
  ...RACE_METERS,
  ...TRIP_METERS,
  ...THERMAL_METERS,
  ...LANDING_METERS,
  ...SOARING_METERS,
  ...GLIDE_METERS,
  ...XC_METERS,
  ...AIRSPACE_METERS,
};
