import type { Round } from '@fba/core/api/league';
import type { ReactElement } from 'react';
import { useLineups } from '../../data/lineups';
import { useClock } from '../../data/runtime-context';
import { showTab, useNavigator } from '../../navigation/routes';
import { Concerns, DraftWarnings } from '../../parts/concerns';
import { Button } from '../../ui/button';
import { moment, timeLeft } from '../../ui/format';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** The countdown to `round`'s deadline, the lineup that will be fielded then, and its warnings. */
export function NextDeadline({ round }: { round: Round }): ReactElement {
  const lineups = useLineups();
  const navigator = useNavigator();
  const remainingTime = useClock((now) => timeLeft(Date.parse(round.deadline) - now));
  const lockedDraft = lineups.drafts(round).find(({ state }) => state === 'locked');
  const { previous } = lineups.standing(round);
  const unlockedStatus = previous ? 'Last team carries over' : 'No draft locked';
  const status = lockedDraft ? `“${lockedDraft.name}” is locked` : unlockedStatus;
  return (
    <Card aria-label="Next deadline">
      <Row>
        <Column grow>
          <Text kind="strong">
            {`Round ${round.number} locks in `}
            <Text kind="strong" tone="caution">
              {remainingTime}
            </Text>
          </Text>
          <Text kind="note">{`${moment(round.deadline)} · ${status}`}</Text>
        </Column>
        {lockedDraft ? (
          <Button
            label="Moves"
            spoken="See the moves to make"
            onPress={() => navigator.navigate('Draft', { id: lockedDraft.id })}
          />
        ) : (
          <Button
            kind={previous ? 'primary' : 'secondary'}
            label="Plan"
            spoken={`Plan round ${round.number}`}
            onPress={() => showTab(navigator, 'Creator')}
          />
        )}
      </Row>
      {lockedDraft && <DraftWarnings round={round} draft={lockedDraft} />}
      {!lockedDraft && previous && <Concerns round={round} team={previous} />}
    </Card>
  );
}
