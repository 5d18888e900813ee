export function clampNumber(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
