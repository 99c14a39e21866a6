import type { Insights, Projection } from '@fba/core/api/forecasts';
import type { Market } from '@fba/core/rules/almanac';
import { toCredits } from '@fba/core/rules/money';
import { orderBy } from 'es-toolkit';
import type { RoundForecast } from '../season/data';

const LIST_LENGTHS = { players: 20, priceMovers: 10, captains: 5 };

/** The least `playProbability` at which a player is recommended as undervalued or as captain. */
const MIN_PLAY_PROBABILITY = 0.75;

const getPoints = ({ expectedPoints }: Projection): number => expectedPoints;

/** The ids of at most `count` projections with a positive metric, the highest first. */
function rankIds(
  projections: Projection[],
  getMetric: (projection: Projection) => number,
  count: number,
): string[] {
  const candidates = projections.filter((projection) => getMetric(projection) > 0);
  return orderBy(candidates, [getMetric, getPoints], ['desc', 'desc'])
    .slice(0, count)
    .map(({ entityId }) => entityId);
}

/** A round's ranked lists, of the players who can be bought and have a game in it. */
export function buildInsights(forecast: RoundForecast, market: Market): Insights {
  const { projections, absences, defense, outlooks } = forecast;
  const isBuyable = (id: string): boolean => market.get(id)?.buyable ?? false;
  const players = projections.filter(
    ({ entityId, entityType, fixture }) =>
      entityType === 'player' && fixture === 'scheduled' && isBuyable(entityId),
  );
  const likelyPlayers = players.filter(
    ({ playProbability }) => playProbability >= MIN_PLAY_PROBABILITY,
  );
  const getPriceRise = ({ entityId, priceEstimate }: Projection): number =>
    priceEstimate - toCredits(market.get(entityId)?.tenths ?? 0);

  return {
    projections,
    topProjected: rankIds(players, getPoints, LIST_LENGTHS.players),
    undervalued: rankIds(likelyPlayers, ({ valueRating }) => valueRating, LIST_LENGTHS.players),
    captains: rankIds(likelyPlayers, getPoints, LIST_LENGTHS.captains),
    risers: rankIds(players, getPriceRise, LIST_LENGTHS.priceMovers),
    fallers: rankIds(players, (player) => -getPriceRise(player), LIST_LENGTHS.priceMovers),
    absences: absences.filter(({ playerId }) => isBuyable(playerId)).slice(0, LIST_LENGTHS.players),
    defense,
    outlooks,
  };
}
