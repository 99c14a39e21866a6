import { createReport } from '../report';
import { attempt, before, csv, FOLDER, newSeason, RULES, workbook } from '../test/league';
import { CLEAN, HEADER, RECORDS } from '../test/score-table';
import { withinLimits } from './sources';

let season;
beforeAll(async () => {
  season = await newSeason();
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
      ['a.csv', csv('gameId,tipOff', 'g9,2030-11-28T19:45Z'), 'has no game "g9"'],
      ['a.csv', csv('gameId,status', 'g2AC,postponed'), 'with its new tipOff, if postponed'],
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
