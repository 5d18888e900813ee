import { least } from 'd3-array';
import { getShortName, joinDetails } from '../../i18n/airspaceText';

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

function describeEntry({ time, durationMillis, depthM, isDepthVertical }, { formatter, t }) {
  return {
    time,
    title: t('airspace.check.inside', { duration: formatter.formatDuration(durationMillis).text }),
    detail: isDepthVertical
      ? t('airspace.check.verticalDepth', { depth: formatter.formatAltitude(depthM).text })
      : t('airspace.check.horizontalDepth', { depth: formatter.formatDistance(depthM).text }),
  };
}

/** Returns the rows of one encounter of a flight check, each `{ time, title, detail }`. */
export function describeEncounter(encounter, { formatter, t }) {
  const { verdict, time } = encounter;
  if (verdict === 'inside') {
    return encounter.entries.map((entry) => describeEntry(entry, { formatter, t }));
  }
  const detail =
    verdict === 'clear'
      ? t('airspace.check.closest', {
          clearance: describeClearance(encounter.proximity, { formatter, t }),
        })
      : t(`airspace.check.reasons.${encounter.uncertainty}`);
  return [{ time, title: t(`airspace.check.${verdict}`), detail }];
}

function describeChoice({ airspace, mode, suspendedAirspaces }, t) {
  return t(`airspace.check.choices.${mode}`, {
    name: getShortName(airspace, t),
    names: suspendedAirspaces.map((suspended) => getShortName(suspended, t)).join(', '),
  });
}

function getUncoveredPercent(coveredFraction) {
  return Math.ceil((1 - coveredFraction) * 100);
}

function summarizeVerdict(
  { verdict, coveredFraction, encounters, appliedChoices },
  { formatter, t },
) {
  if (verdict === 'noData' || verdict === 'partialData') {
    return t(`airspace.check.summary.${verdict}`, {
      percent: getUncoveredPercent(coveredFraction),
    });
  }
  if (encounters.length === 0) {
    return t(
      `airspace.check.summary.${appliedChoices.length > 0 ? 'clearByChoice' : 'noneApproached'}`,
    );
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

/** Returns the result of a flight check in one line. */
export function summarizeFlightCheck(result, { formatter, t }) {
  const count = result.appliedChoices.length;
  return joinDetails([
    summarizeVerdict(result, { formatter, t }),
    count > 0 && t('airspace.check.summary.choiceCount', { count }),
  ]);
}

/** Returns the paragraphs above the encounters: what was checked, and what could not be. */
export function explainFlightCheck(result, t) {
  const { verdict, coveredFraction, isNearBorder, encounters, appliedChoices } = result;
  if (verdict === 'noData') {
    return t('airspace.check.noDataMessage');
  }
  return [
    coveredFraction < 1 &&
      t('airspace.check.partialDataMessage', { percent: getUncoveredPercent(coveredFraction) }),
    isNearBorder && t('airspace.check.borderMessage'),
    verdict === 'clear' &&
      encounters.length + appliedChoices.length === 0 &&
      t('airspace.check.noneApproachedMessage'),
    ...appliedChoices.map((choice) => describeChoice(choice, t)),
    t('airspace.check.message'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
