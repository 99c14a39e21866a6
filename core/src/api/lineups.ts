import { type } from 'arktype';
import { Done, EntityId, EntityIds, Text, Timestamp, Uuid } from './fields';
import type { RouteTable } from './route';

export const MAX_NAME_LENGTH = 60;

/**
 * Who is picked, and in which role. `playerIds` holds every player. Under bench rules `benchIds`
 * are those who count at the bench weight; the sixth man is not among them.
 */
export const Selection = type({
  playerIds: EntityIds,
  coachId: EntityId.or('null'),
  captainId: EntityId.or('null'),
  benchIds: EntityIds,
  sixthManId: EntityId.or('null'),
});
export type Selection = typeof Selection.infer;
export type Squad = Pick<Selection, 'playerIds' | 'coachId'>;

const Name = type('string').atMostLength(MAX_NAME_LENGTH).and(Text);
const State = type("'editing' | 'saved' | 'locked'");
export const Bank = type('0 <= number <= 1000');
const SortOrder = type('-1000000000000000 <= number <= 1000000000000000');

/** A lineup as the manager saved it. `bank` is there only when they typed their credits left. */
export const SavedLineup = Selection.merge({
  id: Uuid,
  roundId: EntityId,
  kind: "'fielded' | 'draft'",
  name: Name,
  state: State,
  sortOrder: SortOrder,
  'bank?': Bank,
  updatedAt: Timestamp,
});
export type SavedLineup = typeof SavedLineup.infer;

/** A saved lineup, or a fielded team that follows from one, with what the rules work out for it. */
const Lineup = SavedLineup.merge({
  userId: 'string',
  fieldedPoints: 'number | null',
  /** How a fielded team came to be; null for a draft. */
  source: "'recorded' | 'locked' | 'carried' | null",
  /** A fielded team's credits left, typed or worked out. */
  'bank?': 'number',
  bankEntered: 'boolean',
});
export type Lineup = typeof Lineup.infer;

const LineupInput = SavedLineup.omit('id').merge({
  name: Name.default(''),
  state: State.default('saved'),
  /** If omitted under bench rules, the roles follow the order of `playerIds`: starters first. */
  'benchIds?': EntityIds,
  sixthManId: EntityId.or('null').default(null),
  sortOrder: SortOrder.default(0),
  'bank?': Bank.or('null'),
  /** Lets a client send back a lineup that it read, without its derived `bank` counting as entered. */
  'bankEntered?': 'boolean',
  'updatedAt?': Timestamp,
});

const LineupParams = type({ id: Uuid });

export const lineupRoutes = {
  lineups: {
    method: 'GET',
    path: '/lineups',
    access: 'free',
    summary: "The manager's drafts and fielded teams of the current season",
    output: type({ lineups: Lineup.array() }),
  },
  saveLineup: {
    method: 'PUT',
    path: '/lineups/:id',
    access: 'free',
    summary: 'Save a draft or record a fielded team. Takes an Idempotency-Key header',
    params: LineupParams,
    input: LineupInput,
    output: Lineup.or(Done),
  },
  deleteLineup: {
    method: 'DELETE',
    path: '/lineups/:id',
    access: 'free',
    summary: 'Delete a draft or a recorded team. Takes an Idempotency-Key header',
    params: LineupParams,
    input: type({ 'updatedAt?': Timestamp }),
    output: Done,
  },
} as const satisfies RouteTable;
