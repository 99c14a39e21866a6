import type { Move } from '@fba/core/game-day/moves';
import type { Projections } from '@fba/core/rules/outlook';
import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { AdviceRow } from '../../parts/advice-row';
import { shortNameOf } from '../../parts/words';
import { figure, weekday } from '../../ui/format';
import { ArrowUpDown, Crown } from '../../ui/icons';
import { Text } from '../../ui/text';

/** The text before and after the incoming player's name. */
const MOVE_TEXTS = {
  starter: { prefix: 'Start', suffix: 'in place of' },
  sixthMan: { prefix: 'Make', suffix: 'sixth man in place of' },
  captain: { prefix: 'Captain', suffix: 'in place of' },
};

interface Props {
  move: Move;
  projections: Projections;
}

export function MoveRow({ move: { role, inId, outId }, projections }: Props): ReactElement {
  const season = useSeason();
  const inName = shortNameOf(season, inId);
  const outName = shortNameOf(season, outId);
  const inProjection = projections.get(inId);
  const inDay = inProjection?.gameDay;
  const outDay = projections.get(outId ?? '')?.gameDay;
  const reason =
    inDay && outDay && outDay > inDay
      ? `${outName} plays on ${weekday(outDay)}, so you can still switch back after ${weekday(inDay)}.`
      : `${inName} is projected at ${figure(inProjection?.expectedPoints)}.`;
  const { prefix, suffix } = MOVE_TEXTS[role];
  return (
    <AdviceRow icon={role === 'captain' ? Crown : ArrowUpDown} note={reason}>
      {prefix} <Text kind="strong">{inName}</Text> {suffix} {outName}
    </AdviceRow>
  );
}
