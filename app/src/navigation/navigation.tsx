import { DarkTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useRuntime } from '../data/runtime-context';
import { GameDayPlanScreen } from '../features/creator/game-day-plan-screen';
import { PickerScreen } from '../features/creator/picker-screen';
import { RecordScreen } from '../features/creator/record-screen';
import { CompareDraftsScreen } from '../features/drafts/compare-drafts-screen';
import { DraftScreen } from '../features/drafts/draft-screen';
import { GameDayScreen } from '../features/game-day/game-day-screen';
import { TrackRecordScreen } from '../features/insights/track-record-screen';
import { OptimizerScreen } from '../features/optimizer/optimizer-screen';
import { PaywallScreen } from '../features/paywall/paywall-screen';
import { CoachScreen } from '../features/players/coach-screen';
import { ComparePlayersScreen } from '../features/players/compare-players-screen';
import { PlayerScreen } from '../features/players/player-screen';
import { TeamScreen } from '../features/players/team-screen';
import { UnsentScreen } from '../features/unsent/unsent-screen';
import { OnboardingScreen } from '../features/welcome/onboarding-screen';
import { WelcomeScreen } from '../features/welcome/welcome-screen';
import { consumeLaunchUrl } from '../platform/links';
import { useTheme } from '../ui/theme';
import type { Screens } from './routes';
import { HomeTabs } from './tabs';

const Stack = createNativeStackNavigator<Screens>();

const LINKS: LinkingOptions<Screens>['config'] = {
  initialRouteName: 'Home',
  screens: {
    Welcome: 'sign-in',
    Home: {
      screens: {
        MyTeam: 'my-team',
        Creator: 'creator',
        Drafts: 'drafts',
        Players: 'players',
        Insights: 'insights',
        Settings: 'settings',
      },
    },
    Player: 'player/:id',
    Coach: 'coach/:id',
    Team: 'team/:id',
    TrackRecord: 'track-record',
    Paywall: 'plans',
  },
};

export function Navigation(): ReactElement {
  const theme = useTheme();
  const { welcomed } = useRuntime().device.getState();
  const colors = { ...DarkTheme.colors, background: theme.ground, card: theme.bar };
  return (
    <NavigationContainer
      linking={{ prefixes: [createURL('')], config: LINKS, getInitialURL: consumeLaunchUrl }}
      theme={{ ...DarkTheme, dark: theme.scheme === 'dark', colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={welcomed ? 'Home' : 'Welcome'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="GameDay" component={GameDayScreen} />
        <Stack.Screen name="GameDayPlan" component={GameDayPlanScreen} />
        <Stack.Screen name="Draft" component={DraftScreen} />
        <Stack.Screen name="CompareDrafts" component={CompareDraftsScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="Coach" component={CoachScreen} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="ComparePlayers" component={ComparePlayersScreen} />
        <Stack.Screen name="TrackRecord" component={TrackRecordScreen} />
        <Stack.Screen name="Unsent" component={UnsentScreen} />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 200 }}>
          <Stack.Screen name="Picker" component={PickerScreen} />
          <Stack.Screen name="Optimizer" component={OptimizerScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
