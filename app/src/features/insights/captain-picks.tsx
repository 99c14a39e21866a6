import type { Insights, Projection } from '@fba/core/api/forecasts';
import { byEntity } from '@fba/core/rules/outlook';
import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { useOpenMember } from '../../parts/member-row';
import { dotted, nextFixtureOf } from '../../parts/words';
import { figure, weekday } from '../../ui/format';
import { Jersey } from '../../ui/jersey';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touch } from '../../ui/touch';

const PICK_COUNT = 3;

const useStyles = themedStyles((theme) => ({
  picks: { alignItems: 'stretch' },
  pick: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: theme.ground,
  },
  fullWidth: { alignSelf: 'stretch' },
}));

function CaptainPick({ projection }: { projection: Projection }): ReactElement | null {
  const styles = useStyles();
  const season = useSeason();
  const openMember = useOpenMember();
  const player = season.member(projection.entityId);
  if (!player) return null;
  const dayLabel = projection.gameDay && weekday(projection.gameDay).slice(0, 3);
  return (
    <Touch onPress={() => openMember(player.id)} style={styles.pick}>
      <Jersey club={season.team(player.teamId)} size={40} />
      <Text kind="figure" numeric tone="accent">
        {figure(projection.expectedPoints * season.rules.captainMultiplier)}
      </Text>
      <Text kind="label" center style={styles.fullWidth}>
        {season.almanac.shortenName(player.name)}
      </Text>
      <Text kind="tiny" tone="quiet" center>
        {dotted(dayLabel, nextFixtureOf(season, player.teamId))}
      </Text>
    </Touch>
  );
}

export function CaptainPicks({ insights }: { insights: Insights }): ReactElement | null {
  const styles = useStyles();
  const projections = byEntity(insights.projections);
  const picks = insights.captains.slice(0, PICK_COUNT).flatMap((id) => projections.get(id) ?? []);
  if (picks.length === 0) return null;
  return (
    <Card title="Captain picks" aside="points as captain">
      <Row gap="xs" style={styles.picks}>
        {picks.map((projection) => (
          <CaptainPick key={projection.entityId} projection={projection} />
        ))}
      </Row>
    </Card>
  );
}
