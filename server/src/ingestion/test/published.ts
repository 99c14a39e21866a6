import { publishSeason } from '../../season/snapshot';

/** The player, coach or club `id` as the server publishes it at `now`. */
export function getPublished(season, id, now) {
  const { league, history } = publishSeason(season, now);
  const hasId = (entity) => entity.id === id;
  return {
    ...[...league.players, ...league.coaches, ...league.teams].find(hasId),
    ...history.members.find(hasId),
  };
}
