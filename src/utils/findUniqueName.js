/** Returns the first of "name", "name (2)", "name (3)", … for which `isTaken` is false. */
export function findUniqueName(name, isTaken) {
  let candidate = name;
  for (let counter = 2; isTaken(candidate); counter += 1) {
    candidate = `${name} (${counter})`;
  }
  return candidate;
}
