/** Returns a seeded replacement for Math.random: a 32-bit linear congruential generator. */
export function createRandom(seed) {
  // The multiplication spreads consecutive seeds over the whole state range.
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
