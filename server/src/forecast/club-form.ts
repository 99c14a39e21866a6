import type { Position } from '@fba/core/api/fields';
import { sumBy } from 'es-toolkit';
import { LEAGUE_USAGE, toRegulationMinutes } from './line-metrics';
import { mapPositions, POSITIONS } from './positions';
import { RunningAverage } from './running-average';
import { SETTINGS } from './settings';

/** What one club's players did in one game. */
export interface SideTotals {
  /** `surplus` is the fantasy points above what their own rates and the venue gave. */
  byPosition: Record<Position, { minutes: number; points: number; surplus: number }>;
  minutes: number;
  playerCount: number;
  /** The rebounds that their own rates gave for their minutes. */
  expectedRebounds: number;
  /** Null where a stat line lacks shots or turnovers. */
  possessions: number | null;
}

/** What a club's games so far say about it. Each rating starts at 0, the league's average. */
export class ClubForm {
  /** Its margin over an average club on a neutral court. */
  readonly strength = new RunningAverage(0, 0);
  /** The possessions that an opposing player uses in a minute, less `LEAGUE_USAGE`. */
  readonly pace = new RunningAverage(0, 0);
  /** The club's minutes a game at each position. The weight is 0 before the season's first game. */
  positionMinutes = mapPositions(() => new RunningAverage(0, 0));
  /** Its players' mean rebound rate, weighted by their minutes in its recent games. */
  reboundRate = new RunningAverage(0, 0);
  readonly usedPlayerCount = new RunningAverage(0, 0);
  /** Its last game's margin less what the two clubs' strengths gave. */
  lastMarginResidual = 0;
  private readonly allowed = new RunningAverage(0, 0);
  private readonly extraAllowed = mapPositions(() => new RunningAverage(0, 0));

  startSeason(): void {
    const { strength, defense, pace, usedPlayerCount } = SETTINGS;
    this.lastMarginResidual = 0;
    this.strength.blendValue(0, strength.priorWeight, strength.seasonCarryOver);
    this.pace.blendValue(0, pace.priorWeight, pace.seasonCarryOver);
    this.usedPlayerCount.blendValue(
      usedPlayerCount.priorMean,
      usedPlayerCount.priorWeight,
      usedPlayerCount.seasonCarryOver,
    );
    this.allowed.blendValue(0, defense.priorWeight, defense.seasonCarryOver);
    for (const average of Object.values(this.extraAllowed)) {
      average.blendValue(0, defense.positionPriorWeight, defense.seasonCarryOver);
    }
    this.positionMinutes = mapPositions(() => new RunningAverage(0, 0));
    this.reboundRate = new RunningAverage(0, 0);
  }

  /** The fantasy points a minute that opponents at `position` score above their own rates. */
  getAllowedRate(position: Position): number {
    return this.allowed.mean + this.extraAllowed[position].mean;
  }

  /** `neutralMargin` is net of home advantage. */
  recordResult(neutralMargin: number, opponentStrength: number): void {
    this.lastMarginResidual = neutralMargin + opponentStrength - this.strength.mean;
    this.strength.addGame(neutralMargin + opponentStrength, SETTINGS.strength.halfLife);
  }

  recordOwnTotals(totals: SideTotals, isOvertime: boolean): void {
    const { byPosition, playerCount, expectedRebounds } = totals;
    this.usedPlayerCount.addGame(playerCount, SETTINGS.usedPlayerCount.halfLife);
    this.reboundRate.addGame(expectedRebounds / totals.minutes, SETTINGS.reboundRate.clubHalfLife);
    for (const position of POSITIONS) {
      const minutes = toRegulationMinutes(byPosition[position].minutes, isOvertime);
      this.positionMinutes[position].addGame(minutes, SETTINGS.positionMinutesHalfLife);
    }
  }

  recordOpponentTotals({ byPosition, minutes, possessions }: SideTotals): void {
    const { halfLife } = SETTINGS.defense;
    const surplusRate = sumBy(Object.values(byPosition), ({ surplus }) => surplus) / minutes;
    this.allowed.addGame(surplusRate, halfLife, minutes);
    for (const position of POSITIONS) {
      const totals = byPosition[position];
      if (totals.minutes === 0) continue;
      const extraRate = totals.surplus / totals.minutes - surplusRate;
      this.extraAllowed[position].addGame(extraRate, halfLife, totals.minutes);
    }
    if (possessions !== null) {
      this.pace.addGame(possessions / minutes - LEAGUE_USAGE, SETTINGS.pace.halfLife);
    }
  }
}
