/** A whole number from `low` to `high`, both included. */
export type Random = (low: number, high: number) => number;

/** A 32-bit counter through an integer hash, so the same seed gives the same questions on every phone. */
export function seededRandom(seed: number): Random {
  let state = [...String(seed)].reduce((hash, digit) => Math.imul(hash, 31) + digit.charCodeAt(0), 0);
  return (low, high) => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return low + (((bits ^ (bits >>> 16)) >>> 0) % (high - low + 1));
  };
}
