import type { Position } from '@fba/core/api/fields';
import { clamp } from 'es-toolkit';
import type { ClubForm } from './club-form';
import { mapPositions } from './positions';

const CLUB_MINUTES = 200;
const MIN_SQUAD_SIZE = 10;
const MAX_FREE_MINUTES = { total: 80, perPlayer: 12 };
/** Converts a capacity times two differences in rebounds a minute to minutes. */
const SIZE_SCALE = 3.3;

export interface RotationPlayer {
  position: Position;
  /** The forecast of his minutes before the club's free minutes are shared out. */
  roleMinutes: number;
  reboundRate: number;
}

/** A player's share of the minutes that nobody's role fills. Negative on a crowded roster. */
export interface FreeMinutes {
  inClub: number;
  atPosition: number;
  /** Positive for a big player in an unusually small squad, and for a small one in a big squad. */
  bySize: number;
}

export const NO_FREE_MINUTES: FreeMinutes = { inClub: 0, atPosition: 0, bySize: 0 };

interface Demand {
  minutes: number;
  capacity: number;
}

/** His weight in sharing out free minutes: small for reserves, and for stars with no room left. */
const getCapacity = ({ roleMinutes }: RotationPlayer): number =>
  clamp(roleMinutes, 1, 19) * Math.max(36 - roleMinutes, 2);

/** A club's role minutes, each player's counted by `getPresence`, from 0 (absent) to 1 (plays). */
export class Rotation<Player extends RotationPlayer> {
  private readonly clubDemand: Demand = { minutes: 0, capacity: 0 };
  private readonly positionDemand = mapPositions((): Demand => ({ minutes: 0, capacity: 0 }));
  private readonly expectedRebounds: number = 0;
  /** False where the files hold only part of the roster, so that the rest are not absences. */
  private readonly isComplete: boolean;
  private readonly clubForm: ClubForm;
  private readonly getPresence: (player: Player) => number;

  constructor(clubForm: ClubForm, players: Player[], getPresence: (player: Player) => number) {
    this.isComplete = players.length >= MIN_SQUAD_SIZE;
    this.clubForm = clubForm;
    this.getPresence = getPresence;
    for (const player of players) {
      const presence = getPresence(player);
      this.expectedRebounds += presence * player.roleMinutes * player.reboundRate;
      for (const demand of [this.clubDemand, this.positionDemand[player.position]]) {
        demand.minutes += presence * player.roleMinutes;
        demand.capacity += presence * getCapacity(player);
      }
    }
  }

  /** Assumes that `player` himself plays. */
  getFreeMinutes(player: Player): FreeMinutes {
    if (!this.isComplete) return NO_FREE_MINUTES;
    const { guard, forward, center } = this.clubForm.positionMinutes;
    const positionMinutes = this.clubForm.positionMinutes[player.position];
    if (positionMinutes.weight === 0) {
      const inClub = this.getShare(player, CLUB_MINUTES, this.clubDemand);
      return { inClub, atPosition: inClub, bySize: 0 };
    }
    // The recorded minutes stand in for CLUB_MINUTES, because a file may leave players out.
    return {
      inClub: this.getShare(player, guard.mean + forward.mean + center.mean, this.clubDemand),
      atPosition: this.getShare(player, positionMinutes.mean, this.positionDemand[player.position]),
      bySize: this.getSizeShare(player),
    };
  }

  private getSizeShare(player: Player): number {
    const { perPlayer } = MAX_FREE_MINUTES;
    const uncountedMinutes = (1 - this.getPresence(player)) * player.roleMinutes;
    const squadRate =
      (this.expectedRebounds + uncountedMinutes * player.reboundRate) /
      (this.clubDemand.minutes + uncountedMinutes);
    const shortfall = this.clubForm.reboundRate.mean - squadRate;
    const share = SIZE_SCALE * getCapacity(player) * shortfall * (player.reboundRate - squadRate);
    return clamp(share, -perPlayer, perPlayer);
  }

  private getShare(player: Player, supply: number, demand: Demand): number {
    const { total, perPlayer } = MAX_FREE_MINUTES;
    const absence = 1 - this.getPresence(player);
    const capacity = getCapacity(player);
    const free = clamp(supply - demand.minutes - absence * player.roleMinutes, -total, total);
    return clamp((free * capacity) / (demand.capacity + absence * capacity), -perPlayer, perPlayer);
  }
}
