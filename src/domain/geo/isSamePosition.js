export function isSamePosition(first, second) {
  return first.lat === second.lat && first.lon === second.lon;
}
