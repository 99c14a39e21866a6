import type { ReactElement, ReactNode } from 'react';
import { slotOf, useSeason, type Member } from '../data/season';
import { useNavigator } from '../navigation/routes';
import { figure } from '../ui/format';
import { Jersey } from '../ui/jersey';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { space, themedStyles } from '../ui/theme';
import { Touch } from '../ui/touch';
import { dotted, nextFixtureOf, SLOT_LETTERS } from './words';

const useStyles = themedStyles(() => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.xs,
  },
}));

export function useOpenMember(): (id: string) => void {
  const navigator = useNavigator();
  const season = useSeason();
  return (id) => {
    const member = season.member(id);
    if (member) navigator.push('position' in member ? 'Player' : 'Coach', { id });
  };
}

interface Props {
  member: Member;
  /** In place of his position, next game and price. */
  note?: string;
  /** Why he can't be picked. */
  obstacle?: string;
  rank?: number;
  onPress: (id: string) => void;
  children?: ReactNode;
}

export function MemberRow({
  member,
  note,
  obstacle,
  rank,
  onPress,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const season = useSeason();
  const slot = slotOf(member);
  const injury = 'injuryStatus' in member ? member.injuryStatus : 'fit';
  const price = member.price !== null && `${figure(member.price)} cr`;
  return (
    <Touch onPress={() => onPress(member.id)} style={styles.row}>
      {rank !== undefined && (
        <Text kind="note" numeric style={{ minWidth: 16 }}>
          {rank}
        </Text>
      )}
      <Jersey club={season.team(member.teamId)} coach={slot === 'coach'} size={30} />
      <Column grow>
        <Text kind="strong">
          {member.name}
          {injury !== 'fit' && (
            <Text
              kind="tiny"
              tone={injury === 'out' ? 'bad' : 'caution'}
            >{`  ${injury.toUpperCase()}`}</Text>
          )}
        </Text>
        <Text kind="note">
          {note ?? dotted(SLOT_LETTERS[slot], nextFixtureOf(season, member.teamId), price)}
        </Text>
        {obstacle !== undefined && (
          <Text kind="label" tone="bad">
            {obstacle}
          </Text>
        )}
      </Column>
      {children}
    </Touch>
  );
}

/** A row that opens the member's page. */
export function MemberLink({
  id,
  ...props
}: Omit<Props, 'member' | 'onPress'> & { id: string }): ReactElement | null {
  const member = useSeason().member(id);
  const openMember = useOpenMember();
  return member ? <MemberRow member={member} onPress={openMember} {...props} /> : null;
}
