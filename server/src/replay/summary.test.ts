import { formatReplay, pointsARound } from './summary';

/** A run from `{round: points}`, in which the moves add `moveGain` in every round. */
const createRun = (pointsByRound, moveGain = 0) =>
  Object.entries(pointsByRound).map(([round, points]) => ({
    round: Number(round),
    points,
    pointsWithoutMoves: points - moveGain,
    plannedGain: moveGain,
  }));

const createReplay = (advised, baseline) => ({
  season: { rules: { label: 'Test season' }, injuryLists: [] },
  advised,
  baseline,
});

/** Its leads of 10, 20 and 30 have a standard error of 10 / √3. */
const ADVISED_RUN = createRun({ 2: 110, 3: 120, 4: 130 }, 4);
const BASELINE_RUN = createRun({ 2: 100, 3: 100, 4: 100 });

test('pointsARound is the mean over every round of every run', () => {
  const replay = createReplay(
    [ADVISED_RUN, createRun({ 4: 160 })],
    [BASELINE_RUN, createRun({ 4: 101 })],
  );
  expect(pointsARound(replay)).toEqual({ advised: 130, baseline: 100.25 });
});

test.each([
  /Lead +\+20\.0 ± 5\.8/,
  /from the picks +\+16\.0 ± 5\.8/,
  /from game-day moves +\+4\.0 ± 0\.0/,
])('the report matches %s', (expected) => {
  expect(formatReplay(createReplay([ADVISED_RUN], [BASELINE_RUN]))).toMatch(expected);
});

test('a second run over the same games does not reduce the standard error', () => {
  const replay = createReplay([ADVISED_RUN, ADVISED_RUN], [BASELINE_RUN, BASELINE_RUN]);
  expect(formatReplay(replay)).toMatch(/Lead +\+20\.0 ± 5\.8/);
});

test('a single round has no standard error', () => {
  const replay = createReplay([createRun({ 2: 110 })], [createRun({ 2: 100 })]);
  expect(formatReplay(replay)).toMatch(/Lead +\+10\.0 \(one round/);
});
