import Papa from 'papaparse';
import type { RoundForecast, SeasonData } from '../season/data';
import { forecastRounds } from './forecast';
import {
  listOutcomes,
  measureCoverage,
  measureErrors,
  type Errors,
  type Outcome,
} from './outcomes';
import { createSeasonLog } from './season-log';

/** The range's coverage is measured among players with at least these expected points. */
const MIN_COVERAGE_POINTS = 5;

const CSV_COLUMNS = [
  'round',
  'entityId',
  'expectedPoints',
  'pointsIfPlays',
  'playProbability',
  'stdDev',
  'low',
  'high',
];

/** The model's errors and two baselines' on the same rows. */
interface Comparison {
  rowCount: number;
  model: Errors;
  seasonAverage: Errors;
  lastFive: Errors;
}

export interface Backtest {
  seasonLabel: string;
  /** The processed rounds and the open one. */
  forecasts: Map<number, RoundForecast>;
  /** The processed rounds but the first, before which the baselines know nothing. */
  scoredRounds: number[];
  pointsIfPlays: Comparison;
  expectedPoints: Comparison;
  coaches: Comparison;
  coverage: { rowCount: number; share: number };
}

const compareErrors = (
  outcomes: Outcome[],
  field: 'pointsIfPlays' | 'expectedPoints',
): Comparison => ({
  rowCount: outcomes.length,
  model: measureErrors(outcomes, ({ projection }) => projection[field]),
  seasonAverage: measureErrors(outcomes, ({ seasonAverage }) => seasonAverage),
  lastFive: measureErrors(outcomes, ({ lastFiveAverage }) => lastFiveAverage),
});

/** Those in the round's own price list, or all of `outcomes` where the round has none. */
function selectPriced(season: SeasonData, round: number, outcomes: Outcome[]): Outcome[] {
  const pricedIds = new Set(
    season.prices.filter((price) => price.round === round).map((price) => price.entityId),
  );
  return pricedIds.size === 0
    ? outcomes
    : outcomes.filter(({ projection }) => pricedIds.has(projection.entityId));
}

const isPlayer = ({ projection }: Outcome): boolean => projection.entityType === 'player';

/**
 * Forecasts each round of the last of `seasons` as the server would have, and measures the
 * errors.
 */
export function runBacktest(seasons: SeasonData[]): Backtest {
  const season = seasons.at(-1);
  if (!season) throw new Error('No season found: each DIR must hold a season.json and its rounds.');
  const rounds = season.rounds.filter(
    (round, index) => round.processed || (season.rounds[index - 1]?.processed ?? true),
  );
  const forecasts = forecastRounds(
    seasons,
    rounds.map((round) => round.number),
  );

  const log = createSeasonLog(season);
  const scoredRounds = season.rounds.slice(1).filter((round) => round.processed);
  const outcomes: Outcome[] = [];
  const pricedPlayers: Outcome[] = [];
  for (const round of scoredRounds) {
    const roundOutcomes = listOutcomes(
      season,
      log,
      round,
      forecasts.get(round.number)?.projections ?? [],
    );
    outcomes.push(...roundOutcomes);
    pricedPlayers.push(...selectPriced(season, round.number, roundOutcomes.filter(isPlayer)));
  }
  const played = outcomes.filter(
    (outcome) => isPlayer(outcome) && outcome.hasPlayed && outcome.earlierGameCount > 0,
  );
  const regulars = pricedPlayers.filter(
    ({ projection }) => projection.expectedPoints >= MIN_COVERAGE_POINTS,
  );
  return {
    seasonLabel: season.rules.label,
    forecasts,
    scoredRounds: scoredRounds.map((round) => round.number),
    pointsIfPlays: compareErrors(played, 'pointsIfPlays'),
    expectedPoints: compareErrors(pricedPlayers, 'expectedPoints'),
    coaches: compareErrors(
      outcomes.filter((outcome) => !isPlayer(outcome)),
      'expectedPoints',
    ),
    coverage: { rowCount: regulars.length, share: measureCoverage(regulars) },
  };
}

const formatRow = (label: string, cells: string[]): string =>
  `  ${label.padEnd(16)}${cells.map((cell) => cell.padStart(8)).join('')}`;

function formatComparison(
  title: string,
  { rowCount, model, seasonAverage, lastFive }: Comparison,
): string {
  if (rowCount === 0) return `${title}: no rows`;
  const formatErrors = (label: string, { rmse, mae, bias }: Errors): string =>
    formatRow(
      label,
      [rmse, mae, bias].map((value) => value.toFixed(3)),
    );
  return [
    `${title} (${rowCount} rows)`,
    formatRow('', ['RMSE', 'MAE', 'Bias']),
    formatErrors('Model', model),
    formatErrors('Season average', seasonAverage),
    formatErrors('Last five games', lastFive),
  ].join('\n');
}

export function formatReport(backtest: Backtest): string {
  const { seasonLabel, scoredRounds, coverage } = backtest;
  if (scoredRounds.length === 0)
    return `${seasonLabel} has no processed round after its first, so there are no errors to measure.`;
  const coverageText =
    coverage.rowCount === 0
      ? 'no rows'
      : `${(100 * coverage.share).toFixed(1)}% of ${coverage.rowCount} rows`;
  return [
    `${seasonLabel}, rounds ${scoredRounds[0]} to ${scoredRounds.at(-1)}, without moved games`,
    formatComparison(
      'Points if he plays: played, with an earlier game this season',
      backtest.pointsIfPlays,
    ),
    formatComparison('Expected points: every priced player, absent as 0', backtest.expectedPoints),
    formatComparison('Coaches', backtest.coaches),
    `Inside the 80% range, among players projected at ${MIN_COVERAGE_POINTS} or more: ${coverageText}`,
  ].join('\n\n');
}

export function formatCsv({ forecasts }: Backtest): string {
  const data = [...forecasts].flatMap(([round, { projections }]) =>
    projections.map((projection) => ({ round, ...projection })),
  );
  return `${Papa.unparse({ fields: CSV_COLUMNS, data }, { newline: '\n', escapeFormulae: true })}\n`;
}
