import {
  attempt,
  csv,
  imported,
  lineOf,
  newSeason,
  scoreOf,
  shortLines,
  tenthsOf,
  workbook,
} from '../test/league';
import { CLEAN, HEADER, RECORDS, ROWS } from '../test/score-table';

let season;
beforeAll(async () => {
  season = await newSeason();
});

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
    ['more trailing empty rows than the row limit', 'a.csv', CLEAN + ',,,,\n'.repeat(250_000)],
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
