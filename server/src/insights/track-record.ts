import type { RoundRecord } from '@fba/core/api/forecasts';
import { roundTo } from '@fba/core/rounding';
import { orderBy } from 'es-toolkit';
import { listOutcomes, measureCoverage, measureErrors, type Outcome } from '../forecast/outcomes';
import { createSeasonLog } from '../forecast/season-log';
import type { RoundRow, SeasonData } from '../season/data';
import type { StoredForecast } from '../season/load';

const TOP_PLAYER_COUNT = 5;

/**
 * A player needs a season average to be measured against. One who was ruled out is excluded,
 * because his certain 0 would understate the model's error.
 */
const isCounted = ({ projection, earlierGameCount }: Outcome): boolean =>
  projection.entityType === 'player' && projection.playProbability > 0 && earlierGameCount > 0;

const getExpectedPoints = ({ projection }: Outcome): number => projection.expectedPoints;

function summarizeRound(round: RoundRow, madeAt: Date, outcomes: Outcome[]): RoundRecord {
  const topOutcomes = orderBy(outcomes, [getExpectedPoints], ['desc']).slice(0, TOP_PLAYER_COUNT);
  return {
    round: round.number,
    afterwards: madeAt >= round.deadline,
    players: outcomes.length,
    error: roundTo(measureErrors(outcomes, getExpectedPoints).mae, 2),
    averageError: roundTo(measureErrors(outcomes, ({ seasonAverage }) => seasonAverage).mae, 2),
    inRange: roundTo(measureCoverage(outcomes), 3),
    top: topOutcomes.map(({ projection, scored }) => ({
      playerId: projection.entityId,
      projected: projection.expectedPoints,
      scored,
    })),
  };
}

/** The stored forecasts of the processed rounds against the real scores, oldest first. */
export async function buildTrackRecord(
  season: SeasonData,
  loadForecast: (round: number) => Promise<StoredForecast | undefined>,
): Promise<RoundRecord[]> {
  const log = createSeasonLog(season);
  const records: RoundRecord[] = [];
  for (const round of season.rounds.filter(({ processed }) => processed)) {
    const forecast = await loadForecast(round.number);
    if (!forecast) continue;
    const outcomes = listOutcomes(season, log, round, forecast.projections).filter(isCounted);
    if (outcomes.length > 0) records.push(summarizeRound(round, forecast.madeAt, outcomes));
  }
  return records;
}
