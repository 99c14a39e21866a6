import type { Round } from '@fba/core/api/league';
import type { SavedLineup, Selection } from '@fba/core/api/lineups';
import { boardOf, selectionOn, type Board } from '@fba/core/rules/board';
import type { Standing } from '@fba/core/rules/lineup';
import { EMPTY_SELECTION, sameSelection } from '@fba/core/rules/squad';
import { useLineups } from '../data/lineups';
import { useSession, useWorkbench } from '../data/runtime-context';
import { useSeason } from '../data/season';
import type { Workbench } from '../data/workbench';
import { showTab, useNavigator } from '../navigation/routes';
import { tell, tellFailure } from '../ui/toasts';

/** A court that is being edited, in the Creator or in record mode. */
export interface Work {
  round: Round;
  standing: Standing;
  board: Board;
  setBoard(board: Board): void;
}

export interface Plan extends Work {
  /** The draft that it was opened from. */
  draft: SavedLineup | undefined;
  /** Back to the last fielded team, in the open round. */
  reset(): void;
}

/** Sets the Creator's court. With a message, it offers to bring back what stood there. */
function useSetPlan(): (plan: Workbench['plan'], message?: string) => void {
  const workbench = useSession((session) => session.workbench);
  const set = (plan: Workbench['plan']): void =>
    void workbench.update(() => ({ plan })).catch(tellFailure);
  return (plan, message) => {
    const before = workbench.getState().plan;
    set(plan);
    if (message && before) tell(message, { label: 'Undo', onPress: () => set(before) });
  };
}

/**
 * What stands in the Creator: unsaved work, or else the last fielded team. Work stays through its
 * round's deadline, read-only, until that round is processed. Undefined with no round to plan.
 */
export function usePlan(): Plan | undefined {
  const { almanac, open } = useSeason();
  const lineups = useLineups();
  const setPlan = useSetPlan();
  const stored = useWorkbench(({ plan }) => plan);
  const storedRound = stored ? almanac.round(stored.roundId) : undefined;
  const work = storedRound && storedRound.state !== 'processed' ? stored : null;
  const round = work ? storedRound : open;
  if (!round) return undefined;
  const standing = lineups.standing(round);
  const draftId = work?.draftId ?? null;
  return {
    round,
    standing,
    board:
      work?.board ?? boardOf(standing.rules, standing.market, standing.previous ?? EMPTY_SELECTION),
    draft: lineups.all.find(({ id }) => id === draftId),
    setBoard: (board) => setPlan({ roundId: round.id, board, draftId }),
    reset: () => setPlan(null, 'The court is reset'),
  };
}

export function useOpenInCreator(): (round: Round, selection: Selection, draftId?: string) => void {
  const { almanac, rules } = useSeason();
  const { all } = useLineups();
  const navigator = useNavigator();
  const workbench = useSession((session) => session.workbench);
  const setPlan = useSetPlan();
  return (round, selection, draftId) => {
    const { plan } = workbench.getState();
    const unsaved = plan && !all.some((lineup) => sameSelection(lineup, selectionOn(plan.board)));
    const board = boardOf(rules, almanac.market(round.number), selection);
    setPlan(
      { roundId: round.id, board, draftId: draftId ?? null },
      unsaved ? 'This replaced unsaved work' : undefined,
    );
    showTab(navigator, 'Creator');
  };
}
