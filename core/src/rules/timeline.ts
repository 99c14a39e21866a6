import type { Round } from '../api/league';
import type { SavedLineup } from '../api/lineups';
import type { Almanac } from './almanac';
import { costOf, creditsLeft, type Standing } from './lineup';
import { toTenths } from './money';
import { hasStarted } from './rounds';
import { lineupPoints } from './scoring';

interface UnscoredTeam {
  round: Round;
  source: 'recorded' | 'locked' | 'carried';
  /** The recorded team or locked draft that was played; for `carried`, an earlier round's. */
  lineup: SavedLineup;
  /** Credits left, in tenths. */
  bank: number;
}

export interface FieldedTeam extends UnscoredTeam {
  /** Null until the round is processed. */
  points: number | null;
}

function standingAfter(almanac: Almanac, last: UnscoredTeam | undefined, round: number): Standing {
  const rules = almanac.league.season;
  const market = almanac.market(round);
  const budget = last ? last.bank + costOf(market, last.lineup) : toTenths(rules.budgetCap);
  return { rules, round, market, budget, previous: last?.lineup ?? null };
}

/**
 * The team that a manager fielded in each round, oldest first: the recorded one, else the draft that
 * was locked at the deadline, else the last team again.
 *
 * It is worked out on every read and never stored. So a deadline needs no running server, and a
 * corrected team, price or score reaches every later round at once.
 */
function listUnscoredTeams(
  almanac: Almanac,
  lineups: readonly SavedLineup[],
  now: number,
): UnscoredTeam[] {
  const recorded = new Map<string, SavedLineup>();
  const locked = new Map<string, SavedLineup>();
  for (const lineup of lineups) {
    if (lineup.kind === 'fielded') recorded.set(lineup.roundId, lineup);
    else if (lineup.state === 'locked') locked.set(lineup.roundId, lineup);
  }

  const teams: UnscoredTeam[] = [];
  for (const round of almanac.league.rounds) {
    const last = teams.at(-1);
    const record = recorded.get(round.id);
    const lock = locked.get(round.id);
    const lineup = record ?? (hasStarted(round, now) ? (lock ?? last?.lineup) : undefined);
    if (!lineup) continue;
    const standing = standingAfter(almanac, last, round.number);
    teams.push({
      round,
      source: record ? 'recorded' : lock ? 'locked' : 'carried',
      lineup,
      bank:
        record?.bank === undefined
          ? Math.max(0, creditsLeft(standing, lineup))
          : toTenths(record.bank),
    });
  }
  return teams;
}

/** The team of each round, with its points. */
export function fieldedTeams(
  almanac: Almanac,
  lineups: readonly SavedLineup[],
  now: number,
): FieldedTeam[] {
  return listUnscoredTeams(almanac, lineups, now).map(({ round, source, lineup, bank }) => {
    const points =
      round.state === 'processed'
        ? lineupPoints(almanac.league.season, lineup, (id) => almanac.score(id, round.number))
        : null;
    return { round, source, lineup, bank, points };
  });
}

/** The budget, market and previous team with which a manager enters a round. */
export function standingAt(
  almanac: Almanac,
  teams: readonly UnscoredTeam[],
  round: number,
): Standing {
  return standingAfter(almanac, teams.filter((team) => team.round.number < round).at(-1), round);
}

/** `standingAt` for a manager's saved `lineups`. It scores no round. */
export const getStanding = (
  almanac: Almanac,
  lineups: readonly SavedLineup[],
  now: number,
  round: number,
): Standing => standingAt(almanac, listUnscoredTeams(almanac, lineups, now), round);

/** In tenths: the team's credits left, plus its prices once its round has moved them. */
export const budgetAfter = (almanac: Almanac, team: FieldedTeam): number =>
  standingAfter(almanac, team, team.round.number + 1).budget;
