import type { SeasonData } from '../../season/data';
import type { Kind } from '../read/kinds';
import { LIMITS } from '../read/limits';
import type { Sheet } from '../read/sheet';
import { fail, warn, type Report } from '../report';
import { mergeBoxScores, type Origins } from './box-scores';
import { mergeDeadlines, settleCalendar } from './calendar';
import { closeDraft, openDraft, type Draft } from './draft';
import { mergeGames } from './fixtures';
import { checkGameUpdates } from './game-updates';
import { mergeInjuries } from './injuries';
import { checkPoints, settlePoints } from './points';
import { hasPriceMoves, mergePrices } from './prices';
import { markProcessed, scoreSeason } from './processing';
import { mergeAliases, mergeClubs, mergeRoster, retireReplacedCoaches } from './rosters';

export interface MergedSeason {
  /** Not to be used if the report has errors. */
  season: SeasonData;
  /** Started rounds whose scores the batch tried to import, with success or not. */
  attempted: number[];
}

/** Scores and forecasts grow with members times rounds, so file limits alone don't bound them. */
function checkSeasonSize({ teams, members, games, aliases, report }: Draft): void {
  const collections = [
    { label: 'clubs', size: teams.size, limit: LIMITS.seasonClubs },
    { label: 'players and coaches', size: members.size, limit: LIMITS.seasonMembers },
    { label: 'games', size: games.size, limit: LIMITS.seasonGames },
    { label: 'aliases', size: aliases.size, limit: LIMITS.seasonAliases },
  ];
  for (const { label, size, limit } of collections) {
    if (size > limit)
      fail(report, {}, `A season holds at most ${limit.toLocaleString('en')} ${label}.`);
  }
}

/** Merges `sheets` into a copy of `stored`, each kind after the kinds that it references. */
export function mergeSeason(
  stored: SeasonData,
  sheets: Sheet[],
  now: number,
  report: Report,
): MergedSeason {
  const draft = openDraft(stored, now, report);
  const getSheets = (...kinds: Kind[]): Sheet[] =>
    sheets.filter((sheet) => kinds.includes(sheet.kind));

  for (const sheet of getSheets('clubs')) mergeClubs(draft, sheet);
  for (const sheet of getSheets('aliases')) mergeAliases(draft, sheet, 'clubs');
  for (const sheet of getSheets('deadlines')) mergeDeadlines(draft, sheet);
  const gameUpdates = getSheets('games').flatMap((sheet) => mergeGames(draft, sheet));
  settleCalendar(draft);
  checkGameUpdates(draft, gameUpdates);

  // A round that rosters share with box scores is the scores' round, so the rosters ignore it.
  if (getSheets('box scores').length > 0) {
    for (const sheet of getSheets('players', 'coaches'))
      if (sheet.isRoundShared) sheet.round = undefined;
  }
  for (const sheet of getSheets('players')) mergeRoster(draft, sheet, stored.players.length === 0);
  for (const sheet of getSheets('coaches')) mergeRoster(draft, sheet, stored.coaches.length === 0);
  retireReplacedCoaches(draft);
  for (const sheet of getSheets('aliases')) mergeAliases(draft, sheet, 'people');
  checkSeasonSize(draft);

  // Prices with a round and a club determine a stat line's club. Other prices derive both from the
  // stat lines, so they are merged afterwards.
  const hasRoundAndClub = ({ headers }: Sheet): boolean => Boolean(headers.round && headers.teamId);
  for (const sheet of getSheets('prices').filter(hasRoundAndClub)) mergePrices(draft, sheet);
  const origins: Origins = new Map();
  for (const sheet of getSheets('box scores')) mergeBoxScores(draft, sheet, origins);
  checkPoints(draft, origins, gameUpdates);
  settlePoints(draft, origins);
  if (report.ok) markProcessed(draft);

  // Prices and injuries that share a round with its box scores were saved after it.
  for (const sheet of getSheets('prices', 'injuries')) {
    const { round = 0, isRoundShared } = sheet;
    if (isRoundShared && draft.attempted.has(round) && !hasPriceMoves(sheet))
      sheet.round = round + 1;
  }
  for (const sheet of getSheets('prices').filter((one) => !hasRoundAndClub(one)))
    mergePrices(draft, sheet);
  mergeInjuries(draft, getSheets('injuries'));

  if (draft.rounds.size === 0 && report.ok)
    warn(
      report,
      {},
      `Season ${stored.rules.id} is not shown until it has a games.csv or a rounds.csv. Import its other files with --season ${stored.rules.id}.`,
    );
  const season = { ...closeDraft(draft), pricesAt: stored.pricesAt, injuriesAt: stored.injuriesAt };
  return {
    season: { ...season, scores: report.ok ? scoreSeason(season) : [] },
    attempted: [...draft.attempted],
  };
}
