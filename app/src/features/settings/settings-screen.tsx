import type { ReactElement } from 'react';
import { useDevice, useRuntime } from '../../data/runtime-context';
import { useSeason } from '../../data/season';
import { ConsentToggle } from '../../parts/consent-toggle';
import { LegalLinks } from '../../parts/legal-links';
import { Screen } from '../../parts/screen';
import { freshness } from '../../parts/words';
import { Segmented, Toggle } from '../../ui/choices';
import { moment } from '../../ui/format';
import { Card, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { tellFailure } from '../../ui/toasts';
import { AccountCard } from './account-card';
import { PlanCard } from './plan-card';

const APPEARANCES = { system: 'System', light: 'Light', dark: 'Dark' };

function Preferences(): ReactElement {
  const { device, services } = useRuntime();
  const remind = async (reminders: boolean): Promise<void> => {
    if (reminders && !(await services.reminders.askPermission()))
      throw new Error('Allow notifications in your phone’s settings first.');
    await device.update(() => ({ reminders }));
  };
  return (
    <Card title="Preferences">
      <Toggle
        label="Deadline reminder"
        note="A notification two hours before each deadline."
        on={useDevice(({ reminders }) => reminders)}
        onChange={(on) => remind(on).catch(tellFailure)}
      />
      <Divider />
      <ConsentToggle />
      <Divider />
      <Segmented
        label="Appearance"
        options={APPEARANCES}
        value={useDevice(({ appearance }) => appearance)}
        onChange={(appearance) => device.update(() => ({ appearance })).catch(tellFailure)}
      />
    </Card>
  );
}

function Freshness(): ReactElement {
  const season = useSeason();
  const { pricesAt, injuriesAt } = season.league;
  const times = {
    Prices: pricesAt,
    'Injury list': injuriesAt,
    'Last checked': useDevice(({ lastUpdated }) => lastUpdated),
  };
  return (
    <Card title="Data" aside={freshness(season)}>
      {Object.entries(times).map(
        ([label, time]) =>
          time !== null && (
            <Row key={label} spread>
              <Text kind="note">{label}</Text>
              <Text kind="label">{moment(time)}</Text>
            </Row>
          ),
      )}
      <Text kind="note">Stats and projections update after each round, not during games.</Text>
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  return (
    <Screen tab title="Settings">
      <PlanCard />
      <Preferences />
      <Freshness />
      <AccountCard />
      <LegalLinks />
      <Text kind="note" center>
        An independent companion, with no tie to any league or its game.
      </Text>
    </Screen>
  );
}
