import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useRuntime } from '../../data/runtime-context';
import { Button } from '../../ui/button';
import { Share } from '../../ui/icons';
import { tellFailure } from '../../ui/toasts';

export function ShareLink({
  page,
  id,
  name,
}: {
  page: 'player' | 'coach' | 'team';
  id: string;
  name: string;
}): ReactElement {
  const { sharing } = useRuntime().services;
  const share = (): Promise<void> =>
    sharing.text(`${name}: ${createURL(`${page}/${id}`)}`).catch(tellFailure);
  return <Button grow icon={Share} label="Share" onPress={share} />;
}
