/** Stops a reading that would be a guess. The message says why. */
export class UnsureHours extends Error {}
