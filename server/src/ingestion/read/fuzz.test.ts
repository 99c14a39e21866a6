import fc from 'fast-check';
import { attempt, csv, FOLDER, newSeason, shortLines, workbook } from '../test/league';
import { CLEAN, HEADER, ROWS } from '../test/score-table';

let season;
beforeAll(async () => {
  season = await newSeason();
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
