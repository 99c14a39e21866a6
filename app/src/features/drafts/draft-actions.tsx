import type { Round } from '@fba/core/api/league';
import { MAX_NAME_LENGTH, type SavedLineup } from '@fba/core/api/lineups';
import { brokenRules, brokenTradeLimit } from '@fba/core/rules/lineup';
import { useState, type ReactElement } from 'react';
import { useLineups } from '../../data/lineups';
import { EMPTY_OUTBOX, shownLineups } from '../../data/outbox';
import { useRuntime } from '../../data/runtime-context';
import { useSeason } from '../../data/season';
import { useOpenInCreator } from '../../parts/plan';
import { useSaving } from '../../parts/saving';
import { Button, type Action } from '../../ui/button';
import { Field } from '../../ui/field';
import { thud } from '../../ui/haptics';
import {
  ArrowLeftRight,
  Copy,
  Ellipsis,
  Lock,
  LockOpen,
  Pencil,
  Trash,
  ArrowUp,
} from '../../ui/icons';
import { closeSheet, confirm, openMenu, openSheet } from '../../ui/sheet';
import { tell, tellFailure } from '../../ui/toasts';

function RenameForm({
  initial,
  onSave,
}: {
  initial: string;
  onSave: (name: string) => void;
}): ReactElement {
  const [name, setName] = useState(initial);
  const [error, setError] = useState<string>();
  const save = (): void => {
    if (name.trim() === '') return setError('Type a name.');
    closeSheet();
    onSave(name.replace(/\s+/g, ' ').trim());
  };
  return (
    <>
      <Field
        label="Name"
        autoFocus
        selectTextOnFocus
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        error={error}
      />
      <Button kind="primary" label="Save name" onPress={save} />
    </>
  );
}

interface DraftActions {
  /** The two that stand on the draft itself. */
  main: Action[];
  more: Required<Action> | undefined;
}

/** After its round's deadline a draft can only be looked at, and copied to the open round. */
export function useDraftActions(round: Round, draft: SavedLineup): DraftActions {
  const { open, hasStarted } = useSeason();
  const { session } = useRuntime();
  const lineups = useLineups();
  const { submit, addDraft } = useSaving();
  const openInCreator = useOpenInCreator();
  const edit = {
    label: 'Open in Creator',
    icon: ArrowLeftRight,
    onPress: () => openInCreator(round, draft, draft.id),
  };
  if (hasStarted(round)) {
    const copy = open
      ? [
          {
            label: `Copy to round ${open.number}`,
            icon: Copy,
            onPress: () => openInCreator(open, draft),
          },
        ]
      : [];
    return { main: round.state === 'processed' ? copy : [edit, ...copy], more: undefined };
  }

  const drafts = lineups.drafts(round);
  const save = (changes: Partial<SavedLineup>): Promise<boolean> =>
    submit({ save: { ...draft, ...changes } });

  const lock = (): void => {
    const standing = lineups.standing(round);
    const obstacle = brokenRules(standing, draft)[0] ?? brokenTradeLimit(standing, draft);
    if (obstacle) return tellFailure(obstacle);
    const locked = drafts.find(({ state }) => state === 'locked');
    const unlocks = locked ? ` This unlocks “${locked.name}”.` : '';
    confirm(
      `Lock “${draft.name}”?`,
      `It becomes your round ${round.number} team at the deadline.${unlocks} Make the same moves in the official game.`,
      {
        label: 'Lock it',
        onPress: async () => (await save({ state: 'locked' })) && thud(),
      },
    );
  };

  const restore = (): Promise<boolean> => {
    // Reads the outbox, since `drafts` is as it was when this draft's card unmounted.
    const { outbox } = session.state.getState();
    const isOtherLocked = shownLineups(outbox?.state.getState() ?? EMPTY_OUTBOX).some(
      ({ roundId, state }) => roundId === round.id && state === 'locked',
    );
    return save(isOtherLocked ? { state: 'saved' } : {});
  };
  const remove = async (): Promise<void> => {
    if (await submit({ delete: draft.id }))
      tell(`Deleted “${draft.name}”`, { label: 'Undo', onPress: restore });
  };

  const at = drafts.findIndex(({ id }) => id === draft.id);
  const above = drafts[at - 1];
  const items = [
    {
      label: 'Rename',
      icon: Pencil,
      onPress: () =>
        openSheet(
          'Rename draft',
          <RenameForm initial={draft.name} onSave={(name) => save({ name })} />,
        ),
    },
    {
      label: 'Duplicate',
      icon: Copy,
      onPress: () => addDraft(round, draft, { name: `${draft.name} copy` }),
    },
    ...(above
      ? [
          {
            label: 'Move up',
            icon: ArrowUp,
            onPress: () => save({ sortOrder: orderBetween(drafts[at - 2], above) }),
          },
        ]
      : []),
    { label: 'Delete', icon: Trash, tone: 'bad' as const, onPress: remove },
  ];
  return {
    main: [
      edit,
      draft.state === 'locked'
        ? { label: 'Unlock', icon: LockOpen, onPress: () => save({ state: 'saved' }) }
        : { label: 'Lock', icon: Lock, onPress: lock },
    ],
    more: { label: 'More actions', icon: Ellipsis, onPress: () => openMenu(draft.name, items) },
  };
}

/** A place between two neighbours, so that moving a draft edits that draft alone. */
export function orderBetween(
  before: SavedLineup | undefined,
  after: SavedLineup | undefined,
): number {
  if (before && after) return (before.sortOrder + after.sortOrder) / 2;
  return before ? before.sortOrder + 1 : (after?.sortOrder ?? 0) - 1;
}
