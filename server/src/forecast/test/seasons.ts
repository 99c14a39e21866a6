import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeDemoSeason } from '../../../../dev/src/demo/season';
import { readSeasons } from '../../ingestion/read-seasons';
import { forecastRounds } from '../forecast';

export async function readDemoSeason(options) {
  const directory = mkdtempSync(join(tmpdir(), 'forecast-'));
  try {
    writeDemoSeason(directory, options);
    return (await readSeasons([directory]))[0];
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export const forecastRound = (season, round) => forecastRounds([season], [round]).get(round);

export const findProjection = (forecast, id) =>
  forecast.projections.find(({ entityId }) => entityId === id);

export const findGame = (season, round, teamId) =>
  season.games.find(
    (game) => game.round === round && [game.homeTeamId, game.awayTeamId].includes(teamId),
  );

/** A copy of `season` in which the rows of `list` that match take the fields of `getChanges`. */
export const updateRows = (season, list, isMatch, getChanges) => ({
  ...season,
  [list]: season[list].map((row) => (isMatch(row) ? { ...row, ...getChanges(row) } : row)),
});

export const updateGame = (season, gameId, changes) =>
  updateRows(
    season,
    'games',
    ({ id }) => id === gameId,
    () => changes,
  );

/** Replaces the injury list of `round` with `statuses`, a status by player id. */
export function setInjuries(season, round, statuses) {
  const entries = Object.entries(statuses).map(([playerId, status]) => ({
    playerId,
    status,
    note: null,
  }));
  const otherLists = season.injuryLists.filter((list) => list.round !== round);
  return {
    ...season,
    injuryLists: [...otherLists, { round, entries }].sort((a, b) => a.round - b.round),
  };
}

/** The season as it was stored on the eve of `round`. */
export const truncateSeason = (season, round) => ({
  ...updateRows(
    season,
    'games',
    (game) => game.round >= round,
    () => ({ homeScore: null, awayScore: null, overtimes: 0 }),
  ),
  rounds: season.rounds.map((row) => ({ ...row, processed: row.number < round })),
  statLines: season.statLines.filter((line) => line.round < round),
  scores: season.scores.filter((score) => score.round < round),
  prices: season.prices.filter((price) => price.round <= round),
  injuryLists: season.injuryLists.filter((list) => list.round <= round),
});
