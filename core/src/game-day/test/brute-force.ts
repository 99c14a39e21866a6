/** An independent statement of the rules between game days, solved by exhaustive search. */
import { uniq, uniqBy } from 'es-toolkit';
import { roleOf } from '../../rules/roles';
import { lineupPoints } from '../../rules/scoring';
import { listValidSelections } from '../../rules/test/selections';

/** The players with an entry in `scores`, and those whose score is fixed at the deadline. */
const getPlayedIds = ({ projections, selection }, scores) =>
  selection.playerIds.filter((id) => scores.has(id) || projections.get(id).fixture !== 'scheduled');

/** A player who has played keeps his role or goes to the bench, and does not become captain. */
const allowsChange = (rules, from, to, playedIds) =>
  playedIds.every((id) => {
    if (to.captainId === id && from.captainId !== id) return false;
    const newRole = roleOf(rules, to, id);
    return newRole === 'bench' || newRole === roleOf(rules, from, id);
  });

export const isLegalChange = (team, from, to, scores) =>
  allowsChange(team.rules, from, to, getPlayedIds(team, scores));

/** The total of `selection`, with projections for the members who are not in `scores`. */
export const getTotal = ({ rules, projections }, selection, scores) =>
  lineupPoints(rules, selection, (id) => ({
    points: scores.get(id) ?? projections.get(id).expectedPoints,
    moved: projections.get(id).fixture === 'moved',
  }));

/** The player ids of each remaining game day. */
export function getRemainingDays({ projections, selection }, scores = new Map()) {
  const getGameDay = (id) => projections.get(id).gameDay;
  const remainingIds = selection.playerIds.filter((id) => getGameDay(id) && !scores.has(id));
  const dates = uniq(remainingIds.map(getGameDay)).sort();
  return dates.map((date) => remainingIds.filter((id) => getGameDay(id) === date));
}

/** The exact expectation of `evaluate(scores)` when each of `ids` scores either `pointsIfPlays` or 0. */
function getExpectation(team, ids, scores, evaluate) {
  if (ids.length === 0) return evaluate(scores);
  const [id, ...otherIds] = ids;
  const { playProbability, pointsIfPlays } = team.projections.get(id);
  const weighOutcome = (probability, points) =>
    probability === 0
      ? 0
      : probability * getExpectation(team, otherIds, new Map(scores).set(id, points), evaluate);
  return weighOutcome(playProbability, pointsIfPlays) + weighOutcome(1 - playProbability, 0);
}

/** The expected total of playing the next day with `selection`, then `evaluateNext(newScores)`. */
function evaluateDay(team, selection, scores, evaluateNext) {
  const days = getRemainingDays(team, scores);
  if (days.length <= 1) return getTotal(team, selection, scores);
  return getExpectation(team, days[0], scores, evaluateNext);
}

/** The exact expected total of starting with `selection` and applying `policy` after each day. */
export const evaluatePolicy = (team, policy, selection, scores = new Map()) =>
  evaluateDay(team, selection, scores, (newScores) =>
    evaluatePolicy(team, policy, policy(selection, newScores), newScores),
  );

/** The expected total of optimal play. `initialSelection` is null before the deadline. */
export function findOptimalTotal(team, initialSelection = null, initialScores = new Map()) {
  const selections = listValidSelections(team);

  function search(current, scores) {
    const days = getRemainingDays(team, scores);
    const playedIds = getPlayedIds(team, scores);
    // The roles of later players can change again, so selections that differ only there are equal.
    const committedIds = [...playedIds, ...(days[0] ?? [])];
    const getKey = (selection) =>
      committedIds
        .map((id) => [roleOf(team.rules, selection, id), selection.captainId === id])
        .join();
    const legal = selections.filter(
      (next) => !current || allowsChange(team.rules, current, next, playedIds),
    );
    const candidates = days.length > 1 ? uniqBy(legal, getKey) : legal;
    const totals = candidates.map((next) =>
      evaluateDay(team, next, scores, (newScores) => search(next, newScores)),
    );
    return Math.max(...totals);
  }

  return search(initialSelection, initialScores);
}
