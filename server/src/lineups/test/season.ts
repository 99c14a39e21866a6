import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAMPLE_RULES } from '@fba/core/seed/sample-league';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { DAY, MINUTE } from '../../../test/harness';
import { ingest } from '../../ingestion/ingest';
import { formatReport } from '../../ingestion/report';

export const RULES = {
  ...SAMPLE_RULES,
  id: 'test',
  label: 'Test season',
  budgetCap: 50,
  tradesPerRound: 1,
  maxPerClub: 2,
  slots: { guard: 2, forward: 1, center: 1, coach: 1 },
};

const CLUB_IDS = ['A', 'B', 'C', 'D', 'E', 'F'];

/** Club A has the players gA, fA and cA, and the coach kA. */
const PLAYERS = CLUB_IDS.flatMap((teamId) =>
  ['guard', 'forward', 'center'].map((position) => ({
    playerId: position[0] + teamId,
    name: `${position} ${teamId}`,
    teamId,
    position,
    price: 10,
  })),
);

/** Rounds are weekly, from 24 December 2030. */
const getFirstTipOff = (round) => Date.parse('2030-12-24T18:00:00Z') + 7 * (round - 1) * DAY;
export const getDeadline = (round) => getFirstTipOff(round) - MINUTE;

/** In every round, A plays B on the first day; C plays D and E plays F on the second. */
const GAMES = [1, 2, 3, 4].flatMap((round) =>
  ['AB', 'CD', 'EF'].map(([homeTeamId, awayTeamId], index) => ({
    gameId: `${homeTeamId}${awayTeamId}${round}`,
    round,
    tipOff: new Date(getFirstTipOff(round) + Math.min(index, 1) * DAY).toISOString(),
    homeTeamId,
    awayTeamId,
  })),
);

/** Imports `files` at the server's time. A `.csv` file is given as rows, a `.json` file as its value. */
export async function importFiles(server, files) {
  const directory = await mkdtemp(join(tmpdir(), 'lineups-test-'));
  try {
    for (const [name, content] of Object.entries(files)) {
      const text = name.endsWith('.csv') ? Papa.unparse(content) : JSON.stringify(content);
      await writeFile(join(directory, name), `${text}\r\n`);
    }
    const report = await ingest(server.db, [directory], { now: server.clock.now() });
    if (!report.ok) throw new Error(formatReport(report));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Replaces the stored season with an unplayed one in which everyone costs 10. Round 1 is open. */
export async function resetSeason(server, ruleOverrides = {}) {
  await sql`delete from seasons`.execute(server.db);
  server.clock.set(getDeadline(1) - DAY);
  await importFiles(server, {
    'season.json': { ...RULES, ...ruleOverrides },
    'teams.csv': CLUB_IDS.map((teamId) => ({ teamId, name: `Club ${teamId}`, shortName: teamId })),
    'coaches.csv': CLUB_IDS.map((teamId) => ({
      coachId: `k${teamId}`,
      name: `Coach ${teamId}`,
      teamId,
      price: 10,
    })),
    'players.csv': PLAYERS,
    'games.csv': GAMES,
  });
}

/**
 * Moves the clock past `round` and imports its results. Each home club wins by 15, and a player
 * scores 10 unless `pointsById` has him. The game `skipGameId` is not played.
 */
export async function processRound(server, round, { pointsById = {}, skipGameId = '' } = {}) {
  server.clock.set(getDeadline(round) + 3 * DAY);
  const games = GAMES.filter((game) => game.round === round && game.gameId !== skipGameId);
  const clubIds = games.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]);
  await importFiles(server, {
    'games.csv': games.map((game) => ({ ...game, homeScore: 90, awayScore: 75 })),
    'box-scores.json': PLAYERS.filter(({ teamId }) => clubIds.includes(teamId)).map(
      ({ playerId }) => ({
        playerId,
        roundId: `r_${round}`,
        minutes: 20,
        fantasyPoints: pointsById[playerId] ?? 10,
      }),
    ),
  });
}

export const importPrices = (server, round, pricesById) =>
  importFiles(server, {
    'prices.csv': Object.entries(pricesById).map(([entityId, price]) => ({
      round,
      entityId,
      price,
    })),
  });

export const updateGame = (server, gameId, changes) =>
  importFiles(server, {
    'games.csv': [{ ...GAMES.find((game) => game.gameId === gameId), ...changes }],
  });
