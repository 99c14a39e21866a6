import { lastProcessedRound, lastStartedRound, openRound, projectionsPending } from './rounds';
import { createTestAlmanac, getDeadline } from './test/fixtures';

const { rounds } = createTestAlmanac({ openRound: 3 }).league;

test.each([
  ['just before a deadline', getDeadline(3) - 1, 3, 2],
  ['at a deadline, with a cached state of upcoming', getDeadline(3), 4, 3],
  ['with a clock that is behind the server', 0, 3, 2],
  ['after the last deadline', getDeadline(4), undefined, 4],
])('the open and last started rounds %s', (_title, now, expectedOpen, expectedStarted) => {
  expect(openRound(rounds, now)?.number).toBe(expectedOpen);
  expect(lastStartedRound(rounds, now)?.number).toBe(expectedStarted);
});

test('lastProcessedRound returns the latest one', () => {
  expect(lastProcessedRound(rounds).number).toBe(2);
});

test('pending projections name the previous round', () => {
  expect(projectionsPending(22)).toBe('Projections arrive after round 21 is processed');
});
