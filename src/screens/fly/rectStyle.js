/** Returns the style that positions a view at `rect` within the screen. */
export function getRectStyle({ x, y, width, height }) {
  'worklet';
  return { position: 'absolute', left: x, top: y, width, height };
}
