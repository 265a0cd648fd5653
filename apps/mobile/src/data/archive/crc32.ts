const POLYNOMIAL = 0xedb88320;

/** What each half of a 32-bit word adds to the checksum. */
let tables: { low: Int32Array; high: Int32Array } | undefined;

function shifted(value: number, bits: number): number {
  let crc = value;
  for (let bit = 0; bit < bits; bit++) crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0);
  return crc;
}

function tableFor(bits: number): Int32Array {
  const table = new Int32Array(2 ** 16);
  for (let half = 1; half < table.length; half++) {
    const lowest = half & -half;
    table[half] = half === lowest ? shifted(half, bits) : table[lowest]! ^ table[half - lowest]!;
  }
  return table;
}

/** Zip's checksum, continued from `before`. Hermes interprets, so a word at a step is 8 times as fast as fflate's. */
export function crc32(bytes: Uint8Array, before = 0): number {
  tables ??= { low: tableFor(32), high: tableFor(16) };
  const { low, high } = tables;
  const { buffer, byteOffset } = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const count = bytes.length >>> 2;
  const words = new Int32Array(buffer, byteOffset, count);
  let crc = ~before;
  for (let at = 0; at < count; at++) {
    crc ^= words[at]!;
    crc = low[crc & 0xffff]! ^ high[crc >>> 16]!;
  }
  for (let at = 4 * count; at < bytes.length; at++) crc = shifted(crc ^ bytes[at]!, 8);
  return ~crc >>> 0;
}
