import { least, max, sum } from 'd3-array';

/** Returns a row's columns `{ types, weight, minWidth, minHeight }`, without meters that `meters` lacks. */
function listColumns(cells, meters, gap) {
  return cells
    .map((cell) => (typeof cell === 'string' ? { types: [cell], weight: 1 } : cell))
    .filter(({ types }) => types.every((type) => type in meters))
    .map(({ types, weight }) => ({
      types,
      weight,
      minWidth: max(types, (type) => meters[type].minSize.width),
      minHeight: types.length * (max(types, (type) => meters[type].minSize.height) + gap) - gap,
    }));
}

/** Adds a row's `columns` and minHeight. A row that is too narrow omits its second column. */
export function resolveRow(row, { width, gap, meters, isTablet }) {
  const cells = isTablet ? [...row.cells, ...(row.tabletCells ?? [])] : row.cells;
  const columns = listColumns(cells, meters, gap);
  while (columns.length > 1 && sum(columns, ({ minWidth }) => minWidth + gap) - gap > width) {
    columns.splice(1, 1);
  }
  return { ...row, columns, minHeight: max(columns, ({ minHeight }) => minHeight) };
}

/** Returns the rows that have a meter, without optional ones until each can have its legibleHeight. */
export function omitExcessRows(rows, height, gap) {
  const filledRows = rows.filter(({ columns }) => columns.length > 0);
  const optionalRow = least(filledRows, ({ omissionOrder }) => omissionOrder);
  if (!optionalRow || sum(filledRows, ({ legibleHeight }) => legibleHeight + gap) - gap <= height) {
    return filledRows;
  }
  return omitExcessRows(
    filledRows.filter((row) => row !== optionalRow),
    height,
    gap,
  );
}

/** Divides totalLength among `{ weight, minLength }` by weight, giving each at least its minimum. */
export function divideLength(totalLength, parts, gap) {
  const shortParts = new Set();
  const getLength = (part) => {
    const fixedLength = sum(shortParts, ({ minLength }) => minLength) + (parts.length - 1) * gap;
    const totalWeight = sum(parts, (other) => (shortParts.has(other) ? 0 : other.weight));
    return shortParts.has(part)
      ? part.minLength
      : ((totalLength - fixedLength) * part.weight) / totalWeight;
  };
  const findShortPart = () => parts.find((part) => getLength(part) < part.minLength);
  for (let part = findShortPart(); part; part = findShortPart()) {
    shortParts.add(part);
  }
  return parts.map(getLength);
}

function buildRowWidgets(columns, rect, gap) {
  const parts = columns.map(({ weight, minWidth }) => ({ weight, minLength: minWidth }));
  const widths = divideLength(rect.width, parts, gap);
  return columns.flatMap(({ types }, columnIndex) => {
    const x = rect.x + sum(widths.slice(0, columnIndex)) + columnIndex * gap;
    const height = (rect.height + gap) / types.length - gap;
    return types.map((type, index) => ({
      type,
      rect: { x, y: rect.y + index * (height + gap), width: widths[columnIndex], height },
    }));
  });
}

export function calculateStackHeight(rows, gap) {
  return sum(rows, ({ height }) => height + gap) - gap;
}

/** Returns the widgets `{ type, rect }` of rows with a `height`, downwards from the top of `area`. */
export function stackRows(rows, area, gap) {
  return rows.flatMap(({ columns, height }, index) => {
    const y = area.y + calculateStackHeight(rows.slice(0, index), gap) + gap;
    return buildRowWidgets(columns, { ...area, y, height }, gap);
  });
}
