import { useState, type ReactElement } from 'react';
import { useLineups } from '../../data/lineups';
import { useSeason } from '../../data/season';
import { showTab, useNavigator } from '../../navigation/routes';
import { RoundStepper } from '../../parts/rounds';
import { Screen } from '../../parts/screen';
import { Deferred } from '../../ui/deferred';
import { Shirt } from '../../ui/icons';
import { Empty } from '../../ui/states';
import { FieldedRound } from './fielded-round';
import { NextDeadline } from './next-deadline';
import { SeasonCharts } from './season-charts';

export function MyTeamScreen(): ReactElement {
  const season = useSeason();
  const { fielded } = useLineups();
  const navigator = useNavigator();
  const [roundsBack, setRoundsBack] = useState(0);
  const started = season.league.rounds.filter(season.hasStarted);
  const round = started.at(-1 - roundsBack) ?? season.lastStarted;
  const team = fielded.find((one) => one.round.id === round?.id);

  return (
    <Screen
      tab
      title="My Team"
      aside={
        round && (
          <RoundStepper
            rounds={started}
            round={round}
            onChange={(to) => setRoundsBack(started.length - 1 - started.indexOf(to))}
          />
        )
      }
    >
      {season.open && <NextDeadline round={season.open} />}
      {team && <FieldedRound team={team} />}
      {round && !team && (
        <Empty
          icon={Shirt}
          title={`No team for round ${round.number} yet`}
          message="Copy in the team that you fielded in the official game. Your points, budget and trades all follow from it."
          action={{
            label: 'Record your team',
            onPress: () => navigator.navigate('Record', { roundId: round.id }),
          }}
        />
      )}
      {!round && (
        <Empty
          icon={Shirt}
          title="The season hasn’t started"
          message="Build a team and lock it. It becomes your team at the first deadline."
          action={{ label: 'Build your team', onPress: () => showTab(navigator, 'Creator') }}
        />
      )}
      <Deferred>
        <SeasonCharts />
      </Deferred>
    </Screen>
  );
}
