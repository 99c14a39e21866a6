import type { SeasonRules } from '@fba/core/api/league';
import type { Generated, JSONColumnType } from 'kysely';
import type { InjuryList, RoundForecast, SeasonData, SeasonList } from '../../season/data';

type InSeason<Row> = Row & { seasonId: string };

type ListTables = {
  [List in Exclude<SeasonList, 'injuryLists'>]: InSeason<SeasonData[List][number]>;
};

export interface LeagueTables extends ListTables {
  seasons: {
    id: string;
    rules: JSONColumnType<SeasonRules>;
    pricesAt: Date | null;
    injuriesAt: Date | null;
  };
  injuryLists: InSeason<{ round: number; entries: JSONColumnType<InjuryList['entries']> }>;
  /** A round's forecast is written and read whole, so its lists are stored as documents. */
  forecasts: InSeason<
    { round: number; madeAt: Date } & {
      [Part in keyof RoundForecast]: JSONColumnType<RoundForecast[Part]>;
    }
  >;
  importRuns: {
    id: Generated<number>;
    startedAt: Date;
    files: string[];
    /** A run that is under way, or was killed, is `unfinished`. */
    outcome: 'unfinished' | 'imported' | 'unchanged' | 'failed';
    report: string | null;
  };
  /** One row. Every import that changes anything raises it, which tells running servers. */
  dataVersion: { version: number };
}
