import { clamp } from 'es-toolkit';
import type { SeasonData, StatLine } from '../season/data';
import type { SideTotals } from './club-form';
import {
  AVERAGE_CLUB,
  getMarginInput,
  getMatchups,
  type ClubRatings,
  type ClubState,
  type PlayerState,
} from './club-states';
import type { Venue } from './equations';
import { countPossessions, getLineMinutes } from './line-metrics';
import type { Model } from './model';
import type { PlayedGame } from './played-games';
import type { AbsenceCause } from './player-form';
import { getPosition, mapPositions, POSITIONS } from './positions';
import { Rotation, type FreeMinutes } from './rotation';
import { SETTINGS } from './settings';

/** A larger margin says nothing more about the clubs. */
const MAX_MARGIN = 30;

/** A rostered player who took the court. */
interface Appearance {
  player: PlayerState;
  line: StatLine;
  /** Given who really played, so that the effect of an absence is learned in full. */
  freeMinutes: FreeMinutes;
}

/** One club's side of a played game. */
interface Side {
  club: ClubState;
  opponent: ClubRatings;
  venue: Venue;
  appearances: Appearance[];
}

function listAppearances(club: ClubState, lines: Map<string, StatLine>): Appearance[] {
  const getPresence = ({ id }: PlayerState): number => (lines.get(id)?.played ? 1 : 0);
  const rotation = new Rotation(club.form, club.players, getPresence);
  const appearances: Appearance[] = [];
  for (const player of club.players) {
    const line = lines.get(player.id);
    if (line?.played)
      appearances.push({ player, line, freeMinutes: rotation.getFreeMinutes(player) });
  }
  return appearances;
}

/** Must run before the players' forms record the game. */
function addObservations(model: Model, { club, opponent, venue, appearances }: Side): void {
  const expectedMargin = model.margin.predictMean(getMarginInput(club, opponent, venue));
  const matchups = getMatchups(club, opponent, venue);
  const { lastMarginResidual, leagueRateGap } = club;
  for (const { player, line, freeMinutes } of appearances) {
    const { form, priceGap, position } = player;
    // A debut's error would be corrected twice: in the coefficients, and in the player's form.
    if (!form.hasHistory) continue;
    const minutesInput = { form, expectedMargin, lastMarginResidual, freeMinutes };
    const minutes = model.observeMinutes(minutesInput, getLineMinutes(line));
    const pointsInput = { form, priceGap, leagueRateGap, minutes, matchup: matchups[position] };
    const points = model.observePoints(pointsInput, line.fantasyPoints);
    model.variance.addObservation({ form, minutes, points }, (line.fantasyPoints - points) ** 2);
  }
}

function sumSide({ venue, appearances }: Side): SideTotals {
  const byPosition = mapPositions(() => ({ minutes: 0, points: 0, surplus: 0 }));
  const totals: SideTotals = {
    byPosition,
    minutes: 0,
    playerCount: appearances.length,
    expectedRebounds: 0,
    possessions: 0,
  };
  for (const { player, line } of appearances) {
    const minutes = getLineMinutes(line);
    const expectedRate = player.form.rate.mean + venue * SETTINGS.homeAdvantage.rate;
    const possessions = countPossessions(line);
    const positionTotals = byPosition[player.position];
    positionTotals.minutes += minutes;
    positionTotals.points += line.fantasyPoints;
    positionTotals.surplus += line.fantasyPoints - minutes * expectedRate;
    totals.minutes += minutes;
    totals.expectedRebounds += minutes * player.reboundRate;
    totals.possessions =
      totals.possessions === null || possessions === null ? null : totals.possessions + possessions;
  }
  return totals;
}

function recordLeagueRates(model: Model, totals: SideTotals): void {
  for (const position of POSITIONS) {
    const { minutes, points } = totals.byPosition[position];
    if (minutes === 0) continue;
    model.leagueRate.blendValue(points / minutes, minutes);
    model.positionRates[position].blendValue(points / minutes, minutes);
  }
}

function getAbsenceCause({ injuryStatus }: PlayerState, line: StatLine | undefined): AbsenceCause {
  if (injuryStatus === 'out' || injuryStatus === 'doubtful') return 'injured';
  return line ? 'unused' : 'omitted';
}

/** The part of a game's minutes that is put down to absences and kept out of his long-run role. */
const getInheritedMinutes = ({ inClub, atPosition, bySize }: FreeMinutes): number =>
  0.28 * inClub + 0.19 * atPosition + 0.5 * bySize;

function recordAppearances({ opponent, venue, appearances }: Side, isOvertime: boolean): void {
  for (const { player, line, freeMinutes } of appearances) {
    player.form.recordAppearance(line, {
      isOvertime,
      inheritedMinutes: getInheritedMinutes(freeMinutes),
      matchupRate: venue * SETTINGS.homeAdvantage.rate + opponent.allowedRates[player.position],
    });
  }
}

function trainAvailability(model: Model, club: ClubState, lines: Map<string, StatLine>): void {
  for (const player of club.players) {
    const line = lines.get(player.id);
    const hasPlayed = line?.played ?? false;
    if (player.form.hasHistory) model.availability.addObservation(player, hasPlayed);
    if (!hasPlayed) player.form.recordAbsence(getAbsenceCause(player, line));
  }
}

/** Records a `line` of a player who had not joined its club at the deadline. */
function recordLateSigning(
  model: Model,
  season: SeasonData,
  line: StatLine,
  isOvertime: boolean,
): void {
  const form = model.getPlayerForm(line.playerId);
  if (form.seasonId !== season.rules.id) {
    const position = getPosition(season.players.find(({ id }) => id === line.playerId));
    form.startSpell(season.rules.id, line.teamId, position, null);
  }
  form.recordAppearance(line, { isOvertime, inheritedMinutes: 0, matchupRate: 0 });
}

function recordResult(model: Model, home: ClubState, away: ClubState, margin: number): void {
  model.margin.addObservation(getMarginInput(home, away, 1), margin);
  const neutralMargin = clamp(margin, -MAX_MARGIN, MAX_MARGIN) - SETTINGS.homeAdvantage.margin;
  home.form.recordResult(neutralMargin, away.strength);
  away.form.recordResult(-neutralMargin, home.strength);
}

/** Updates `model` with `game`. `clubs` is the state at the last deadline before its tip-off. */
export function trainOnGame(
  model: Model,
  season: SeasonData,
  clubs: Map<string, ClubState>,
  game: PlayedGame,
): void {
  for (const { teamId, opponentId, venue, lines } of game.sides) {
    const club = clubs.get(teamId);
    const opponent = opponentId === null ? undefined : clubs.get(opponentId);
    if (!club) continue;
    if (opponent && venue === 1 && game.margin !== null) {
      recordResult(model, club, opponent, game.isOvertime ? 0 : game.margin);
    }

    const linesByPlayer = new Map(lines.map((line) => [line.playerId, line]));
    const appearances = listAppearances(club, linesByPlayer);
    for (const line of lines) {
      const isLateSigning = line.played && !appearances.some((other) => other.line === line);
      if (isLateSigning) recordLateSigning(model, season, line, game.isOvertime);
    }
    if (appearances.length === 0) continue;

    const side = { club, opponent: opponent ?? AVERAGE_CLUB, venue, appearances };
    trainAvailability(model, club, linesByPlayer);
    addObservations(model, side);
    const totals = sumSide(side);
    club.form.recordOwnTotals(totals, game.isOvertime);
    opponent?.form.recordOpponentTotals(totals);
    recordLeagueRates(model, totals);
    recordAppearances(side, game.isOvertime);
  }
}
