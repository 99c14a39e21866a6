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

const MOST_STARTS = 10;

/**
 * Both managers play the last of `seasons` to its last processed round, once from each round of the
 * first half. Round 1 is left out, because the baseline has no averages before it.
 */
export function replaySeason(seasons: SeasonData[]): Replay {
  const season = seasons.at(-1);
  if (!season) throw new Error('There is no season to replay. Name a season’s folder.');
  const { league, history } = publishSeason(season, Infinity);
  const almanac = createAlmanac(league, history);
  const finished = league.rounds.filter(({ number, state }) => number > 1 && state === 'processed');
  const rounds = finished.filter(({ number }) => almanac.market(number).size > 0);
  if (rounds.length === 0) {
    const lack = finished.length > 0 ? 'prices for its finished rounds' : 'scores after round 1';
    throw new Error(`${season.rules.label} can’t be replayed: it has no ${lack}.`);
  }

  const numbers = rounds.map(({ number }) => number);
  const forecasts = forecastRounds(seasons, numbers);
  const eves = rounds.map((round) =>
    eveOf(season, almanac, round, forecasts.get(round.number)?.projections ?? []),
  );
  const starts = range(clamp(Math.floor(rounds.length / 2), 1, MOST_STARTS));
  const runsOf = (manager: Manager): PlayedRound[][] =>
    starts.map((start) => playRounds(almanac, eves.slice(start), manager));
  return { season, advised: runsOf(advisedManager), baseline: runsOf(baselineManager) };
}
