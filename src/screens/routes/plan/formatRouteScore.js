/** Returns text such as "Closed FAI · 148 pts". */
export function formatRouteScore({ type, score }, { formatter, t }) {
  const points = formatter.formatNumber(score, score < 100 ? 1 : 0);
  return `${t(`xc.shortTypes.${type}`)} · ${points} ${t('xc.points')}`;
}
