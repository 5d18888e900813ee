import { sum } from 'd3-array';

// Advance widths in em of Inter Bold with tabular figures, rounded up.
const WIDTH_CLASSES = [
  { pattern: /[.,:·\s'Iil]/, widthEm: 0.3 },
  { pattern: /[/°ftr]/, widthEm: 0.46 },
  { pattern: /[—%↑↓mwMWжмшщюыфЖМШЩЮЫФ]/, widthEm: 1 },
  { pattern: /[A-ZА-ЯЁ]/, widthEm: 0.73 },
];
const DEFAULT_WIDTH_EM = 0.65;

/** Estimates a text's width in em, so that a meter can size its font before the text is drawn. */
export function estimateTextWidth(text) {
  return sum(
    text,
    (character) =>
      WIDTH_CLASSES.find(({ pattern }) => pattern.test(character))?.widthEm ?? DEFAULT_WIDTH_EM,
  );
}
