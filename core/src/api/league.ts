import { type } from 'arktype';
import { Position } from './fields';
import type { RouteTable } from './route';

const PriceRule = type({ breakEven: 'number', divisor: 'number' });

/** The game's rules for one season, as its `season.json` states them. Money is in credits. */
const SeasonRules = type({
  id: 'string',
  label: 'string',
  timeZone: 'string',
  budgetCap: 'number',
  tradesPerRound: 'number',
  unlimitedTradeRounds: 'number[]',
  slots: { guard: 'number', forward: 'number', center: 'number', coach: 'number' },
  maxPerClub: 'number',
  captainMultiplier: 'number',
  /** Formations are guards-forwards-centers, such as "2-2-1". */
  bench: type({ multiplier: 'number', formations: 'string[]' }).or('null'),
  winBonus: 'number',
  coachPoints: type({ 'upToMargin?': 'number', win: 'number', loss: 'number' }).array(),
  pricing: { floor: 'number', absenceDrop: 'number', player: PriceRule, coach: PriceRule },
});
export type SeasonRules = typeof SeasonRules.infer;

/** `currentRound` is the open round; with none, the first unprocessed one, or else the last. */
const Season = SeasonRules.merge({ currentRound: 'number' });

const Round = type({
  id: 'string',
  seasonId: 'string',
  number: 'number',
  deadline: 'string',
  /** Dates in the season's time zone, as YYYY-MM-DD, in order. */
  gameDays: 'string[]',
  state: "'upcoming' | 'live' | 'completed' | 'processed'",
});
export type Round = typeof Round.infer;

const Team = type({
  id: 'string',
  name: 'string',
  shortName: 'string',
  coachId: 'string | null',
  color: 'string',
  wins: 'number',
  losses: 'number',
});
export type Team = typeof Team.infer;

const Member = type({
  id: 'string',
  name: 'string',
  teamId: 'string',
  /** Null until he is on the market. */
  price: 'number | null',
  /** The move over the last priced round. */
  priceChange: 'number',
  leftAfterRound: 'number | null',
});

const Form = type({
  games: 'number',
  /** Fantasy points a game played. */
  average: 'number | null',
  /** His last five scores, oldest first. */
  lastFive: 'number[]',
});

const Coach = Member.merge({ stats: Form.merge({ wins: 'number', losses: 'number' }) });
export type Coach = typeof Coach.infer;

const Player = Member.merge({
  position: Position,
  injuryStatus: "'fit' | 'doubtful' | 'out'",
  injuryNote: 'string | null',
  stats: Form,
});
export type Player = typeof Player.infer;

const Game = type({
  id: 'string',
  round: 'number',
  tipOff: 'string',
  /** One of its round's game days; null for a moved or cancelled game. */
  gameDay: 'string | null',
  homeTeamId: 'string',
  awayTeamId: 'string',
  homeScore: 'number | null',
  awayScore: 'number | null',
  overtimes: 'number',
  status: "'scheduled' | 'moved' | 'cancelled'",
});
export type Game = typeof Game.infer;

const League = type({
  season: Season,
  rounds: Round.array(),
  teams: Team.array(),
  coaches: Coach.array(),
  players: Player.array(),
  /** Empty in a season without fixtures, where opponents are unknown and not absent. */
  games: Game.array(),
  /** True for the bundled seed, against which no lineup is saved. */
  sample: 'boolean',
  /** When the current prices and injury list were imported. */
  pricesAt: 'string | null',
  injuriesAt: 'string | null',
});
export type League = typeof League.infer;

const Stat = type('number | null');

/**
 * One game played, as a tuple so that a whole season fits in one entry of a phone's storage:
 * round, game, club, minutes, points, rebounds, assists, steals, blocks, turnovers, fantasy points.
 * Null is an unknown figure.
 */
const LogRow = type([
  'number',
  'string | null',
  'string',
  Stat,
  Stat,
  Stat,
  Stat,
  Stat,
  Stat,
  Stat,
  'number',
]);
export type LogRow = typeof LogRow.infer;

/** A player's or coach's season so far. Lists by round start at round 1. */
const MemberHistory = type({
  id: 'string',
  /** The price before each round up to the current one; null before he joined the market. */
  prices: Stat.array(),
  clubs: type({ fromRound: 'number', teamId: 'string' }).array(),
  /** What he counted for in each round; null where that is not known yet. */
  points: Stat.array(),
  /** Rounds in which his game was moved, so that he counted his average, undoubled. */
  movedRounds: 'number[]',
  /** Oldest first, by tip-off. */
  log: LogRow.array(),
});
export type MemberHistory = typeof MemberHistory.infer;

const History = type({ seasonId: 'string', members: MemberHistory.array() });
export type History = typeof History.infer;

export const leagueRoutes = {
  league: {
    method: 'GET',
    path: '/league',
    access: 'public',
    summary: 'The current season: rules, rounds, clubs, coaches, players and games',
    output: League,
  },
  history: {
    method: 'GET',
    path: '/league/history',
    access: 'public',
    summary: "Every player's and coach's prices, scores and game log",
    output: History,
  },
} as const satisfies RouteTable;
