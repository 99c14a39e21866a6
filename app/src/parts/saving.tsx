import type { Round } from '@fba/core/api/league';
import { MAX_NAME_LENGTH, type SavedLineup, type Selection } from '@fba/core/api/lineups';
import { selectionOf } from '@fba/core/rules/squad';
import { omit } from 'es-toolkit/object';
import { isRefusal } from '../data/client';
import { useLineups } from '../data/lineups';
import type { Change } from '../data/outbox';
import { useRuntime, useTier } from '../data/runtime-context';
import { useSeason } from '../data/season';
import { showTab, useNavigator } from '../navigation/routes';
import { newId } from '../platform/ids';
import { confirm } from '../ui/sheet';
import { tell, tellFailure } from '../ui/toasts';

/** Each tells the manager why, if it can't be done, and resolves to whether it was. */
interface Saving {
  /** `settles` names the refused edit that this change rescues. */
  submit(change: Change, settles?: string): Promise<boolean>;
  addDraft(
    round: Round,
    selection: Selection,
    options?: { name?: string; namePrefix?: string; settles?: string },
  ): Promise<boolean>;
  record(
    round: Round,
    selection: Selection,
    options?: { bank?: number; settles?: string },
  ): Promise<boolean>;
}

/** Appends to `prefix` the new draft's position, or the next number that makes the name unique. */
function createDraftName(prefix: string, drafts: SavedLineup[]): string {
  const names = drafts.map(({ name }) => name);
  let suffix = drafts.length + 1;
  while (names.includes(`${prefix} ${suffix}`)) suffix++;
  return `${prefix} ${suffix}`;
}

export function useSaving(): Saving {
  const { session, count } = useRuntime();
  const { almanac } = useSeason();
  const lineups = useLineups();
  const navigator = useNavigator();
  const tier = useTier();

  const explainFailure = (error: Error): false => {
    if (isRefusal(error, 'draft-limit') && tier !== 'ultra') {
      const needs = tier === 'free' ? 'pro' : 'ultra';
      confirm('Draft limit reached', error.message, {
        label: 'Upgrade',
        onPress: () => navigator.navigate('Paywall', { needs }),
      });
    } else {
      tellFailure(error);
    }
    return false;
  };

  const submit: Saving['submit'] = async (change, settles) => {
    const { token, outbox } = session.state.getState();
    if (token && outbox)
      return outbox.submit(change, { almanac, tier }, settles).then(() => true, explainFailure);
    confirm(
      'Sign in to save',
      'Teams and drafts are kept in your account. What is on the court stays there.',
      { label: 'Sign in', onPress: () => navigator.navigate('Welcome') },
    );
    return false;
  };

  return {
    submit,
    async addDraft(round, selection, { name, namePrefix = 'Draft', settles } = {}) {
      const drafts = lineups.drafts(round);
      const draft = {
        ...selectionOf(selection),
        id: newId(),
        roundId: round.id,
        kind: 'draft',
        name: name && name.length <= MAX_NAME_LENGTH ? name : createDraftName(namePrefix, drafts),
        state: 'saved',
        sortOrder: (drafts.at(-1)?.sortOrder ?? 0) + 1,
      } as const;
      if (!(await submit({ save: draft }, settles))) return false;
      count('draft-saved');
      tell(`Saved as “${draft.name}”`, {
        label: 'View',
        onPress: () => showTab(navigator, 'Drafts'),
      });
      return true;
    },
    async record(round, selection, { bank, settles } = {}) {
      const recorded = lineups.all.find(
        ({ kind, roundId }) => kind === 'fielded' && roundId === round.id,
      );
      const id = recorded?.id ?? newId();
      const team = {
        ...selectionOf(selection),
        id,
        roundId: round.id,
        name: '',
        sortOrder: 0,
        ...(bank !== undefined && { bank }),
      };
      const saved = await submit({ save: { ...team, kind: 'fielded', state: 'saved' } }, settles);
      if (!saved) return false;
      count('team-recorded');
      // Unsaved work on this round predates the team that was just saved.
      await session.state
        .getState()
        .workbench.update(({ records }) => ({ records: omit(records, [round.id]) }))
        .catch(tellFailure);
      return true;
    },
  };
}
