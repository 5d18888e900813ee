import * as v from 'valibot';
import { GLIDER_CLASS_TABLE, GLIDER_LIMITS, GLIDING_TRANSPORTS } from '../../config/gliderClasses';

/** Returns whether `value` is allowed as the `field` 'trimSpeedMs' or 'glideRatio'. */
export function isWithinGliderLimits(transport, field, value) {
  const [minValue, maxValue] = GLIDER_LIMITS[transport][field];
  return value >= minValue && value <= maxValue;
}

/** A glider whose gliderClass is null has a typed trim speed and glide ratio. */
export const GLIDER_SCHEMA = v.pipe(
  v.object({
    id: v.string(),
    name: v.pipe(v.string(), v.nonEmpty()),
    transport: v.picklist(GLIDING_TRANSPORTS),
    gliderClass: v.nullable(v.picklist(Object.keys(GLIDER_CLASS_TABLE))),
    trimSpeedMs: v.number(),
    glideRatio: v.number(),
  }),
  v.check((glider) =>
    ['trimSpeedMs', 'glideRatio'].every((field) =>
      isWithinGliderLimits(glider.transport, field, glider[field]),
    ),
  ),
);

export function listGliderClasses(transport) {
  return Object.keys(GLIDER_CLASS_TABLE).filter(
    (name) => GLIDER_CLASS_TABLE[name].transport === transport,
  );
}

/** Returns an unnamed glider of gliderClass. */
export function buildClassGlider(gliderClass) {
  const { transport, trimSpeedMs, glideRatio } = GLIDER_CLASS_TABLE[gliderClass];
  return { id: null, name: null, transport, gliderClass, trimSpeedMs, glideRatio };
}

const DEFAULT_GLIDERS = Object.fromEntries(
  Object.entries(GLIDER_CLASS_TABLE)
    .filter(([, { isDefault }]) => isDefault)
    .map(([gliderClass, { transport }]) => [transport, buildClassGlider(gliderClass)]),
);

/** Returns the glider that applies without setup, or null if the transport does not glide. */
export function getDefaultGlider(transport) {
  return DEFAULT_GLIDERS[transport] ?? null;
}

/** Returns the selected glider of `transport`, or else its default. */
export function selectActiveGlider({ gliders, selectedIds }, transport) {
  return gliders.find(({ id }) => id === selectedIds[transport]) ?? getDefaultGlider(transport);
}
