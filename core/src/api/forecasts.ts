import { type } from 'arktype';
import { Position, RoundParams } from './fields';
import type { RouteTable } from './route';

const Projection = type({
  entityId: 'string',
  entityType: "'player' | 'coach'",
  roundId: 'string',
  /** With the chance of not playing counted in, as is `stdDev`. */
  expectedPoints: 'number',
  stdDev: 'number',
  /** 1 is the easiest, 5 the hardest. */
  matchupDifficulty: 'number',
  valueRating: 'number',
  riskRating: 'number',
  /** Null with no game, a moved one, or no fixtures. */
  gameDay: 'string | null',
  /** `none` is a club with no game or a cancelled one. */
  fixture: "'scheduled' | 'moved' | 'none'",
  playProbability: 'number',
  /** If he plays; null for a coach. */
  minutes: 'number | null',
  pointsIfPlays: 'number',
  stdDevIfPlays: 'number',
  /** The 80% range. */
  low: 'number',
  high: 'number',
  /** The expected price after this round, in credits. */
  priceEstimate: 'number',
  scoreToRise: 'number',
  /** They add up to `expectedPoints`. */
  reasons: type({ label: 'string', points: 'number' }).array(),
});
export type Projection = typeof Projection.infer;

/** Rank 1 is the strongest defense: it allows the fewest fantasy points. */
const DefenseRating = type({
  teamId: 'string',
  roundId: 'string',
  position: Position,
  pointsAllowedPer40: 'number',
  rank: 'number',
});
export type DefenseRating = typeof DefenseRating.infer;

/** A club's next five rounds. Difficulty runs from 1 to 5; a round with no game is left out. */
const ClubOutlook = type({
  teamId: 'string',
  games: type({
    round: 'number',
    opponentId: 'string',
    home: 'boolean',
    difficulty: 'number',
  }).array(),
});
export type ClubOutlook = typeof ClubOutlook.infer;

const AbsenceGain = type({
  playerId: 'string',
  absentIds: 'string[]',
  extraMinutes: 'number',
  extraPoints: 'number',
});
export type AbsenceGain = typeof AbsenceGain.infer;

/** Lists of ids are in rank order; their figures are in the round's projections. */
const Insights = type({
  projections: Projection.array(),
  topProjected: 'string[]',
  undervalued: 'string[]',
  captains: 'string[]',
  risers: 'string[]',
  fallers: 'string[]',
  absences: AbsenceGain.array(),
  defense: DefenseRating.array(),
  outlooks: ClubOutlook.array(),
});
export type Insights = typeof Insights.infer;

const Split = type({ games: 'number', wins: 'number', average: 'number | null' });

const CoachAnalytics = type({
  coachId: 'string',
  expectedMargin: 'number | null',
  /** From the best result to the worst; empty with no game. */
  bands: type({ label: 'string', points: 'number', chance: 'number' }).array(),
  home: Split,
  away: Split,
  /** The club's last five margins, oldest first. */
  form: 'number[]',
  /** Players a game with ten minutes or more, lately. */
  rotationDepth: 'number | null',
  minutes: type({ playerId: 'string', minutes: 'number' }).array(),
});
export type CoachAnalytics = typeof CoachAnalytics.infer;

const RoundRecord = type({
  round: 'number',
  /** True where the forecast was made only after the deadline, from what was known before it. */
  afterwards: 'boolean',
  players: 'number',
  /** Mean absolute error in points: ours, and that of each player's season average. */
  error: 'number',
  averageError: 'number',
  /** The share of scores that fell inside the 80% range. */
  inRange: 'number',
  top: type({ playerId: 'string', projected: 'number', scored: 'number' }).array(),
});
export type RoundRecord = typeof RoundRecord.infer;

export const forecastRoutes = {
  projections: {
    method: 'GET',
    path: '/projections/:round',
    access: 'pro',
    summary: "Every player's and coach's projection for a round",
    params: RoundParams,
    output: type({ projections: Projection.array() }),
  },
  insights: {
    method: 'GET',
    path: '/insights/:round',
    access: 'pro',
    summary: "A round's best picks, defenses by position, and each club's next five rounds",
    params: RoundParams,
    output: Insights,
  },
  coachAnalytics: {
    method: 'GET',
    path: '/coach-analytics/:round',
    access: 'ultra',
    summary: "Each coach's chances, splits, form and rotation",
    params: RoundParams,
    output: type({ coaches: CoachAnalytics.array() }),
  },
  trackRecord: {
    method: 'GET',
    path: '/track-record',
    access: 'public',
    summary: 'How the forecasts of finished rounds turned out',
    output: type({ rounds: RoundRecord.array() }),
  },
} as const satisfies RouteTable;
