import type { Round } from '@fba/core/api/league';
import type { SavedLineup } from '@fba/core/api/lineups';
import type { Standing } from '@fba/core/rules/lineup';
import { fieldedTeams, standingAt, type FieldedTeam } from '@fba/core/rules/timeline';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { EMPTY_OUTBOX, shownLineups, type OutboxState } from './outbox';
import { useSession } from './runtime-context';
import { useSeason } from './season';

/** The manager's lineups, with the edits that still wait to be sent. A guest has none. */
export interface Lineups {
  all: SavedLineup[];
  fielded: FieldedTeam[];
  drafts(round: Round): SavedLineup[];
  standing(round: Round): Standing;
}

const guestOutbox = createStore(() => EMPTY_OUTBOX);

export function useOutbox<Part>(select: (state: OutboxState) => Part): Part {
  return useStore(useSession(({ outbox }) => outbox?.state) ?? guestOutbox, useShallow(select));
}

export const useIsUnsent = (id: string): boolean =>
  useOutbox(({ queue }) => queue.some(({ edit }) => edit.type === 'save' && edit.lineup.id === id));

const LineupsContext = createContext<Lineups | null>(null);

export function useLineups(): Lineups {
  const lineups = use(LineupsContext);
  if (!lineups) throw new Error('useLineups needs a LineupsProvider.');
  return lineups;
}

export function LineupsProvider({ children }: { children: ReactNode }): ReactElement {
  const { almanac, asOf } = useSeason();
  const { confirmed, queue } = useOutbox(({ confirmed, queue }) => ({ confirmed, queue }));
  const lineups = useMemo((): Lineups => {
    const all = shownLineups({ confirmed, queue });
    const fielded = fieldedTeams(almanac, all, asOf);
    return {
      all,
      fielded,
      drafts: (round) =>
        all
          .filter(({ kind, roundId }) => kind === 'draft' && roundId === round.id)
          .sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1)),
      standing: (round) => standingAt(almanac, fielded, round.number),
    };
  }, [almanac, asOf, confirmed, queue]);
  return <LineupsContext value={lineups}>{children}</LineupsContext>;
}
