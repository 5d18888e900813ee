import { GLIDER_LIMITS } from '../config/gliderClasses';
import { buildClassGlider, isWithinGliderLimits } from '../domain/glide/glider';

/** Reads 8.5 and 8,5, and a glide ratio that is typed as 8.5:1 or 1:8.5. Returns NaN otherwise. */
function parseFigure(text) {
  const figure = text
    .replace(/\s/g, '')
    .replace(/^1:|:1$/, '')
    .replace(',', '.');
  return /^\d+\.?\d*$/.test(figure) ? Number(figure) : NaN;
}

/** Returns the whole numbers that bound a typed `field`, in a unit of unitSize. */
export function getTypedLimits(transport, field, unitSize) {
  const [minValue, maxValue] = GLIDER_LIMITS[transport][field].map((value) =>
    Number((value / unitSize).toFixed(6)),
  );
  return { min: Math.ceil(minValue), max: Math.floor(maxValue) };
}

/**
 * Returns `{ glider, errors }` for the form `{ name, gliderClass, trimSpeedMs, glideRatio }`, whose
 * figures are typed text and count only without a class. `errors` maps a field to its error code;
 * `glider` is null unless it is empty.
 */
export function parseGliderForm(form, { id, transport, speedUnitSize, otherNames }) {
  const name = form.name.trim();
  const figures =
    form.gliderClass === null
      ? {
          trimSpeedMs: parseFigure(form.trimSpeedMs) * speedUnitSize,
          glideRatio: parseFigure(form.glideRatio),
        }
      : buildClassGlider(form.gliderClass);
  const errors = {};
  if (name === '') {
    errors.name = 'nameRequired';
  } else if (otherNames.some((other) => other.toLowerCase() === name.toLowerCase())) {
    errors.name = 'duplicateName';
  }
  for (const field of ['trimSpeedMs', 'glideRatio']) {
    if (!isWithinGliderLimits(transport, field, figures[field])) {
      errors[field] = 'outOfRange';
    }
  }
  const glider = { ...figures, id, name, transport, gliderClass: form.gliderClass };
  return { glider: Object.keys(errors).length === 0 ? glider : null, errors };
}
