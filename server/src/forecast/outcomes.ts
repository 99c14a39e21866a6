import type { Projection } from '@fba/core/api/forecasts';
import { meanBy } from 'es-toolkit';
import type { RoundRow, SeasonData } from '../season/data';
import { getAverage, type SeasonLog } from './season-log';

/** A projection beside the real score and two baselines. */
export interface Outcome {
  projection: Projection;
  /** 0 for not playing. */
  scored: number;
  hasPlayed: boolean;
  /** His games this season before the deadline. With none, both baselines are 0. */
  earlierGameCount: number;
  seasonAverage: number;
  lastFiveAverage: number;
}

/** The outcomes of a processed round, for everyone whose club played on time. */
export function listOutcomes(
  season: SeasonData,
  log: SeasonLog,
  round: RoundRow,
  projections: Projection[],
): Outcome[] {
  const isInRound = (row: { round: number }): boolean => row.round === round.number;
  const scores = new Map(season.scores.filter(isInRound).map((row) => [row.entityId, row.points]));
  const playedIds = new Set(
    season.statLines.filter((line) => isInRound(line) && line.played).map((line) => line.playerId),
  );

  return projections.flatMap((projection) => {
    const { entityId, entityType, fixture } = projection;
    const scored = scores.get(entityId);
    if (fixture !== 'scheduled' || scored === undefined) return [];
    const earlierScores = log.listScores(entityId, round.deadline);
    return {
      projection,
      scored,
      hasPlayed: entityType === 'coach' || playedIds.has(entityId),
      earlierGameCount: earlierScores.length,
      seasonAverage: getAverage(earlierScores),
      lastFiveAverage: getAverage(earlierScores.slice(-5)),
    };
  });
}

export interface Errors {
  rmse: number;
  mae: number;
  /** The mean of prediction less score. */
  bias: number;
}

export function measureErrors(
  outcomes: Outcome[],
  getPrediction: (outcome: Outcome) => number,
): Errors {
  const errors = outcomes.map((outcome) => getPrediction(outcome) - outcome.scored);
  return {
    rmse: Math.sqrt(meanBy(errors, (error) => error ** 2)),
    mae: meanBy(errors, Math.abs),
    bias: meanBy(errors, (error) => error),
  };
}

/** The share of scores inside their 80% range. */
export const measureCoverage = (outcomes: Outcome[]): number =>
  meanBy(outcomes, ({ projection: { low, high }, scored }) =>
    Number(low <= scored && scored <= high),
  );
