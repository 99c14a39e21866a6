import type { Insights, Projection } from '@fba/core/api/forecasts';
import type { Market } from '@fba/core/rules/almanac';
import { toCredits } from '@fba/core/rules/money';
import { orderBy } from 'es-toolkit';
import type { RoundForecast } from '../season/data';

const LONG_LIST = 20;
const SHORT_LIST = 10;
const CAPTAINS = 5;

/** The least chance of playing at which a player is recommended as a bargain or as captain. */
const LIKELY = 0.75;

/** A round's ranked lists, of the players who can be bought and have a game in it. */
export function roundInsights(forecast: RoundForecast, market: Market): Insights {
  const { projections, absences, defense, outlooks } = forecast;
  const players = projections.filter(
    ({ entityId, entityType, fixture }) =>
      entityType === 'player' && fixture === 'scheduled' && market.get(entityId)?.buyable,
  );
  const likely = players.filter(({ playProbability }) => playProbability >= LIKELY);

  const points = ({ expectedPoints }: Projection): number => expectedPoints;
  const rise = ({ entityId, priceEstimate }: Projection): number =>
    priceEstimate - toCredits(market.get(entityId)?.tenths ?? 0);
  const best = (among: Projection[], by: (one: Projection) => number, count: number): string[] =>
    orderBy(
      among.filter((one) => by(one) > 0),
      [by, points],
      ['desc', 'desc'],
    )
      .slice(0, count)
      .map(({ entityId }) => entityId);

  return {
    projections,
    topProjected: best(players, points, LONG_LIST),
    undervalued: best(likely, ({ valueRating }) => valueRating, LONG_LIST),
    captains: best(likely, points, CAPTAINS),
    risers: best(players, rise, SHORT_LIST),
    fallers: best(players, (one) => -rise(one), SHORT_LIST),
    absences,
    defense,
    outlooks,
  };
}
