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
  /** His latest club. His club in an earlier round is that of his price or stat line. */
  teamId: string;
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

/** A player in a game's squad. A null statistic is unknown, not zero. */
export interface StatLine extends Record<Statistic, number | null> {
  round: number;
  playerId: string;
  /** Null in a season without fixtures. */
  gameId: string | null;
  teamId: string;
  played: boolean;
  starter: boolean | null;
  fantasyPoints: number;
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
}

export type SeasonList = Exclude<keyof SeasonData, 'rules' | 'pricesAt' | 'injuriesAt'>;

/** What the model says about one round, from what was known at its deadline. */
export interface RoundForecast {
  projections: Projection[];
  defense: DefenseRating[];
  outlooks: ClubOutlook[];
  absences: AbsenceGain[];
  coaches: CoachAnalytics[];
}
