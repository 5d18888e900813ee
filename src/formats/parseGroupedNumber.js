// 1,460 and 1.460 are 1460 to one writer and 1.46 to another.
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d?[.,]\d{3}$/;
const GROUP_SEPARATOR_PATTERN =
  /^([+-]?\d{1,2})(?:[\s'’]|,(?=\d{3}\.)|\.(?=\d{3},))(?=\d{3}(?!\d))/;
const DECIMAL_PATTERN = /^[+-]?\d+(?:[.,]\d*)?$/;

/**
 * Returns a height below 100,000 as people and spreadsheets write it, such as 1460,5 or 1'460 or
 * 1,460.5. Returns null if `text` is no such number, or has two readings.
 */
export function parseGroupedNumber(text) {
  const decimalText = text.replace(GROUP_SEPARATOR_PATTERN, '$1');
  const isReadable = DECIMAL_PATTERN.test(decimalText) && !AMBIGUOUS_PATTERN.test(text);
  return isReadable ? Number(decimalText.replace(',', '.')) : null;
}
