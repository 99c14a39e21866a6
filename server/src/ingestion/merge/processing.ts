import { roundPoints } from '@fba/core/rules/scoring';
import { mean } from 'es-toolkit';
import { careersOf, clubAt, coachedGames, coachesInCharge, rowsById } from '../../season/clubs';
import type { ScoreRow, SeasonData } from '../../season/data';
import { someOf, warn } from '../report';
import { scheduleOf } from './calendar';
import { isPlayer, type Draft } from './draft';
import { gameName } from './fixtures';
import { sidesOf } from './points';

/** A round is processed once every club that played on time has stat lines. */
export function markProcessed(draft: Draft): void {
  const schedule = scheduleOf(draft.games.values());
  const side = sidesOf(draft);
  const clubs = [...draft.teams.keys()];
  for (const [number, round] of draft.rounds) {
    const known = schedule.hasFixtures(number);
    const due = clubs.filter(
      (club) => !known || schedule.gameOf(number, club)?.status === 'scheduled',
    );
    const lacking = due.filter((club) => side(number, club).length === 0);
    const started = round.processed || round.deadline.getTime() <= draft.now;
    const processed = started && (known ? lacking.length === 0 : lacking.length < due.length);
    const attempted = draft.attempted.has(number);
    draft.rounds.set(number, {
      ...round,
      processed,
      scoresAttempted: round.scoresAttempted || attempted,
    });
    if (!attempted && processed === round.processed) continue;

    const pending = new Set(
      due
        .flatMap((club) => schedule.gameOf(number, club) ?? [])
        .filter((game) => game.homeScore === null),
    );
    if (!processed)
      warn(
        draft.report,
        {},
        `Round ${number} is not processed yet: it has no stat lines for ${someOf(lacking, 20)}.`,
      );
    else if (lacking.length > 0)
      warn(
        draft.report,
        {},
        `Round ${number} has no fixtures, so ${someOf(lacking, 20)}, without stat lines, count as not having played.`,
      );
    else if (pending.size > 0)
      warn(
        draft.report,
        {},
        `Round ${number}'s coach points wait for the results of ${someOf([...pending].map(gameName), 10)}.`,
      );
  }
}

/** What every player and coach counts for in each processed round. */
export function scoreSeason(season: SeasonData): ScoreRow[] {
  const schedule = scheduleOf(season.games);
  const careers = careersOf(season);
  const deadlines = new Map(season.rounds.map((round) => [round.number, round.deadline]));
  const outings = rowsById(
    [
      ...season.statLines.flatMap(({ playerId, round, teamId, played, fantasyPoints }) => {
        const game = schedule.gameOf(round, teamId);
        const counts = played && (game || !schedule.hasFixtures(round));
        return counts ? [{ id: playerId, round, game, points: fantasyPoints }] : [];
      }),
      ...coachedGames(season, careers).map(({ coachId, game, points }) => ({
        id: coachId,
        round: game.round,
        game,
        points,
      })),
    ],
    (outing) => outing.id,
  );
  const members = [...season.players, ...season.coaches].sort((a, b) => (a.id < b.id ? -1 : 1));

  return season.rounds
    .filter(({ processed }) => processed)
    .flatMap(({ number: round, deadline }) => {
      const inCharge = coachesInCharge(season, careers, round);
      return members.flatMap((member): ScoreRow[] => {
        const score = (points: number, moved = false): ScoreRow[] => [
          { round, entityId: member.id, points, moved },
        ];
        const own = outings.get(member.id) ?? [];
        const onTime = own.find((one) => one.round === round && one.game?.status !== 'moved');
        if (onTime) return score(onTime.points);

        const club = clubAt(careers.get(member.id), round) ?? member.teamId;
        const belongs = isPlayer(member)
          ? round <= (member.leftAfterRound ?? Infinity)
          : inCharge.get(club) === member.id;
        const game = belongs ? schedule.gameOf(round, club) : undefined;
        if (game?.status === 'moved') {
          const before = own.filter(
            (one) => (one.game?.tipOff ?? deadlines.get(one.round) ?? deadline) < deadline,
          );
          return score(
            before.length > 0 ? roundPoints(mean(before.map((one) => one.points))) : 0,
            true,
          );
        }
        const awaitsResult = belongs && !isPlayer(member) && (game || !schedule.hasFixtures(round));
        return awaitsResult ? [] : score(0);
      });
    });
}
