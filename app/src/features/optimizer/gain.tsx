import type { ReactElement, ReactNode } from 'react';
import { isVisibleChange, signed } from '../../ui/format';
import { Text } from '../../ui/text';

interface Props {
  points: number;
  kind?: 'hero' | 'heading';
  children?: ReactNode;
}

export function Gain({ points, kind = 'heading', children }: Props): ReactElement {
  const signTone = points > 0 ? 'good' : 'bad';
  return (
    <Text kind={kind} numeric tone={isVisibleChange(points) ? signTone : 'quiet'}>
      {signed(points)}
      {children}
    </Text>
  );
}
