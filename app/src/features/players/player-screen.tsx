import type { LogRow } from '@fba/core/api/league';
import { formatCount } from '@fba/core/format-count';
import { useState, type ReactElement } from 'react';
import { useSeason } from '../../data/season';
import type { ScreenProps } from '../../navigation/routes';
import { Missing } from '../../parts/missing';
import { Screen } from '../../parts/screen';
import { dotted, SLOT_NAMES } from '../../parts/words';
import { Button } from '../../ui/button';
import { Segmented } from '../../ui/choices';
import { Deferred } from '../../ui/deferred';
import { Pill, Stat } from '../../ui/figures';
import { day, figure } from '../../ui/format';
import { Columns } from '../../ui/icons';
import { Jersey } from '../../ui/jersey';
import { Card, Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { FormCard } from './form-card';
import { GameLog } from './game-log';
import { PriceCard } from './price-card';
import { ProjectionCard } from './projection-card';
import { ShareLink } from './share-link';
import { per40, perGame, STATISTICS } from './stats';
import { TeamLink } from './team-list';
import { TradeInButton } from './trade-in-button';

const SPANS = { season: 'Season', per40: 'Per 40', lastFive: 'Last 5' };
const HEALTH = {
  fit: { label: 'Fit', tone: 'good' },
  doubtful: { label: 'Doubtful', tone: 'caution' },
  out: { label: 'Out', tone: 'bad' },
} as const;

function Averages({ log }: { log: LogRow[] }): ReactElement {
  const [span, setSpan] = useState<keyof typeof SPANS>('season');
  const games = span === 'lastFive' ? log.slice(-5) : log;
  const average = span === 'per40' ? per40 : perGame;
  return (
    <>
      <Segmented label="Averages" options={SPANS} value={span} onChange={setSpan} />
      <Card aria-label="Statistics">
        <Row wrap style={{ columnGap: 0 }}>
          {STATISTICS.map((name) => (
            <Column key={name} style={{ minWidth: '25%' }}>
              <Stat label={name} value={figure(average(games, name))} />
            </Column>
          ))}
        </Row>
        <Text kind="note">{`${span === 'per40' ? 'Per 40 minutes' : 'A game'}, over ${formatCount(games.length, 'game')}. FP is fantasy points.`}</Text>
      </Card>
    </>
  );
}

export function PlayerScreen({ route, navigation }: ScreenProps<'Player'>): ReactElement {
  const season = useSeason();
  const player = season.member(route.params.id);
  if (!player || !('position' in player)) return <Missing what="player" />;
  const { id, name, injuryStatus, injuryNote, leftAfterRound } = player;
  const { injuriesAt } = season.league;
  const team = season.team(player.teamId);
  const log = season.almanac.history(id)?.log ?? [];
  const health = HEALTH[injuryStatus];
  return (
    <Screen
      title={name}
      subtitle={dotted(SLOT_NAMES[player.position], team?.name)}
      emblem={<Jersey club={team} size={40} />}
      aside={leftAfterRound === null ? <Pill {...health} /> : <Pill label="Left" />}
      footer={
        <Row>
          <Button
            grow
            icon={Columns}
            label="Compare"
            onPress={() => navigation.push('ComparePlayers', { id })}
          />
          <TradeInButton memberId={id} />
        </Row>
      }
    >
      {leftAfterRound !== null && (
        <Notice tone="caution">{`Not in the league after round ${leftAfterRound}. From then on he can be kept or sold, but not bought.`}</Notice>
      )}
      {injuryStatus !== 'fit' && (
        <Notice tone={health.tone}>
          {dotted(health.label, injuryNote, injuriesAt && `list of ${day(injuriesAt)}`)}
        </Notice>
      )}
      <ProjectionCard member={player} />
      <FormCard memberId={id} />
      <Deferred>
        <PriceCard member={player} />
        <Averages log={log} />
        <GameLog log={log} />
        {team && (
          <Card>
            <TeamLink team={team} />
          </Card>
        )}
        <ShareLink page="player" id={id} name={name} />
      </Deferred>
    </Screen>
  );
}
