import type { Round } from '@fba/core/api/league';
import type { Selection, Squad } from '@fba/core/api/lineups';
import { brokenRules, brokenTradeLimit } from '@fba/core/rules/lineup';
import { membersOf } from '@fba/core/rules/squad';
import type { ReactElement } from 'react';
import { useLineups } from '../data/lineups';
import { useSeason, type Member, type Season } from '../data/season';
import { Notice } from '../ui/states';

interface Concern {
  tone: 'caution' | 'bad';
  message: string;
}

function concernAbout(
  season: Season,
  round: Round,
  member: Member,
  name: string,
): Concern | undefined {
  if (round.number > (member.leftAfterRound ?? Infinity))
    return { tone: 'bad', message: `${name} has left the league.` };
  const game = season.game(member.teamId, round.number);
  if (!game && season.league.games.length > 0)
    return { tone: 'bad', message: `${name} has no game in round ${round.number}.` };
  if (game?.status === 'moved')
    return {
      tone: 'caution',
      message: `${name} scores his average, undoubled: his game was moved.`,
    };
  if (!('injuryStatus' in member) || member.injuryStatus === 'fit') return undefined;
  const note = member.injuryNote ? ` (${member.injuryNote.toLowerCase()})` : '';
  return {
    tone: member.injuryStatus === 'out' ? 'bad' : 'caution',
    message: `${name} is ${member.injuryStatus}${note}.`,
  };
}

/** Who in a team may not score in a coming round, in one notice. */
export function Concerns({
  round,
  team,
}: {
  round: Round;
  team: Squad & Pick<Selection, 'captainId'>;
}): ReactElement | null {
  const season = useSeason();
  if (season.hasStarted(round)) return null;
  const concerns = membersOf(team).flatMap((id) => {
    const member = season.member(id);
    return (
      (member &&
        concernAbout(
          season,
          round,
          member,
          id === team.captainId ? `Captain ${member.name}` : member.name,
        )) ??
      []
    );
  });
  if (concerns.length === 0) return null;
  const tone = concerns.some((concern) => concern.tone === 'bad') ? 'bad' : 'caution';
  return <Notice tone={tone}>{concerns.map(({ message }) => message).join('\n')}</Notice>;
}

/** A saved draft's concerns, and the rules that it breaks at today's prices. */
export function DraftWarnings({ round, draft }: { round: Round; draft: Selection }): ReactElement {
  const standing = useLineups().standing(round);
  const trades = brokenTradeLimit(standing, draft);
  const broken = brokenRules(standing, draft).map(({ message }) => message);
  return (
    <>
      {broken.length > 0 && <Notice tone="bad">{`No longer valid. ${broken.join(' ')}`}</Notice>}
      {trades && <Notice tone="caution">{trades.message}</Notice>}
      <Concerns round={round} team={draft} />
    </>
  );
}
