import type { Field } from './columns';

/** The statistics that fantasy points are worked out from. */
export const SCORED_STATISTICS = [
  'points',
  'rebounds',
  'assists',
  'steals',
  'blocks',
  'turnovers',
  'fieldGoalsMade',
  'fieldGoalsAttempted',
  'freeThrowsMade',
  'freeThrowsAttempted',
  'foulsDrawn',
  'foulsCommitted',
  'blocksAgainst',
] as const;

export const STATISTICS = [...SCORED_STATISTICS, 'threesMade', 'threesAttempted'] as const;

const WHO = [
  'playerId',
  'coachId',
  'id',
  'name',
  'firstName',
  'lastName',
  'teamId',
  'teamName',
] as const;
const GAME = ['round', 'gameId', 'homeTeamId', 'awayTeamId'] as const;
const PRICE = ['price', 'oldPrice', 'newPrice', 'priceChange'] as const;
const PARTS = ['offensiveRebounds', 'defensiveRebounds', 'twosMade', 'twosAttempted'] as const;

/** What a table can be, and the fields that are read from it. Any table may name its season. */
export const KINDS = {
  clubs: ['teamId', 'id', 'name', 'teamName', 'shortName', 'color'],
  players: [...WHO, 'position', 'leftAfterRound', 'price'],
  coaches: [...WHO, 'leftAfterRound', 'price'],
  aliases: ['alias', 'id', 'playerId', 'coachId', 'teamId'],
  deadlines: ['round', 'deadline', 'gameDays'],
  games: [...GAME, 'id', 'tipOff', 'date', 'time', 'homeScore', 'awayScore', 'overtimes', 'status'],
  'box scores': [
    ...WHO,
    ...GAME,
    ...STATISTICS,
    ...PARTS,
    ...PRICE,
    'minutes',
    'starter',
    'gamesPlayed',
    'fantasyPoints',
  ],
  prices: [...WHO, ...PRICE, 'round'],
  injuries: [...WHO, 'round', 'date', 'status', 'note'],
} satisfies Record<string, Field[]>;

export type Kind = keyof typeof KINDS;

/** The first match wins, so `player-prices.csv` is a price list. */
const NAME_PATTERNS = [
  { kind: 'prices', pattern: /price|credit/i },
  { kind: 'injuries', pattern: /injur|status|availab/i },
  { kind: 'roster', pattern: /player|coach|roster|signing/i },
] as const;

/** The columns decide. The name only settles what they leave open. */
export function kindOf(fields: Field[], name: string): Kind | undefined {
  const has = (...any: Field[]): boolean => any.some((field) => fields.includes(field));
  const roster =
    has('coachId') || (/coach/i.test(name) && !has('playerId')) ? 'coaches' : 'players';

  if (has('alias')) return 'aliases';
  if (has('deadline')) return 'deadlines';
  if (!has('playerId', 'name', 'lastName', 'fantasyPoints', 'minutes')) {
    if (has('gameId', 'homeTeamId', 'awayTeamId', 'homeScore', 'tipOff')) return 'games';
  }
  if (has('playerId', 'coachId', 'id', 'name', 'lastName')) {
    const namedKind = NAME_PATTERNS.find(({ pattern }) => pattern.test(name))?.kind;
    const hasRosterColumns =
      has('playerId', 'coachId', 'id') && has('name', 'lastName') && has('teamId') && !has('round');

    if (has('minutes')) return 'box scores';
    if (has('fantasyPoints') && /score|stats|statistics|points/i.test(name)) return 'box scores';
    // The fantasy points in a price list are a season average.
    if (namedKind === 'prices' && has(...PRICE)) return 'prices';
    if (namedKind === 'injuries' && has('status')) return 'injuries';
    if (has('fantasyPoints')) return 'box scores';
    if (namedKind === 'roster' && hasRosterColumns && has('price', 'status')) return roster;
    if (has(...PRICE)) return 'prices';
    if (has(...STATISTICS)) return 'box scores';
    if (has('status')) return 'injuries';
  }
  if (!has('playerId', 'position') && has('teamId', 'id')) {
    if (has('shortName', 'color') || /teams|clubs/i.test(name)) return 'clubs';
  }
  if (has('playerId', 'coachId', 'id') && !has('round', 'gameId')) {
    if (has('name', 'lastName', 'teamId', 'position', 'leftAfterRound')) return roster;
  }
  return undefined;
}
