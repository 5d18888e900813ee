/** Returns the point's own name, or "Point 3" if it has none. A code comes with its place: "D01 Seegrube". */
export function getPointName({ name, description }, pointNumber, t) {
  if (!name) {
    return t('routes.pointName', { number: pointNumber });
  }
  if (!description || name.includes(description)) {
    return name;
  }
  return description.startsWith(name) ? description : `${name} ${description}`;
}
