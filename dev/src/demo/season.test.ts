import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { countBy, groupBy, mean, sum, sumBy, uniq } from 'es-toolkit';
import Papa from 'papaparse';
import { writeDemoSeason } from './season';

const root = mkdtempSync(join(tmpdir(), 'demo-test-'));
afterAll(() => rmSync(root, { recursive: true }));

function written(options) {
  const dir = mkdtempSync(join(root, 'season-'));
  const { now } = writeDemoSeason(dir, options);
  const text = (name) => readFileSync(join(dir, `${name}.csv`), 'utf8');
  const parsing = { header: true, dynamicTyping: true, skipEmptyLines: true };
  const rules = JSON.parse(readFileSync(join(dir, 'season.json'), 'utf8'));
  return { now, rules, text, rows: (name) => Papa.parse(text(name), parsing).data };
}

const demo = written({});
const [players, games, lines] = ['players', 'games', 'box-scores'].map(demo.rows);
const played = games.filter((game) => game.homeScore !== null);
const prices = demo.rows('prices').filter((row) => row.round === 21);

test('twenty clubs meet home and away, in rounds of two or three days', () => {
  expect(uniq(demo.rows('teams').map((team) => team.color))).toHaveLength(20);
  expect(uniq(games.map((game) => `${game.homeTeamId} ${game.awayTeamId}`))).toHaveLength(380);
  expect(played).toHaveLength(200);
  for (const round of Object.values(groupBy(games, (game) => game.round))) {
    expect(uniq(round.flatMap((game) => [game.homeTeamId, game.awayTeamId]))).toHaveLength(20);
    expect([2, 3]).toContain(uniq(round.map((game) => game.tipOff.getUTCDate())).length);
  }
});

test('every box score adds up to its result and to the length of its game', () => {
  const sides = groupBy(lines, (line) => `${line.gameId} ${line.teamId}`);
  for (const game of played) {
    expect(game.homeScore).not.toBe(game.awayScore);
    for (const venue of ['home', 'away']) {
      const side = sides[`${game.gameId} ${game[`${venue}TeamId`]}`];
      const minutes = side.map((line) => line.minutes);
      expect(sumBy(side, (line) => line.points)).toBe(game[`${venue}Score`]);
      expect(sum(minutes)).toBeCloseTo(200 + 25 * game.overtimes, 0);
      expect(Math.max(...minutes)).toBeLessThanOrEqual(40 + 5 * game.overtimes);
    }
  }
});

test('its figures are within a tenth of a real season’s', () => {
  const used = lines.filter((line) => line.minutes > 0);
  const injuries = countBy(demo.rows('injuries'), (row) => row.status);
  const figures = [
    ['minutes', mean(used.map((line) => line.minutes)), 18.5],
    ['fantasy points', mean(used.map((line) => line.fantasyPoints)), 8.9],
    ['margin', mean(played.map((game) => Math.abs(game.homeScore - game.awayScore))), 10.5],
    ['price', mean(prices.map((row) => row.price)), 7.8],
    ['out a round', injuries.out / 21, 29.5],
    ['doubtful a round', injuries.doubtful / 21, 19.4],
  ];
  expect(figures.filter(([, ours, real]) => !(Math.abs(ours / real - 1) < 0.1))).toEqual([]);
});

test('an all-star team costs half as much again as the cap', () => {
  const priceOf = new Map(prices.map((row) => [row.entityId, row.price]));
  const stars = Object.entries(groupBy(players, (player) => player.position)).flatMap(
    ([position, group]) =>
      group
        .map((player) => priceOf.get(player.playerId))
        .sort((a, b) => b - a)
        .slice(0, demo.rules.slots[position]),
  );
  expect(sum(stars)).toBeGreaterThan(1.5 * demo.rules.budgetCap);
});

test('playing on, with or without a bench, leaves the past as it was', () => {
  const later = written({ roundsPlayed: 38, bench: true });
  expect([demo.rules.bench, later.rules.bench.multiplier]).toEqual([null, 0.5]);
  for (const name of ['box-scores', 'prices', 'injuries']) {
    expect(later.text(name).length).toBeGreaterThan(demo.text(name).length);
    expect(later.text(name).startsWith(demo.text(name))).toBe(true);
  }
  expect(later.now).toBeGreaterThan(games.at(-1).tipOff.getTime());
});

test('round 21 opens on the day asked for, and the time given lies between the rounds', () => {
  const moved = written({ roundsPlayed: 1, opensOn: '2031-07-15' });
  const rounds = groupBy(moved.rows('games'), (game) => game.round);
  expect(rounds[21][0].tipOff.toISOString()).toMatch(/^2031-07-15T/);
  expect(moved.now).toBeGreaterThan(rounds[1].at(-1).tipOff.getTime());
  expect(moved.now).toBeLessThan(rounds[2][0].tipOff.getTime());
});

test('ten times the market has no name twice', () => {
  const large = written({ size: 10, roundsPlayed: 0 });
  expect(uniq(large.rows('players').map((player) => player.name))).toHaveLength(3200);
  expect(large.rows('games')).toHaveLength(3800);
});
