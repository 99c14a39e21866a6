import type { Round } from '@fba/core/api/league';
import type { ReactElement } from 'react';
import { useLineups } from '../../data/lineups';
import { showTab, useNavigator } from '../../navigation/routes';
import { Concerns, DraftWarnings } from '../../parts/concerns';
import { Countdown } from '../../parts/rounds';
import { Button } from '../../ui/button';
import { moment } from '../../ui/format';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';

/** What will be fielded at the coming deadline, and what is wrong with it. */
export function NextDeadline({ round }: { round: Round }): ReactElement {
  const lineups = useLineups();
  const navigator = useNavigator();
  const locked = lineups.drafts(round).find(({ state }) => state === 'locked');
  const { previous } = lineups.standing(round);
  const outcome = locked
    ? `“${locked.name}” is locked.`
    : previous
      ? 'No draft is locked, so your last team carries over.'
      : 'No draft is locked.';
  return (
    <Card title="Next up" aside={<Countdown round={round} />}>
      <Text kind="note">{`The deadline is ${moment(round.deadline)}. ${outcome}`}</Text>
      {locked ? (
        <DraftWarnings round={round} draft={locked} />
      ) : (
        previous && <Concerns round={round} team={previous} />
      )}
      {locked ? (
        <Button
          label="See the moves to make"
          onPress={() => navigator.navigate('Draft', { id: locked.id })}
        />
      ) : (
        <Button
          kind={previous ? 'primary' : 'secondary'}
          label={`Plan round ${round.number}`}
          onPress={() => showTab(navigator, 'Creator')}
        />
      )}
    </Card>
  );
}
