import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { publishSeason } from '../season/snapshot';
import { readSeasons } from './read-seasons';
import { imported, lineOf, processedRounds, scoreOf, tenthsOf } from './test/league';

const { REAL_DATA } = process.env;
const IDS = ['2022-23', '2023-24', '2024-25', '2025-26'];
const now = Date.parse('2026-01-08T06:00:00Z');

const leagueFile = (id, name) => readFileSync(join(REAL_DATA, 'league', id, name), 'utf8');
const rowsOf = (id, name) =>
  Papa.parse(leagueFile(id, name), { header: true, skipEmptyLines: true }).data;
const withFile = (season, name) =>
  imported(season, { [name]: readFileSync(join(REAL_DATA, 'operator-files', name)) }, { now });

/** A season before its first game: rosters and fixtures. */
function unplayed(id) {
  const names = ['season.json', 'teams.csv', 'coaches.csv', 'players.csv'];
  const fixtures = rowsOf(id, 'games.csv').map(
    ({ homeScore, awayScore, overtimes, ...game }) => game,
  );
  const files = Object.fromEntries(names.map((name) => [name, leagueFile(id, name)]));
  return imported([], { ...files, 'games.csv': Papa.unparse(fixtures) }, { now: 0 });
}

(REAL_DATA ? describe : describe.skip)('real data', () => {
  let seasons, current;
  beforeAll(async () => {
    seasons = await readSeasons(IDS.toReversed().map((id) => join(REAL_DATA, 'league', id)));
    current = seasons[3];
  });
  const upTo = (round) => ({
    ...current,
    statLines: current.statLines.filter((line) => line.round < round),
    prices: current.prices.filter((price) => price.round <= round),
    injuryLists: [],
  });

  test('four seasons load, oldest first', () => {
    expect(
      seasons.map((season) => [
        season.rules.id,
        processedRounds(season).length,
        season.statLines.length,
      ]),
    ).toEqual([
      ['2022-23', 34, 7243],
      ['2023-24', 34, 7274],
      ['2024-25', 34, 7275],
      ['2025-26', 20, 4731],
    ]);
    expect(current.games.filter((game) => game.status === 'moved')).toHaveLength(6);
  });

  test('the app is shown the open round, its prices and its transfers', () => {
    const { league, history } = publishSeason(current, now);
    expect(league.season.currentRound).toBe(21);
    expect(league.teams.filter((team) => team.coachId)).toHaveLength(20);
    expect(league.players.find(({ id }) => id === 'P003469')).toMatchObject({
      price: 19.3,
      priceChange: 0.4,
    });
    expect(
      history.members.find(({ id }) => id === 'P011981').clubs.map((club) => club.fromRound),
    ).toEqual([1, 21]);
  });

  test('round by round gives the same season as at once', async () => {
    const [lines, games, prices, injuries] = ['box-scores', 'games', 'prices', 'injuries'].map(
      (name) => rowsOf('2025-26', `${name}.csv`),
    );
    let season = await unplayed('2025-26');
    for (let round = 0; round <= 20; round++) {
      const of = (rows, number) => rows.filter((row) => Number(row.round) === number);
      const files = [
        of(lines, round),
        of(games, round),
        of(prices, round + 1),
        of(injuries, round + 1),
      ]
        .filter((rows) => rows.length > 0)
        .map((rows, index) => [`${index}.csv`, Papa.unparse(rows)]);
      season = await imported(season, Object.fromEntries(files), {
        now: season.rounds[round].deadline - 3_600_000,
      });
    }
    for (const list of ['statLines', 'prices', 'scores', 'injuryLists'])
      expect(season[list]).toEqual(current[list]);
    expect(publishSeason(season, now)).toEqual(publishSeason(current, now));
  });

  test('the official table processes its round alone, and takes nothing from full box scores', async () => {
    const alone = await withFile(upTo(5), '2025-26-stats-table-round-5.csv');
    const onTop = await withFile(current, '2025-26-stats-table-round-5.csv');
    for (const season of [alone, onTop]) {
      const namesakes = ['P013369', 'P010568', 'P011196', 'P011205'];
      expect(['P003469', ...namesakes].map((id) => scoreOf(season, id, 5).points)).toEqual([
        34.1, 25.3, 6.6, 17.6, 15.4,
      ]);
      expect([5, 6].map((round) => tenthsOf(season, 'P003469', round))).toEqual([172, 178]);
      expect(lineOf(season, 'P009299', 5).played).toBe(true);
    }
    expect(onTop.statLines.map((line) => line.minutes)).toEqual(
      current.statLines.map((line) => line.minutes),
    );
  });

  test('the list of credits sets prices and no stat line', async () => {
    const before = upTo(5);
    const season = await withFile(before, '2025-26-credits-before-round-6.csv');
    expect(tenthsOf(season, 'P002100', 6)).toBe(132);
    expect(season.prices.filter((price) => price.round === 6)).toHaveLength(267);
    expect(season.statLines).toEqual(before.statLines);
  });

  test('the workbook gives its round’s price changes', async () => {
    const season = await withFile(seasons, '2024-25-stats-table-round-1.xlsx');
    expect(tenthsOf(season, 'P011193', 2) - tenthsOf(season, 'P011193', 1)).toBe(13);
    expect(season.players).toEqual(seasons[2].players);
  });

  test('the injury list is matched by name and club, and dated to its round', async () => {
    const { injuryLists } = await withFile(upTo(21), '2025-26-injury-list-2026-01-07.csv');
    expect(injuryLists).toEqual([current.injuryLists.at(-1)]);
    const statusOf = (id) => injuryLists[0].entries.find((entry) => entry.playerId === id).status;
    expect(['P012597', 'P002100', 'P014123', 'P011085'].map(statusOf)).toEqual([
      'out',
      'out',
      'doubtful',
      'doubtful',
    ]);
  });

  test('the league’s box score completes its round', async () => {
    const id = 'E2023_170';
    const without = {
      ...seasons[1],
      statLines: seasons[1].statLines.filter((line) => line.gameId !== id),
      games: seasons[1].games.map((game) =>
        game.id === id ? { ...game, homeScore: null, awayScore: null, overtimes: 0 } : game,
      ),
    };
    const season = await withFile(without, '2023-24-api-box-score-four-overtimes.json');
    const game = season.games.find((one) => one.id === id);
    expect(game).toMatchObject({ homeScore: 130, awayScore: 126, overtimes: 4 });
    expect(lineOf(season, 'P001392', 19)).toMatchObject({ minutes: 42.92, fantasyPoints: 7.7 });
    const coachPoints = (club) =>
      scoreOf(season, season.coaches.find((coach) => coach.teamId === club).id, 19).points;
    expect([game.homeTeamId, game.awayTeamId].map(coachPoints)).toEqual([10, -5]);
    expect(season.scores).toEqual(seasons[1].scores);
  });
});
