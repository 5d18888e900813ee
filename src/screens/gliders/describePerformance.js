/** Returns text: 37 km/h · 8.6:1. */
export function describePerformance({ trimSpeedMs, glideRatio }, { formatter, t }) {
  return t('glide.gliders.performance', {
    speed: formatter.formatSpeed(trimSpeedMs).text,
    ratio: formatter.formatNumber(glideRatio, Number.isInteger(glideRatio) ? 0 : 1),
  });
}
