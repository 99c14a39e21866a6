import { formatCount } from '@fba/core/format-count';
import { formationOf, selectionOn, withFormation, type Board } from '@fba/core/rules/board';
import { brokenRules, type BrokenRule } from '@fba/core/rules/lineup';
import type { Projections } from '@fba/core/rules/outlook';
import type { ReactElement } from 'react';
import { useNavigator } from '../../navigation/routes';
import { Court } from '../../parts/court/court';
import { planningFigures } from '../../parts/court/planning-figures';
import type { Work } from '../../parts/plan';
import { Segmented } from '../../ui/choices';
import { thud } from '../../ui/haptics';
import { Text } from '../../ui/text';
import { tellFailure } from '../../ui/toasts';

export function makeCaptain({ board, setBoard }: Work, index: number): void {
  const place = board.places[index];
  if (!place?.id) return;
  if (place.role !== 'starter') {
    return tellFailure({
      message:
        place.role === 'coach' ? 'The captain must be a player.' : 'The captain must be a starter.',
    });
  }
  thud();
  setBoard({ ...board, captainId: place.id });
}

export const emptyPlaces = ({ places }: Board): number =>
  places.filter(({ id }) => id === null).length;

/** What stands between a court and saving it. Empty places are one thing to do, not many broken rules. */
export function problemsWith({ standing, board }: Work, recording: boolean): BrokenRule[] {
  const broken = brokenRules(standing, selectionOn(board), { recording });
  const empty = emptyPlaces(board);
  if (empty === 0) return broken;
  const rest = broken.filter(
    ({ code }) => code !== 'slots' && code !== 'roles' && code !== 'captain',
  );
  return [
    ...rest,
    { code: 'slots', message: `Fill ${formatCount(empty, 'empty slot')} to complete the team.` },
  ];
}

interface Props {
  work: Work;
  projections?: Projections;
  recording?: boolean;
}

/** The editable court. A tap on a slot opens the picker, and a long press sets the captain. */
export function Editor({ work, projections, recording }: Props): ReactElement {
  const navigator = useNavigator();
  const { board, round, standing, setBoard } = work;
  const formations = standing.rules.bench?.formations;
  return (
    <>
      <Court
        board={board}
        round={round}
        figures={planningFigures(standing, projections)}
        onPress={(index) =>
          navigator.navigate('Picker', { index, ...(recording && { recording: round.id }) })
        }
        onLongPress={(index) => makeCaptain(work, index)}
      />
      {formations && (
        <Segmented
          label="Formation"
          options={Object.fromEntries(formations.map((name) => [name, name]))}
          value={formationOf(board)}
          onChange={(formation) => setBoard(withFormation(board, formation))}
        />
      )}
      <Text kind="note" center>
        Tap a slot to change it. Hold a player to make him captain.
      </Text>
    </>
  );
}
