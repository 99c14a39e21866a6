import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { toTenths } from '@fba/core/rules/money';
import { nextPrice } from '@fba/core/rules/pricing';
import { lineupPoints, playerPoints } from '@fba/core/rules/scoring';
import Papa from 'papaparse';
import { readSeasons } from '../ingestion/read-seasons';

const { REAL_DATA } = process.env;

function readRows(fileName) {
  const text = readFileSync(join(REAL_DATA, 'league', fileName), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true, dynamicTyping: true }).data;
}

(REAL_DATA ? describe : describe.skip)('the official game’s figures', () => {
  let seasons, rules;
  beforeAll(async () => {
    seasons = await readSeasons(['2024-25', '2025-26'].map((id) => join(REAL_DATA, 'league', id)));
    rules = seasons[1].rules;
  });

  /** The points that the rules give for the row's box score; null if the player did not play. */
  function computePoints({ season: seasonId, round, playerId }) {
    const { statLines, games } = seasons.find((season) => season.rules.id === seasonId);
    const line = statLines.find((entry) => entry.round === round && entry.playerId === playerId);
    if (!line?.played) return null;
    const game = games.find(({ id }) => id === line.gameId);
    const winnerId = game.homeScore > game.awayScore ? game.homeTeamId : game.awayTeamId;
    return playerPoints(rules, line, line.teamId === winnerId);
  }

  test('lineupPoints reproduces all six totals', () => {
    const rows = readRows('official-totals.csv');
    const benchIds = ['bench1', 'bench2', 'bench3', 'bench4'];
    const selection = {
      playerIds: [
        'captain',
        'starter2',
        'starter3',
        'starter4',
        'starter5',
        'sixthMan',
        ...benchIds,
      ],
      coachId: 'coach',
      captainId: 'captain',
      sixthManId: 'sixthMan',
      benchIds,
    };
    const totals = rows.map((row) =>
      lineupPoints(rules, selection, (id) => ({ points: row[id], moved: false })),
    );
    expect(totals).toHaveLength(6);
    expect(totals).toEqual(rows.map(({ officialTotal }) => officialTotal));
  });

  test('playerPoints reproduces 2,918 of 2,939 scores', () => {
    const rows = readRows('official-points.csv');
    const matches = rows.filter((row) => (computePoints(row) ?? 0) === row.fantasyPoints);
    expect([matches.length, rows.length]).toEqual([2918, 2939]);
  });

  test('nextPrice reproduces 2,442 of 2,452 price changes', () => {
    const rows = readRows('official-points.csv').filter(({ priceBefore }) => priceBefore !== null);
    const matches = rows.filter((row) => {
      const points = computePoints(row) === null ? null : row.fantasyPoints;
      const expected = toTenths(row.priceBefore + row.priceChange);
      return nextPrice(rules, 'player', toTenths(row.priceBefore), points) === expected;
    });
    expect([matches.length, rows.length]).toEqual([2442, 2452]);
  });
});
