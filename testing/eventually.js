import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves with the first truthy value that `look` gives. */
export const eventually = async (look, what, timeoutMs = 30_000) => {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const found = await look();
    if (found) {
      return found;
    }
    if (performance.now() > deadline) {
      throw new Error(`Timed out waiting for ${what}.`);
    }
    await sleep(20);
  }
};
