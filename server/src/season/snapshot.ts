import type { History, League } from '@fba/core/api/league';
import { createAlmanac, type Almanac } from '@fba/core/rules/almanac';
import { sampleLeague } from '@fba/core/seed/sample-league';
import type { Database } from '../db/connection';
import type { SeasonData } from './data';
import { publishHistory } from './history';
import { publishLeague } from './league';
import { loadForecast, loadSeason, seasonIds, type StoredForecast } from './load';
import { currentRound, roundState } from './round-state';

/** The current season between two imports or changes of a round's state. */
export interface Snapshot {
  /** Undefined on an empty database, where the league is the bundled sample. */
  season: SeasonData | undefined;
  league: League;
  history: History;
  almanac: Almanac;
  forecast(round: number): Promise<StoredForecast | undefined>;
  /** Works something out once for this snapshot, such as a reply's bytes. A failure is not kept. */
  once<Value>(key: string, compute: () => Value | Promise<Value>): Promise<Value>;
}

export type CurrentSnapshot = () => Promise<Snapshot>;

export function publishSeason(
  season: SeasonData,
  now: number,
): Pick<Snapshot, 'league' | 'history'> {
  const current = currentRound(season, now);
  const history = publishHistory(season, current);
  return { league: publishLeague(season, history, current, now), history };
}

function createSnapshot(db: Database, season: SeasonData | undefined, now: number): Snapshot {
  const { league, history } = season ? publishSeason(season, now) : sampleLeague();
  const kept = new Map<string, Promise<unknown>>();
  function once<Value>(key: string, compute: () => Value | Promise<Value>): Promise<Value> {
    let value = kept.get(key) as Promise<Value> | undefined;
    if (!value) {
      value = Promise.resolve().then(compute);
      kept.set(key, value);
      value.catch(() => kept.delete(key));
    }
    return value;
  }
  return {
    season,
    league,
    history,
    almanac: createAlmanac(league, history),
    forecast: (round) => once(`forecast ${round}`, () => loadForecast(db, league.season.id, round)),
    once,
  };
}

interface Loaded {
  version: number;
  season: SeasonData | undefined;
}

async function dataVersion(db: Database): Promise<number> {
  return (await db.selectFrom('dataVersion').select('version').executeTakeFirstOrThrow()).version;
}

const loadCurrent = (db: Database): Promise<Loaded> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const id = (await seasonIds(trx)).at(-1);
      const season = id === undefined ? undefined : await loadSeason(trx, id);
      return { version: await dataVersion(trx), season };
    });

/**
 * Keeps the current season in memory. Each call asks the database for its data version, so an
 * import shows at once on every instance; calls that overlap share one such question.
 */
export function watchSeason(db: Database, now: () => number): CurrentSnapshot {
  let loaded: Loaded | undefined;
  let built: { at: number; snapshot: Snapshot } | undefined;
  let asking: Promise<Snapshot> | undefined;

  async function refresh(): Promise<Snapshot> {
    if (!loaded || loaded.version !== (await dataVersion(db))) {
      loaded = await loadCurrent(db);
      built = undefined;
    }
    const at = now();
    const since = built?.at ?? at;
    const turned = loaded.season?.rounds.some(
      (one) => roundState(one, at) !== roundState(one, since),
    );
    if (!built || turned) built = { at, snapshot: createSnapshot(db, loaded.season, at) };
    return built.snapshot;
  }

  return () => (asking ??= refresh().finally(() => (asking = undefined)));
}
