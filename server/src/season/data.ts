import type { Position } from '@fba/core/api/fields';
import type {
  AbsenceGain,
  ClubOutlook,
  CoachAnalytics,
  DefenseRating,
  Projection,
} from '@fba/core/api/forecasts';
import type { Game, SeasonRules } from '@fba/core/api/league';
import type { BoxScore } from '@fba/core/rules/scoring';

export interface RoundRow {
  number: number;
  deadline: Date;
  /** The deadline comes from `rounds.csv`, so fixtures never move it. */
  deadlineStated: boolean;
  gameDays: string[];
  /** The end of its last game day. */
  endsAt: Date;
  scoresAttempted: boolean;
  processed: boolean;
}

export interface TeamRow {
  id: string;
  name: string;
  shortName: string;
  color: string | null;
}

export interface CoachRow {
  id: string;
  name: string;
  /** His latest club. For his club in an earlier round, see `clubs.ts`. */
  teamId: string;
  /** The round from which he is at that club, if he joined it after the season was first loaded. */
  clubSince: number | null;
  leftAfterRound: number | null;
}

export interface PlayerRow extends CoachRow {
  /** Without one he counts in history and can't be picked. */
  position: Position | null;
}

export interface GameRow extends Omit<Game, 'tipOff'> {
  tipOff: Date;
}

type Statistic = keyof BoxScore | 'minutes' | 'threesMade' | 'threesAttempted';

/**
 * A player in a game's squad. A null statistic is unknown, not zero. He can have two lines in a
 * round: one for his club of the time, and one in the moved game of a club that he joined later.
 */
export interface StatLine extends Record<Statistic, number | null> {
  round: number;
  playerId: string;
  /** Null in a season without fixtures. */
  gameId: string | null;
  teamId: string;
  played: boolean;
  starter: boolean | null;
  fantasyPoints: number;
  /** The points came from a file, so they are never worked out from the statistics. */
  pointsStated: boolean;
}

/**
 * What a player or coach counted for in a processed round: 0 for not playing, his average for a
 * moved game. A coach has no row while his game's result is missing.
 */
export interface ScoreRow {
  round: number;
  entityId: string;
  points: number;
  moved: boolean;
}

/** The market before a round. It carries forward; a price change is the step between two rounds. */
export interface PriceRow {
  round: number;
  entityId: string;
  teamId: string;
  tenths: number;
}

/** The whole list on the eve of a round: everyone else is fit. It carries forward. */
export interface InjuryList {
  round: number;
  entries: { playerId: string; status: 'doubtful' | 'out'; note: string | null }[];
}

/** How the operator settled a name or a club code. */
export interface AliasRow {
  /** Folded, as `foldName` does it. */
  alias: string;
  /** The club that a row must name for the alias to hold; empty for any. */
  teamId: string;
  targetId: string;
}

/** Everything stored about one season. Each list mirrors the table of its name, in key order. */
export interface SeasonData {
  rules: SeasonRules;
  pricesAt: Date | null;
  injuriesAt: Date | null;
  rounds: RoundRow[];
  teams: TeamRow[];
  coaches: CoachRow[];
  players: PlayerRow[];
  games: GameRow[];
  statLines: StatLine[];
  scores: ScoreRow[];
  prices: PriceRow[];
  injuryLists: InjuryList[];
  aliases: AliasRow[];
}

export type SeasonList = Exclude<keyof SeasonData, 'rules' | 'pricesAt' | 'injuriesAt'>;

/** Each list's key within its season, with the lists that others refer to first. */
export const LIST_KEYS: { [List in SeasonList]: (keyof SeasonData[List][number] & string)[] } = {
  rounds: ['number'],
  teams: ['id'],
  coaches: ['id'],
  players: ['id'],
  games: ['id'],
  statLines: ['round', 'playerId', 'teamId'],
  scores: ['round', 'entityId'],
  prices: ['round', 'entityId'],
  injuryLists: ['round'],
  aliases: ['alias', 'teamId'],
};

/** What the model says about one round, from what was known at its deadline. */
export interface RoundForecast {
  projections: Projection[];
  defense: DefenseRating[];
  outlooks: ClubOutlook[];
  absences: AbsenceGain[];
  coaches: CoachAnalytics[];
}
