import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';

/** Like Math.random, but the same sequence for the same seed. */
export const seededRandom = seed => {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds would otherwise start alike.
  generator.jump();
  return () => uniformFloat64(generator);
};
