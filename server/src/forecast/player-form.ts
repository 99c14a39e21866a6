import type { Position } from '@fba/core/api/fields';
import type { StatLine } from '../season/data';
import {
  countPossessions,
  estimateMinutes,
  getLineMinutes,
  getRepeatablePoints,
  LEAGUE_USAGE,
  toRegulationMinutes,
} from './line-metrics';
import { RunningAverage } from './running-average';
import { SETTINGS } from './settings';

/** On the injury list, left out of the squad, or in the squad with no minutes. */
export type AbsenceCause = 'injured' | 'omitted' | 'unused';

/** What is taken out of a stat line so that it describes the player and not the occasion. */
interface GameContext {
  isOvertime: boolean;
  /** The minutes that he gained from team-mates' absences. */
  inheritedMinutes: number;
  /** The fantasy points a minute that he gained from the venue and the opponent. */
  matchupRate: number;
}

const LEAGUE_START_SHARE = 0.45;
/** Fantasy points alone are noisier than a full stat line, so each minute is less evidence. */
const PARTIAL_LINE_WEIGHT = 0.4;

/** What a player's games so far say about him, reaching back into earlier seasons. */
export class PlayerForm {
  seasonId: string | null = null;
  teamId: string | null = null;
  /** Games played in this spell, that is for `teamId` in `seasonId`. */
  gameCount = 0;
  /** False until a game or an absence is recorded: until then every figure is a prior. */
  hasHistory = false;

  /** Every figure of minutes covers only the games that he played. */
  readonly minutes = new RunningAverage(0, 0);
  recentMinutes = new RunningAverage(0, 0);
  lastMinutes = 0;
  /** 1 if he started his last game, 0 if he didn't, and the league's share where it is unknown. */
  lastStart = LEAGUE_START_SHARE;

  /** Repeatable fantasy points a minute. */
  readonly rate = new RunningAverage(0, 0);
  /** Fantasy points a game above what `rate` gave for his minutes. */
  readonly recentSurplus = new RunningAverage(0, 3);
  /** Possessions used a minute, less `LEAGUE_USAGE`. */
  readonly recentUsage = new RunningAverage(0, SETTINGS.rate.priorWeight);
  /** Rebounds a minute. */
  readonly reboundRate = new RunningAverage(0, 0);

  /** The share that he played of the games for which he was not on the injury list. */
  readonly playShare = new RunningAverage(0, 0);
  /** Games missed since he last played, and those of them with the cause `omitted`. */
  missedCount = 0;
  omittedCount = 0;
  /** Null if he played his club's last game. */
  lastAbsence: AbsenceCause | null = null;

  get usualMinutes(): number {
    return (this.minutes.mean + this.recentMinutes.mean) / 2;
  }

  /**
   * Starts a new season or club: his history is discounted and blended with a prior. `pricePoints`
   * is the score that his price implies, or null without a price.
   */
  startSpell(
    seasonId: string,
    teamId: string,
    position: Position,
    pricePoints: number | null,
  ): void {
    const { minutes, rate, reboundRate, playShare } = SETTINGS;
    const carryOver = this.teamId === teamId ? 'seasonCarryOver' : 'transferCarryOver';
    this.rate.blendValue(rate.newcomerMean[position], rate.priorWeight, rate[carryOver]);
    if (pricePoints === null) {
      this.minutes.blendValue(minutes.newcomerMean, minutes.priorWeight, minutes[carryOver]);
    } else {
      const priceMinutes = estimateMinutes(pricePoints);
      this.minutes.blendValue(priceMinutes, minutes.priceWeight, minutes[carryOver]);
      this.rate.blendValue(pricePoints / priceMinutes, rate.priceWeight);
    }
    if (this.reboundRate.weight === 0) {
      this.reboundRate.blendValue(reboundRate.newcomerMean[position], reboundRate.priorWeight);
    }
    this.playShare.blendValue(playShare.priorMean, playShare.priorWeight, playShare.carryOver);
    this.recentMinutes = new RunningAverage(this.minutes.mean, this.hasHistory ? 1 : 0);
    this.lastMinutes = this.minutes.mean;
    this.lastStart = LEAGUE_START_SHARE;
    this.gameCount = 0;
    this.resetAbsences();
    this.seasonId = seasonId;
    this.teamId = teamId;
  }

  recordAppearance(line: StatLine, context: GameContext): void {
    this.recordMinutes(line, context);
    this.recordProduction(line, context);
    this.playShare.addGame(1, SETTINGS.playShare.halfLife);
    this.gameCount += 1;
    this.hasHistory = true;
    this.resetAbsences();
  }

  recordAbsence(cause: AbsenceCause): void {
    this.missedCount += 1;
    this.lastAbsence = cause;
    this.hasHistory = true;
    this.recentMinutes.skipGame(SETTINGS.minutes.recentHalfLife);
    if (cause === 'omitted') this.omittedCount += 1;
    if (cause !== 'injured') this.playShare.addGame(0, SETTINGS.playShare.halfLife);
  }

  private resetAbsences(): void {
    this.missedCount = 0;
    this.omittedCount = 0;
    this.lastAbsence = null;
  }

  private recordMinutes(line: StatLine, { isOvertime, inheritedMinutes }: GameContext): void {
    const minutes = toRegulationMinutes(getLineMinutes(line), isOvertime);
    this.minutes.addGame(minutes - inheritedMinutes, SETTINGS.minutes.halfLife);
    // Half stays in the recent figure, because an absence tends to last.
    this.recentMinutes.addGame(minutes - inheritedMinutes / 2, SETTINGS.minutes.recentHalfLife);
    this.lastMinutes = minutes;
    this.lastStart = line.starter === null ? LEAGUE_START_SHARE : Number(line.starter);
  }

  private recordProduction(line: StatLine, { matchupRate }: GameContext): void {
    const { halfLife, recentHalfLife } = SETTINGS.rate;
    const minutes = getLineMinutes(line);
    const surplus = line.fantasyPoints - minutes * (this.rate.mean + matchupRate);
    this.recentSurplus.addGame(surplus, recentHalfLife);

    const repeatablePoints = getRepeatablePoints(line);
    const rate = (repeatablePoints ?? line.fantasyPoints) / minutes - matchupRate;
    const weight = repeatablePoints === null ? minutes * PARTIAL_LINE_WEIGHT : minutes;
    this.rate.addGame(rate, halfLife, weight);

    const possessions = countPossessions(line);
    if (possessions !== null) {
      this.recentUsage.addGame(possessions / minutes - LEAGUE_USAGE, recentHalfLife, minutes);
    }
    if (line.rebounds !== null) {
      this.reboundRate.addGame(line.rebounds / minutes, SETTINGS.reboundRate.halfLife, minutes);
    }
  }
}
