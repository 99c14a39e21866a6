import { mapValues } from 'es-toolkit';
import type { Database } from '../../db/connection';
import { forecastRounds } from '../../forecast/forecast';
import type { SeasonData } from '../../season/data';
import { roundState } from '../../season/round-state';

interface News {
  /** The current season has changed. */
  season: boolean;
  /** An earlier season has. */
  history: boolean;
}

/**
 * The rounds of the current season to forecast now. A round is ready once the one before is
 * processed. Its forecast follows the data until its deadline, and is frozen from then on. One that
 * was only made afterwards is made again when the history changes, so that the order in which
 * seasons are loaded doesn't matter.
 */
export async function roundsToForecast(
  db: Database,
  season: SeasonData,
  news: News,
  now: number,
): Promise<number[]> {
  const stored = await db
    .selectFrom('forecasts')
    .select(['round', 'madeAt'])
    .where('seasonId', '=', season.rules.id)
    .execute();
  return season.rounds
    .filter((round, index) => {
      const madeAt = stored.find((one) => one.round === round.number)?.madeAt;
      if (!madeAt) return round.processed || (season.rounds[index - 1]?.processed ?? true);
      if (roundState(round, now) === 'upcoming') return news.season || news.history;
      return news.history && madeAt >= round.deadline;
    })
    .map((round) => round.number);
}

/** `seasons` are oldest first, and `rounds` are of the last. */
export async function writeForecasts(
  db: Database,
  seasons: SeasonData[],
  rounds: number[],
  now: number,
): Promise<void> {
  const seasonId = seasons.at(-1)?.rules.id;
  if (seasonId === undefined || rounds.length === 0) return;
  for (const [round, forecast] of forecastRounds(seasons, rounds)) {
    const values = {
      madeAt: new Date(now),
      ...mapValues(forecast, (part) => JSON.stringify(part)),
    };
    await db
      .deleteFrom('forecasts')
      .where('seasonId', '=', seasonId)
      .where('round', '=', round)
      .execute();
    await db
      .insertInto('forecasts')
      .values({ seasonId, round, ...values })
      .execute();
  }
}
