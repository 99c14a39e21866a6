import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { CreatorScreen } from '../features/creator/creator-screen';
import { DraftsScreen } from '../features/drafts/drafts-screen';
import { InsightsScreen } from '../features/insights/insights-screen';
import { MyTeamScreen } from '../features/my-team/my-team-screen';
import { PlayersScreen } from '../features/players/players-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import {
  ArrowLeftRight,
  Layers,
  Shirt,
  SlidersHorizontal,
  TrendingUp,
  UserRound,
  type Icon,
} from '../ui/icons';
import { Text } from '../ui/text';
import { themedStyles, useTheme } from '../ui/theme';
import { Touch } from '../ui/touch';
import type { Tabs } from './routes';

const TABS: { name: keyof Tabs; label: string; icon: Icon; screen: () => ReactElement }[] = [
  { name: 'MyTeam', label: 'My Team', icon: Shirt, screen: MyTeamScreen },
  { name: 'Creator', label: 'Creator', icon: ArrowLeftRight, screen: CreatorScreen },
  { name: 'Drafts', label: 'Drafts', icon: Layers, screen: DraftsScreen },
  { name: 'Players', label: 'Players', icon: UserRound, screen: PlayersScreen },
  { name: 'Insights', label: 'Insights', icon: TrendingUp, screen: InsightsScreen },
  { name: 'Settings', label: 'Settings', icon: SlidersHorizontal, screen: SettingsScreen },
];

const PRELOAD_INTERVAL_MS = 400;

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: theme.bar,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, minHeight: 56 },
}));

function TabButton({
  tab,
  selected,
  navigate,
}: {
  tab: (typeof TABS)[number];
  selected: boolean;
  navigate: (name: string) => void;
}): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const tone = selected ? 'accent' : 'quiet';
  return (
    <Touch
      // React Native has no VoiceOver trait for `tab`.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={selected}
      onPress={() => navigate(tab.name)}
      style={styles.tab}
    >
      <tab.icon size={22} color={theme[tone]} />
      <Text kind="tiny" tone={tone} allowFontScaling={false}>
        {tab.label}
      </Text>
    </Touch>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const preloadTab = useLatestCallback((name: keyof Tabs) => navigation.preload(name));
  // The tabs mount one at a time after startup, so that the first visit to each has nothing to render.
  useEffect(() => {
    const timers = TABS.map(({ name }, index) =>
      setTimeout(() => preloadTab(name), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [preloadTab]);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          selected={index === state.index}
          navigate={navigation.navigate}
        />
      ))}
    </View>
  );
}

const Tab = createBottomTabNavigator<Tabs>();

export function HomeTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}
