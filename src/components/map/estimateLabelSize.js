import { estimateTextWidth } from '../meters/textWidth';

// Of the AppText variants.
const FONT_SIZES = { chip: 13, tag: 12 };
const LINE_HEIGHT_EM = 1.25;

/** Returns the `{ width, height }` of a line of text with paddingX and paddingY on each side. */
export function estimateLabelSize(text, { variant, paddingX, paddingY = 2, maxWidth = Infinity }) {
  const fontSize = FONT_SIZES[variant];
  return {
    width: Math.min(Math.ceil(estimateTextWidth(text) * fontSize) + 2 * paddingX, maxWidth),
    height: Math.ceil(LINE_HEIGHT_EM * fontSize) + 2 * paddingY,
  };
}
