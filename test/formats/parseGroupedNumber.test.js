import { parseGroupedNumber } from '../../src/formats/parseGroupedNumber';

test.each([
  ['1460', 1460],
  ['1460,5', 1460.5],
  ['1,460.5', 1460.5],
  ['1.460,5', 1460.5],
  ['1 460', 1460],
  ["1'460.5", 1460.5],
  ['590.000', 590],
  ['0.500', 0.5],
  ['-3,5', -3.5],
])('reads %s as %d', (text, expected) => {
  expect(parseGroupedNumber(text)).toBe(expected);
});

test.each(['1,460', '1.460', '12,500', '1,46,0', '1 46', '', '0x10'])('refuses "%s"', (text) => {
  expect(parseGroupedNumber(text)).toBeNull();
});
