import type { Round } from '@fba/core/api/league';
import type { ReactElement } from 'react';
import { useClock } from '../data/runtime-context';
import { IconButton } from '../ui/button';
import { Pill } from '../ui/figures';
import { moment, timeLeft } from '../ui/format';
import { ChevronLeft, ChevronRight } from '../ui/icons';
import { Row } from '../ui/layout';
import { explain } from '../ui/sheet';
import { Text } from '../ui/text';
import { radius, useTheme } from '../ui/theme';
import { Touch } from '../ui/touch';

export function Countdown({ round }: { round: Round }): ReactElement {
  const deadline = Date.parse(round.deadline);
  const left = useClock((now) => (now < deadline ? timeLeft(deadline - now) : null));
  const stateText =
    round.state === 'completed' || round.state === 'processed' ? 'is over' : 'has started';
  return (
    <Touch
      onPress={() =>
        explain(`Round ${round.number} deadline`, `${moment(deadline)}, in your own time zone.`)
      }
    >
      <Pill
        tone={left ? 'caution' : 'quiet'}
        label={`R${round.number} ${left ? `locks in ${left}` : stateText}`}
      />
    </Touch>
  );
}

interface StepperProps {
  rounds: Round[];
  round: Round;
  onChange: (round: Round) => void;
}

export function RoundStepper({ rounds, round, onChange }: StepperProps): ReactElement {
  const theme = useTheme();
  const at = rounds.findIndex(({ id }) => id === round.id);
  const [before, after] = [rounds[at - 1], rounds[at + 1]];
  return (
    <Row style={{ gap: 0, borderRadius: radius.round, backgroundColor: theme.card }}>
      <IconButton
        label="Previous round"
        icon={ChevronLeft}
        disabled={!before}
        onPress={() => before && onChange(before)}
      />
      <Text kind="label" numeric compact>{`Round ${round.number}`}</Text>
      <IconButton
        label="Next round"
        icon={ChevronRight}
        disabled={!after}
        onPress={() => after && onChange(after)}
      />
    </Row>
  );
}
