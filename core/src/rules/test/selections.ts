import { combinations, difference, sum } from 'es-toolkit';
import { brokenRules } from '../lineup';

export function hasValidRoles({ rules, market }, selection) {
  const standing = { rules, market, round: 1, budget: Infinity, previous: selection };
  return brokenRules(standing, selection).every(
    ({ code }) => code !== 'roles' && code !== 'captain',
  );
}

/** Every valid assignment of starters, sixth man and captain to the players of `team.selection`. */
export function listValidSelections(team) {
  const { rules, selection } = team;
  const { playerIds } = selection;
  if (!rules.bench) return playerIds.map((captainId) => ({ ...selection, captainId }));
  const starterCount = sum(rules.bench.formations[0].split('-').map(Number));
  return combinations(playerIds, starterCount).flatMap((starters) => {
    const reserves = difference(playerIds, starters);
    const selections = (reserves.length > 0 ? reserves : [null]).flatMap((sixthManId) => {
      const benchIds = difference(reserves, [sixthManId]);
      return starters.map((captainId) => ({ ...selection, captainId, sixthManId, benchIds }));
    });
    return hasValidRoles(team, selections[0]) ? selections : [];
  });
}
