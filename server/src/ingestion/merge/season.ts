import type { SeasonData } from '../../season/data';
import type { Kind } from '../read/kinds';
import type { Sheet } from '../read/sheet';
import { fail, warn, type Report } from '../report';
import { mergeBoxScores, type Origins } from './box-scores';
import { mergeDeadlines, settleCalendar } from './calendar';
import { closeDraft, openDraft } from './draft';
import { mergeGames, tooEarly } from './fixtures';
import { mergeInjuries } from './injuries';
import { checkPoints, settlePoints } from './points';
import { mergePrices } from './prices';
import { markProcessed, scoreSeason } from './processing';
import { mergeAliases, mergeClubs, mergeRoster, retireReplacedCoaches } from './rosters';

export interface MergedSeason {
  /** Not to be used if the report has errors. */
  season: SeasonData;
  /** Started rounds whose scores the batch tried to import, with success or not. */
  attempted: number[];
}

/** Lays sheets over a season, each kind after those that it refers to. `stored` is left as it is. */
export function mergeSeason(
  stored: SeasonData,
  sheets: Sheet[],
  now: number,
  report: Report,
): MergedSeason {
  const draft = openDraft(stored, now, report);
  const all = (...kinds: Kind[]): Sheet[] => sheets.filter((sheet) => kinds.includes(sheet.kind));

  for (const sheet of all('clubs')) mergeClubs(draft, sheet);
  for (const sheet of all('aliases')) mergeAliases(draft, sheet, 'clubs');
  for (const sheet of all('deadlines')) mergeDeadlines(draft, sheet);
  const newResults = all('games').flatMap((sheet) => mergeGames(draft, sheet));
  settleCalendar(draft);
  for (const [id, place] of newResults) {
    const game = draft.games.get(id);
    const early = game && tooEarly(draft, game.round, game);
    if (early) fail(report, place, early);
  }

  for (const sheet of all('players')) mergeRoster(draft, sheet, stored.players.length === 0);
  for (const sheet of all('coaches')) mergeRoster(draft, sheet, stored.coaches.length === 0);
  retireReplacedCoaches(draft);
  for (const sheet of all('aliases')) mergeAliases(draft, sheet, 'people');

  // Prices by round and club tell whose club a stat line is. Other prices learn both from the lines.
  const tellsClubs = ({ headers }: Sheet): boolean => Boolean(headers.round && headers.teamId);
  for (const sheet of all('prices').filter(tellsClubs)) mergePrices(draft, sheet);
  const origins: Origins = new Map();
  for (const sheet of all('box scores')) mergeBoxScores(draft, sheet, origins);
  checkPoints(draft, origins);
  settlePoints(draft, origins);
  if (report.ok) markProcessed(draft);
  for (const sheet of all('prices').filter((one) => !tellsClubs(one))) mergePrices(draft, sheet);
  mergeInjuries(draft, all('injuries'));

  if (draft.rounds.size === 0 && report.ok)
    warn(
      report,
      {},
      `Season ${stored.rules.id} is not shown until it has a games.csv or a rounds.csv.`,
    );
  const season = { ...closeDraft(draft), pricesAt: stored.pricesAt, injuriesAt: stored.injuriesAt };
  return {
    season: { ...season, scores: report.ok ? scoreSeason(season) : [] },
    attempted: [...draft.attempted],
  };
}
