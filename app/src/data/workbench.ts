import type { Board } from '@fba/core/rules/board';

/** Unsaved work on the court, kept across tabs and restarts. */
export interface Workbench {
  /** What stands in the Creator, and the draft that it was opened from. */
  plan: { roundId: string; board: Board; draftId: string | null } | null;
  /** Teams being recorded, by round id, with the credits left if they were typed. */
  records: Record<string, { board: Board; bank?: number } | undefined>;
  /** Scores typed between a round's game days, by player id. */
  scores: { roundId: string; typed: Record<string, string> } | null;
}

export const EMPTY_WORKBENCH: Workbench = { plan: null, records: {}, scores: null };
