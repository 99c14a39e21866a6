import type { RoundRecord } from '@fba/core/api/forecasts';
import { orderBy, round as roundTo } from 'es-toolkit';
import { errorsOf, outcomesOf, shareInRange } from '../forecast/outcomes';
import type { RoundRow, SeasonData } from '../season/data';
import type { StoredForecast } from '../season/load';
import type { Snapshot } from '../season/snapshot';

const TOP = 5;

/**
 * It counts the players with a season average to be measured against. Those who were ruled out are
 * left aside: anyone can forecast their 0, and counting it would flatter the model.
 */
function roundRecord(season: SeasonData, round: RoundRow, forecast: StoredForecast): RoundRecord[] {
  const outcomes = outcomesOf(season, round, forecast.projections).filter(
    ({ projection, earlier }) =>
      projection.entityType === 'player' && projection.playProbability > 0 && earlier > 0,
  );
  if (outcomes.length === 0) return [];
  const top = orderBy(outcomes, [({ projection }) => projection.expectedPoints], ['desc']);
  return [
    {
      round: round.number,
      afterwards: forecast.madeAt >= round.deadline,
      players: outcomes.length,
      error: roundTo(errorsOf(outcomes, ({ projection }) => projection.expectedPoints).mae, 2),
      averageError: roundTo(errorsOf(outcomes, ({ average }) => average).mae, 2),
      inRange: roundTo(shareInRange(outcomes), 3),
      top: top.slice(0, TOP).map(({ projection, scored }) => ({
        playerId: projection.entityId,
        projected: projection.expectedPoints,
        scored,
      })),
    },
  ];
}

/** The stored forecasts of the processed rounds against what happened, oldest first. */
export async function trackRecord(
  season: SeasonData,
  forecastOf: Snapshot['forecast'],
): Promise<RoundRecord[]> {
  const records: RoundRecord[] = [];
  for (const round of season.rounds.filter(({ processed }) => processed)) {
    const forecast = await forecastOf(round.number);
    if (forecast) records.push(...roundRecord(season, round, forecast));
  }
  return records;
}
