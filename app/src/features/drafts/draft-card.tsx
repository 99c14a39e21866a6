import type { Round } from '@fba/core/api/league';
import type { SavedLineup } from '@fba/core/api/lineups';
import { formatCount } from '@fba/core/format-count';
import { costOf, creditsLeft } from '@fba/core/rules/lineup';
import { formatTenths } from '@fba/core/rules/money';
import { tradesBetween } from '@fba/core/rules/trades';
import type { ReactElement } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useProjections } from '../../data/forecasts';
import { useIsUnsent, useLineups } from '../../data/lineups';
import { useSeason } from '../../data/season';
import { useNavigator } from '../../navigation/routes';
import { DraftWarnings } from '../../parts/concerns';
import { CreditsLeftStat } from '../../parts/credits-left-stat';
import { ExpectedStat } from '../../parts/expected-stat';
import { dotted, shortNameOf } from '../../parts/words';
import { Button, IconButton } from '../../ui/button';
import { Chip } from '../../ui/choices';
import { Pill, Stat } from '../../ui/figures';
import { GripVertical, Lock } from '../../ui/icons';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, themedStyles, useTheme } from '../../ui/theme';
import { Touch } from '../../ui/touch';
import { useDraftActions } from './draft-actions';

const useStyles = themedStyles((theme) => ({
  card: {
    marginBottom: space.sm,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: theme.card,
  },
  locked: { borderColor: theme.good },
  dragging: { borderColor: theme.accent },
  // In a browser a touch that starts on the grip would otherwise scroll the page.
  grip: {
    alignItems: 'center',
    marginHorizontal: -space.sm,
    ...(Platform.OS === 'web' && ({ touchAction: 'none' } as ViewStyle)),
  },
}));

interface Props {
  round: Round;
  draft: SavedLineup;
}

export function DraftState({ draft }: Pick<Props, 'draft'>): ReactElement {
  return draft.state === 'locked' ? (
    <Pill tone="good" icon={Lock} label="Locked" />
  ) : (
    <Pill label="Saved" />
  );
}

export function DraftFigures({ round, draft }: Props): ReactElement {
  const standing = useLineups().standing(round);
  return (
    <Row spread wrap>
      <ExpectedStat projections={useProjections(round.number)} selection={draft} />
      <Stat label="Cost" value={formatTenths(costOf(standing.market, draft))} />
      <CreditsLeftStat tenths={creditsLeft(standing, draft)} />
    </Row>
  );
}

export function DraftCard({
  round,
  draft,
  isDragging,
  onDrag,
}: Props & { isDragging: boolean; onDrag?: () => void }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const season = useSeason();
  const navigator = useNavigator();
  const { previous } = useLineups().standing(round);
  const { main, more } = useDraftActions(round, draft);
  const unsent = useIsUnsent(draft.id);
  const ins = previous && tradesBetween(previous, draft).ins.map((id) => shortNameOf(season, id));
  const trades =
    ins &&
    (ins.length === 0
      ? 'No trades'
      : ins.length > 4
        ? formatCount(ins.length, 'trade')
        : `In: ${ins.join(', ')}`);
  const show = (): void => navigator.navigate('Draft', { id: draft.id });

  return (
    <Card
      aria-label={draft.name}
      style={[
        styles.card,
        draft.state === 'locked' && styles.locked,
        isDragging && styles.dragging,
      ]}
    >
      <Row>
        <Touch onPress={show} style={{ flex: 1 }}>
          <Text kind="heading">{draft.name || 'Unnamed draft'}</Text>
          <Text kind="note">
            {dotted(
              trades,
              `Captain ${shortNameOf(season, draft.captainId)}`,
              unsent && 'Waiting to sync',
            )}
          </Text>
        </Touch>
        <DraftState draft={draft} />
        {onDrag && (
          <Touch
            aria-label="Drag to reorder"
            aria-busy={isDragging}
            onPressIn={onDrag}
            style={styles.grip}
          >
            <GripVertical size={20} color={theme.quiet} />
          </Touch>
        )}
      </Row>
      <DraftFigures round={round} draft={draft} />
      <DraftWarnings round={round} draft={draft} />
      {draft.state === 'locked' && <Button label="See the moves to make" onPress={show} />}
      <Row gap="xs">
        <Row grow wrap style={{ rowGap: 0 }}>
          {main.map((action) => (
            <Chip key={action.label} {...action} />
          ))}
        </Row>
        {more && <IconButton {...more} />}
      </Row>
    </Card>
  );
}
