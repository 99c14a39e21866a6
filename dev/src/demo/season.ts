import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SeasonRules } from '@fba/core/api/league';
import { formatTenths } from '@fba/core/rules/money';
import { nextPrice } from '@fba/core/rules/pricing';
import { coachPoints, playerPoints } from '@fba/core/rules/scoring';
import { OFFICIAL_BENCH, SAMPLE_RULES } from '@fba/core/seed/sample-league';
import { millisecondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import Papa from 'papaparse';
import { eveOf } from '../eve';
import { createChance } from './chance';
import { drawClubs, type Club, type Member } from './clubs';
import { drawFixtures, ROUNDS, type Fixture } from './fixtures';
import { playGame, type Result } from './game';
import { canPlay, nextInjuries, type InjuryList } from './injuries';

const DEMO_ROUNDS_PLAYED = 20;

export interface DemoOptions {
  /** 0 to 38; 20 by default. Playing more rounds never changes the earlier ones. */
  roundsPlayed?: number;
  /** Score as the official game does, with a bench. The games are the same. */
  bench?: boolean;
  /** The first game day (YYYY-MM-DD) of round 21, however many rounds are played. */
  opensOn?: string;
  /** How many times the usual 20 clubs and 320 players. */
  size?: number;
  seed?: number;
}

type Row = Record<string, string | number | boolean | undefined>;

const demoRules = (bench: boolean): SeasonRules => ({
  ...SAMPLE_RULES,
  id: 'demo',
  label: 'Demo season',
  unlimitedTradeRounds: [7, 14, 19, 24, 29, 35],
  bench: bench ? OFFICIAL_BENCH : null,
});

function priceRows(round: number, { coach, players }: Club): Row[] {
  return [coach, ...players].map((member: Member) => ({
    round,
    entityId: member.id,
    entityType: member === coach ? 'coach' : 'player',
    teamId: member.teamId,
    price: formatTenths(member.tenths),
  }));
}

function injuryRows(round: number, injuries: InjuryList): Row[] {
  return [...injuries].map(([{ id }, { roundsOut, note }]) => ({
    round,
    playerId: id,
    status: roundsOut > 0 ? 'out' : 'doubtful',
    note,
  }));
}

const gameRow = (fixture: Fixture, result: Result | undefined): Row => ({
  gameId: fixture.id,
  round: fixture.round,
  tipOff: new Date(fixture.tipOff).toISOString().replace('.000', ''),
  homeTeamId: fixture.home.id,
  awayTeamId: fixture.away.id,
  homeScore: result?.home.score,
  awayScore: result?.away.score,
  overtimes: result?.overtimes,
});

/** Scores one club's game and moves its prices by the season's rules. Returns its box score. */
function settle(
  rules: SeasonRules,
  fixture: Fixture,
  result: Result,
  venue: 'home' | 'away',
): Row[] {
  const { id: teamId, coach, players } = fixture[venue];
  const { lines, score } = result[venue];
  const margin = score - result[venue === 'home' ? 'away' : 'home'].score;
  const points = new Map(
    lines
      .filter((line) => line.minutes > 0)
      .map(({ player, box }) => [player, playerPoints(rules, box, margin > 0)]),
  );
  for (const player of players) {
    player.tenths = nextPrice(rules, 'player', player.tenths, points.get(player) ?? null);
  }
  const coachScore = coachPoints(rules, margin, result.overtimes > 0);
  coach.tenths = nextPrice(rules, 'coach', coach.tenths, coachScore);
  return lines.map(({ player, starter, minutes, box }) => ({
    gameId: fixture.id,
    round: fixture.round,
    playerId: player.id,
    teamId,
    starter,
    minutes: Number(minutes.toFixed(2)),
    ...box,
    pir: playerPoints(rules, box, false),
    fantasyPoints: points.get(player) ?? 0,
  }));
}

/**
 * Writes a fictional season into `dir`, in the import format, with the prices and the injury list
 * of its open round. `now` is the eve of that round, or the morning after the last.
 */
export function writeDemoSeason(dir: string, options: DemoOptions = {}): { now: number } {
  const { roundsPlayed = DEMO_ROUNDS_PLAYED, opensOn = '2026-01-07', size = 1, seed = 7 } = options;
  const rules = demoRules(options.bench ?? false);
  const chance = createChance(seed);
  const clubs = drawClubs(chance, size);
  const players = clubs.flatMap((club) => club.players);
  const anchor = { round: DEMO_ROUNDS_PLAYED + 1, day: opensOn, timeZone: rules.timeZone };
  const fixtures = drawFixtures(chance, clubs, anchor);

  const results = new Map<Fixture, Result>();
  const [prices, injuryLists, boxScores]: [Row[], Row[], Row[]] = [[], [], []];
  let injuries: InjuryList = new Map();
  for (let round = 1; round <= ROUNDS; round++) {
    injuries = nextInjuries(chance, players, injuries);
    injuryLists.push(...injuryRows(round, injuries));
    prices.push(...clubs.flatMap((club) => priceRows(round, club)));
    if (round > roundsPlayed) break;
    for (const fixture of fixtures.filter((one) => one.round === round)) {
      const result = playGame(chance, fixture, (player) => canPlay(chance, injuries.get(player)));
      results.set(fixture, result);
      boxScores.push(...settle(rules, fixture, result, 'home'));
      boxScores.push(...settle(rules, fixture, result, 'away'));
    }
    for (const player of players) player.role = clamp(player.role + chance.normal(0.6), 1, 31);
  }

  const tables: Record<string, Row[]> = {
    teams: clubs.map(({ id, name, color }) => ({ teamId: id, name, shortName: id, color })),
    coaches: clubs.map(({ coach: { id, name, teamId } }) => ({ coachId: id, name, teamId })),
    players: players.map(({ id, name, teamId, position }) => ({
      playerId: id,
      name,
      teamId,
      position,
    })),
    games: fixtures.map((fixture) => gameRow(fixture, results.get(fixture))),
    'box-scores': boxScores,
    prices,
    injuries: injuryLists,
  };
  mkdirSync(dir, { recursive: true });
  writeFileSync(join(dir, 'season.json'), `${JSON.stringify(rules, null, 2)}\n`);
  for (const [name, rows] of Object.entries(tables)) {
    const file = join(dir, `${name}.csv`);
    if (rows.length === 0) rmSync(file, { force: true });
    else writeFileSync(file, `${Papa.unparse(rows, { newline: '\n' })}\n`);
  }

  const open = fixtures.find((fixture) => !results.has(fixture));
  return { now: eveOf(open?.tipOff ?? fixtures.at(-1)!.tipOff + millisecondsInDay) };
}
