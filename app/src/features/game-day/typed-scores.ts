import { useState } from 'react';
import { useSession } from '../../data/runtime-context';
import { typedNumber } from '../../ui/field';
import { tellFailure } from '../../ui/toasts';

/** Well beyond any real game's score, either way. */
const LARGEST_SCORE = 150;

export function scoreFrom(text = ''): number | null {
  const score = typedNumber(text);
  return score !== undefined && Math.abs(score) <= LARGEST_SCORE ? score : null;
}

/** What was typed for each player of a round. A text box can't wait for storage, so it is kept behind. */
export function useTypedScores(
  roundId: string,
): [Record<string, string>, (id: string, text: string) => void] {
  const workbench = useSession((session) => session.workbench);
  const [typed, setTyped] = useState(() => {
    const { scores } = workbench.getState();
    return scores?.roundId === roundId ? scores.typed : {};
  });
  return [
    typed,
    (id, text) => {
      const next = { ...typed, [id]: text };
      setTyped(next);
      workbench.update(() => ({ scores: { roundId, typed: next } })).catch(tellFailure);
    },
  ];
}
