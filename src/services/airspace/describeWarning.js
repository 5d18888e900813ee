import { MILLIS_PER_SECOND } from '../../config/units';
import { VERTICAL_WEIGHT } from '../../domain/airspace/proximity';
import { getShortName } from '../../i18n/airspaceText';

function getTitle({ airspace, level, horizontalM, verticalM, direction }, { formatter, t }) {
  if (level !== 'near') {
    return t(`airspace.warning.${level}`);
  }
  if (verticalM * VERTICAL_WEIGHT <= horizontalM) {
    const distance = formatter.formatDistance(horizontalM).text;
    return t('airspace.warning.beside', { distance });
  }
  const isSectorCeiling = airspace.floorLimit === airspace.openSector?.ceilingLimit;
  const key = isSectorCeiling && direction === 'above' ? 'sectorCeiling' : direction;
  return t(`airspace.warning.${key}`, { distance: formatter.formatAltitude(verticalM).text });
}

/** Returns the banner's `{ title, message }`. Without a fix the distances are stale and left out. */
export function describeWarning(warning, hasFix, { formatter, t }) {
  const { airspace, level, entryTimeS, uncertainty, gapM, toleranceM } = warning;
  const identity = [getShortName(airspace, t), t(`airspace.categories.${airspace.category}`)];
  if (!hasFix) {
    return { title: t('airspace.warning.noFix'), message: identity.join(', ') };
  }
  const hasEntryTime = level === 'near' && entryTimeS >= 1;
  const dependsOnGpsLevel = toleranceM > 0 && gapM > -toleranceM;
  const details = [
    ...identity,
    airspace.openSector && t('airspace.warning.outsideSector'),
    hasEntryTime &&
      t('airspace.warning.entryTime', {
        time: formatter.formatDuration(entryTimeS * MILLIS_PER_SECOND).text,
      }),
    uncertainty !== null && t(`airspace.warning.uncertain.${uncertainty}`),
    dependsOnGpsLevel && t('airspace.warning.byGps'),
    airspace.isIncomplete && t('airspace.warning.incomplete'),
  ].filter(Boolean);
  return { title: getTitle(warning, { formatter, t }), message: details.join(', ') };
}
