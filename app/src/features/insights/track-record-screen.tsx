import type { RoundRecord } from '@fba/core/api/forecasts';
import { sumBy } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { useTrackRecord } from '../../data/forecasts';
import { MemberLink } from '../../parts/member-row';
import { Screen } from '../../parts/screen';
import { Meter } from '../../ui/charts/bars';
import { Pill, Stat } from '../../ui/figures';
import { exact, figure, percent } from '../../ui/format';
import { ChartLine, ChevronDown, ChevronRight, WifiOff } from '../../ui/icons';
import { Card, Column, Row } from '../../ui/layout';
import { Empty, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touch } from '../../ui/touch';

function Summary({ rounds }: { rounds: RoundRecord[] }): ReactElement {
  const scores = sumBy(rounds, ({ players }) => players);
  const overall = (key: 'error' | 'averageError' | 'inRange'): number =>
    sumBy(rounds, (round) => round[key] * round.players) / scores;
  const edge = 1 - overall('error') / overall('averageError');
  const won = rounds.filter(({ error, averageError }) => error < averageError).length;
  return (
    <Card aria-label="Summary">
      <Column>
        <Text
          kind="hero"
          tone={edge > 0 ? 'good' : 'bad'}
        >{`${percent(Math.abs(edge))} ${edge > 0 ? 'closer' : 'further off'}`}</Text>
        <Text tone="quiet">{`than the season average over ${figure(scores, 0)} scores, and ahead of it in ${won} of ${rounds.length} rounds.`}</Text>
      </Column>
      <Row spread wrap>
        <Stat
          label="Our miss"
          value={figure(overall('error'))}
          meaning="How many points a player’s score lay from our projection, on average."
        />
        <Stat
          label="Average’s miss"
          value={figure(overall('averageError'))}
          meaning="The same, had you gone by each player’s season average."
        />
        <Stat
          label="In range"
          value={percent(overall('inRange'))}
          meaning="The share of scores inside our range. It is meant to hold 8 in 10."
        />
      </Row>
    </Card>
  );
}

function RoundCard({ record, widest }: { record: RoundRecord; widest: number }): ReactElement {
  const theme = useTheme();
  const [open, setOpen] = useState(false);
  const Chevron = open ? ChevronDown : ChevronRight;
  const misses = [
    ['Our miss', record.error, 'good'],
    ['Average’s miss', record.averageError, 'caution'],
  ] as const;
  return (
    <Card>
      <Touch aria-expanded={open} onPress={() => setOpen(!open)}>
        <Column gap="xs">
          <Row>
            <Text kind="heading" grow>{`Round ${record.round}`}</Text>
            <Pill
              label={record.afterwards ? 'Forecast afterwards' : 'Frozen at deadline'}
              tone={record.afterwards ? 'quiet' : 'good'}
            />
            <Chevron size={18} color={theme.quiet} />
          </Row>
          {misses.map(([label, miss, tone]) => (
            <Row key={label}>
              <Text kind="note" style={{ width: '38%' }}>
                {label}
              </Text>
              <Meter value={miss / widest} tone={tone} />
              <Text kind="label" numeric>
                {figure(miss)}
              </Text>
            </Row>
          ))}
        </Column>
      </Touch>
      {open && (
        <Text kind="label" tone="quiet">
          Our top picks, and what they scored
        </Text>
      )}
      {open &&
        record.top.map(({ playerId, projected, scored }) => (
          <MemberLink key={playerId} id={playerId} note={`Projected ${figure(projected)}`}>
            <Text kind="heading" numeric>
              {exact(scored)}
            </Text>
          </MemberLink>
        ))}
    </Card>
  );
}

export function TrackRecordScreen(): ReactElement {
  const { data, error, refetch } = useTrackRecord();
  const rounds = data?.filter(({ players }) => players > 0).sort((a, b) => b.round - a.round);
  const widest = Math.max(
    ...(rounds ?? []).flatMap(({ error, averageError }) => [error, averageError]),
  );
  return (
    <Screen title="How good are our forecasts?">
      {!rounds &&
        (error ? (
          <Empty
            icon={WifiOff}
            title="The record did not load"
            message={error.message}
            action={{ label: 'Try again', onPress: refetch }}
          />
        ) : (
          <Skeleton rows={6} />
        ))}
      {rounds?.length === 0 && (
        <Empty
          icon={ChartLine}
          title="No record yet"
          message="It starts once the season’s first rounds have been played."
        />
      )}
      {!!rounds?.length && (
        <>
          <Summary rounds={rounds} />
          <Text kind="note">
            Projections are frozen at each deadline. A round marked “afterwards” was forecast later,
            from only what was known before it.
          </Text>
          {rounds.map((record) => (
            <RoundCard key={record.round} record={record} widest={widest} />
          ))}
        </>
      )}
    </Screen>
  );
}
