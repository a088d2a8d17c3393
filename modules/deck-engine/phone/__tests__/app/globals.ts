// What React Native adds to the language, with timers that never fire.
const never = () => 0;
const fail = (...parts: unknown[]) => {
  throw new Error(parts.join(' '));
};

Object.assign(globalThis, {
  setTimeout: never,
  setInterval: never,
  clearTimeout: never,
  clearInterval: never,
  performance: { now: Date.now },
  console: { warn: fail, error: fail },
  crypto: { getRandomValues: (bytes: Uint8Array) => bytes.map(() => 256 * Math.random()) },
});
