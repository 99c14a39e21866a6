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
    if (has('fantasyPoints', 'minutes')) return 'box scores';
    const isRoster =
      has('playerId', 'coachId') && has('name', 'lastName') && has('teamId') && !has('round');
    if (has('price') && isRoster && /players|coaches|roster|signing/i.test(name)) return roster;
    if (has(...PRICE)) return 'prices';
    if (has(...STATISTICS)) return 'box scores';
    if (has('status'))
      return isRoster && /players|coaches|roster/i.test(name) && !/injur/i.test(name)
        ? roster
        : 'injuries';
  }
  if (!has('playerId', 'position') && has('teamId', 'id')) {
    if (has('shortName', 'color') || /teams|clubs/i.test(name)) return 'clubs';
  }
  if (has('playerId', 'coachId', 'id') && !has('round', 'gameId')) {
    if (has('name', 'lastName', 'teamId', 'position', 'leftAfterRound')) return roster;
  }
  return undefined;
}
