import type { Projection } from '@fba/core/api/forecasts';
import type { ReactElement, ReactNode } from 'react';
import { useProjections } from '../../data/forecasts';
import { useSeason, type Member } from '../../data/season';
import { PremiumBlock } from '../../parts/premium';
import { nextFixtureOf } from '../../parts/words';
import { RangeBar } from '../../ui/charts/bars';
import { Pill, Stat } from '../../ui/figures';
import { figure, percent, signed } from '../../ui/format';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { explain } from '../../ui/sheet';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { Touch } from '../../ui/touch';

const MEANINGS = {
  matchup: 'How hard this game is for him, from 1, the easiest, to 5, the hardest.',
  plays:
    'His chance of getting on the court, from the injury list and his recent games. The projection already counts it in.',
  value:
    'Expected points for his price, from 0 to 100 against the rest of the market. Higher is better.',
  risk: 'How far his score may stray from the projection, a missed game included, from 0 to 100. Lower is safer.',
};

function Forecast({
  member,
  projection,
}: {
  member: Member;
  projection: Projection;
}): ReactElement {
  const season = useSeason();
  const { expectedPoints, matchupDifficulty, low, high, reasons } = projection;
  return (
    <Card aria-label="Projection">
      <Row>
        <Column grow>
          <Text kind="heading" role="heading" aria-level={2}>{`Round ${season.open?.number}`}</Text>
          <Text kind="note">
            {nextFixtureOf(season, member.teamId, 'name') ?? 'Opponent unknown'}
          </Text>
        </Column>
        {projection.fixture === 'scheduled' && (
          <Touch onPress={() => explain('Matchup', MEANINGS.matchup)}>
            <Pill
              label={`Matchup ${matchupDifficulty} of 5`}
              tone={matchupDifficulty < 3 ? 'good' : matchupDifficulty > 3 ? 'bad' : 'caution'}
            />
          </Touch>
        )}
      </Row>
      <Row spread wrap>
        <Text kind="hero" numeric tone="accent">
          {figure(expectedPoints)}
        </Text>
        <Row gap="lg">
          {projection.entityType === 'player' && (
            <Stat
              label="Plays"
              value={percent(projection.playProbability)}
              meaning={MEANINGS.plays}
            />
          )}
          <Stat label="Value" value={String(projection.valueRating)} meaning={MEANINGS.value} />
          <Stat label="Risk" value={String(projection.riskRating)} meaning={MEANINGS.risk} />
        </Row>
      </Row>
      {high > low && (
        <>
          <RangeBar {...projection} />
          <Text
            kind="note"
            center
          >{`Between ${figure(low, 0)} and ${figure(high, 0)} in 8 games out of 10`}</Text>
        </>
      )}
      <Divider />
      <Column gap="xs">
        {reasons.map(({ label, points }, index) => (
          <Row key={label}>
            <Text kind="note" grow>
              {label}
            </Text>
            <Text kind="label" numeric>
              {index === 0 ? figure(points) : signed(points)}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

export function ProjectionCard({ member }: { member: Member }): ReactNode {
  const projections = useProjections(useSeason().open?.number);
  return (
    <PremiumBlock
      of={projections}
      title="Projection"
      pitch="Next round’s points with their reasons, the matchup, and value and risk ratings."
    >
      {(data) => {
        const projection = data.get(member.id);
        return projection ? (
          <Forecast member={member} projection={projection} />
        ) : (
          <Notice>He is not on next round’s market, so he has no projection.</Notice>
        );
      }}
    </PremiumBlock>
  );
}
