const WITH_SIGN = { showPlusSign: true };

function selectLabelKey({ isTerrainChecked, isDetour, path }) {
  if (!isTerrainChecked) {
    return 'glide.arrival.unchecked';
  }
  return isDetour && path.length > 2 ? 'glide.arrival.detour' : 'glide.arrival.title';
}

/**
 * Returns `{ label, value, unit, text, tone }` for a result of `calculateArrival`, which may be
 * null. `tone` names a meter color; green is only for a glide that the terrain is known to allow.
 */
export function describeArrival(arrival, { formatter, t }) {
  if (arrival === null) {
    return { ...formatter.formatAltitude(null), label: t('glide.arrival.title') };
  }
  if (arrival.status === 'wind') {
    const value = t('glide.arrival.unreachable');
    return { label: t('glide.arrival.wind'), value, unit: '', text: value, tone: 'danger' };
  }
  if (arrival.status === 'blocked') {
    const climb = formatter.formatEstimatedAltitude(arrival.climbNeededM, Math.ceil);
    return { ...climb, text: `↑${climb.text}`, label: t('glide.arrival.blocked'), tone: 'danger' };
  }
  const reachableTone = arrival.isTerrainChecked ? 'success' : 'foreground';
  return {
    ...formatter.formatEstimatedAltitude(arrival.heightM, Math.floor, WITH_SIGN),
    label: t(selectLabelKey(arrival)),
    tone: arrival.isReachable ? reachableTone : 'warning',
  };
}
