import * as v from 'valibot';
import { isObject, recordTable } from './json';
import { Unreadable } from './limits';
import type { Table } from './table';

const Side = v.object({
  PlayersStats: v.pipe(v.array(v.looseObject({ Team: v.string() })), v.nonEmpty()),
  totr: v.object({ Points: v.unknown() }),
});

const BoxScore = v.object({
  Live: v.optional(v.boolean()),
  ByQuarter: v.array(v.record(v.string(), v.unknown())),
  /** The home side comes first. */
  Stats: v.strictTuple([Side, Side]),
});

export const isLeagueBoxScore = (value: unknown): boolean =>
  isObject(value) && 'Stats' in value && 'ByQuarter' in value;

/** One game's result and stat lines. It names no round or game, so its two clubs stand for them. */
export function boxScoreTables(value: unknown): Table[] {
  const parsed = v.safeParse(BoxScore, value, { abortEarly: true });
  if (!parsed.success)
    throw new Unreadable(`This box score lacks a proper ${v.getDotPath(parsed.issues[0])}.`);
  const { Live, ByQuarter, Stats } = parsed.output;
  if (Live) throw new Unreadable('It was saved during the game. Save it again after the end.');

  const [home, away] = Stats;
  const game = { home: home.PlayersStats[0]?.Team, away: away.PlayersStats[0]?.Team };
  const extraPeriods = ByQuarter.flatMap((side) =>
    Object.keys(side).filter((period) => /^Extra\d+$/.test(period) && Number(side[period]) > 0),
  );
  const result = {
    homeScore: home.totr.Points,
    awayScore: away.totr.Points,
    overtimes: new Set(extraPeriods).size,
  };
  return [
    recordTable([result], game, 'result'),
    recordTable([...home.PlayersStats, ...away.PlayersStats], game, 'players'),
  ];
}
