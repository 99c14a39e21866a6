import { foldName } from '@fba/core/names';
import * as v from 'valibot';
import type { Field } from './columns';
import { dateOrderOf, parseClock, parseMoment, type Moment } from './dates';
import { LIMITS } from './limits';

/**
 * Makes the schema for one column's cells. It sees the whole column, since some spellings can only
 * be told from their neighbours. A message completes the sentence "<the cell> …".
 */
type Cell<Value> = (column: string[]) => v.GenericSchema<string, Value>;

const reading = <Value>(
  read: (text: string) => Value | undefined,
  message: string,
): v.GenericSchema<string, Value> =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const value = read(dataset.value);
      if (value === undefined) addIssue({ message });
      return value ?? NEVER;
    }),
  );

const text =
  (most: number): Cell<string> =>
  () =>
    v.pipe(
      v.string(),
      v.maxLength(most, `is longer than ${most} characters`),
      v.regex(/^[^\p{Cc}\p{Cs}]*$/u, 'holds a control character'),
    );

/**
 * Accepts `−1.5`, `(1.5)` and `1.5-` as negative. No value in any format reaches 1000, so a comma is
 * always a decimal separator.
 */
function parseNumber(cell: string): number | undefined {
  const normalized = cell
    .replace(/[−–-] ?/, '-')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
    .replace(',', '.');
  const isNumeric = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(normalized);
  // Adding 0 converts -0 to 0.
  return isNumeric ? Number(normalized) + 0 : undefined;
}

const decimal =
  (min: number, max: number): Cell<number> =>
  () =>
    v.pipe(
      reading(parseNumber, 'is not a number'),
      v.check((value) => value >= min && value <= max, `is not between ${min} and ${max}`),
    );

const CURRENCY_UNIT = / ?(\p{Sc}|credits?$|cr\.?$) ?/iu;

/** An amount of credits, with an optional unit: `13.2`, `13.2 cr` or `€13.2`. */
const createCreditsCell =
  (min: number, max: number): Cell<number> =>
  (column) =>
    v.pipe(
      v.string(),
      v.transform((cell) => cell.replace(CURRENCY_UNIT, '')),
      decimal(min, max)(column),
    );

const whole =
  (min: number, max: number): Cell<number> =>
  (column) =>
    v.pipe(decimal(min, max)(column), v.integer('is not a whole number'));

function oneOf<Value extends string>(
  words: Record<Value, string[]>,
  message = `is not one of: ${Object.keys(words).join(', ')}`,
): Cell<Value> {
  const values = Object.keys(words) as Value[];
  const find = (word: string): Value | undefined =>
    values.find((value) => value === word || words[value].includes(word));
  return () => reading((cell) => find(foldName(cell)), message);
}

const yesOrNo: Cell<boolean> = (column) =>
  v.pipe(
    oneOf({ true: ['1', '1 0', 'yes', 'y', 't', 'x'], false: ['0', '0 0', 'no', 'n', 'f'] })(
      column,
    ),
    v.transform((word) => word === 'true'),
  );

/** A spreadsheet takes 27:30 for hours and saves 27:30:00, while a true duration is 0:27:30. */
const minutes: Cell<number | 'did not play'> = (column) => {
  const shifted = column.some((cell) => /^\d+:\d\d:00$/.test(cell) && parseInt(cell) > 1);
  const read = (cell: string): number | 'did not play' | undefined => {
    if (/^(dnp|did not play)\b/i.test(cell)) return 'did not play';
    if (!/^\d+(:[0-5]\d){1,2}$/.test(cell)) return parseNumber(cell);
    const [first = 0, second = 0, third] = cell.split(':').map(Number);
    const asTyped = third === undefined || (shifted && third === 0);
    const seconds = asTyped ? first * 60 + second : first * 3600 + second * 60 + third;
    return Math.round(seconds / 0.6) / 100;
  };
  return v.pipe(
    reading(read, 'is not a playing time such as 27.5, 27:30 or DNP'),
    v.check(
      (value) => typeof value === 'string' || (value >= 0 && value <= 90),
      'is not between 0 and 90 minutes',
    ),
  );
};

/** 17, "r_17", "Round 17", or an id of our own, which names the season too. */
const round: Cell<{ number: number; seasonId?: string }> = () =>
  reading((cell) => {
    const [, seasonId, digits = ''] =
      /^(?:(.+)-r|(?:r|rd|round)[ ._-]*)?(\d[\d.,e+]*)$/i.exec(cell) ?? [];
    const number = parseNumber(digits) ?? 0;
    return Number.isInteger(number) && number >= 1 && number <= LIMITS.rounds
      ? { number, seasonId }
      : undefined;
  }, `is not a round from 1 to ${LIMITS.rounds}, such as 17 or r_17`);

const moment: Cell<Moment> = (column) => {
  const order = dateOrderOf(column);
  return v.pipe(
    reading(
      (cell) => parseMoment(cell, order),
      'is not a date such as 2026-01-30 or 2026-01-30 20:45',
    ),
    v.custom<Moment>(
      (value) => value !== 'ambiguous',
      'could have its day or its month first: write it as YYYY-MM-DD',
    ),
  ) as v.GenericSchema<string, Moment>;
};

const days: Cell<Moment[]> = (column) =>
  v.pipe(
    v.string(),
    v.transform((cell) => cell.split(/ ?[;|] ?|[, ]+(?=\d+[./-]\d+[./-]\d)/).filter(Boolean)),
    v.array(moment(column)),
  );

const id = text(100);
const count = whole(0, 200);
const price = createCreditsCell(0.1, 100);

export const CELLS = {
  season: id,
  round,
  date: moment,
  time: () => reading(parseClock, 'is not a time such as 20:45'),
  playerId: id,
  coachId: id,
  id,
  name: id,
  firstName: id,
  lastName: id,
  teamId: id,
  teamName: id,
  shortName: text(20),
  color: () =>
    reading(
      (cell) => (/^#?[\da-f]{6}$/i.test(cell) ? `#${cell.slice(-6).toUpperCase()}` : undefined),
      'is not a colour such as #1F4FA8',
    ),
  position: oneOf({
    guard: ['g', 'pg', 'sg', 'point guard', 'shooting guard'],
    forward: ['f', 'sf', 'pf', 'small forward', 'power forward'],
    center: ['c', 'centre'],
  }),
  leftAfterRound: whole(0, LIMITS.rounds),
  alias: id,
  gameId: id,
  tipOff: moment,
  homeTeamId: id,
  awayTeamId: id,
  homeScore: whole(0, 300),
  awayScore: whole(0, 300),
  overtimes: whole(0, 10),
  deadline: moment,
  gameDays: days,
  status: oneOf(
    {
      out: ['injured', 'suspended', 'inactive', 'out for season', 'out indefinitely'],
      doubtful: ['game time decision', 'gtd', 'questionable', 'day to day', 'uncertain'],
      fit: ['available', 'active', 'healthy', 'probable'],
      scheduled: ['played', 'final', 'finished', 'moved', 'rescheduled', 'confirmed'],
      cancelled: ['canceled'],
    },
    'is no status: a player is out, doubtful or fit, and a game is scheduled (with its new tipOff, if postponed) or cancelled',
  ),
  note: text(LIMITS.cellLength),
  price,
  oldPrice: price,
  newPrice: price,
  priceChange: createCreditsCell(-20, 20),
  fantasyPoints: decimal(-100, 300),
  gamesPlayed: (column) =>
    v.pipe(count(column), v.maxValue(1, 'games: this table covers more than one round')),
  starter: yesOrNo,
  minutes,
  points: count,
  rebounds: count,
  offensiveRebounds: count,
  defensiveRebounds: count,
  assists: count,
  steals: count,
  blocks: count,
  blocksAgainst: count,
  turnovers: count,
  fieldGoalsMade: count,
  fieldGoalsAttempted: count,
  twosMade: count,
  twosAttempted: count,
  threesMade: count,
  threesAttempted: count,
  freeThrowsMade: count,
  freeThrowsAttempted: count,
  foulsDrawn: count,
  foulsCommitted: count,
} satisfies Record<Field, Cell<unknown>>;

/** One row's cells, typed. An empty or faulty cell is absent. */
export type Values = { [Name in Field]?: v.InferOutput<ReturnType<(typeof CELLS)[Name]>> };
