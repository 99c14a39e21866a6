import type { Position } from '@fba/core/api/fields';
import type { PlayerRow } from '../season/data';

export const POSITIONS: Position[] = ['guard', 'forward', 'center'];

export const mapPositions = <Value>(
  getValue: (position: Position) => Value,
): Record<Position, Value> => ({
  guard: getValue('guard'),
  forward: getValue('forward'),
  center: getValue('center'),
});

/** A player without a position counts as a forward in his club's history. */
export const getPosition = (player: PlayerRow | undefined): Position =>
  player?.position ?? 'forward';
