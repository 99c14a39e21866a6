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

const VERSION_MAX_AGE_MS = 100;

/**
 * Keeps the current season in memory, and reloads it when the database's data version changes.
 *
 * Concurrent calls share one version query, and its result is reused for 1 ms per call that it has
 * served. So a quiet server checks on every call, and one with over 1,000 calls a second checks
 * every `VERSION_MAX_AGE_MS`.
 */
export function watchSeason(db: Database, now: () => number): CurrentSnapshot {
  let loaded: Loaded | undefined;
  let checkedAt = -Infinity;
  let callsSinceCheck = 0;
  let pendingCheck: Promise<void> | undefined;
  let cached: { snapshot: Snapshot; validAt: number } | undefined;

  async function reloadIfChanged(): Promise<void> {
    const startTime = performance.now();
    checkedAt = -Infinity;
    callsSinceCheck = 0;
    if (!loaded || loaded.version !== (await dataVersion(db))) {
      loaded = await loadCurrent(db);
      cached = undefined;
    }
    checkedAt = startTime;
  }

  const hasRoundStateChanged = (from: number, to: number): boolean =>
    from !== to &&
    (loaded?.season?.rounds ?? []).some(
      (round) => roundState(round, from) !== roundState(round, to),
    );

  return async () => {
    callsSinceCheck++;
    if (performance.now() - checkedAt > Math.min(callsSinceCheck, VERSION_MAX_AGE_MS)) {
      await (pendingCheck ??= reloadIfChanged().finally(() => (pendingCheck = undefined)));
    }
    const time = now();
    if (!cached || hasRoundStateChanged(cached.validAt, time)) {
      cached = { snapshot: createSnapshot(db, loaded?.season, time), validAt: time };
    }
    cached.validAt = time;
    return cached.snapshot;
  };
}
