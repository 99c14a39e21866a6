import type { BrokenRule } from '@fba/core/rules/lineup';
import type { ReactElement } from 'react';
import type { Action } from '../../ui/button';
import { Notice } from '../../ui/states';

/** An unfinished team gets a hint; only a broken rule is shown in red. */
export function Problems({
  problems,
  action,
}: {
  problems: BrokenRule[];
  action?: Action;
}): ReactElement | null {
  if (problems.length === 0) return null;
  const unfinished = problems.every(({ code }) => code === 'slots' || code === 'captain');
  return (
    <Notice tone={unfinished ? 'quiet' : 'bad'} action={action}>
      {problems.map(({ message }) => message).join(' ')}
    </Notice>
  );
}
