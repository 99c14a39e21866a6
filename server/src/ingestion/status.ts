import { formatCount } from '@fba/core/format-count';
import type { Database } from '../db/connection';
import { loadSeason, seasonIds } from '../season/load';
import { roundState } from '../season/round-state';
import { someOf } from './report';

const RUNS_SHOWN = 10;

const minuteOf = (time: Date): string => `${time.toISOString().slice(0, 16).replace('T', ' ')} UTC`;

async function roundLines(db: Database, seasonId: string, now: number): Promise<string[]> {
  const season = await loadSeason(db, seasonId);
  const forecasts = await db
    .selectFrom('forecasts')
    .select('round')
    .where('seasonId', '=', seasonId)
    .execute();
  return season.rounds.map((round) => {
    const own = <Row extends { round: number }>(rows: Row[]): Row[] =>
      rows.filter((row) => row.round === round.number);
    const state = roundState(round, now);
    const games = own(season.games).filter(({ status }) => status === 'scheduled');
    const lines = own(season.statLines);
    const lacking = games
      .flatMap((game) => [game.homeTeamId, game.awayTeamId])
      .filter((club) => !lines.some((line) => line.played && line.teamId === club));
    const pending = games.filter((game) => game.homeScore === null).length;
    const facts = [
      lines.length > 0 && formatCount(lines.length, 'stat line'),
      own(season.prices).length > 0 && formatCount(own(season.prices).length, 'price'),
      own(season.injuryLists).length > 0 && 'injury list',
      own(forecasts).length > 0 && 'projections',
      state === 'processed' && pending > 0 && `waits for ${formatCount(pending, 'result')}`,
      state === 'completed' &&
        `waits for stat lines${lines.length > 0 ? ` of ${someOf(lacking)}` : ''}`,
    ];
    const columns = [
      String(round.number).padStart(5),
      state.padEnd(9),
      minuteOf(round.deadline),
      facts.filter(Boolean).join(', '),
    ];
    return columns.join('  ').trimEnd();
  });
}

/** Each round's state in one season, by default the current one, and the latest runs. */
export async function formatStatus(db: Database, now: number, wanted?: string): Promise<string> {
  const ids = await seasonIds(db);
  const seasonId = wanted ?? ids.at(-1);
  if (wanted !== undefined && !ids.includes(wanted))
    throw new Error(`Season ${wanted} is not loaded. Loaded: ${ids.join(', ') || 'none'}.`);
  const rounds =
    seasonId === undefined
      ? ['No season is loaded.']
      : [
          `Seasons: ${ids.join(', ')}`,
          '',
          `Rounds of ${seasonId}, with their deadlines`,
          ...(await roundLines(db, seasonId, now)),
        ];

  const runs = await db
    .selectFrom('importRuns')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(RUNS_SHOWN)
    .execute();
  const log = runs
    .toReversed()
    .map(({ id, outcome, startedAt, files }) =>
      [String(id).padStart(5), outcome.padEnd(10), minuteOf(startedAt), someOf(files)].join('  '),
    );
  const lastFailure =
    runs[0]?.outcome === 'failed' ? ['', `Report of run ${runs[0].id}`, runs[0].report] : [];
  return [
    ...rounds,
    '',
    runs.length > 0 ? 'Latest runs' : 'No runs yet.',
    ...log,
    ...lastFailure,
  ].join('\n');
}
