import { range } from 'es-toolkit';
import { OFFICIAL_BENCH, SAMPLE_RULES } from '../../seed/sample-league';
import { createAlmanac } from '../almanac';

export const NO_BENCH_RULES = SAMPLE_RULES;
export const BENCH_RULES = { ...SAMPLE_RULES, bench: OFFICIAL_BENCH };

const POSITION_BY_PREFIX = { g: 'guard', f: 'forward', c: 'center' };
const PLAYER_IDS = ['g', 'f', 'c'].flatMap((prefix) => range(1, 9).map((n) => prefix + n));
const COACH_IDS = ['k1', 'k2'];

export const getPosition = (id) => POSITION_BY_PREFIX[id[0]];
export const getDeadline = (round) => Date.UTC(2030, 9, 7 * round, 18);

/** Costs exactly 100 at the default prices: 9 for a player and 10 for a coach. */
export const SELECTION = {
  playerIds: ['g1', 'g2', 'g3', 'g4', 'f1', 'f2', 'f3', 'f4', 'c1', 'c2'],
  coachId: 'k1',
  captainId: 'g1',
  benchIds: [],
  sixthManId: null,
};

/** Starts g1, g2, f1, f2 and c1. */
export const BENCH_SELECTION = {
  ...SELECTION,
  sixthManId: 'g3',
  benchIds: ['g4', 'f3', 'f4', 'c2'],
};

/** `SELECTION` after `trades`, given as `{soldId: boughtId}`. */
export function applyTrades(trades) {
  const replaceId = (id) => trades[id] ?? id;
  return {
    ...SELECTION,
    playerIds: SELECTION.playerIds.map(replaceId),
    coachId: replaceId(SELECTION.coachId),
    captainId: replaceId(SELECTION.captainId),
  };
}

/**
 * A season of four rounds in which those before `openRound` are processed. Each member has a club of
 * his own. `members` overrides fields of a member or of his history, by id.
 */
export function createTestAlmanac({ rules = NO_BENCH_RULES, openRound = 3, members = {} } = {}) {
  const createMember = (id, price) => ({
    id,
    name: id.toUpperCase(),
    teamId: `club-${id}`,
    leftAfterRound: null,
    prices: [price],
    clubs: [],
    points: [],
    movedRounds: [],
    ...members[id],
  });
  const players = PLAYER_IDS.map((id) => ({ position: getPosition(id), ...createMember(id, 9) }));
  const coaches = COACH_IDS.map((id) => createMember(id, 10));
  const rounds = range(1, 5).map((number) => ({
    id: `r${number}`,
    number,
    deadline: new Date(getDeadline(number)).toISOString(),
    state: number < openRound ? 'processed' : 'upcoming',
  }));
  return createAlmanac(
    { season: { ...rules, currentRound: openRound }, rounds, players, coaches, sample: false },
    { members: [...players, ...coaches] },
  );
}

const createLineup = (fields) => ({
  ...SELECTION,
  name: '',
  state: 'saved',
  sortOrder: 0,
  updatedAt: '2030-10-20T12:00:00.000Z',
  ...fields,
});

export const createRecord = (round, fields = {}) =>
  createLineup({ id: `record-${round}`, roundId: `r${round}`, kind: 'fielded', ...fields });

export const createDraft = (id, fields = {}) =>
  createLineup({ id, roundId: 'r3', kind: 'draft', ...fields });
