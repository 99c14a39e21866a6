import type { Tier } from '../api/fields';
import type { Round } from '../api/league';
import type { SavedLineup } from '../api/lineups';
import type { Refusal } from '../api/refusals';
import type { Almanac } from './almanac';
import { brokenRules, brokenTradeLimit, costOf, type Standing } from './lineup';
import { toTenths } from './money';
import { DRAFT_LIMITS, TIER_NAMES } from './plans';
import { hasStarted, openRound } from './rounds';
import { sameSelection } from './squad';
import { getStanding } from './timeline';

export type Edit =
  { type: 'save'; lineup: SavedLineup } | { type: 'delete'; id: string; updatedAt: string };

/** The id of the lineup that `edit` writes, and the time of that write. */
export const getEditTarget = (edit: Edit): Pick<SavedLineup, 'id' | 'updatedAt'> =>
  edit.type === 'save' ? edit.lineup : edit;

export interface EditContext {
  almanac: Almanac;
  /** The manager's saved lineups of this season. */
  lineups: readonly SavedLineup[];
  tier: Tier;
  now: number;
  /** When the edited lineup was deleted, if it was. */
  deletedAt?: string;
}

const OVERTAKEN: Refusal = {
  code: 'overtaken',
  message: 'A newer change from another device came first.',
};

const isBefore = (time: string, other: string | undefined): boolean =>
  other !== undefined && Date.parse(time) < Date.parse(other);

export const readOnlyNotice = (round: Round): string =>
  `Round ${round.number}’s deadline has passed, so its drafts are read-only.`;

/** The same round's other fielded team, or other locked draft, which this lineup displaces. */
const displaces = (lineup: SavedLineup, other: SavedLineup): boolean =>
  other.id !== lineup.id &&
  other.roundId === lineup.roundId &&
  other.kind === lineup.kind &&
  (lineup.kind === 'fielded' || (lineup.state === 'locked' && other.state === 'locked'));

/** Typed credits left are the official game's word, so they set the budget. */
export function withEnteredBank(
  standing: Standing,
  team: Pick<SavedLineup, 'playerIds' | 'coachId' | 'bank'>,
): Standing {
  if (team.bank === undefined) return standing;
  return { ...standing, budget: costOf(standing.market, team) + toTenths(team.bank) };
}

function refuseInvalid(standing: Standing, lineup: SavedLineup): Refusal | undefined {
  const broken = brokenRules(standing, lineup, { recording: lineup.kind === 'fielded' });
  if (broken.length === 0) return undefined;
  return {
    code: broken.every(({ code }) => code === 'budget') ? 'over-budget' : 'invalid-lineup',
    message: broken.map(({ message }) => message).join(' '),
  };
}

function refuseNewDraft(
  { lineups, tier }: Pick<EditContext, 'lineups' | 'tier'>,
  roundId: string,
): Refusal | undefined {
  const limit = DRAFT_LIMITS[tier];
  const drafts = lineups.filter((other) => other.kind === 'draft' && other.roundId === roundId);
  if (drafts.length < limit) return undefined;
  const remedy = tier === 'ultra' ? 'Delete one first.' : 'Upgrade for more, or delete one.';
  const message = `${TIER_NAMES[tier]} keeps ${limit} drafts a round. ${remedy}`;
  return { code: 'draft-limit', message };
}

/** A draft that an import has made illegal can still be renamed, moved and unlocked. */
function refuseDraft(
  standing: Standing,
  draft: SavedLineup,
  stored: SavedLineup | undefined,
): Refusal | undefined {
  const locking = draft.state === 'locked';
  if (stored && sameSelection(stored, draft) && (!locking || stored.state === 'locked')) {
    return undefined;
  }
  const trades = locking ? brokenTradeLimit(standing, draft) : undefined;
  return (
    refuseInvalid(standing, draft) ??
    (trades && { code: 'too-many-trades', message: trades.message })
  );
}

function refuseSave(context: EditContext, lineup: SavedLineup): Refusal | undefined {
  const { almanac, lineups, now } = context;
  const round = almanac.round(lineup.roundId);
  if (!round) return { code: 'round-not-open', message: 'That round is not in this season.' };
  const stored = lineups.find(({ id }) => id === lineup.id);
  if (stored && (stored.kind !== lineup.kind || stored.roundId !== lineup.roundId)) {
    return { code: 'invalid-lineup', message: 'A lineup keeps its round and kind: save a copy.' };
  }
  if (hasStarted(round, now)) {
    if (lineup.kind === 'draft') return { code: 'deadline-passed', message: readOnlyNotice(round) };
  } else if (round !== openRound(almanac.league.rounds, now)) {
    return { code: 'round-not-open', message: `Round ${round.number} is not open yet.` };
  }
  const rival = lineups.find((other) => displaces(lineup, other));
  const writes = [stored?.updatedAt, rival?.updatedAt, context.deletedAt];
  if (writes.some((time) => isBefore(lineup.updatedAt, time))) return OVERTAKEN;

  const standing = getStanding(almanac, lineups, now, round.number);
  if (lineup.kind === 'fielded') return refuseInvalid(withEnteredBank(standing, lineup), lineup);
  const full = stored ? undefined : refuseNewDraft(context, round.id);
  return full ?? refuseDraft(standing, lineup, stored);
}

/** Why an edit can't be made, if it can't. The phone asks before queueing, the server before storing. */
export function refuseEdit(context: EditContext, edit: Edit): Refusal | undefined {
  const { almanac, lineups, now } = context;
  if (almanac.league.sample) {
    const message = 'This is sample data. Teams can be saved once the real season has loaded.';
    return { code: 'sample-league', message };
  }
  if (edit.type === 'save') return refuseSave(context, edit.lineup);
  const stored = lineups.find(({ id }) => id === edit.id);
  const round = stored?.kind === 'draft' ? almanac.round(stored.roundId) : undefined;
  if (round && hasStarted(round, now)) {
    return { code: 'deadline-passed', message: readOnlyNotice(round) };
  }
  return isBefore(edit.updatedAt, stored?.updatedAt) ? OVERTAKEN : undefined;
}

/** The lineups after an accepted edit. Those that it leaves alone keep their identity. */
export function applyEdit(lineups: readonly SavedLineup[], edit: Edit): SavedLineup[] {
  if (edit.type === 'delete') return lineups.filter(({ id }) => id !== edit.id);
  const { lineup } = edit;
  const others = lineups.flatMap((other): SavedLineup[] => {
    if (other.id === lineup.id) return [];
    if (!displaces(lineup, other)) return [other];
    return other.kind === 'draft' ? [{ ...other, state: 'saved' }] : [];
  });
  return [...others, lineup];
}
