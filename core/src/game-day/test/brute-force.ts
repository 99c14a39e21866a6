import { brokenRules } from '../../rules/lineup';
import { roleOf } from '../../rules/roles';
import { lineupPoints } from '../../rules/scoring';

/** The game between game days, stated again from its rules and solved by trying everything. */

const subsets = (items, size) =>
  size === 0
    ? [[]]
    : items.flatMap((item, at) =>
        subsets(items.slice(at + 1), size - 1).map((rest) => [item, ...rest]),
      );

export const hasValidRoles = ({ rules, market }, selection) =>
  brokenRules({ rules, market, round: 1, budget: Infinity, previous: selection }, selection).every(
    ({ code }) => code !== 'roles' && code !== 'captain',
  );

function allSelections(team) {
  const { rules, selection } = team;
  const { playerIds } = selection;
  if (!rules.bench) return playerIds.map((captainId) => ({ ...selection, captainId }));
  const size = rules.bench.formations[0].split('-').reduce((sum, count) => sum + Number(count), 0);
  return subsets(playerIds, size).flatMap((starters) => {
    const reserves = playerIds.filter((id) => !starters.includes(id));
    const found = (reserves.length > 0 ? reserves : [null]).flatMap((sixthManId) => {
      const benchIds = reserves.filter((id) => id !== sixthManId);
      return starters.map((captainId) => ({ ...selection, captainId, sixthManId, benchIds }));
    });
    return hasValidRoles(team, found[0]) ? found : [];
  });
}

/** Who has played can't come off the bench, become captain, or change between the five and sixth man. */
export const mayChange = ({ rules }, from, to, played) =>
  played.every(
    (id) =>
      ['bench', roleOf(rules, from, id)].includes(roleOf(rules, to, id)) &&
      (to.captainId !== id || from.captainId === id),
  );

/** Those with a score, and those whose score the deadline settles. */
export const playedOf = ({ projections, selection }, scores) =>
  selection.playerIds.filter((id) => scores.has(id) || projections.get(id).fixture !== 'scheduled');

export const totalOf = ({ rules, projections }, selection, scores) =>
  lineupPoints(rules, selection, (id) => ({
    points: scores.get(id) ?? projections.get(id).expectedPoints,
    moved: projections.get(id).fixture === 'moved',
  }));

/** The players of each game day that is still to come. */
export function daysLeft({ projections, selection }, scores) {
  const dateOf = (id) => projections.get(id).gameDay;
  const waiting = selection.playerIds.filter((id) => dateOf(id) && !scores.has(id));
  const dates = [...new Set(waiting.map(dateOf))].sort();
  return dates.map((date) => waiting.filter((id) => dateOf(id) === date));
}

/** The exact mean over players with no spread, who either play and make their figure or score 0. */
function overOutcomes(team, [id, ...others], scores, valueOf) {
  if (!id) return valueOf(scores);
  const { playProbability, pointsIfPlays } = team.projections.get(id);
  const branch = (chance, points) =>
    chance && chance * overOutcomes(team, others, new Map(scores).set(id, points), valueOf);
  return branch(playProbability, pointsIfPlays) + branch(1 - playProbability, 0);
}

/** Exact expected totals under the best play, and under any given way of playing. */
export function bruteForce(team) {
  const selections = allSelections(team);

  /** Going into the next game day with this selection, and then doing `atBreak`. */
  function goingIn(selection, scores, atBreak = best) {
    const [today, tomorrow] = daysLeft(team, scores);
    if (!tomorrow) return totalOf(team, selection, scores);
    return overOutcomes(team, today, scores, (after) => atBreak(selection, after));
  }

  /** `current` is null before the deadline. */
  function best(current, scores) {
    const played = playedOf(team, scores);
    let options = selections.filter((one) => !current || mayChange(team, current, one, played));
    const [today, tomorrow] = daysLeft(team, scores);
    if (tomorrow) {
      // The roles of those who play later can all be changed again.
      const bound = (one) =>
        [...played, ...today].map((id) => roleOf(team.rules, one, id) + (one.captainId === id));
      options = [...new Map(options.map((one) => [bound(one).join(), one])).values()];
    }
    return Math.max(...options.map((one) => goingIn(one, scores)));
  }

  const following = (advise, selection, scores) =>
    goingIn(selection, scores, (current, after) =>
      following(advise, advise(current, after), after),
    );

  return { best, goingIn, following };
}
