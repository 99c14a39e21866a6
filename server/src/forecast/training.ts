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
import { mapPositions, POSITIONS } from './positions';
import { Rotation, type FreeMinutes } from './rotation';
import { SETTINGS } from './settings';

/** A larger margin says nothing more about the clubs. */
const MAX_MARGIN = 30;

/** One club's side of a played game. */
interface Side {
  club: ClubState;
  opponent: ClubRatings;
  venue: Venue;
  linesByPlayer: Map<string, StatLine>;
  /** With the squad that was really named, so that the effect of an absence is learned in full. */
  rotation: Rotation<PlayerState>;
}

function createSide(club: ClubState, opponent: ClubRatings, venue: Venue, lines: StatLine[]): Side {
  const linesByPlayer = new Map(lines.map((line) => [line.playerId, line]));
  const rotation = new Rotation(club.form, club.players, ({ entry }) =>
    linesByPlayer.get(entry.member.id)?.played ? 1 : 0,
  );
  return { club, opponent, venue, linesByPlayer, rotation };
}

/** Adds the side's players to the regressions. It must run before their forms record the game. */
function addObservations(
  model: Model,
  { club, opponent, venue, linesByPlayer, rotation }: Side,
): void {
  const expectedMargin = model.margin.predictMean(getMarginInput(club, opponent, venue));
  const matchups = getMatchups(club, opponent, venue);
  for (const player of club.players) {
    const line = linesByPlayer.get(player.entry.member.id);
    model.availability.addObservation(player, line?.played ?? false);
    if (!line?.played) continue;

    const { form, priceGap, position } = player;
    const minutesInput = {
      form,
      priceGap,
      expectedMargin,
      freeMinutes: rotation.getFreeMinutes(player),
    };
    const minutes = model.predictMinutes(minutesInput);
    const pointsInput = { form, priceGap, minutes, matchup: matchups[position] };
    const points = model.predictPoints(pointsInput);
    model.minutes.addObservation(minutesInput, getLineMinutes(line));
    model.points.addObservation(pointsInput, line.fantasyPoints);
    model.variance.addObservation({ form, minutes, points }, (line.fantasyPoints - points) ** 2);
  }
}

/** Null where none of the club's known players took the court. */
function sumSide({ club, venue, linesByPlayer }: Side): SideTotals | null {
  const byPosition = mapPositions(() => ({ minutes: 0, points: 0, surplus: 0 }));
  const totals: SideTotals = { byPosition, minutes: 0, possessions: 0 };
  for (const { entry, form, position } of club.players) {
    const line = linesByPlayer.get(entry.member.id);
    if (!line?.played) continue;
    const minutes = getLineMinutes(line);
    const expectedRate = form.rate.mean + venue * SETTINGS.homeAdvantage.rate;
    const possessions = countPossessions(line);
    byPosition[position].minutes += minutes;
    byPosition[position].points += line.fantasyPoints;
    byPosition[position].surplus += line.fantasyPoints - minutes * expectedRate;
    totals.minutes += minutes;
    totals.possessions =
      totals.possessions === null || possessions === null ? null : totals.possessions + possessions;
  }
  return totals.minutes > 0 ? totals : null;
}

function recordTotals(
  model: Model,
  totals: SideTotals,
  club: ClubState,
  opponent: ClubState | undefined,
): void {
  club.form.recordOwnTotals(totals);
  opponent?.form.recordOpponentTotals(totals);
  for (const position of POSITIONS) {
    const { minutes, points } = totals.byPosition[position];
    if (minutes > 0) model.positionRates[position].blendValue(points / minutes, minutes);
  }
}

function getAbsenceCause({ injuryStatus }: PlayerState, line: StatLine | undefined): AbsenceCause {
  if (injuryStatus === 'out' || injuryStatus === 'doubtful') return 'injured';
  return line ? 'unused' : 'omitted';
}

/** The part of a game's minutes that is put down to absences and kept out of his long-run role. */
const getInheritedMinutes = ({ inClub, atPosition }: FreeMinutes): number =>
  0.32 * inClub + 0.2 * atPosition;

function recordPlayers(
  { club, opponent, venue, linesByPlayer, rotation }: Side,
  isOvertime: boolean,
): void {
  for (const player of club.players) {
    const line = linesByPlayer.get(player.entry.member.id);
    if (line?.played) {
      player.form.recordAppearance(line, {
        isOvertime,
        inheritedMinutes: getInheritedMinutes(rotation.getFreeMinutes(player)),
        matchupRate: venue * SETTINGS.homeAdvantage.rate + opponent.allowedRates[player.position],
      });
    } else {
      player.form.recordAbsence(getAbsenceCause(player, line));
    }
  }
}

/** Records those who played for a club that they had not joined at the deadline. */
function recordLateSignings(
  model: Model,
  season: SeasonData,
  { club, linesByPlayer }: Side,
  isOvertime: boolean,
): void {
  const rosterIds = new Set(club.players.map(({ entry }) => entry.member.id));
  for (const line of linesByPlayer.values()) {
    if (!line.played || rosterIds.has(line.playerId)) continue;
    const form = model.getPlayerForm(line.playerId);
    if (form.seasonId !== season.rules.id) form.startSpell(season.rules.id, line.teamId, null);
    form.recordAppearance(line, { isOvertime, inheritedMinutes: 0, matchupRate: 0 });
  }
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
    if (!lines.some((line) => line.played)) continue;

    const side = createSide(club, opponent ?? AVERAGE_CLUB, venue, lines);
    const totals = sumSide(side);
    addObservations(model, side);
    recordPlayers(side, game.isOvertime);
    recordLateSignings(model, season, side, game.isOvertime);
    if (totals) recordTotals(model, totals, club, opponent);
  }
}
