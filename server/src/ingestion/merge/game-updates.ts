import type { GameRow } from '../../season/data';
import { dayOf } from '../read/dates';
import { placeOf } from '../read/sheet';
import { fail, warn } from '../report';
import type { Draft } from './draft';
import { gameName, tooEarly, type GameUpdate } from './fixtures';

/** Describes a change of status that changes scores, which a mistyped date or id also causes. */
function describeStatusChange(
  { rules }: Draft,
  previous: GameRow | undefined,
  game: GameRow,
): string | undefined {
  const isHistorical = !previous && game.homeScore !== null;
  if (game.status === previous?.status || isHistorical) return undefined;
  if (game.status === 'moved')
    return `${gameName(game)}, on ${dayOf(game.tipOff, rules.timeZone)}, is moved out of round ${game.round}: both clubs score their averages.`;
  if (game.status === 'cancelled' && previous && previous.homeScore !== null)
    return `${gameName(game)} of round ${game.round} is cancelled, which removes its result, ${previous.homeScore}-${previous.awayScore}.`;
  return undefined;
}

/** Rejects premature results and reports status changes. Call it after `settleCalendar`. */
export function checkGameUpdates(draft: Draft, updates: GameUpdate[]): void {
  for (const { gameId, previous, hasNewResult, sheet, entry } of updates) {
    const game = draft.games.get(gameId);
    if (!game) continue;

    const error = hasNewResult && tooEarly(draft, game.round, game);
    if (error) fail(draft.report, placeOf(sheet, entry, 'homeScore'), error);

    const warning = describeStatusChange(draft, previous, game);
    if (warning) warn(draft.report, placeOf(sheet, entry), warning);
  }
}
