import type { Position } from '@fba/core/api/fields';
import type { BoxScore } from '@fba/core/rules/scoring';
import { sumBy } from 'es-toolkit';
import type { Chance } from './chance';
import type { Club, Habit, Player } from './clubs';
import type { Fixture } from './fixtures';

const SQUAD_SIZE = 12;
const MINUTES_BY_POSITION: Record<Position, number> = { guard: 85, forward: 81, center: 34 };
const HOME_EDGE = 0.014;
/** A side shoots this much worse for each point that it leads by, which keeps games close. */
const EASING = 0.0016;

interface Line {
  player: Player;
  starter: boolean;
  minutes: number;
  box: BoxScore & { threesMade: number; threesAttempted: number };
}

interface Side {
  lines: Line[];
  score: number;
  /** Added to its chance of making a shot in this game. */
  edge: number;
}

export interface Result {
  home: Side;
  away: Side;
  overtimes: number;
}

const emptyBox = (): Line['box'] => ({
  points: 0,
  rebounds: 0,
  assists: 0,
  steals: 0,
  blocks: 0,
  turnovers: 0,
  fieldGoalsMade: 0,
  fieldGoalsAttempted: 0,
  threesMade: 0,
  threesAttempted: 0,
  freeThrowsMade: 0,
  freeThrowsAttempted: 0,
  foulsDrawn: 0,
  foulsCommitted: 0,
  blocksAgainst: 0,
});

/** Shares out 200 minutes. Those of a missing player go mostly to others in his position. */
function pickSquad(chance: Chance, fit: Player[]): Line[] {
  const squad = fit
    .map((player) => ({ player, standing: player.role + chance.normal(3) }))
    .sort((a, b) => b.standing - a.standing)
    .slice(0, SQUAD_SIZE);
  const lines = squad.map(({ player, standing }, place): Line => {
    const rivals = squad.filter((other) => other.player.position === player.position);
    const need = MINUTES_BY_POSITION[player.position] / sumBy(rivals, (one) => one.player.role);
    const wanted = standing * Math.min(2, need) ** 0.7 + chance.normal(4.8);
    const starter = place < 5;
    const unused = !starter && wanted < 12 && chance.happens(0.75 - wanted / 16);
    return { player, starter, minutes: unused ? 0 : Math.max(1, wanted), box: emptyBox() };
  });
  // Spare minutes go to those with room for more, so that nobody plays longer than the game.
  const used = lines.filter((line) => line.minutes > 0);
  for (const line of used) line.minutes = Math.min(38, line.minutes);
  const spare = 200 - sumBy(used, (line) => line.minutes);
  const share = ({ minutes }: Line): number => (spare > 0 ? 40 - minutes : minutes);
  const shares = sumBy(used, share);
  for (const line of used) line.minutes += (spare * share(line)) / shares;
  return lines;
}

/** One side has the ball until it scores or loses it. Every event is booked on both sides. */
function playPossession(chance: Chance, attack: Side, defense: Side): void {
  const who = (side: Side, habit: Habit, besides?: Line): Line =>
    chance.pick(side.lines, (one) =>
      one === besides ? 0 : one.minutes * one.player.habits[habit],
    );
  const score = ({ box }: Line, points: number): void => {
    box.points += points;
    attack.score += points;
  };
  const foul = (fouled: Line, freeThrows: number): void => {
    const stillIn = {
      ...defense,
      lines: defense.lines.filter((one) => one.box.foulsCommitted < 5),
    };
    who(stillIn, 'foul').box.foulsCommitted++;
    fouled.box.foulsDrawn++;
    fouled.box.freeThrowsAttempted += freeThrows;
    for (let attempt = 0; attempt < freeThrows; attempt++) {
      if (!chance.happens(fouled.player.position === 'center' ? 0.68 : 0.8)) continue;
      fouled.box.freeThrowsMade++;
      score(fouled, 1);
    }
  };

  for (;;) {
    if (chance.happens(0.125)) foul(who(attack, 'shoot'), 0);
    if (chance.happens(0.145)) {
      who(attack, 'lose').box.turnovers++;
      if (chance.happens(0.54)) who(defense, 'steal').box.steals++;
      return;
    }
    const shooter = who(attack, 'shoot');
    if (chance.happens(0.12)) return foul(shooter, 2);

    const three = chance.happens(shooter.player.shareOfThrees);
    const edge = attack.edge + shooter.player.touch - EASING * (attack.score - defense.score);
    shooter.box.fieldGoalsAttempted++;
    if (three) shooter.box.threesAttempted++;
    if (chance.happens((three ? 0.35 : 0.545) + edge)) {
      shooter.box.fieldGoalsMade++;
      if (three) shooter.box.threesMade++;
      score(shooter, three ? 3 : 2);
      if (chance.happens(0.61)) who(attack, 'assist', shooter).box.assists++;
      if (chance.happens(0.08)) foul(shooter, 1);
      return;
    }
    if (!three && chance.happens(0.16)) {
      shooter.box.blocksAgainst++;
      who(defense, 'block').box.blocks++;
    }
    const keptAlive = chance.happens(0.32);
    if (chance.happens(0.95)) who(keptAlive ? attack : defense, 'rebound').box.rebounds++;
    if (!keptAlive) return;
  }
}

/** Plays a game possession by possession, so that its box score adds up to its result. */
export function playGame(
  chance: Chance,
  fixture: Fixture,
  isFit: (player: Player) => boolean,
): Result {
  const sideOf = (club: Club, opponent: Club, venue: number): Side => ({
    lines: pickSquad(chance, club.players.filter(isFit)),
    score: 0,
    edge: club.attack - opponent.defense + venue,
  });
  const home = sideOf(fixture.home, fixture.away, HOME_EDGE);
  const away = sideOf(fixture.away, fixture.home, -HOME_EDGE);
  const playPeriod = (possessions: number): void => {
    for (let played = 0; played < possessions; played++) {
      playPossession(chance, home, away);
      playPossession(chance, away, home);
    }
  };

  const pace = fixture.home.pace + fixture.away.pace + chance.normal(3);
  playPeriod(pace);
  let overtimes = 0;
  for (; home.score === away.score; overtimes++) playPeriod(pace / 8);
  for (const line of [...home.lines, ...away.lines]) line.minutes *= 1 + overtimes / 8;
  return { home, away, overtimes };
}
