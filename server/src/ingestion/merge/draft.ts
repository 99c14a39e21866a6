import type { SeasonRules } from '@fba/core/api/league';
import { careerOf, clubAt, rowsById, type Career, type Sighting } from '../../season/clubs';
import {
  LIST_KEYS,
  type AliasRow,
  type CoachRow,
  type GameRow,
  type InjuryList,
  type PlayerRow,
  type PriceRow,
  type RoundRow,
  type SeasonData,
  type SeasonList,
  type StatLine,
  type TeamRow,
} from '../../season/data';
import { roundState } from '../../season/round-state';
import type { Report } from '../report';

export type Member = PlayerRow | CoachRow;

export const isPlayer = (member: Member): member is PlayerRow => 'position' in member;

/** A season while a batch is merged into it. Rows are replaced, never edited in place. */
export interface Draft {
  rules: SeasonRules;
  now: number;
  report: Report;
  rounds: Map<number, RoundRow>;
  teams: Map<string, TeamRow>;
  members: Map<string, Member>;
  games: Map<string, GameRow>;
  /** By player. */
  lines: Map<string, StatLine[]>;
  /** By player or coach. */
  prices: Map<string, PriceRow[]>;
  /** The price list of this batch that each price came from. */
  priceFiles: Map<PriceRow, string>;
  injuryLists: Map<number, InjuryList>;
  aliases: Map<string, AliasRow>;
  /** Those whose club a roster in this batch states, so that no other row moves them. */
  rostered: Set<string>;
  /** Started rounds whose scores this batch tries to import. */
  attempted: Set<number>;
}

export const aliasKey = ({ alias, teamId }: Omit<AliasRow, 'targetId'>): string =>
  `${alias}|${teamId}`;

export const emptySeason = (rules: SeasonRules): SeasonData => ({
  rules,
  pricesAt: null,
  injuriesAt: null,
  rounds: [],
  teams: [],
  coaches: [],
  players: [],
  games: [],
  statLines: [],
  scores: [],
  prices: [],
  injuryLists: [],
  aliases: [],
});

const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

export const openDraft = (season: SeasonData, now: number, report: Report): Draft => ({
  rules: season.rules,
  now,
  report,
  rounds: new Map(season.rounds.map((round) => [round.number, round])),
  teams: byId(season.teams),
  members: byId([...season.players, ...season.coaches]),
  games: byId(season.games),
  lines: rowsById(season.statLines, (line) => line.playerId),
  prices: rowsById(season.prices, (price) => price.entityId),
  priceFiles: new Map(),
  injuryLists: new Map(season.injuryLists.map((list) => [list.round, list])),
  aliases: new Map(season.aliases.map((alias) => [aliasKey(alias), alias])),
  rostered: new Set(),
  attempted: new Set(),
});

function inKeyOrder<Row>(list: SeasonList, rows: Iterable<Row>): Row[] {
  const key = LIST_KEYS[list] as (keyof Row)[];
  return [...rows].sort((a, b) => {
    for (const column of key) if (a[column] !== b[column]) return a[column] < b[column] ? -1 : 1;
    return 0;
  });
}

/** The draft's lists as a season, not scored yet. */
export function closeDraft(draft: Draft): SeasonData {
  const members = [...draft.members.values()];
  return {
    ...emptySeason(draft.rules),
    rounds: inKeyOrder('rounds', draft.rounds.values()),
    teams: inKeyOrder('teams', draft.teams.values()),
    coaches: inKeyOrder(
      'coaches',
      members.filter((member) => !isPlayer(member)),
    ),
    players: inKeyOrder('players', members.filter(isPlayer)),
    games: inKeyOrder('games', draft.games.values()),
    statLines: inKeyOrder('statLines', [...draft.lines.values()].flat()),
    prices: inKeyOrder('prices', [...draft.prices.values()].flat()),
    injuryLists: inKeyOrder('injuryLists', draft.injuryLists.values()),
    aliases: inKeyOrder('aliases', draft.aliases.values()),
  };
}

/** The round that news of today is for: the open one, or with none, the next to be processed. */
export function comingRound({ rounds, now }: Draft): number {
  const all = inKeyOrder('rounds', rounds.values());
  const open = all.find((round) => roundState(round, now) === 'upcoming');
  return open?.number ?? (all.findLast((round) => round.processed)?.number ?? 0) + 1;
}

export const isOnTime = (draft: Draft, { gameId }: Pick<StatLine, 'gameId'>): boolean =>
  draft.games.get(gameId ?? '')?.status !== 'moved';

export const sightingsOf = (draft: Draft, id: string): Sighting[] => [
  ...(draft.prices.get(id) ?? []),
  ...(draft.lines.get(id) ?? []).filter((line) => isOnTime(draft, line)),
];

export const careerIn = (draft: Draft, member: Member): Career =>
  careerOf(member, sightingsOf(draft, member.id));

export const clubIn = (draft: Draft, member: Member, round: number): string =>
  clubAt(careerIn(draft, member), round) ?? member.teamId;

/** Puts a row among its owner's, in place of `old`. */
export function replaceRow<Row>(
  rows: Map<string, Row[]>,
  id: string,
  old: Row | undefined,
  row: Row,
): void {
  const own = rows.get(id) ?? [];
  own[old ? own.indexOf(old) : own.length] = row;
  rows.set(id, own);
}
