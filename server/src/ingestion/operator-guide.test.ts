import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { OFFICIAL_BENCH } from '@fba/core/seed/sample-league';
import { csv, imported, processedRounds, scoreOf, tenthsOf } from './test/league';

const { REAL_DATA } = process.env;
const GUIDE = readFileSync(join(__dirname, '../../../docs/operator.md'), 'utf8');
/** A paragraph that starts with a file name in bold, and the code block that follows it. */
const EXAMPLE_FILE = /^\*\*(\S+)\*\*[^]*?^```\w+\n([^]*?)^```/gm;
const BEFORE_ROUND_1 = { now: Date.parse('2026-09-20T06:00:00Z') };
const AFTER_ROUND_1 = { now: Date.parse('2026-09-25T06:00:00Z') };

function getExampleFiles(heading) {
  const section = GUIDE.split(/^## /m).find((text) => text.startsWith(heading));
  return Object.fromEntries([...section.matchAll(EXAMPLE_FILE)].map((match) => match.slice(1)));
}

let season;
beforeAll(async () => {
  season = await imported([], getExampleFiles('Load a season'), BEFORE_ROUND_1);
});

test('the example season loads', () => {
  expect(season.rules).toMatchObject({ id: '2026-27', bench: OFFICIAL_BENCH });
  expect(season.rounds.map((round) => round.number)).toEqual([1, 2]);
  expect(season.prices).toHaveLength(4);
});

(REAL_DATA ? test : test.skip)('the example season file has the official rules', () => {
  const expected = JSON.parse(readFileSync(join(REAL_DATA, 'league/2025-26/season.json'), 'utf8'));
  expect(season.rules).toEqual({ ...expected, id: '2026-27', label: '2026-27' });
});

test('the weekly example files process round 1 and open round 2', async () => {
  const result = await imported(season, getExampleFiles('Every week'), AFTER_ROUND_1);
  expect(processedRounds(result)).toEqual([1]);
  expect(['p_1042', 'c_1'].map((id) => scoreOf(result, id).points)).toEqual([21.4, 10]);
  expect(['p_1042', 'p_1043'].map((id) => tenthsOf(result, id, 2))).toEqual([128, 89]);
  expect(result.injuryLists).toEqual([
    { round: 2, entries: [{ playerId: 'p_1043', status: 'doubtful', note: 'Ankle' }] },
  ]);
});

test('the example aliases resolve a name and a club code', async () => {
  const files = {
    ...getExampleFiles('When a batch fails'),
    'prices.csv': csv('name,team,price', 'Charlie Jansen,FALC,13'),
  };
  expect(tenthsOf(await imported(season, files, AFTER_ROUND_1), 'p_1042', 2)).toBe(130);
});
