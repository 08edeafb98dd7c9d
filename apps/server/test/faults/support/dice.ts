import * as fc from 'fast-check';

/** Returns a function that picks one of its arguments, the same way for the same seed. */
export async function picker(seed: number) {
  const draws = await fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 10_000 });
  let next = 0;
  return (...choices) => choices[draws[next++ % draws.length] % choices.length];
}
