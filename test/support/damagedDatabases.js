import { readFileSync } from 'node:fs';

const PAGE_BYTE_COUNT = 4096;

/** The pages of release 1.0.0's database, numbered from 1. */
export const PAGE_NUMBERS = {
  header: 1,
  flights: 2,
  flightsByState: 5,
  routePoints: 10,
  firstTrack: 29,
  track: 36,
  lastTrack: 44,
};
export const PAGE_COUNT = 46;

const readDatabase = () =>
  new Uint8Array(readFileSync('test/fixtures/releases/1.0.0/ridgewing.db'));

/** Returns release 1.0.0's database with a page of zeros. */
export function buildZeroedDatabase(pageNumber) {
  return readDatabase().fill(0, (pageNumber - 1) * PAGE_BYTE_COUNT, pageNumber * PAGE_BYTE_COUNT);
}

/** Returns release 1.0.0's database without its last page, which holds three airspaces. */
export function buildTruncatedDatabase() {
  return readDatabase().slice(0, -PAGE_BYTE_COUNT);
}
