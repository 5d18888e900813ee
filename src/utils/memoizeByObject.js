/** Returns `calculateValue`, run once for each object that it is called with. */
export function memoizeByObject(calculateValue) {
  const values = new WeakMap();
  return (object) => {
    if (!values.has(object)) {
      values.set(object, calculateValue(object));
    }
    return values.get(object);
  };
}
