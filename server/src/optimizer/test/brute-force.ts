import { creditsLeft } from '@fba/core/rules/lineup';
import { parseFormation } from '@fba/core/rules/roles';
import { POSITIONS } from '@fba/core/rules/squad';
import { tradesBetween } from '@fba/core/rules/trades';
import { combinations, round } from 'es-toolkit';
import { evaluateLineup, getBase, getPointsFloor, isSelectable, listViolations } from './reference';

/** `[objective value, expected points, -trade count, credits left]`: compared lexicographically. */
export function getRankingKey(testCase, lineup) {
  const { standing } = testCase;
  const tradeCount = tradesBetween(standing.previous ?? getBase(testCase), lineup).ins.length;
  const key = [
    evaluateLineup(testCase, lineup),
    evaluateLineup(testCase, lineup, 'points'),
    -tradeCount,
    creditsLeft(standing, lineup),
  ];
  // Adding 0 normalizes -0.
  return key.map((value) => round(value, 6) + 0);
}

const compareKeys = (a, b) => b.map((value, index) => value - a[index]).find(Boolean) ?? 0;

/** Every subset of `ids` with exactly `counts[slot]` members of each of `slots`. */
function listSubsets(market, ids, counts, slots = POSITIONS) {
  let subsets = [[]];
  for (const slot of slots) {
    const slotIds = ids.filter((id) => market.get(id).slot === slot);
    const suffixes = combinations(slotIds, counts[slot]);
    subsets = subsets.flatMap((prefix) => suffixes.map((suffix) => [...prefix, ...suffix]));
  }
  return subsets;
}

function* listRoleAssignments({ rules, market }, squad) {
  const starterSets = rules.bench?.formations.flatMap((name) =>
    listSubsets(market, squad.playerIds, parseFormation(name)),
  );
  for (const starters of starterSets ?? [squad.playerIds]) {
    const reserves = squad.playerIds.filter((id) => !starters.includes(id));
    for (const sixthManId of reserves.length > 0 ? reserves : [null]) {
      const benchIds = reserves.filter((id) => id !== sixthManId);
      for (const captainId of starters) yield { ...squad, captainId, sixthManId, benchIds };
    }
  }
}

/** The best ranking key over the valid role assignments of `squad`; undefined if none is valid. */
function findBestKey(testCase, squad) {
  const keys = [];
  for (const lineup of listRoleAssignments(testCase.standing, squad)) {
    const violations = listViolations(testCase, lineup);
    // Only `movedCaptain` depends on the role assignment.
    if (violations.some((code) => code !== 'movedCaptain')) return undefined;
    if (violations.length === 0) keys.push(getRankingKey(testCase, lineup));
  }
  return keys.sort(compareKeys)[0];
}

/** The ranking keys of all valid squads in descending order, by exhaustive enumeration. */
export function rankAllSquads(testCase) {
  const { market, rules } = testCase.standing;
  const ids = [...market.keys()].filter((id) => isSelectable(testCase, id));
  const keys = [];
  for (const playerIds of listSubsets(market, ids, rules.slots)) {
    for (const [coachId = null] of listSubsets(market, ids, rules.slots, ['coach'])) {
      const key = findBestKey(testCase, { playerIds, coachId });
      if (key) keys.push(key);
    }
  }
  keys.sort(compareKeys);
  if (testCase.request.objective !== 'budgetGain') return keys;
  const minPoints = getPointsFloor(Math.max(...keys.map(([, points]) => points)));
  return keys.filter(([, points]) => points >= minPoints - 1e-9);
}
