/** Returns the point's own name, or "Point 3" if it has none. */
export function getPointName({ name }, pointNumber, t) {
  return name || t('routes.pointName', { number: pointNumber });
}
