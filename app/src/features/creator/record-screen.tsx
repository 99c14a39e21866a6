import { selectionOn } from '@fba/core/rules/board';
import { costOf, creditsLeft } from '@fba/core/rules/lineup';
import { formatTenths } from '@fba/core/rules/money';
import { useState, type ReactElement } from 'react';
import { showTab, type ScreenProps } from '../../navigation/routes';
import { CreditsLeftStat } from '../../parts/credits-left-stat';
import { askForCredits, ENTER_CREDITS } from '../../parts/credits-sheet';
import { Missing } from '../../parts/missing';
import { useSaving } from '../../parts/saving';
import { Screen } from '../../parts/screen';
import { Button } from '../../ui/button';
import { Stat } from '../../ui/figures';
import { Wallet } from '../../ui/icons';
import { Card, Row } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { tell, tellFailure } from '../../ui/toasts';
import { Editor, emptyPlaces, problemsWith } from './editor';
import { Problems } from './problems';
import { useRecording } from './recording';

/** The Creator in record mode: the team that was fielded in a round, at that round's prices. */
export function RecordScreen({ route, navigation }: ScreenProps<'Record'>): ReactElement {
  const { record } = useSaving();
  const work = useRecording(route.params.roundId);
  const [isResumed] = useState(work?.hasUnsavedWork);
  if (!work) return <Missing what="round" />;

  const { round, standing, board, bank } = work;
  const selection = selectionOn(board);
  const left = creditsLeft(standing, selection);
  const problems = problemsWith(work, true);
  const enterCredits = {
    label: ENTER_CREDITS,
    onPress: () => askForCredits(round.number, work.setBank),
  };

  const save = async (): Promise<void> => {
    if (problems[0]) return tellFailure(problems[0]);
    if (!(await record(round, selection, { bank }))) return;
    tell(`Round ${round.number} is recorded`);
    showTab(navigation, 'MyTeam');
  };
  const reset = (): void => {
    work.discard();
    tell('The court is reset', { label: 'Undo', onPress: () => work.setBoard(board) });
  };

  return (
    <Screen
      title="Record your team"
      subtitle={`As fielded in round ${round.number}, at its prices`}
      footer={
        <>
          <Problems problems={problems} action={left < 0 ? enterCredits : undefined} />
          <Row>
            <Button label="Reset" onPress={reset} />
            <Button grow kind="primary" label="Save as fielded" onPress={save} />
          </Row>
        </>
      }
    >
      {isResumed && work.hasUnsavedWork && (
        <Notice>These are your unsaved changes from earlier. Reset drops them.</Notice>
      )}
      <Card>
        <Row spread wrap>
          <CreditsLeftStat tenths={left} />
          <Stat label="Team cost" value={formatTenths(costOf(standing.market, selection))} />
          <Stat
            label="Picked"
            value={`${board.places.length - emptyPlaces(board)} of ${board.places.length}`}
          />
        </Row>
      </Card>
      <Editor work={work} recording />
      {left >= 0 && <Button kind="plain" icon={Wallet} {...enterCredits} />}
    </Screen>
  );
}
