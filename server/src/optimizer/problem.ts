import type { SeasonRules } from '@fba/core/api/league';
import type { Objective } from '@fba/core/api/optimizer';
import type { Slot } from '@fba/core/rules/squad';

/** What decides someone's role. All figures are whole numbers, so that ties are exact. */
export interface Member {
  id: string;
  slot: Slot;
  /** In hundredths of a point, as is `stdDev`. */
  points: number;
  stdDev: number;
  /** His game was moved, so he can't be captain. */
  moved: boolean;
}

/** Someone who may be in the result. */
export interface Candidate extends Member {
  teamId: string;
  tenths: number;
  /** The projected price rise, in hundredths of a credit. */
  rise: number;
  /** Which of the round's game days he plays on, from 0; -1 for none. */
  day: number;
  forced: boolean;
  /** He is not in the base. */
  added: boolean;
  /** He is not in the last fielded team. */
  bought: boolean;
}

/** A request as plain data for a worker, with the plan's limits already applied. */
export interface Problem {
  rules: SeasonRules;
  objective: Objective;
  candidates: Candidate[];
  /** In tenths. */
  budget: number;
  maxChanges: number;
  /** The base's empty places. Filling one is no change. */
  vacancies: number;
  /** How many may be `bought`; null with no earlier fielded team. */
  maxBought: number | null;
  /** The number of game days in the round. */
  days: number;
}
