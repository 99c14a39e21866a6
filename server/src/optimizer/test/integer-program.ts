import type { Projection } from '@fba/core/api/forecasts';
import type { Objective } from '@fba/core/api/optimizer';
import type { Listing } from '@fba/core/rules/almanac';
import { parseFormation } from '@fba/core/rules/roles';
import { EMPTY_SELECTION, membersOf, POSITIONS, SLOTS } from '@fba/core/rules/squad';
import { tradesAllowed } from '@fba/core/rules/trades';
import { groupBy } from 'es-toolkit';
import {
  getBase,
  getCoefficients,
  getMaxChanges,
  isSelectable,
  TURN_PENALTY_POINTS,
  type TestCase,
} from './reference';

type Term = [coefficient: number, variable: string];
type Row = [terms: Term[], relation: '<=' | '=' | '>=', bound: number];

interface Member extends Listing {
  index: number;
  projection: Projection | undefined;
  /** Whether the member is in the previous fielded team. */
  isOwned: boolean;
}

const sumVariables = (prefix: string, elements: { index: number }[], coefficient = 1): Term[] =>
  elements.map(({ index }) => [coefficient, prefix + index]);

const filterBySlot = (members: Member[], slot: string): Member[] =>
  members.filter((member) => member.slot === slot);

function* createSquadRows(testCase: TestCase, members: Member[]): Generator<Row> {
  const { rules, budget, previous, round } = testCase.standing;
  const baseIds = membersOf(getBase(testCase));
  const baseMembers = members.filter(({ id }) => baseIds.includes(id));
  const unowned = members.filter(({ isOwned }) => !isOwned);
  for (const slot of SLOTS)
    yield [sumVariables('pick', filterBySlot(members, slot)), '=', rules.slots[slot]];
  yield [members.map(({ tenths, index }) => [tenths, `pick${index}`]), '<=', budget];
  yield [sumVariables('pick', baseMembers), '>=', baseIds.length - getMaxChanges(testCase)];
  if (previous) yield [sumVariables('pick', unowned), '<=', tradesAllowed(rules, round)];
  for (const forcedId of testCase.request.forceIn) {
    const forced = members.filter(({ id }) => id === forcedId);
    yield [sumVariables('pick', forced), '=', 1];
  }
}

/** `over` = 1 lets a club keep its owned players above `maxPerClub`, and forbids buying more. */
function* createClubRows(testCase: TestCase, players: Member[]): Generator<Row> {
  const { maxPerClub } = testCase.standing.rules;
  for (const [index, club] of Object.values(groupBy(players, ({ teamId }) => teamId)).entries()) {
    const unowned = club.filter(({ isOwned }) => !isOwned);
    const excess = club.length - unowned.length - maxPerClub;
    if (excess <= 0) {
      yield [sumVariables('pick', club), '<=', maxPerClub];
    } else {
      yield [[...sumVariables('pick', club), [-excess, `over${index}`]], '<=', maxPerClub];
      yield [[...sumVariables('pick', unowned), [maxPerClub, `over${index}`]], '<=', maxPerClub];
    }
  }
}

function* createCaptainRows(testCase: TestCase, players: Member[]): Generator<Row> {
  const required = testCase.standing.rules.bench ? 'starter' : 'pick';
  const moved = players.filter(({ projection }) => projection?.fixture === 'moved');
  yield [sumVariables('captain', players), '=', 1];
  yield [sumVariables('captain', moved), '=', 0];
  for (const player of players) {
    yield [
      [...sumVariables('captain', [player]), ...sumVariables(required, [player], -1)],
      '<=',
      0,
    ];
  }
}

function* createBenchRows(testCase: TestCase, players: Member[]): Generator<Row> {
  const { bench, slots } = testCase.standing.rules;
  if (!bench) return;
  const formations = bench.formations.map((name, index) => ({ ...parseFormation(name), index }));
  const hasReserves = POSITIONS.some((position) => formations[0]![position] < slots[position]);
  yield [sumVariables('formation', formations), '=', 1];
  yield [sumVariables('sixth', players), '=', hasReserves ? 1 : 0];
  for (const position of POSITIONS) {
    const required = formations.map((formation): Term => [
      -formation[position],
      `formation${formation.index}`,
    ]);
    yield [[...sumVariables('starter', filterBySlot(players, position)), ...required], '=', 0];
  }
  for (const { index } of players) {
    const roles = ['starter', 'sixth'].map((role): Term => [1, role + index]);
    yield [[...roles, [-1, `pick${index}`]], '<=', 0];
  }
}

function* createDayRows({ gameDays }: TestCase, players: Member[]): Generator<Row> {
  for (const day of gameDays) {
    const dayPlayers = players.filter(({ projection }) => projection?.gameDay === day);
    yield [[...sumVariables('pick', dayPlayers), [-1, 'dayMax']], '<=', 0];
    yield [[...sumVariables('pick', dayPlayers), [-1, 'dayMin']], '>=', 0];
  }
}

function createObjective(testCase: TestCase, members: Member[], objective: Objective): Term[] {
  const { bench, captainMultiplier } = testCase.standing.rules;
  const benchMultiplier = bench?.multiplier ?? 1;
  const activeRoles = bench ? ['starter', 'sixth'] : [];
  return members.flatMap(({ id, slot, index }): Term[] => {
    const { constant, perWeight } = getCoefficients(testCase, objective, id);
    if (slot === 'coach') return [[constant + perWeight, `pick${index}`]];
    return [
      [constant + benchMultiplier * perWeight, `pick${index}`],
      [(captainMultiplier - 1) * perWeight, `captain${index}`],
      ...activeRoles.map((role): Term => [(1 - benchMultiplier) * perWeight, role + index]),
    ];
  });
}

/** The LP format has no empty expression, so every one ends with a zero term. */
const formatTerms = (terms: Term[]): string =>
  terms
    .map(
      ([value, variable]) => `${value < 0 ? '-' : '+'} ${Math.abs(value).toFixed(6)} ${variable}\n`,
    )
    .join('') + '+ 0 unused';

/**
 * Formats `testCase` as a mixed-integer program in LP format, with the indicator variables `pick`,
 * `starter`, `sixth` and `captain` per member, and `formation` per formation. The three role
 * variables are continuous, which is faster: their optimum is integral once the others are fixed.
 */
export function formatProgram(
  testCase: TestCase,
  objective: Objective,
  minPoints?: number,
): string {
  const { standing, projections, gameDays } = testCase;
  const ownedIds = membersOf(standing.previous ?? EMPTY_SELECTION);
  const members = [...standing.market.values()]
    .filter(({ id }) => isSelectable(testCase, id))
    .map((listing, index) => ({
      ...listing,
      index,
      projection: projections.get(listing.id),
      isOwned: ownedIds.includes(listing.id),
    }));
  const players = members.filter(({ slot }) => slot !== 'coach');
  const objectiveTerms = createObjective(testCase, members, objective);
  const rows = [
    ...createSquadRows(testCase, members),
    ...createClubRows(testCase, players),
    ...createCaptainRows(testCase, players),
    ...createBenchRows(testCase, players),
  ];
  const variables = new Set(rows.flatMap(([terms]) => terms.map(([, variable]) => variable)));
  const binaries = [...variables].filter((variable) => /^(pick|formation|over)/.test(variable));
  const hasTurnPenalty = objective === 'turnBalance' && gameDays.length > 0;
  if (hasTurnPenalty) {
    objectiveTerms.push([-TURN_PENALTY_POINTS, 'dayMax'], [TURN_PENALTY_POINTS, 'dayMin']);
    rows.push(...createDayRows(testCase, players));
  }
  if (minPoints !== undefined)
    rows.push([createObjective(testCase, members, 'points'), '>=', minPoints]);
  return [
    'Maximize',
    formatTerms(objectiveTerms),
    'Subject To',
    ...rows.map(
      ([terms, relation, bound], index) =>
        `row${index}: ${formatTerms(terms)} ${relation} ${bound.toFixed(6)}`,
    ),
    'Binary',
    ...binaries,
    ...(hasTurnPenalty ? ['General', 'dayMax dayMin'] : []),
    'End',
  ].join('\n');
}
