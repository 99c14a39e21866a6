import loadHighs from 'highs';
import { formatProgram } from './integer-program';
import { getPointsFloor, type TestCase } from './reference';

interface OracleResult {
  /** Null if the problem is infeasible. */
  optimum: number | null;
  /** Solve time only: formatting and parsing the program are excluded. */
  durationMs: number;
}

export type Oracle = (testCase: TestCase) => OracleResult;

const SOLVER_OPTIONS = {
  output_flag: false,
  mip_rel_gap: 0,
  mip_abs_gap: 0,
  // With restarts, HiGHS 1.15 can cut off the optimum and report a worse solution as optimal.
  mip_allow_restart: false,
  // On programs this small, the primal heuristics cost HiGHS more time than they save.
  mip_heuristic_run_feasibility_jump: false,
  mip_heuristic_run_rens: false,
  mip_heuristic_run_rins: false,
  mip_heuristic_run_root_reduced_cost: false,
};

/** Returns a function that solves a test case with the HiGHS solver at zero optimality gap. */
export async function loadOracle(): Promise<Oracle> {
  const highs = await loadHighs();
  const { optimal, infeasible } = highs.constants.modelStatus;

  const solveProgram = (data: string): OracleResult =>
    highs.withModel({ format: 'lp', data }, (model) => {
      model.options.set(SOLVER_OPTIONS);
      const startTime = performance.now();
      const { modelStatus } = model.run();
      const durationMs = performance.now() - startTime;
      if (modelStatus === infeasible) return { optimum: null, durationMs };
      if (modelStatus !== optimal) throw new Error(`Unexpected HiGHS modelStatus: ${modelStatus}`);
      return { optimum: model.getObjectiveValue(), durationMs };
    });

  return (testCase) => {
    const { objective } = testCase.request;
    if (objective !== 'budgetGain') return solveProgram(formatProgram(testCase, objective));
    const points = solveProgram(formatProgram(testCase, 'points'));
    if (points.optimum === null) return points;
    const rise = solveProgram(formatProgram(testCase, objective, getPointsFloor(points.optimum)));
    return { optimum: rise.optimum, durationMs: points.durationMs + rise.durationMs };
  };
}
