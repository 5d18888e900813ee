import { least } from 'd3-array';
import { getShortName } from './airspaceText';

function describeClearance({ horizontalM, verticalM, direction }, { formatter, t }) {
  return [
    horizontalM > 0 &&
      t('airspace.check.beside', { distance: formatter.formatDistance(horizontalM).text }),
    // `direction` is where the airspace was; the text says where the pilot was.
    verticalM > 0 &&
      t(direction === 'above' ? 'airspace.check.below' : 'airspace.check.above', {
        distance: formatter.formatAltitude(verticalM).text,
      }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the `{ title, detail }` of one encounter of a flight check. */
export function describeEncounter(encounter, { formatter, t }) {
  if (encounter.verdict === 'clear') {
    const clearance = describeClearance(encounter.proximity, { formatter, t });
    return { title: t('airspace.check.clear'), detail: t('airspace.check.closest', { clearance }) };
  }
  if (encounter.verdict === 'uncertain') {
    return {
      title: t('airspace.check.uncertain'),
      detail: t(`airspace.check.reasons.${encounter.uncertainty}`),
    };
  }
  const { durationMillis, depthM, isDepthVertical } = encounter;
  return {
    title: t('airspace.check.inside', { duration: formatter.formatDuration(durationMillis).text }),
    detail: isDepthVertical
      ? t('airspace.check.verticalDepth', { depth: formatter.formatAltitude(depthM).text })
      : t('airspace.check.horizontalDepth', { depth: formatter.formatDistance(depthM).text }),
  };
}

function getUncoveredPercent(coveredFraction) {
  return Math.ceil((1 - coveredFraction) * 100);
}

/** Returns the result of a flight check in one line. */
export function summarizeFlightCheck({ verdict, coveredFraction, encounters }, { formatter, t }) {
  if (verdict === 'noData' || verdict === 'partialData') {
    return t(`airspace.check.summary.${verdict}`, {
      percent: getUncoveredPercent(coveredFraction),
    });
  }
  if (encounters.length === 0) {
    return t('airspace.check.summary.noneApproached');
  }
  if (verdict === 'clear') {
    const { airspace, proximity } = least(
      encounters,
      (encounter) => encounter.proximity.separationM,
    );
    return t('airspace.check.summary.clear', {
      name: getShortName(airspace, t),
      clearance: describeClearance(proximity, { formatter, t }),
    });
  }
  const otherCount = encounters.filter((encounter) => encounter.verdict === verdict).length - 1;
  const summary = t(`airspace.check.summary.${verdict}`, {
    name: getShortName(encounters[0].airspace, t),
  });
  return otherCount > 0 ? t('airspace.check.summary.withOthers', { summary, otherCount }) : summary;
}

/** Returns the text above the encounters: what was checked, and what could not be. */
export function explainFlightCheck({ verdict, coveredFraction, encounters }, t) {
  if (verdict === 'noData') {
    return t('airspace.check.noDataMessage');
  }
  return [
    coveredFraction < 1 &&
      t('airspace.check.partialDataMessage', { percent: getUncoveredPercent(coveredFraction) }),
    verdict === 'clear' && encounters.length === 0 && t('airspace.check.noneApproachedMessage'),
    t('airspace.check.message'),
  ]
    .filter(Boolean)
    .join(' ');
}
