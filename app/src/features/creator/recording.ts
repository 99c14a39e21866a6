import { boardOf, selectionOn } from '@fba/core/rules/board';
import { withEnteredBank } from '@fba/core/rules/edits';
import { EMPTY_SELECTION } from '@fba/core/rules/squad';
import { useLineups } from '../../data/lineups';
import { useSession, useWorkbench } from '../../data/runtime-context';
import { useSeason } from '../../data/season';
import type { Workbench } from '../../data/workbench';
import type { Work } from '../../parts/plan';
import { tellFailure } from '../../ui/toasts';

export interface Recording extends Work {
  /** The credits left, if the manager typed them. */
  bank: number | undefined;
  setBank(bank: number): void;
  hasUnsavedWork: boolean;
  /** Drops the unsaved work. */
  discard(): void;
}

/** A round's team as it is being recorded. It starts from the team that counts for that round now. */
export function useRecording(roundId = ''): Recording | undefined {
  const { almanac } = useSeason();
  const lineups = useLineups();
  const workbench = useSession((session) => session.workbench);
  const unsaved = useWorkbench(({ records }) => records[roundId]);
  const round = almanac.round(roundId);
  if (!round) return undefined;

  const standing = lineups.standing(round);
  const team = lineups.fielded.find((one) => one.round.id === roundId);
  const { board, bank } = unsaved ?? {
    board: boardOf(standing.rules, standing.market, team?.lineup ?? EMPTY_SELECTION),
    bank: team?.source === 'recorded' ? team.lineup.bank : undefined,
  };
  const set = (work: Workbench['records'][string]): void =>
    void workbench
      .update(({ records }) => ({ records: { ...records, [roundId]: work } }))
      .catch(tellFailure);
  return {
    round,
    standing: withEnteredBank(standing, { ...selectionOn(board), bank }),
    board,
    bank,
    setBoard: (board) => set({ board, bank }),
    setBank: (bank) => set({ board, bank }),
    hasUnsavedWork: unsaved !== undefined,
    discard: () => set(undefined),
  };
}
