import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import type { ScreenProps } from '../../navigation/routes';
import { Missing } from '../../parts/missing';
import { Screen } from '../../parts/screen';
import { dotted } from '../../parts/words';
import { Stat } from '../../ui/figures';
import { figure } from '../../ui/format';
import { Jersey } from '../../ui/jersey';
import { Card, Row } from '../../ui/layout';
import { CoachAnalyticsCard } from './coach-analytics';
import { FormCard } from './form-card';
import { GameLog } from './game-log';
import { PriceCard } from './price-card';
import { ProjectionCard } from './projection-card';
import { ShareLink } from './share-link';
import { perGame } from './stats';
import { TeamLink } from './team-list';
import { TradeInButton } from './trade-in-button';

export function CoachScreen({ route }: ScreenProps<'Coach'>): ReactElement {
  const season = useSeason();
  const coach = season.member(route.params.id);
  if (!coach || 'position' in coach) return <Missing what="coach" />;
  const { id, name, stats } = coach;
  const team = season.team(coach.teamId);
  const log = season.almanac.history(id)?.log ?? [];
  return (
    <Screen
      title={name}
      subtitle={dotted('Coach', team?.name)}
      emblem={<Jersey coach club={team} size={40} />}
      footer={
        <Row>
          <ShareLink page="coach" id={id} name={name} />
          <TradeInButton memberId={id} />
        </Row>
      }
    >
      <ProjectionCard member={coach} />
      <Card>
        <Row spread wrap>
          <Stat label="Record" value={`${stats.wins}–${stats.losses}`} />
          <Stat label="Average" value={figure(stats.average)} />
          <Stat label="Last 5" value={figure(perGame(log.slice(-5), 'FP'))} />
        </Row>
      </Card>
      <FormCard memberId={id} />
      <CoachAnalyticsCard coachId={id} />
      <PriceCard member={coach} />
      <GameLog log={log} />
      {team && (
        <Card>
          <TeamLink team={team} />
        </Card>
      )}
    </Screen>
  );
}
