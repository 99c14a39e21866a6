import { mean, range } from 'es-toolkit';
import { listPlayedScores } from '../score-distribution';
import type { Member } from './roster';

/**
 * A Korobov lattice. The `i`th player steps through his `size` outcomes `multiplier^i` at a time, so
 * each meets every outcome once, and any few players' outcomes are evenly mixed.
 */
export interface Lattice {
  size: number;
  multiplier: number;
}

/** Enough to tell two courts apart, as both meet the same scenarios. */
export const COARSE: Lattice = { size: 31, multiplier: 12 };
/** For the figure that is shown. */
export const FINE: Lattice = { size: 127, multiplier: 49 };

/** Equally likely scores whose mean is exactly the player's expectation. Not playing scores 0. */
export function outcomesOf({ pending, expected }: Member, count: number): number[] {
  if (!pending) return [expected];
  const playedCount = Math.max(1, Math.round(pending.playProbability * count));
  const playedMean = (expected * count) / playedCount;
  const scores = listPlayedScores({ mean: playedMean, stdDev: pending.stdDevIfPlays }, playedCount);
  const sampleMean = mean(scores);
  const centeredScores = scores.map((score) => playedMean + (score - sampleMean));
  return new Array<number>(count - playedCount).fill(0).concat(centeredScores);
}

/** Equally likely ways for the round to go, each a score for every member. Always the same ones. */
export function scenariosOf(members: readonly Member[], { size, multiplier }: Lattice): number[][] {
  const expectations = members.map(({ expected }) => expected);
  const uncertain = members.filter(({ pending }) => pending);
  if (uncertain.length === 0) return [expectations];
  const scenarios = range(size).map(() => expectations.slice());
  let stride = 1;
  for (const member of uncertain) {
    const outcomes = outcomesOf(member, size);
    // Without a shift, the first scenario would be everyone's worst game at once.
    const shift = Math.floor(size * 0.618 * member.index ** 2);
    for (let n = 0; n < size; n++) {
      // Running up the outcomes and back down (the tent transform) makes a lattice more exact.
      const step = 2 * ((n * stride + shift) % size);
      scenarios[n]![member.index] = outcomes[step < size ? step : 2 * size - 1 - step]!;
    }
    stride = (stride * multiplier) % size;
  }
  return scenarios;
}
