import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { goBack, showTab, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Page } from './page';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { lastStarted } = useSeason();
  const skip = <Button kind="plain" label="Skip for now" onPress={() => goBack(navigation)} />;
  if (!lastStarted) {
    return (
      <Page
        title="Pick your first team"
        message="No round has been played yet, so you start from an empty court and a full budget."
      >
        <Button
          kind="primary"
          label="Open the Creator"
          onPress={() => showTab(navigation, 'Creator')}
        />
        {skip}
      </Page>
    );
  }
  return (
    <Page
      title={`Who did you field in round\u00a0${lastStarted.number}?`}
      message="Copy your team from the official game. It takes about a minute, and your budget and trades start from it."
    >
      <Button
        kind="primary"
        label="Record my team"
        onPress={() => navigation.replace('Record', { roundId: lastStarted.id })}
      />
      {skip}
    </Page>
  );
}
