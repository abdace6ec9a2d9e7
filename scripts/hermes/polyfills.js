// The Hermes CLI is older than the engine in React Native, which provides all of the following.

globalThis.console = { log: print, warn: print, error: print };

function getElementAt(index) {
  return this[index < 0 ? this.length + index : index];
}

for (const prototype of [Array.prototype, String.prototype]) {
  Object.defineProperty(prototype, 'at', { value: getElementAt });
}
