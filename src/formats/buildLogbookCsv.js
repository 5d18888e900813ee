import dayjs from 'dayjs';
import Papa from 'papaparse';
import { MILLIS_PER_MINUTE } from '../config/units';
import { getDurationMillis, getTrimmedRange } from '../domain/logbook/flightTimes';

// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet would run the first as a formula, and turn the second into a number or a date.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const NUMBER_LIKE_PATTERN = /^[\s(]*\d[\d\s.,:/%)eE+-]*$/;

function escapeText(text) {
  const isAmbiguous = [FORMULA_PATTERN, NUMBER_LIKE_PATTERN].some((pattern) => pattern.test(text));
  return isAmbiguous ? `'${text}` : text;
}

/**
 * Returns a CSV file of `flights`, which have the columns of their analysis and the `fileName` of their
 * track. Spreadsheets that use a decimal comma expect semicolons between the fields.
 */
export function buildLogbookCsv(flights, { t, decimalSeparator }) {
  function formatNumber(value, decimalCount, divisor = 1) {
    return Number.isFinite(value)
      ? (value / divisor).toFixed(decimalCount).replace('.', decimalSeparator)
      : '';
  }
  const formatStart = (flight, pattern) => dayjs(getTrimmedRange(flight).startTime).format(pattern);
  const columns = {
    date: (flight) => formatStart(flight, 'YYYY-MM-DD'),
    start: (flight) => formatStart(flight, 'HH:mm'),
    name: ({ name }) => escapeText(name),
    transport: ({ transport }) => t(`settings.transports.${transport}`),
    site: ({ site }) => escapeText(site ?? ''),
    wing: ({ wing }) => escapeText(wing ?? ''),
    duration: (flight) => formatNumber(getDurationMillis(flight), 0, MILLIS_PER_MINUTE),
    airtime: ({ airtimeMillis }) => formatNumber(airtimeMillis, 0, MILLIS_PER_MINUTE),
    xcDistance: ({ xcDistanceM }) => formatNumber(xcDistanceM, 2, 1000),
    xcScore: ({ xcScore }) => formatNumber(xcScore, 2),
    trackLength: ({ distanceM }) => formatNumber(distanceM, 2, 1000),
    maxAltitude: ({ maxAltM }) => formatNumber(maxAltM, 0),
    bestClimb: ({ bestClimbMs }) => formatNumber(bestClimbMs, 1),
    note: ({ note }) => escapeText(note),
    file: ({ fileName }) => escapeText(fileName),
  };
  const text = Papa.unparse(
    [
      Object.keys(columns).map((name) => t(`backup.csv.${name}`)),
      ...flights.map((flight) => Object.values(columns).map((formatCell) => formatCell(flight))),
    ],
    { delimiter: decimalSeparator === ',' ? ';' : ',' },
  );
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
