import type { forecastRoutes } from '@fba/core/api/forecasts';
import { Refused } from '@fba/core/api/refusals';
import type { OutputOf } from '@fba/core/api/routes';
import { projectionsPending } from '@fba/core/rules/rounds';
import type { Handlers } from '../http/handlers';
import { Prepared } from '../http/prepared';
import type { RoundForecast } from '../season/data';
import type { Snapshot } from '../season/snapshot';
import type { Context } from '../services';
import { buildInsights } from './picks';
import { buildTrackRecord } from './track-record';

type ForecastRoute = keyof typeof forecastRoutes;

export function insightHandlers({ snapshot }: Context): Handlers<ForecastRoute> {
  const fromForecast =
    <Name extends ForecastRoute>(
      name: Name,
      reply: (forecast: RoundForecast, round: number, current: Snapshot) => OutputOf<Name>,
    ) =>
    async ({ params }: { params: { round: string } }): Promise<Prepared<Name>> => {
      const round = Number(params.round);
      const current = await snapshot();
      if (!current.league.rounds.some(({ number }) => number === round)) {
        throw new Refused('not-found', `This season has no round ${round}.`);
      }
      const forecast = await current.forecast(round);
      if (!forecast) throw new Refused('projections-pending', projectionsPending(round));
      return current.once(
        `${name} ${round}`,
        () => new Prepared(name, reply(forecast, round, current)),
      );
    };

  return {
    projections: fromForecast('projections', ({ projections }) => ({ projections })),
    insights: fromForecast('insights', (forecast, round, { almanac }) =>
      buildInsights(forecast, almanac.market(round)),
    ),
    coachAnalytics: fromForecast('coachAnalytics', ({ coaches }) => ({ coaches })),
    async trackRecord() {
      const { season, forecast, once } = await snapshot();
      return once('trackRecord', async () => {
        const rounds = season ? await buildTrackRecord(season, forecast) : [];
        return new Prepared('trackRecord', { rounds });
      });
    },
  };
}
