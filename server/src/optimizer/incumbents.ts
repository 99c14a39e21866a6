import type { Model } from './model';
import type { Candidate } from './problem';
import { compareScores, type Score } from './scoring';

export interface ScoredSquad extends Score {
  /** In item order. */
  members: Candidate[];
  /** The sum of `points × weight`. */
  weightedPoints: number;
}

/** The best `resultCount` distinct squads found so far. Of equal scores, the earliest is kept. */
export class Incumbents {
  /** In descending score order. */
  squads: ScoredSquad[] = [];
  /** The minimum score that a squad needs to be accepted. */
  cutoff: number;
  readonly model: Model;

  constructor(model: Model) {
    this.model = model;
    this.cutoff = -model.maxMagnitude;
  }

  addSquad(squad: ScoredSquad): void {
    const { resultCount, resolution } = this.model;
    const duplicate = this.squads.find(({ members }) =>
      members.every((member, index) => member === squad.members[index]),
    );
    if (duplicate && compareScores(duplicate, squad) <= 0) return;
    this.squads = [...this.squads.filter((other) => other !== duplicate), squad]
      .sort(compareScores)
      .slice(0, resultCount);
    const worst = this.squads[resultCount - 1];
    if (worst) this.cutoff = worst.value - worst.tieBreakCost + resolution;
  }
}
