import { buildLogbookRows } from '../../../src/domain/logbook/logbookRows';

test('starts each local year and month with its own row', () => {
  const dates = [
    new Date(2026, 4, 23),
    new Date(2026, 4, 1, 0, 0),
    new Date(2026, 3, 30, 23, 59),
    new Date(2025, 3, 12),
  ];
  const flights = dates.map((date, index) => ({ id: `id-${index}`, startedAt: date.getTime() }));

  const types = buildLogbookRows(flights).map((row) => row.type);

  expect(types.join(' ')).toBe('year month flight flight month flight year month flight');
});
