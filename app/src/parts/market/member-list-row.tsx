import { memo, type ReactElement } from 'react';
import type { Member } from '../../data/season';
import { IconButton } from '../../ui/button';
import { FormBars } from '../../ui/charts/bars';
import { Info } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themedStyles, type Tone } from '../../ui/theme';
import { MemberRow } from '../member-row';

const useStyles = themedStyles((theme) => ({
  row: { gap: 0, minHeight: 60, borderBottomWidth: 1, borderColor: theme.line },
  metric: { alignItems: 'flex-end', minWidth: 40 },
}));

interface Props {
  member: Member;
  note: string | undefined;
  warning: string | undefined;
  metricValue: string;
  metricUnit: string;
  metricTone: Tone;
  showForm: boolean;
  onOpen: (id: string) => void;
  /** When set, a tap calls it instead of `onOpen`, which moves to a button beside the row. */
  onPick: ((id: string) => void) | undefined;
}

export const MemberListRow = memo(function MemberListRow({
  member,
  note,
  warning,
  metricValue,
  metricUnit,
  metricTone,
  showForm,
  onOpen,
  onPick,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <MemberRow member={member} note={note} obstacle={warning} onPress={onPick ?? onOpen}>
        {showForm && <FormBars scores={member.stats.lastFive} />}
        <Column style={styles.metric}>
          <Text kind="heading" numeric tone={metricTone}>
            {metricValue}
          </Text>
          <Text kind="tiny" tone="quiet">
            {metricUnit}
          </Text>
        </Column>
      </MemberRow>
      {onPick && (
        <IconButton label={`About ${member.name}`} icon={Info} onPress={() => onOpen(member.id)} />
      )}
    </Row>
  );
});
