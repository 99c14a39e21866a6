import { roundPoints } from '@fba/core/rules/scoring';
import { groupBy, meanBy, sumBy, zipWith } from 'es-toolkit';
import type { PlayedRound } from './play';
import type { Replay } from './replay';

interface Difference {
  round: number;
  points: number;
}

/** Each manager's mean over every round of every run. */
export function pointsARound(replay: Replay): { advised: number; baseline: number } {
  const meanOf = (runs: PlayedRound[][]): number =>
    roundPoints(meanBy(runs.flat(), ({ points }) => points));
  return { advised: meanOf(replay.advised), baseline: meanOf(replay.baseline) };
}

const signed = new Intl.NumberFormat('en', {
  signDisplay: 'exceptZero',
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
}).format;

/**
 * The mean and its standard error. Runs meet the same games, so they are not independent: the error
 * is clustered by round, and more starting rounds don't shrink it.
 */
function withError(differences: Difference[]): string {
  const mean = meanBy(differences, ({ points }) => points);
  const rounds = Object.values(groupBy(differences, ({ round }) => round));
  if (rounds.length < 2) return `${signed(mean)} (one round: no error can be given)`;
  const squares = sumBy(rounds, (runs) => sumBy(runs, ({ points }) => points - mean) ** 2);
  const error = Math.sqrt((squares * rounds.length) / (rounds.length - 1)) / differences.length;
  return `${signed(mean)} ± ${error.toFixed(1)}`;
}

function byStart({ advised, baseline }: Replay): string[] {
  const rows = zipWith(advised, baseline, (ours, theirs) => {
    const own = meanBy(ours, ({ points }) => points);
    const other = meanBy(theirs, ({ points }) => points);
    return [String(ours[0]?.round), own.toFixed(1), other.toFixed(1), signed(own - other)];
  });
  return [['From round', 'Advised', 'Baseline', 'Lead'], ...rows].map((cells) =>
    cells.map((cell) => cell.padStart(10)).join(''),
  );
}

export function formatReplay(replay: Replay): string {
  const { rules, injuryLists } = replay.season;
  const { advised, baseline } = pointsARound(replay);
  const played = replay.advised.flat();
  const differences = (of: (ours: PlayedRound, theirs: PlayedRound) => number): Difference[] =>
    zipWith(played, replay.baseline.flat(), (ours, theirs) => ({
      round: ours.round,
      points: of(ours, theirs),
    }));
  const lead = differences((ours, theirs) => ours.points - theirs.points);
  const picks = differences((ours, theirs) => ours.pointsWithoutMoves - theirs.points);
  const moves = differences((ours) => ours.points - ours.pointsWithoutMoves);
  const planned = signed(meanBy(played, ({ plannedGain }) => plannedGain));
  const figures = [
    ['Advised', advised.toFixed(1)],
    ['Baseline', baseline.toFixed(1)],
    ['Lead', withError(lead)],
    ['  from the picks', withError(picks)],
    ['  from game-day moves', `${withError(moves)} (the plans expected ${planned})`],
  ];
  // Until there is an injury list the baseline buys injured players, which flatters the advice.
  const firstList = injuryLists[0]?.round ?? Infinity;
  const informed = lead.filter(({ round }) => round >= firstList);
  if (informed.length > 0 && informed.length < lead.length) {
    figures.push(['Lead with injury lists', `${withError(informed)} (from round ${firstList})`]);
  }
  return [
    `${rules.label}, rounds ${played[0]?.round} to ${played.at(-1)?.round}: points a round, ± one standard error`,
    '',
    ...figures.map(([label = '', figure]) => `${label.padEnd(24)}${figure}`),
    '',
    ...byStart(replay),
  ].join('\n');
}
