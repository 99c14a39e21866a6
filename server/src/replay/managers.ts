import type { Selection } from '@fba/core/api/lineups';
import type { OptimizerRequest } from '@fba/core/api/optimizer';
import { bestMoves } from '@fba/core/game-day/moves';
import { planGameDays } from '@fba/core/game-day/plan';
import type { TypedScores } from '@fba/core/game-day/roster';
import type { Standing } from '@fba/core/rules/lineup';
import { expectedPoints } from '@fba/core/rules/outlook';
import { maxBy } from 'es-toolkit';
import { optimize } from '../optimizer/optimize';
import { getLineups, pose } from '../optimizer/pose';
import { solveProblem } from '../optimizer/solve';
import type { Eve } from './eve';

interface Entry {
  /** In the roles that are best if nothing is moved. */
  picked: Selection;
  /** In the roles that it has at the deadline. */
  fielded: Selection;
  /** What the manager expects the moves to add. */
  plannedGain: number;
}

/** A way of playing. Its arguments are all that it learns. */
export interface Manager {
  pick(standing: Standing, eve: Eve): Entry;
  move(standing: Standing, eve: Eve, team: Selection, scores: TypedScores): Selection;
}

const MOST_POINTS: OptimizerRequest = { objective: 'points', forceIn: [], forceOut: [] };
/** The Optimizer's result and its alternatives. */
const LINEUPS_SHOWN = 4;

/** On Ultra: takes the lineup shown as best with game-day moves, and then the moves advised. */
export const advisedManager: Manager = {
  pick(standing, { round, forecast }) {
    const { rules, market } = standing;
    const situation = { standing, projections: forecast, gameDays: round.gameDays };
    const { problem } = pose(situation, 'ultra', MOST_POINTS);
    const entries = getLineups(solveProblem(problem, LINEUPS_SHOWN)).map((picked): Entry => {
      const { arrangement, gain } = planGameDays(rules, market, forecast, picked);
      return { picked, fielded: arrangement, plannedGain: gain };
    });
    return maxBy(entries, (one) => expectedPoints(rules, forecast, one.picked) + one.plannedGain)!;
  },
  move: ({ rules, market }, { forecast }, team, scores) =>
    bestMoves(rules, market, forecast, team, scores).selection,
};

/** The same solver and limits, fed with season averages, and no moves between game days. */
export const baselineManager: Manager = {
  pick(standing, { round, averages }) {
    const situation = { standing, projections: averages, gameDays: round.gameDays };
    const picked = optimize(situation, 'ultra', MOST_POINTS);
    return { picked, fielded: picked, plannedGain: 0 };
  },
  move: (_standing, _eve, team) => team,
};
