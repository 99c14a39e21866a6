import type { Projection } from '@fba/core/api/forecasts';
import type { Player } from '@fba/core/api/league';
import type { OptimizerRequest } from '@fba/core/api/optimizer';
import type { Listing } from '@fba/core/rules/almanac';
import { formatTenths, toCredits } from '@fba/core/rules/money';
import { maxBy } from 'es-toolkit';

/** One side of a trade. */
export interface Party extends Listing {
  shortName: string;
  projection: Projection | undefined;
  injury: Pick<Player, 'injuryStatus' | 'injuryNote'> | undefined;
  /** He is in the last fielded team. */
  held: boolean;
  /** How many of the base's players share his game day. */
  onHisDay: number;
}

/** A part of a projection is worth naming from this many points. */
const NOTABLE = 0.5;
const UNLIKELY_PLAY_PROBABILITY = 0.25;

const signed = (value: number, digits: number): string =>
  `${value < 0 ? '−' : '+'}${Math.abs(value).toFixed(digits)}`;
const pointsOf = ({ projection }: Party): number => projection?.expectedPoints ?? 0;
const spreadOf = ({ projection }: Party): number => projection?.stdDev ?? 0;
const riseOf = ({ projection, tenths }: Party): number =>
  projection ? projection.priceEstimate - toCredits(tenths) : 0;

function whyOut({ forceOut }: OptimizerRequest, leaving: Party): string | undefined {
  const { id, buyable, injury, projection } = leaving;
  const name = leaving.shortName;
  if (forceOut.includes(id)) return `You forced ${name} out.`;
  if (!buyable) return `${name} has left the league.`;
  if (projection?.fixture === 'none') return `${name} has no game.`;
  if (projection?.fixture === 'moved') return `${name}’s game was moved: he counts his average.`;
  if (!injury || injury.injuryStatus === 'fit') return undefined;
  return `${name} is ${injury.injuryStatus}${injury.injuryNote ? ` (${injury.injuryNote})` : ''}.`;
}

function explainSlotFiller({ shortName, tenths, projection }: Party): string | undefined {
  const isUnlikely =
    projection !== undefined && projection.playProbability < UNLIKELY_PLAY_PROBABILITY;
  if (!isUnlikely) return undefined;
  return `${shortName} is unlikely to play: he fills the slot for ${formatTenths(tenths)} credits.`;
}

/** What a trade does for an objective other than points, if it does anything. */
function forObjective(
  { objective }: OptimizerRequest,
  coming: Party,
  leaving: Party,
): string | undefined {
  const name = coming.shortName;
  if (objective === 'consistency' && spreadOf(coming) <= spreadOf(leaving) - NOTABLE) {
    return `${name} is steadier: ±${spreadOf(coming).toFixed(1)} points against ±${spreadOf(leaving).toFixed(1)}.`;
  }
  if (objective === 'budgetGain' && riseOf(coming) - riseOf(leaving) > 0.005) {
    return `${name}’s price should move by ${signed(riseOf(coming), 2)}, against ${signed(riseOf(leaving), 2)}.`;
  }
  if (
    objective === 'turnBalance' &&
    coming.slot !== 'coach' &&
    coming.onHisDay + 1 < leaving.onHisDay
  ) {
    return `${name} plays on a day when you have fewer players.`;
  }
  return undefined;
}

function forPoints(coming: Party, leaving: Party | undefined): string {
  const figure = `${coming.shortName} projects to ${pointsOf(coming).toFixed(1)}`;
  const saved = leaving ? leaving.tenths - coming.tenths : 0;
  if (leaving && pointsOf(coming) <= pointsOf(leaving)) {
    if (saved > 0) return `${coming.shortName} frees ${formatTenths(saved)} credits.`;
    return coming.held ? `Keeping ${coming.shortName} saves a trade.` : `${figure}.`;
  }
  const against =
    leaving && pointsOf(leaving) > 0 ? ` against ${pointsOf(leaving).toFixed(1)}` : '';
  const cheaper = saved > 0 ? `, for ${formatTenths(saved)} credits less` : '';
  // A projection's first part is his usual level; the others are what is special about this round.
  const edge = maxBy(coming.projection?.reasons.slice(1) ?? [], ({ points }) => points);
  const special =
    edge && edge.points >= NOTABLE ? ` ${edge.label}: ${signed(edge.points, 1)}.` : '';
  return `${figure}${against}${cheaper}.${special}`;
}

/** Why a trade is made, in a sentence or two. Nobody leaves where an empty place is filled. */
export function reasonFor(
  request: OptimizerRequest,
  coming: Party,
  leaving: Party | undefined,
): string {
  const whyIn = request.forceIn.includes(coming.id)
    ? `You forced ${coming.shortName} in.`
    : (explainSlotFiller(coming) ??
      (leaving && forObjective(request, coming, leaving)) ??
      forPoints(coming, leaving));
  return [leaving && whyOut(request, leaving), whyIn].filter(Boolean).join(' ');
}
