import fc from 'fast-check';
import { createReport } from '../report';
import {
  attempt,
  before,
  csv,
  FOLDER,
  GAMES_HEADER,
  imported,
  lineOf,
  newSeason,
  RULES,
  scoreOf,
  shortLines,
  tenthsOf,
  workbook,
} from '../test/league';
import { withinLimits } from './sources';

let season;
beforeAll(async () => {
  season = await newSeason();
});

const HEADER = ['playerId', 'round', 'minutes', 'points', 'fantasyPoints'];
const ROWS = [
  ['a1', 1, 27.5, 14, 21.4],
  ['b1', 1, 0.75, 0, -1.5],
];
const CLEAN = csv([HEADER, ...ROWS].map(String));
const RECORDS = ROWS.map((row) => Object.fromEntries(HEADER.map((name, at) => [name, row[at]])));
const withMinutes = (first, second) => CLEAN.replace('27.5', first).replace('0.75', second);
const withoutRound = RECORDS.map(({ round, ...rest }) => rest);

describe('the same stat lines', () => {
  const semicolons = CLEAN.replaceAll(',', ';').replaceAll('.', ',');
  test.each([
    ['semicolons and decimal commas', 'a.csv', semicolons],
    ['tabs', 'a.tsv', CLEAN.replaceAll(',', '\t')],
    ['a byte-order mark and Windows line ends', 'a.csv', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['capitals', 'A.CSV', CLEAN.toUpperCase()],
    [
      'empty rows and padding',
      'a.csv',
      `\n\n${CLEAN.replaceAll(',', ' , ').replaceAll('\n', '\n,,,,\n')}`,
    ],
    ['a title with commas', 'a.csv', `sep=;\nScores, round 1, final, checked\n\n${semicolons}`],
    ['a repeated header and a total', 'a.csv', `${CLEAN}${HEADER}\nTotal,,28.25,14,19.9\n`],
    [
      'other headers and a true minus',
      'a.csv',
      csv('Player ID,Round,MIN,PTS,FPT', 'a1,Round 1,27.5,14.0,+21.40', 'b1,R1,.75,0,−1.5'),
    ],
    ['a negative number in parentheses', 'a.csv', CLEAN.replace('-1.5', '(1.5)')],
    ['a trailing minus sign', 'a.csv', CLEAN.replace('-1.5', '1.5-')],
    ['full-width characters', 'a.csv', CLEAN.replace('a1,1', 'ａ１,１')],
    ['a separator row', 'a.csv', CLEAN.replace('\n', '\n---,-,,%,-\n')],
    ['terminal colour codes', 'a.csv', CLEAN.replace('a1', '\u001b[31ma1\u001b[0m')],
    ['a Markdown code fence', 'a.json', ['```json', JSON.stringify(RECORDS), '```'].join('\n')],
    [
      'JSON with brackets and quotes in a string',
      'a.json',
      JSON.stringify(RECORDS.map((record) => ({ ...record, remark: '"[[[[[[[[[\\' }))),
    ],
    ['our own round ids', 'a.csv', CLEAN.replaceAll(',1,', ',2030-31-r1,')],
    ['minutes and seconds', 'a.csv', withMinutes('27:30', '00:45')],
    ['minutes that a spreadsheet took for hours', 'a.csv', withMinutes('27:30:00', '00:45:00')],
    ['true durations', 'a.csv', withMinutes('0:27:30', '0:00:45')],
    ['a JSON array', 'a.json', JSON.stringify(RECORDS, null, 2)],
    ['JSON lines', 'a.json', RECORDS.map((record) => JSON.stringify(record)).join('\r\n\r\n')],
    [
      'a JSON wrapper that names the round',
      'a.json',
      JSON.stringify({ round: 1, data: { rows: withoutRound } }),
    ],
    [
      'JSON by id',
      'a.json',
      JSON.stringify(Object.fromEntries(RECORDS.map(({ playerId, ...rest }) => [playerId, rest]))),
    ],
    [
      'a workbook with a title and notes',
      'a.xlsx',
      workbook({ Notes: [['Checked']], Scores: [['Week one'], [], HEADER, ...ROWS] }),
    ],
    [
      'a workbook with typed times',
      'a.xlsx',
      workbook({ Scores: [HEADER, ...ROWS.map((row) => row.with(2, { days: row[2] / 24 }))] }),
    ],
  ])('come from %s', async (_, name, content) => {
    const { statLines } = await imported(season, { [name]: content });
    expect(statLines).toMatchObject(RECORDS);
  });
});

test.each(['13.2 cr', '€13.2', '"13,2 €"'])(
  'the price %s is read without its unit',
  async (cell) => {
    const result = await imported(season, { 'prices.csv': csv('playerId,price', `a1,${cell}`) });
    expect(tenthsOf(result, 'a1', 2)).toBe(132);
  },
);

describe('dates', () => {
  const fixture = (tipOff) => ({ 'games.csv': csv(GAMES_HEADER, `g5,5,"${tipOff}",ARL,BRN`) });
  const tipOffIn = async (files) =>
    (await imported(season, files)).games.at(-1).tipOff.toISOString();

  test.each([
    '2030-11-28T19:45:00.000Z',
    '2030-11-28T14:45:00-05:00',
    '2030-11-28 20:45',
    '2030/11/28 19:45 UTC',
    '28.11.2030 20:45',
    '28/11/30 20:45:00',
    '11/28/2030 8:45 PM',
    'Thu, 28 Nov 2030 19:45:00 GMT',
    'November 28th, 2030 at 20:45 CET',
    '47815.86458',
  ])('%s is read in the season’s time zone unless it has one', async (tipOff) => {
    expect(await tipOffIn(fixture(tipOff))).toBe('2030-11-28T19:45:00.000Z');
  });

  test('a workbook may keep the day and the time apart', async () => {
    const row = [5, { days: 47815 }, { days: 20.75 / 24 }, 'ARL', 'BRN'];
    const book = workbook({ Games: [['Round', 'Date', 'Time', 'Home', 'Away'], row] });
    expect(await tipOffIn({ 'games.xlsx': book })).toBe('2030-11-28T19:45:00.000Z');
  });

  test('one clear date settles the order of day and month for its column', async () => {
    const games = csv(
      GAMES_HEADER,
      'g5,5,28/11/2030 20:45,ARL,BRN',
      'g6,6,05/12/2030 20:45,ARL,CAD',
    );
    expect(await tipOffIn({ 'games.csv': games })).toBe('2030-12-05T19:45:00.000Z');
  });

  test.each([
    ['05/12/2030 20:45', 'could have its day or its month first'],
    ['2030-11-31 20:45', 'is not a date'],
    ['2030-11-28', 'needs a time of day'],
  ])('%s is refused', async (tipOff, cause) => {
    const { report } = await attempt(season, fixture(tipOff));
    expect(report.errors).toEqual([
      { file: 'games.csv', row: 2, column: 'tipOff', cause: expect.stringContaining(cause) },
    ]);
  });
});

describe('the league’s box score', () => {
  const player = (id, Team, Minutes, made) => ({
    Player_ID: `${id}   `,
    IsStarter: 0,
    IsPlaying: 0,
    Team,
    Minutes,
    Points: 5 * made,
    FieldGoalsMade2: made,
    FieldGoalsAttempted2: 2 * made,
    FieldGoalsMade3: made,
    FieldGoalsAttempted3: made,
    FreeThrowsMade: 0,
    FreeThrowsAttempted: 0,
    TotalRebounds: 0,
    Assistances: 0,
    Steals: 0,
    Turnovers: 0,
    BlocksFavour: 0,
    BlocksAgainst: 0,
    FoulsCommited: 0,
    FoulsReceived: 0,
  });
  const game = {
    Live: false,
    ByQuarter: [
      { Quarter1: 9, Extra1: 5, Extra2: 15 },
      { Quarter1: 9, Extra1: 5, Extra2: 0 },
    ],
    Stats: [
      {
        PlayersStats: [player('a1', 'ARL', '42:55', 5), player('a2', 'ARL', 'DNP', 0)],
        totr: { Points: 25 },
      },
      { PlayersStats: [player('b1', 'BRN', '09:45', 2)], totr: { Points: 10 } },
    ],
  };

  test('gives a game its result, its overtimes and its points', async () => {
    const others = shortLines(1, {}, ['c1', 'd1', 'e1', 'f1']);
    const result = await imported(season, {
      'game.json': JSON.stringify(game),
      'others.json': others,
    });
    expect(result.games[0]).toMatchObject({
      id: 'g1AB',
      homeScore: 25,
      awayScore: 10,
      overtimes: 2,
    });
    expect(lineOf(result, 'a1')).toMatchObject({
      minutes: 42.92,
      fieldGoalsAttempted: 15,
      fantasyPoints: 22,
    });
    expect(lineOf(result, 'a2').played).toBe(false);
    expect(['b1', 'kARL', 'kBRN'].map((id) => scoreOf(result, id).points)).toEqual([8, 10, -5]);
  });

  test('is refused while the game is on', async () => {
    const { text } = await attempt(season, {
      'game.json': JSON.stringify({ ...game, Live: true }),
    });
    expect(text).toContain('Error: game.json: It was saved during the game.');
  });
});

describe('errors', () => {
  test('are all named in one run, by file, row and column', async () => {
    const { report } = await attempt(season, {
      'scores.csv': csv(
        'Week one',
        'playerId,round,MIN,FPT',
        'a1,1,lots,3',
        '',
        'zz,1,20,1e999',
        'b1,9,20,3',
        'b2,1,20,3,5',
      ),
      'prices.csv': csv('playerId,price', 'a1,-4', 'a2,5', 'a2,6'),
    });
    expect(
      report.errors
        .map(({ file, row, column, cause }) => `${file} ${row} ${column}: ${cause}`)
        .sort(),
    ).toEqual([
      'prices.csv 2 price: "-4" is not between 0.1 and 100.',
      'prices.csv 4 playerId: Row 3 says something else about Kerem Aydın (a2) in round 2.',
      'scores.csv 3 MIN: "lots" is not a playing time such as 27.5, 27:30 or DNP.',
      'scores.csv 5 FPT: "1e999" is not between -100 and 300.',
      'scores.csv 5 playerId: "zz" is in no roster of season 2030-31.',
      'scores.csv 6 round: Season 2030-31 has no round 9. Add it to games.csv or rounds.csv.',
      'scores.csv 7 undefined: It has 5 cells, and the header has 4. Put quotes around a value that holds the separator.',
    ]);
  });

  test.each(
    [
      ['a.csv', '', 'It is empty'],
      ['a.csv', Buffer.from('name,price\nNúñez,5\n', 'latin1'), 'It is not UTF-8 text'],
      ['a.csv', csv('town,weather', 'Arles,fine'), 'Its header ("town", "weather") is not that of'],
      ['a.csv', CLEAN.slice(0, -8), 'Was the file cut short?'],
      ['a.csv', `${CLEAN}"a2,1`, 'A quotation mark in row 4 is not closed'],
      ['a.csv', csv('playerId,price,Price', 'a1,5,6'), 'Two columns have this header'],
      ['a.csv', csv('playerId,FPT', 'a1,5'), 'Nothing says which round this is'],
      ['round-1.csv', csv('playerId,GP,FPT', 'a1,4,5'), 'this table covers more than one round'],
      ['a.json', JSON.stringify(RECORDS).slice(0, -9), 'It is not valid JSON'],
      ['a.json', '{\n"playerId": "a1",\n}', 'property name in line 3.'],
      ['a.json', '['.repeat(50_000) + ']'.repeat(50_000), 'nested more than 8 levels'],
      ['a.csv', `playerId,price\n${'a1,5\n'.repeat(200_100)}`, 'more than 200,000 rows'],
      ['a.xlsx', workbook({ A: [HEADER] }).slice(0, 300), 'not a whole .xlsx workbook'],
      [
        'a.xlsx',
        workbook({ A: '<row r="999999"><c r="FA999999"><v>1</v></c></row>' }),
        'more than 5,000,000 cells',
      ],
    ].map(([name, content, cause]) => ({ name, content, cause })),
  )('$name: $cause', async ({ name, content, cause }) => {
    const { report } = await attempt(season, { [name]: content });
    expect(report.errors).toMatchObject([{ file: name, cause: expect.stringContaining(cause) }]);
  });

  test('a file or a batch that is too large is refused unread', () => {
    const report = createReport();
    const files = [21, 19, 19, 19, 19, 19, 19].map((size) => ({
      label: `${size}.csv`,
      size: size * 1e6,
    }));
    expect(withinLimits(files, report)).toEqual([]);
    expect(report.errors).toEqual([
      { file: '21.csv', cause: 'It is larger than 20 MB.' },
      { cause: 'A batch holds at most 2000 files and 100 MB. Split it.' },
    ]);
  });

  test('a roster above the season limit is rejected', async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) => `p${index},Player ${index},ARL`);
    const { report } = await attempt(season, { 'players.csv': csv('playerId,name,teamId', rows) });
    expect(report.errors).toEqual([
      { cause: 'A season holds at most 10,000 players and coaches.' },
    ]);
  });

  test('a season file needs every rule', async () => {
    const { bench, ...rules } = {
      ...RULES,
      timeZone: 'Paris',
      pricing: { ...RULES.pricing, floor: undefined },
    };
    const { report } = await attempt(
      [],
      { ...FOLDER, 'season.json': JSON.stringify(rules) },
      { now: before(1) },
    );
    expect(report.errors.map(({ cause }) => cause)).toEqual([
      'timeZone must be a time zone such as Europe/Paris.',
      'bench is missing.',
      'pricing.floor is missing.',
    ]);
  });
});

describe('no input crashes the importer', () => {
  const samples = Object.entries({
    ...FOLDER,
    'scores.csv': CLEAN,
    'scores.json': shortLines(1),
    'scores.xlsx': workbook({ Scores: [HEADER, ...ROWS] }),
    'round-1.csv': csv('Player,Team,FPT,CR,PLUS', 'C. Jansen,ABC,3,9.7,−0.3'),
    'injuries.csv': csv('player,team,status,date', 'Emil Kvist,EDE,OUT,2030-10-05'),
    'rounds.csv': csv('round,deadline,gameDays', '5,2030-11-28 20:00,2030-11-28;2030-11-29'),
    'aliases.csv': csv('alias,id,team', 'Novak,d1,DEL'),
  });
  const awkward = fc.constantFrom(
    '',
    '0',
    '-1',
    '1e400',
    '__proto__',
    'constructor',
    '\0',
    '\ud800',
    '"',
    ',',
    '\n',
    '{}',
    '[[]]',
    'null',
    '99:99',
    '2030-02-30',
    'DNP',
  );

  async function endsInAReport(files) {
    const { report, text, season: result } = await attempt(season, files);
    expect(report.ok).toBe(report.errors.length === 0);
    expect(text).not.toMatch(/undefined|NaN|\[object/);
    const isStorable = (value) =>
      typeof value === 'object' && !(value instanceof Date)
        ? Object.values(value ?? {}).every(isStorable)
        : typeof value === 'string'
          ? !/[\0\p{Cs}]/u.test(value)
          : Number.isFinite(Number(value));
    expect(!report.ok || isStorable(result)).toBe(true);
  }

  test('damaged files', () => {
    const patch = fc.oneof(
      awkward.map((text) => Buffer.from(text)),
      fc.uint8Array({ maxLength: 4 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(12), patch), { minLength: 1, maxLength: 3 });
    return fc.assert(
      fc.asyncProperty(fc.constantFrom(...samples), edits, ([name, content], changes) => {
        const bytes = [...Buffer.from(content)];
        for (const [at, length, text] of changes) bytes.splice(at % bytes.length, length, ...text);
        return endsInAReport({ [name]: bytes });
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  test('any JSON with known keys', () => {
    const key = fc.constantFrom(
      ...HEADER,
      'name',
      'teamId',
      'price',
      'status',
      'gameId',
      'deadline',
      'Stats',
      'ByQuarter',
      'budgetCap',
      'alias',
    );
    const values = [awkward, fc.constantFrom('a1', 'ARL', 'g1AB', 'out', 1, 5.5, null, true)];
    return fc.assert(
      fc.asyncProperty(fc.object({ key, values, maxDepth: 2, maxKeys: 6 }), (value) =>
        endsInAReport({ 'a.json': JSON.stringify(value) }),
      ),
      { seed: 5, numRuns: 300 },
    );
  });
});
