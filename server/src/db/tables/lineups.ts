import type { SavedLineup, Selection } from '@fba/core/api/lineups';
import type { Objective } from '@fba/core/api/optimizer';
import type { Generated, JSONColumnType } from 'kysely';

export interface LineupTables {
  lineups: Omit<SavedLineup, 'roundId' | 'bank' | 'updatedAt'> & {
    userId: string;
    seasonId: string;
    round: number;
    bankTenths: number | null;
    updatedAt: Date;
  };
  lineupTombstones: { userId: string; id: string; deletedAt: Date };
  acceptedEdits: { userId: string; key: string; acceptedAt: Date };
  optimizerRuns: {
    id: Generated<string>;
    userId: string;
    baseLineupId: string | null;
    objective: Objective;
    forceIn: string[];
    forceOut: string[];
    maxChanges: number;
    resultLineup: JSONColumnType<Selection>;
    createdAt: Date;
  };
}
