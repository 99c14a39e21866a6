import { toCredits } from '@fba/core/rules/money';
import type { ReactElement } from 'react';
import { Stat } from '../ui/figures';
import { figure } from '../ui/format';

export function CreditsLeftStat({ tenths }: { tenths: number }): ReactElement {
  return (
    <Stat
      label="Credits left"
      value={figure(toCredits(tenths))}
      tone={tenths < 0 ? 'bad' : 'text'}
    />
  );
}
