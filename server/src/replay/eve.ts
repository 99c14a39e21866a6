import type { Projection } from '@fba/core/api/forecasts';
import type { Round } from '@fba/core/api/league';
import type { Almanac } from '@fba/core/rules/almanac';
import { byEntity, type Projections } from '@fba/core/rules/outlook';
import { meanBy } from 'es-toolkit';
import type { SeasonData } from '../season/data';
import { injuriesAt } from '../season/round-state';

/** All that a manager is told of a round before its deadline, besides the market. */
export interface Eve {
  round: Round;
  forecast: Projections;
  /** Each member's season average in place of a forecast, and 0 for anyone on the injury list. */
  averages: Projections;
}

export function eveOf(
  season: SeasonData,
  almanac: Almanac,
  round: Round,
  projections: readonly Projection[],
): Eve {
  const tipOffs = new Map(season.games.map((game) => [game.id, game.tipOff]));
  const deadline = new Date(round.deadline);
  const listed = new Set(injuriesAt(season, round.number).map(({ playerId }) => playerId));

  /** A moved game counts from when it was played, whichever round it belongs to. */
  function averageOf(id: string): number {
    const games = almanac.history(id)?.log.filter(([number, gameId]) => {
      const tipOff = tipOffs.get(gameId ?? '');
      return tipOff ? tipOff < deadline : number < round.number;
    });
    return games?.length ? meanBy(games, (game) => game[10]) : 0;
  }

  const averages = projections.map((projection): Projection => {
    const { entityId, fixture } = projection;
    // With a moved game even an injured player scores his average.
    const counts = fixture === 'moved' || (fixture === 'scheduled' && !listed.has(entityId));
    const expectedPoints = counts ? averageOf(entityId) : 0;
    return { ...projection, expectedPoints, playProbability: Number(counts) };
  });
  return { round, forecast: byEntity(projections), averages: byEntity(averages) };
}
