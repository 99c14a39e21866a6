import { createAlmanac } from '@fba/core/rules/almanac';
import { clamp, range } from 'es-toolkit';
import { forecastRounds } from '../forecast/forecast';
import type { SeasonData } from '../season/data';
import { publishSeason } from '../season/snapshot';
import { eveOf } from './eve';
import { advisedManager, baselineManager, type Manager } from './managers';
import { playRounds, type PlayedRound } from './play';

export interface Replay {
  season: SeasonData;
  /** One run for each starting round, the earliest first. */
  advised: PlayedRound[][];
  baseline: PlayedRound[][];
}

const MAX_START_COUNT = 10;

/**
 * Both managers play the last of `seasons` to its last processed round, once from each round of the
 * first half. Round 1 is excluded, because the baseline has no averages before it.
 */
export function replaySeason(seasons: SeasonData[]): Replay {
  const season = seasons.at(-1);
  if (!season) throw new Error('No season to replay: pass a directory that contains season.json.');
  const { league, history } = publishSeason(season, Infinity);
  const almanac = createAlmanac(league, history);
  const processedRounds = league.rounds.filter(
    ({ number, state }) => number > 1 && state === 'processed',
  );
  // The market of an earlier round falls back on later prices, which a manager could not have known.
  const rounds = processedRounds.filter(({ number }) =>
    season.prices.some((price) => price.round <= number),
  );
  if (rounds.length === 0) {
    const missingData =
      processedRounds.length > 0 ? 'prices for its processed rounds' : 'scores after round 1';
    throw new Error(`Cannot replay season ${season.rules.id}: it has no ${missingData}.`);
  }

  const roundNumbers = rounds.map(({ number }) => number);
  const forecasts = forecastRounds(seasons, roundNumbers);
  const roundInputs = rounds.map((round) =>
    eveOf(season, almanac, round, forecasts.get(round.number)?.projections ?? []),
  );
  const startIndexes = range(clamp(Math.floor(rounds.length / 2), 1, MAX_START_COUNT));
  const playRuns = (manager: Manager): PlayedRound[][] =>
    startIndexes.map((index) => playRounds(almanac, roundInputs.slice(index), manager));
  return { season, advised: playRuns(advisedManager), baseline: playRuns(baselineManager) };
}
