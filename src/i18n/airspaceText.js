import {
  isGroundLimit,
  METERS_PER_FLIGHT_LEVEL,
  parseAltitudeLimit,
} from '../domain/airspace/altitudeLimits';

// Some names run to a hundred characters; their start identifies them.
const MAX_SHORT_NAME_LENGTH = 26;

export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

export function getAirspaceName({ name, lineNumber }, t) {
  return name || t('airspace.unnamed', { lineNumber });
}

export function getShortName(airspace, t) {
  const name = getAirspaceName(airspace, t);
  return name.length > MAX_SHORT_NAME_LENGTH
    ? `${name.slice(0, MAX_SHORT_NAME_LENGTH - 1).trim()}…`
    : name;
}

/** Returns a limit in the user's units. */
export function describeLimit(limit, { formatter, t }) {
  if (isGroundLimit(limit)) {
    return t('airspace.limits.ground');
  }
  if (limit.altitudeM === Infinity) {
    return t('airspace.limits.unlimited');
  }
  return t(`airspace.limits.${limit.reference}`, {
    altitude: formatter.formatAltitude(limit.altitudeM).text,
  });
}

/** Returns a limit as the file writes it. */
export function describeWrittenLimit(text, t) {
  if (text === '') {
    return t('airspace.limits.missing');
  }
  return parseAltitudeLimit(text) === null ? t('airspace.limits.unreadable', { text }) : text;
}

/** Returns a limit as pilots say it: a flight level by its number, and sea level unmentioned. */
export function describeShortLimit(limit, { formatter, t }) {
  if (limit.reference === 'STD' && !isGroundLimit(limit)) {
    return `FL${Math.round(limit.altitudeM / METERS_PER_FLIGHT_LEVEL)}`;
  }
  const isFixedAltitude = limit.reference === 'MSL' && limit.altitudeM < Infinity;
  return isFixedAltitude && !isGroundLimit(limit)
    ? formatter.formatAltitude(limit.altitudeM).text
    : describeLimit(limit, { formatter, t });
}

export function describeLimits({ floorLimit, ceilingLimit }, context) {
  return `${describeShortLimit(floorLimit, context)} – ${describeShortLimit(ceilingLimit, context)}`;
}

/** Returns the file's activation times, or null. They are text for the pilot, and switch nothing off. */
export function describeActivation({ activation }, t) {
  if (!activation) {
    return null;
  }
  const times = activation
    .replace(/(\d)T(\d\d:\d\d)(?::00)?(?:\.0+)?Z/g, '$1 $2 UTC')
    .replace(/(UTC|NONE)\/(\d|NONE)/g, '$1 – $2')
    .replace(/^NONE$/, t('airspace.activation.announced'))
    .replace(/NONE/g, '…');
  return t('airspace.activation.times', { times });
}
