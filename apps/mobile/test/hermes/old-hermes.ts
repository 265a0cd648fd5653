// What phones have, and the last Hermes that was released as a program lacks.
globalThis.console ??= { log: globalThis.print };

function at(index) {
  return this[index < 0 ? index + this.length : index];
}
for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)]) {
  if (!prototype.at) Object.defineProperty(prototype, 'at', { value: at, writable: true });
}
