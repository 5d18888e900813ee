import { isGroundLimit, parseAltitudeLimit } from '../../domain/airspace/altitudeLimits';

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
