import type { Position } from '@fba/core/api/fields';
import type { SeasonRules } from '@fba/core/api/league';
import { toCredits } from '@fba/core/rules/money';
import { clamp, meanBy, sumBy } from 'es-toolkit';
import { rowsById } from '../season/clubs';
import type { PlayerRow, SeasonData } from '../season/data';
import { estimatePresence, type AvailabilityInput } from './availability';
import type { ClubForm } from './club-form';
import type { MarginInput, Matchup, Venue } from './equations';
import type { Model } from './model';
import { getPosition, mapPositions, POSITIONS } from './positions';
import type { RosterEntry } from './rosters';
import { NO_FREE_MINUTES, type RotationPlayer } from './rotation';

/** A player at a round's deadline. */
export interface PlayerState extends AvailabilityInput, RotationPlayer {
  id: string;
  entry: RosterEntry<PlayerRow>;
  playProbability: number;
}

/** A club's ratings at a round's deadline, each less the league's mean. */
export interface ClubRatings {
  strength: number;
  /** The fantasy points a minute of the players who are expected to play. */
  rosterRate: number;
  pace: number;
  allowedRates: Record<Position, number>;
}

export interface ClubState extends ClubRatings {
  teamId: string;
  name: string;
  form: ClubForm;
  players: PlayerState[];
  lastMarginResidual: number;
  /** The league's real fantasy points a minute less its players' mean rate. All clubs share it. */
  leagueRateGap: number;
}

export const AVERAGE_CLUB: ClubRatings = {
  strength: 0,
  rosterRate: 0,
  pace: 0,
  allowedRates: mapPositions(() => 0),
};

const MAX_PRICE_GAP = 8;
/** The number of games after which a price counts for half. */
const PRICE_FADE_GAMES = 8;
/** The points by which an average player falls short of his price's break-even score. */
const PRICE_MARKUP_POINTS = 1.2;

/** The average score that a price implies. */
const getPricePoints = ({ pricing }: SeasonRules, priceTenths: number): number =>
  Math.max(pricing.player.breakEven * toCredits(priceTenths) - PRICE_MARKUP_POINTS, 0);

function createPlayerState(
  model: Model,
  { rules }: SeasonData,
  entry: RosterEntry<PlayerRow>,
  restDays: number,
): PlayerState {
  const { member, teamId, priceTenths, injuryStatus } = entry;
  const pricePoints = priceTenths === null ? null : getPricePoints(rules, priceTenths);
  const form = model.getPlayerForm(member.id);
  if (form.seasonId !== rules.id || form.teamId !== teamId) {
    form.startSpell(rules.id, teamId, getPosition(member), pricePoints);
  }
  const clubForm = model.getClubForm(teamId);
  const gap = pricePoints === null ? 0 : pricePoints - form.usualMinutes * form.rate.mean;
  const fade = PRICE_FADE_GAMES / (PRICE_FADE_GAMES + form.gameCount);
  return {
    id: member.id,
    entry,
    form,
    injuryStatus,
    position: getPosition(member),
    roleMinutes: model.predictMinutes({
      form,
      freeMinutes: NO_FREE_MINUTES,
      expectedMargin: 0,
      lastMarginResidual: clubForm.lastMarginResidual,
    }),
    reboundRate: form.reboundRate.mean,
    priceGap: fade * clamp(gap, -MAX_PRICE_GAP, MAX_PRICE_GAP),
    restDays,
    usedPlayerCount: clubForm.usedPlayerCount.mean,
    rivalCount: 0,
    openMinutes: null,
    playProbability: estimatePresence(form, injuryStatus),
  };
}

/**
 * Replaces each first estimate of `playProbability` with one that counts his rivals for the
 * squad and for his position's minutes.
 */
function refinePlayProbabilities(model: Model, clubForm: ClubForm, teamMates: PlayerState[]): void {
  const expectedCount = sumBy(teamMates, (player) => player.playProbability);
  const expectedMinutes = mapPositions(() => 0);
  for (const { position, playProbability, roleMinutes } of teamMates) {
    expectedMinutes[position] += playProbability * roleMinutes;
  }
  for (const player of teamMates) {
    const { position, playProbability, roleMinutes } = player;
    const supply = clubForm.positionMinutes[position];
    const rivalMinutes = expectedMinutes[position] - playProbability * roleMinutes;
    player.openMinutes = supply.weight === 0 ? null : supply.mean - rivalMinutes;
    player.rivalCount = expectedCount - playProbability;
    player.playProbability = model.availability.predictProbability(player);
  }
}

/** The mean of the rates of `players`, weighted by expected minutes; null if there are none. */
function getMeanRate(players: PlayerState[]): number | null {
  let minutes = 0;
  let points = 0;
  for (const { playProbability, roleMinutes, form } of players) {
    minutes += playProbability * roleMinutes;
    points += playProbability * roleMinutes * form.rate.mean;
  }
  return minutes > 0 ? points / minutes : null;
}

function subtractLeagueMeans(clubs: ClubState[]): void {
  const strength = meanBy(clubs, (club) => club.strength);
  const pace = meanBy(clubs, (club) => club.pace);
  const allowedRates = mapPositions((position) =>
    meanBy(clubs, (club) => club.allowedRates[position]),
  );
  for (const club of clubs) {
    club.strength -= strength;
    club.pace -= pace;
    for (const position of POSITIONS) club.allowedRates[position] -= allowedRates[position];
  }
}

/**
 * Every club by id. It starts a spell in `model` for each entry who is new to his season or
 * club.
 */
export function createClubStates(
  model: Model,
  season: SeasonData,
  entries: RosterEntry<PlayerRow>[],
  restDays: number,
): Map<string, ClubState> {
  const allPlayers = entries
    .filter((entry) => entry.isActive)
    .map((entry) => createPlayerState(model, season, entry, restDays));
  const playersByClub = rowsById(allPlayers, (player) => player.entry.teamId);
  for (const [teamId, players] of playersByClub) {
    refinePlayProbabilities(model, model.getClubForm(teamId), players);
  }

  const meanRate = getMeanRate(allPlayers) ?? model.leagueRate.mean;
  const clubs = season.teams.map(({ id, name }): ClubState => {
    const form = model.getClubForm(id);
    const players = playersByClub.get(id) ?? [];
    return {
      teamId: id,
      name,
      form,
      players,
      lastMarginResidual: form.lastMarginResidual,
      leagueRateGap: model.leagueRate.mean - meanRate,
      strength: form.strength.mean,
      rosterRate: (getMeanRate(players) ?? meanRate) - meanRate,
      pace: form.pace.mean,
      allowedRates: mapPositions((position) => form.getAllowedRate(position)),
    };
  });
  subtractLeagueMeans(clubs);
  return new Map(clubs.map((club) => [club.teamId, club]));
}

export const getMarginInput = (
  club: ClubRatings,
  opponent: ClubRatings,
  venue: Venue,
): MarginInput => ({
  venue,
  strengthGap: club.strength - opponent.strength,
  rosterRateGap: club.rosterRate - opponent.rosterRate,
});

export const getMatchups = (
  club: ClubRatings,
  opponent: ClubRatings,
  venue: Venue,
): Record<Position, Matchup> =>
  mapPositions((position) => ({
    venue,
    strengthGap: club.strength - opponent.strength,
    opponentRosterRate: opponent.rosterRate,
    opponentPace: opponent.pace,
    allowedRate: opponent.allowedRates[position],
  }));
