import type { Projection } from '@fba/core/api/forecasts';
import { meanBy } from 'es-toolkit';
import type { RoundRow, SeasonData } from '../season/data';
import { averageOf, scoresBefore } from './averages';

/** A projection beside what happened, and beside what two simple guesses would have said. */
export interface Outcome {
  projection: Projection;
  /** 0 for not playing. */
  scored: number;
  played: boolean;
  /** His games this season before the deadline. With none, both guesses are 0. */
  earlier: number;
  average: number;
  lastFive: number;
}

/** The outcomes of a processed round, for everyone whose club played on time. */
export function outcomesOf(
  season: SeasonData,
  round: RoundRow,
  projections: Projection[],
): Outcome[] {
  const inRound = (row: { round: number }): boolean => row.round === round.number;
  const scores = new Map(season.scores.filter(inRound).map((row) => [row.entityId, row.points]));
  const lines = new Map(season.statLines.filter(inRound).map((line) => [line.playerId, line]));
  const before = scoresBefore(season, round);

  return projections.flatMap((projection) => {
    const { entityId, entityType, fixture } = projection;
    const scored = scores.get(entityId);
    if (fixture !== 'scheduled' || scored === undefined) return [];
    const earlier = before.get(entityId) ?? [];
    return {
      projection,
      scored,
      played: entityType === 'coach' || lines.get(entityId)?.played === true,
      earlier: earlier.length,
      average: averageOf(earlier),
      lastFive: averageOf(earlier.slice(-5)),
    };
  });
}

export interface Errors {
  rmse: number;
  mae: number;
  /** Above 0 where the guesses ran high. */
  bias: number;
}

export function errorsOf(outcomes: Outcome[], guess: (outcome: Outcome) => number): Errors {
  const misses = outcomes.map((outcome) => guess(outcome) - outcome.scored);
  return {
    rmse: Math.sqrt(meanBy(misses, (miss) => miss ** 2)),
    mae: meanBy(misses, Math.abs),
    bias: meanBy(misses, (miss) => miss),
  };
}

export const shareInRange = (outcomes: Outcome[]): number =>
  meanBy(outcomes, ({ projection: { low, high }, scored }) =>
    Number(low <= scored && scored <= high),
  );
