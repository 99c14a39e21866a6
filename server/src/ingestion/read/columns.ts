/**
 * Every known header, by the field that it fills. A field's own name is a header too. Case, spaces
 * and punctuation don't count. Where a file has two headers of one field, the earlier here wins.
 */
const SPELLINGS = {
  season: ['season id'],
  round: ['round id', 'round number', 'rnd', 'gameweek', 'matchday'],
  date: ['day', 'game date', 'as of'],
  time: ['hour', 'game time'],

  playerId: ['entity id', 'player code', 'person id'],
  coachId: ['coach code'],
  id: [],
  name: ['player name', 'player', 'full name', 'coach name', 'coach', 'head coach'],
  firstName: ['given name'],
  lastName: ['surname', 'family name'],
  teamId: ['club id', 'team code', 'club code', 'team', 'club'],
  teamName: ['club name'],
  shortName: ['abbreviation', 'code'],
  color: ['colour'],
  position: ['pos'],
  leftAfterRound: ['left after'],
  alias: ['written as'],

  gameId: ['game code', 'match id', 'game'],
  tipOff: ['tip-off time', 'start time', 'date time', 'kick-off'],
  homeTeamId: ['home team', 'home club', 'home'],
  awayTeamId: ['away team', 'away club', 'away', 'visitor'],
  homeScore: ['home points', 'home pts'],
  awayScore: ['away points', 'away pts'],
  overtimes: ['ot'],
  deadline: [],
  gameDays: [],

  status: ['injury status', 'availability'],
  note: ['injury note', 'injury', 'notes', 'reason'],

  price: ['credits', 'cr', 'cost'],
  oldPrice: ['price before'],
  newPrice: ['price after'],
  priceChange: ['plus', 'change'],

  fantasyPoints: ['fpt', 'fpts', 'fp', 'fantasy pts', 'fantasy score'],
  gamesPlayed: ['gp', 'games'],
  starter: ['is starter', 'started', 'gs', 'st'],
  minutes: ['min', 'mins', 'mp', 'minutes played'],
  points: ['pts'],
  rebounds: ['total rebounds', 'reb', 'trb'],
  offensiveRebounds: ['oreb', 'orb'],
  defensiveRebounds: ['dreb', 'drb'],
  assists: ['ast', 'assistances'],
  steals: ['stl'],
  blocks: ['blk', 'blocks favour'],
  blocksAgainst: ['ba', 'blka', 'shots blocked'],
  turnovers: ['tov', 'to'],
  fieldGoalsMade: ['fgm'],
  fieldGoalsAttempted: ['fga'],
  twosMade: ['2pm', '2fgm', 'field goals made 2'],
  twosAttempted: ['2pa', '2fga', 'field goals attempted 2'],
  threesMade: ['3pm', '3fgm', 'field goals made 3'],
  threesAttempted: ['3pa', '3fga', 'field goals attempted 3'],
  freeThrowsMade: ['ftm'],
  freeThrowsAttempted: ['fta'],
  foulsDrawn: ['fd', 'fouls received'],
  foulsCommitted: ['pf', 'fouls', 'personal fouls', 'fouls commited'],
} satisfies Record<string, string[]>;

export type Field = keyof typeof SPELLINGS;

/** A per cent sign stays, since "Change %" is not "Change". */
const foldHeader = (header: string): string => header.toLowerCase().replace(/[^\p{L}\p{N}%]/gu, '');

const HEADERS = new Map(
  Object.entries(SPELLINGS).flatMap(([field, spellings]) =>
    [field, ...spellings].map((header, rank) => [
      foldHeader(header),
      { field: field as Field, rank },
    ]),
  ),
);

export const knownHeader = (header: string): { field: Field; rank: number } | undefined =>
  HEADERS.get(foldHeader(header));

/** Titles and notes may fill this many rows above the header. */
export const HEADER_SEARCH_ROWS = 30;

/** The row that looks most like a header, and how many known headers it has. */
export function findHeader(rows: string[][]): { index: number; known: number } {
  const counts = rows.slice(0, HEADER_SEARCH_ROWS).map((cells) => cells.filter(knownHeader).length);
  const known = Math.max(0, ...counts);
  return { index: counts.indexOf(known), known };
}
