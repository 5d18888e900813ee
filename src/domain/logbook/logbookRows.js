import dayjs from 'dayjs';

/**
 * Returns the rows of the flight log for flights in descending order: `{ type, key, time }` with type
 * 'year' or 'month' before the first flight of each local period, and `{ type: 'flight', key, flight }`.
 */
export function buildLogbookRows(flights) {
  const rows = new Map();
  for (const flight of flights) {
    for (const type of ['year', 'month']) {
      const time = dayjs(flight.startedAt).startOf(type).valueOf();
      const key = `${type}-${time}`;
      rows.set(key, { type, key, time });
    }
    rows.set(flight.id, { type: 'flight', key: flight.id, flight });
  }
  return Array.from(rows.values());
}
