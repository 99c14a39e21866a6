import type { ReactElement, ReactNode } from 'react';
import { signed } from '../../ui/format';
import { Text } from '../../ui/text';

/** Whether `points` is displayed as anything but 0.0. */
export const isVisibleGain = (points: number): boolean => Math.abs(points) >= 0.05;

interface Props {
  points: number;
  kind?: 'hero' | 'heading';
  children?: ReactNode;
}

export function Gain({ points, kind = 'heading', children }: Props): ReactElement {
  const signTone = points > 0 ? 'good' : 'bad';
  return (
    <Text kind={kind} numeric tone={isVisibleGain(points) ? signTone : 'quiet'}>
      {signed(points)}
      {children}
    </Text>
  );
}
