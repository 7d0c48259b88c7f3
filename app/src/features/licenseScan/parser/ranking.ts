type Scored<Value> = { value: Value; score: number };

/** The best value, unless it is weak or a different one comes too close. */
export const clearWinner = <Value>(
  candidates: Scored<Value>[],
  { atLeast, lead }: { atLeast: number; lead: number },
): Value | null => {
  const ranked = [...candidates].sort((a, b) => b.score - a.score);
  const [best] = ranked;
  if (!best || best.score < atLeast) {
    return null;
  }
  const rival = ranked.find(({ value }) => value !== best.value);
  return rival && best.score - rival.score < lead ? null : best.value;
};

/** Adds up the points of the clues that hold. */
export const tally = (...clues: [holds: boolean, points: number][]): number =>
  clues.reduce((sum, [holds, points]) => sum + (holds ? points : 0), 0);
