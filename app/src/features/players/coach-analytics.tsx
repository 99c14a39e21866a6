import type { CoachAnalytics } from '@fba/core/api/forecasts';
import type { ReactElement, ReactNode } from 'react';
import { useCoachAnalytics } from '../../data/forecasts';
import { useSeason } from '../../data/season';
import { PremiumBlock, TierPill } from '../../parts/premium';
import { shortNameOf } from '../../parts/words';
import { HeatCell, Meter } from '../../ui/charts/bars';
import { Stat } from '../../ui/figures';
import { figure, percent, signed } from '../../ui/format';
import { Card, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const whole = (value: number): string => (value > 0 ? '+' : '') + figure(value, 0);

function MeterLine({
  label,
  figure,
  children,
}: {
  label: string;
  figure: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row>
      <Text kind="note" tone="text" style={{ width: '52%' }}>
        {label}
      </Text>
      {children}
      <Text kind="label" numeric style={{ minWidth: 34, textAlign: 'right' }}>
        {figure}
      </Text>
    </Row>
  );
}

function Analytics({
  bands,
  expectedMargin,
  home,
  away,
  form,
  rotationDepth,
  minutes,
}: CoachAnalytics): ReactElement {
  const season = useSeason();
  const likeliest = Math.max(...bands.map(({ chance }) => chance));
  return (
    <Card title="Coach analytics" aside={<TierPill tier="ultra" />}>
      {expectedMargin !== null && (
        <Text
          kind="label"
          tone="quiet"
        >{`Next game: expected margin ${signed(expectedMargin)}`}</Text>
      )}
      {bands.map(({ label, points, chance }) => (
        <MeterLine key={label} label={`${label} (${whole(points)})`} figure={percent(chance)}>
          <Meter value={chance / likeliest} tone={points > 0 ? 'good' : 'bad'} />
        </MeterLine>
      ))}
      <Divider />
      <Row spread wrap>
        {Object.entries({ Home: home, Away: away }).map(([where, { games, wins, average }]) => (
          <Stat
            key={where}
            label={`${where} ${wins}–${games - wins}`}
            value={figure(average)}
            meaning="His wins and losses there this season, and his fantasy points a game."
          />
        ))}
        <Stat
          label="Rotation"
          value={figure(rotationDepth)}
          meaning="How many players he has lately given ten minutes or more in a game. A short rotation means steadier minutes for those in it."
        />
      </Row>
      {form.length > 0 && (
        <Text kind="label" tone="quiet">
          Latest margins, oldest first
        </Text>
      )}
      <Row gap="xs">
        {form.map((margin, index) => (
          <HeatCell
            key={index}
            heat={Math.sign(margin) * 0.3 + margin / 30}
            label={whole(margin)}
          />
        ))}
      </Row>
      {minutes.length > 0 && (
        <Text kind="label" tone="quiet">
          Who gets the minutes
        </Text>
      )}
      {minutes.map(({ playerId, minutes }) => (
        <MeterLine key={playerId} label={shortNameOf(season, playerId)} figure={figure(minutes)}>
          <Meter value={minutes / 36} />
        </MeterLine>
      ))}
    </Card>
  );
}

export function CoachAnalyticsCard({ coachId }: { coachId: string }): ReactNode {
  return (
    <PremiumBlock
      of={useCoachAnalytics()}
      title="Coach analytics"
      pitch="His chance of each result, home and away form, and who gets the minutes."
    >
      {(coaches) => {
        const analytics = coaches.find((coach) => coach.coachId === coachId);
        return analytics && <Analytics {...analytics} />;
      }}
    </PremiumBlock>
  );
}
